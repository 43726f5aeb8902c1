import { createUserRequestSchema } from '@fieldvouch/domain';
import { requireRole } from '../auth/permissions';
import type { App, Dependencies } from '../dependencies';
import { createUser } from './createUser';

export function registerSetupRoutes(app: App, { database, clock }: Dependencies): void {
  app.post('/users', { schema: { body: createUserRequestSchema } }, async (request, reply) => {
    const { orgId, user } = requireRole(request, 'admin');
    const id = await createUser(database, request.body, {
      orgId,
      createdBy: user.id,
      now: clock.now(),
    });
    return reply.status(201).send({ id });
  });
}
