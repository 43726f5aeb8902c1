import { subMinutes } from 'date-fns';
import { eq, lte, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { passwordAttempts } from '../database/schema';
import { HttpError } from '../http/errors';

// The limit is per email rather than per address, because a whole depot can share one address. The
// counts are in PostgreSQL, so that every server applies the same limit.
const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW_MINUTES = 15;

/** Throws 429 over the limit. Call it before the password check, so that parallel attempts count. */
export async function countPasswordAttempt(
  executor: Executor,
  email: string,
  now: Date,
): Promise<void> {
  const windowStart = subMinutes(now, ATTEMPT_WINDOW_MINUTES).toISOString();
  await executor.delete(passwordAttempts).where(lte(passwordAttempts.firstAttemptAt, windowStart));

  const [attempts] = await executor
    .insert(passwordAttempts)
    .values({ email, attemptCount: 1, firstAttemptAt: now.toISOString() })
    .onConflictDoUpdate({
      target: passwordAttempts.email,
      set: { attemptCount: sql`${passwordAttempts.attemptCount} + 1` },
    })
    .returning();
  if (attempts && attempts.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new HttpError(
      'too_many_requests',
      `Too many failed password attempts: limit=${MAX_ATTEMPT_COUNT}, windowMinutes=${ATTEMPT_WINDOW_MINUTES}`,
    );
  }
}

export async function clearPasswordAttempts(executor: Executor, email: string): Promise<void> {
  await executor.delete(passwordAttempts).where(eq(passwordAttempts.email, email));
}
