import { hasRole } from '@fieldvouch/domain';
import type { Role } from '@fieldvouch/domain';
import type { FastifyRequest } from 'fastify';
import type { App, Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { resumeSession } from './sessions';
import type { Session } from './sessions';

/** Makes every route of `app` answer 401, before its body is read, without a valid bearer token. */
export function addAuthenticationHook(app: App, { database, clock }: Dependencies): void {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token ? await resumeSession(database, token, clock.now()) : null;
    if (!session)
      throw new HttpError('unauthenticated', 'Bearer token is missing, expired or revoked');
    request.setDecorator('session', session);
  });
}

/** Returns the session of `request`, or throws 403 when its role is below `minimumRole`. */
export function requireRole(request: FastifyRequest, minimumRole: Role): Session {
  const session = request.getDecorator<Session>('session');
  if (!hasRole(session.user, minimumRole)) {
    throw new HttpError(
      'forbidden',
      `Insufficient role: required=${minimumRole}, actual=${session.user.role}`,
    );
  }
  return session;
}
