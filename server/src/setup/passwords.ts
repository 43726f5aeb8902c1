import type { ChangePasswordRequest, ResetPasswordRequest } from '@fieldvouch/domain';
import { and, eq, ne } from 'drizzle-orm';
import { appendAuditEvents, createServerEvent } from '../audit/auditEvents';
import { hashPassword, verifyPassword } from '../auth/passwordHashes';
import type { Session } from '../auth/sessions';
import { runChangeTransaction } from '../database/changeTransaction';
import type { Change } from '../database/changeTransaction';
import type { Executor } from '../database/connection';
import { findRecord } from '../database/records';
import { credentials, sessions } from '../database/schema';
import { HttpError } from '../http/errors';

async function findPasswordHash(executor: Executor, userId: string): Promise<string | undefined> {
  const [credential] = await executor
    .select()
    .from(credentials)
    .where(eq(credentials.userId, userId));
  return credential?.passwordHash;
}

/** Revokes every session of `userId` except the requesting `session`, which can go on syncing. */
async function savePasswordHash(
  change: Change,
  session: Session,
  { userId, passwordHash }: { userId: string; passwordHash: string },
  now: Date,
): Promise<void> {
  const { transaction } = change;
  await transaction.update(credentials).set({ passwordHash }).where(eq(credentials.userId, userId));
  await transaction
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, session.tokenHash)));
  await appendAuditEvents(change, [
    createServerEvent('password_changed', {
      entity: 'users',
      entityId: userId,
      jobId: null,
      userId: session.user.id,
      at: now.toISOString(),
      detail: {},
    }),
  ]);
}

/** Sets the password of another user in the organisation of `session`. */
export async function resetPassword(
  executor: Executor,
  session: Session,
  { userId, newPassword }: ResetPasswordRequest & { userId: string },
  now: Date,
): Promise<void> {
  if (userId === session.user.id) {
    throw new HttpError(
      'forbidden',
      'Own password requires currentPassword: use POST /auth/password',
    );
  }
  if (!(await findRecord(executor, session.orgId, 'users', userId))) {
    throw new HttpError('not_found', `User not found: id=${userId}`);
  }
  const passwordHash = await hashPassword(newPassword);
  await runChangeTransaction(executor, session.orgId, (change) =>
    savePasswordHash(change, session, { userId, passwordHash }, now),
  );
}

/** A wrong `currentPassword` throws 403, because a 401 would sign the phone out. */
export async function changeOwnPassword(
  executor: Executor,
  session: Session,
  { currentPassword, newPassword }: ChangePasswordRequest,
  now: Date,
): Promise<void> {
  const userId = session.user.id;
  const verifiedHash = await findPasswordHash(executor, userId);
  if (!(await verifyPassword(currentPassword, verifiedHash))) {
    throw new HttpError('access_denied', 'currentPassword does not match');
  }
  const passwordHash = await hashPassword(newPassword);
  await runChangeTransaction(executor, session.orgId, async (change) => {
    // bcrypt runs outside the organisation's lock, so a reset can have committed meanwhile.
    if ((await findPasswordHash(change.transaction, userId)) !== verifiedHash) {
      throw new HttpError('access_denied', 'currentPassword was replaced during the request');
    }
    await savePasswordHash(change, session, { userId, passwordHash }, now);
  });
}
