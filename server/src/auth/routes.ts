import { signInRequestSchema } from '@fieldvouch/domain';
import type { App, Dependencies } from '../dependencies';
import { requireRole } from './permissions';
import { revokeSession } from './sessions';
import { signInUser } from './signIn';

export function registerSignInRoute(app: App, dependencies: Dependencies): void {
  app.post('/auth/signin', { schema: { body: signInRequestSchema } }, (request) =>
    signInUser(dependencies, request.body),
  );
}

export function registerSessionRoutes(app: App, { database }: Dependencies): void {
  app.post('/auth/signout', async (request, reply) => {
    const session = requireRole(request, 'engineer');
    await revokeSession(database, session);
    return reply.status(204).send();
  });
}
