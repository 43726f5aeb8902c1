import { eq, sql } from 'drizzle-orm';
import type { Executor } from './connection';
import { organisations } from './schema';

export interface Change {
  transaction: Executor;
  orgId: string;
  timeZone: string;
  changeNumber: number;
}

/**
 * Runs `write` in a transaction that holds the organisation's lock and its next change number.
 * Every write to a synced table goes through here, so change numbers are in commit order.
 */
export function runChangeTransaction<Result>(
  executor: Executor,
  orgId: string,
  write: (change: Change) => Promise<Result>,
): Promise<Result> {
  return executor.transaction(async (transaction) => {
    const [organisation] = await transaction
      .update(organisations)
      .set({ changeCounter: sql`${organisations.changeCounter} + 1` })
      .where(eq(organisations.id, orgId))
      .returning({ timeZone: organisations.timeZone, changeNumber: organisations.changeCounter });
    if (!organisation) throw new Error(`Organisation not found: orgId=${orgId}`);
    return write({ transaction, orgId, ...organisation });
  });
}
