import type { ChangePasswordRequest, ResetPasswordRequest } from '@fieldvouch/domain';
import { and, eq, ne } from 'drizzle-orm';
import { appendAuditEvents, createServerEvent } from '../audit/auditEvents';
import { clearPasswordAttempts, countPasswordAttempt } from '../auth/passwordAttempts';
import { hashPassword, verifyPassword } from '../auth/passwordHashes';
import type { Session } from '../auth/sessions';
import { runChangeTransaction } from '../database/changeTransaction';
import type { Change } from '../database/changeTransaction';
import type { Executor } from '../database/connection';
import { credentials, sessions, users } from '../database/schema';
import { HttpError } from '../http/errors';

interface Account {
  userId: string;
  email: string;
  passwordHash: string;
}

async function requireAccount(executor: Executor, orgId: string, userId: string): Promise<Account> {
  const [account] = await executor
    .select({ userId: users.id, email: users.email, passwordHash: credentials.passwordHash })
    .from(users)
    .innerJoin(credentials, eq(credentials.userId, users.id))
    .where(and(eq(users.id, userId), eq(users.orgId, orgId)));
  if (!account) throw new HttpError('not_found', `User not found: id=${userId}`);
  return account;
}

/** Revokes every session of `userId` except the requesting `session`, which can go on syncing. */
async function savePasswordHash(
  change: Change,
  session: Session,
  { userId, email, passwordHash }: Account,
  now: Date,
): Promise<void> {
  const { transaction } = change;
  await transaction.update(credentials).set({ passwordHash }).where(eq(credentials.userId, userId));
  await transaction
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, session.tokenHash)));
  await clearPasswordAttempts(transaction, email);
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
  const account = await requireAccount(executor, session.orgId, userId);
  const passwordHash = await hashPassword(newPassword);
  await runChangeTransaction(executor, session.orgId, (change) =>
    savePasswordHash(change, session, { ...account, passwordHash }, now),
  );
}

/** A wrong `currentPassword` throws 403, because a 401 would sign the phone out. */
export async function changeOwnPassword(
  executor: Executor,
  session: Session,
  { currentPassword, newPassword }: ChangePasswordRequest,
  now: Date,
): Promise<void> {
  const account = await requireAccount(executor, session.orgId, session.user.id);
  await countPasswordAttempt(executor, account.email, now);
  if (!(await verifyPassword(currentPassword, account.passwordHash))) {
    throw new HttpError('access_denied', 'currentPassword does not match');
  }
  const passwordHash = await hashPassword(newPassword);
  await runChangeTransaction(executor, session.orgId, async (change) => {
    // bcrypt runs outside the organisation's lock, so a reset can have committed meanwhile.
    const lockedAccount = await requireAccount(change.transaction, session.orgId, account.userId);
    if (lockedAccount.passwordHash !== account.passwordHash) {
      throw new HttpError('access_denied', 'currentPassword was replaced during the request');
    }
    await savePasswordHash(change, session, { ...account, passwordHash }, now);
  });
}
