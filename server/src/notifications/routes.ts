import { idSchema } from '@fieldvouch/domain';
import { z } from 'zod';
import { requireRole } from '../auth/permissions';
import type { App, Dependencies } from '../dependencies';

const registrationSchema = z.object({ token: idSchema });

export function registerNotificationRoutes(app: App, { pushGateway }: Dependencies): void {
  app.post('/push/register', { schema: { body: registrationSchema } }, async (request, reply) => {
    const { user } = requireRole(request, 'engineer');
    await pushGateway.register(user.id, request.body.token);
    return reply.status(204).send();
  });
}
