import { createHash } from 'node:crypto';
import type { SessionUser } from '@fieldvouch/domain';
import { z } from 'zod';

export interface Cursor {
  /** Jobs and actions up to this change number have been sent. */
  jobsPosition: number;
  /**
   * All other tables up to this change number have been sent. They are not paged, so a job never
   * arrives before its site or steps.
   */
  setupPosition: number;
  /**
   * Jobs and actions outside the scope are reported only when changed after this number, because
   * the client cannot hold a stale copy of an earlier one.
   */
  historyPosition: number;
  /** Digest of the user's id, role and teams. */
  scopeKey: string;
  /** Id of the last audit event up to `setupPosition`. Only a restored backup changes it. */
  lastEventId: string;
}

export const cursorSchema = z
  .string()
  .regex(/^(\d{1,15}\.){3}[\w-]+\.[\w-]*$/, 'Expected a cursor returned by GET /sync/pull')
  .transform((text): Cursor => {
    const [jobsPosition, setupPosition, historyPosition, scopeKey = '', lastEventId = ''] =
      text.split('.');
    return {
      jobsPosition: Number(jobsPosition),
      setupPosition: Number(setupPosition),
      historyPosition: Number(historyPosition),
      scopeKey,
      lastEventId,
    };
  });

export function formatCursor(cursor: Cursor): string {
  const { jobsPosition, setupPosition, historyPosition, scopeKey, lastEventId } = cursor;
  return [jobsPosition, setupPosition, historyPosition, scopeKey, lastEventId].join('.');
}

function getScopeKey(user: SessionUser): string {
  const scope = [user.id, user.role, ...user.teamIds.toSorted()].join();
  return createHash('sha256').update(scope).digest('base64url').slice(0, 16);
}

export function createInitialCursor(user: SessionUser, historyPosition: number): Cursor {
  const scopeKey = getScopeKey(user);
  return { jobsPosition: 0, setupPosition: 0, historyPosition, scopeKey, lastEventId: '' };
}

/** Returns `received`, or the beginning when it is absent or was issued for another scope. */
export function resolveStartCursor(
  received: Cursor | undefined,
  user: SessionUser,
  changeCounter: number,
): Cursor {
  if (received?.scopeKey === getScopeKey(user)) return received;
  return createInitialCursor(user, received?.historyPosition ?? changeCounter);
}
