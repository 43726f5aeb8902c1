import { createHash, randomBytes } from 'node:crypto';
import type { SessionUser } from '@fieldvouch/domain';
import { subHours } from 'date-fns';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { sessions, users } from '../database/schema';

const SESSION_IDLE_TIMEOUT_HOURS = 90 * 24;
/** Limits the `lastUsedAt` write to one per interval rather than one per request. */
const LAST_USED_UPDATE_INTERVAL_HOURS = 1;

export interface Session {
  tokenHash: string;
  orgId: string;
  user: SessionUser;
}

export const sessionUserColumns = {
  id: users.id,
  displayName: users.displayName,
  role: users.role,
  teamIds: users.teamIds,
};

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function getIdleCutoff(now: Date): string {
  return subHours(now, SESSION_IDLE_TIMEOUT_HOURS).toISOString();
}

/** Returns the new bearer token. Only its hash is stored. */
export async function createSession(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executor
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now.toISOString() });
  return token;
}

/** Returns the session of `token` and extends it, or null when it is unknown, revoked or expired. */
export async function resumeSession(
  executor: Executor,
  token: string,
  now: Date,
): Promise<Session | null> {
  const tokenHash = hashToken(token);
  const [session] = await executor
    .select({ lastUsedAt: sessions.lastUsedAt, orgId: users.orgId, user: sessionUserColumns })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, tokenHash),
        gt(sessions.lastUsedAt, getIdleCutoff(now)),
        eq(users.active, true),
      ),
    );
  if (!session) return null;

  if (new Date(session.lastUsedAt) < subHours(now, LAST_USED_UPDATE_INTERVAL_HOURS)) {
    await executor
      .update(sessions)
      .set({ lastUsedAt: now.toISOString() })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { tokenHash, orgId: session.orgId, user: session.user };
}

export async function revokeSession(executor: Executor, session: Session): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

export async function revokeUserSessions(executor: Executor, userId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.userId, userId));
}

export async function deleteExpiredSessions(executor: Executor, now: Date): Promise<void> {
  await executor.delete(sessions).where(lte(sessions.lastUsedAt, getIdleCutoff(now)));
}
