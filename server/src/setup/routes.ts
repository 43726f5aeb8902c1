import {
  changePasswordRequestSchema,
  createUserRequestSchema,
  resetPasswordRequestSchema,
} from '@fieldvouch/domain';
import { requireRole } from '../auth/permissions';
import type { App, Dependencies } from '../dependencies';
import { idParamsSchema } from '../http/params';
import { createUser } from './createUser';
import { changeOwnPassword, resetPassword } from './passwords';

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

  app.post(
    '/users/:id/password',
    { schema: { params: idParamsSchema, body: resetPasswordRequestSchema } },
    async (request) => {
      const session = requireRole(request, 'admin');
      await resetPassword(
        database,
        session,
        { userId: request.params.id, ...request.body },
        clock.now(),
      );
      return { id: request.params.id };
    },
  );

  app.post('/auth/password', { schema: { body: changePasswordRequestSchema } }, async (request) => {
    const session = requireRole(request, 'engineer');
    await changeOwnPassword(database, session, request.body, clock.now());
    return { id: session.user.id };
  });
}
