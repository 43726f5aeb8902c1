import { setTimeout } from 'node:timers/promises';
import { subMinutes } from 'date-fns';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { pendingSends, users } from '../database/schema';
import type { Dependencies } from '../dependencies';
import type { Send } from './recordSends';

/** The longest that a response waits for the gateway. */
const RESPONSE_WAIT_TIMEOUT_MS = 2_000;
/** A claim older than this belongs to a server that stopped before it finished its attempts. */
const CLAIM_TIMEOUT_MINUTES = 10;

/** Attempts the claimed `sends` in order. Returns the errors of those that the gateway refused. */
export async function attemptSends(
  { database, pushGateway }: Dependencies,
  sends: Send[],
): Promise<unknown[]> {
  const gatewayErrors: unknown[] = [];
  for (const { id, userId, kind, payload } of sends) {
    try {
      await pushGateway.send(userId, kind, payload);
    } catch (error) {
      gatewayErrors.push(error);
      await database
        .update(pendingSends)
        .set({
          claimedAt: null,
          failureCount: sql`${pendingSends.failureCount} + 1`,
          lastError: String(error),
        })
        .where(eq(pendingSends.id, id));
      continue;
    }
    await database.delete(pendingSends).where(eq(pendingSends.id, id));
  }
  return gatewayErrors;
}

/**
 * Attempts the sends of a committed request. It never rejects, and the attempts outlive a timeout.
 * Any send that does not succeed keeps its row, which the worker retries and logs.
 */
export async function startSendAttempts(dependencies: Dependencies, sends: Send[]): Promise<void> {
  if (sends.length === 0) return;
  await Promise.race([
    attemptSends(dependencies, sends).catch(() => undefined),
    setTimeout(RESPONSE_WAIT_TIMEOUT_MS, undefined, { ref: false }),
  ]);
}

/** The update claims each row for one server, because it makes `condition` false. */
async function retrySends(dependencies: Dependencies, condition: SQL): Promise<unknown[]> {
  const { id, userId, kind, payload, createdAt } = pendingSends;
  const sends = await dependencies.database
    .update(pendingSends)
    .set({ claimedAt: dependencies.clock.now().toISOString() })
    .from(users)
    .where(and(condition, eq(users.id, userId), eq(users.active, true)))
    .returning({ id, userId, kind, payload, createdAt });
  return attemptSends(
    dependencies,
    sends.toSorted((left, right) => left.createdAt.localeCompare(right.createdAt)),
  );
}

export function retryFailedSends(dependencies: Dependencies): Promise<unknown[]> {
  return retrySends(dependencies, isNull(pendingSends.claimedAt));
}

export function retryInterruptedSends(dependencies: Dependencies): Promise<unknown[]> {
  const cutoff = subMinutes(dependencies.clock.now(), CLAIM_TIMEOUT_MINUTES).toISOString();
  return retrySends(dependencies, lt(pendingSends.claimedAt, cutoff));
}
