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
}

export const cursorSchema = z
  .string()
  .regex(/^(\d{1,15}\.){3}[\w-]+$/, 'Expected a cursor returned by GET /sync/pull')
  .transform((text): Cursor => {
    const [jobsPosition, setupPosition, historyPosition, scopeKey = ''] = text.split('.');
    return {
      jobsPosition: Number(jobsPosition),
      setupPosition: Number(setupPosition),
      historyPosition: Number(historyPosition),
      scopeKey,
    };
  });

export function formatCursor(cursor: Cursor): string {
  return [cursor.jobsPosition, cursor.setupPosition, cursor.historyPosition, cursor.scopeKey].join(
    '.',
  );
}

function getScopeKey(user: SessionUser): string {
  const scope = [user.id, user.role, ...user.teamIds.toSorted()].join();
  return createHash('sha256').update(scope).digest('base64url').slice(0, 16);
}

/** Returns the cursor to read from: `received`, or the beginning when it is absent or outdated. */
export function resolveStartCursor(
  received: Cursor | undefined,
  user: SessionUser,
  changeCounter: number,
): Cursor {
  const beginning = { jobsPosition: 0, setupPosition: 0, scopeKey: getScopeKey(user) };
  if (!received) return { ...beginning, historyPosition: changeCounter };
  // The database was restored from a backup, so any record on the client may differ from it.
  if (received.setupPosition > changeCounter) return { ...beginning, historyPosition: 0 };
  if (received.scopeKey !== beginning.scopeKey) {
    return { ...beginning, historyPosition: received.historyPosition };
  }
  return received;
}
