import { pullResponseSchema, sessionUserSchema } from '@fieldvouch/domain';
import type { PullResponse } from '@fieldvouch/domain';
import { getAccount } from '@/database/queries/account';
import { account } from '@/database/schema';
import { TRANSFER_TIMEOUT_MS } from '../api/apiClient';
import { runTransaction } from '../context';
import type { ServiceContext } from '../context';
import { markJobsRemoved, reapplyPendingItems, replacePulledRows } from './applyPulledRows';
import { calculateClockOffsetMs } from './clockOffset';
import { invalidatePulledRecords } from './invalidatePulledRecords';
import type { SyncProgress } from './progress';
import { pruneRecords } from './pruneRecords';

function savePage(context: ServiceContext, page: PullResponse, clockOffsetMs: number): void {
  const { userId, clock } = context;
  runTransaction(context, (transaction) => {
    if (page.isDatabaseRestored) invalidatePulledRecords(transaction, page.serverTime);
    replacePulledRows(transaction, page.rows);
    markJobsRemoved(transaction, page.removedJobIds);
    reapplyPendingItems(transaction, page.rows, userId);
    transaction.update(account).set({ cursor: page.cursor, clockOffsetMs }).run();

    // Every restarted pull holds the user's own row, and any job may then be outside the scope.
    const pulledUser = page.rows.users.find((user) => user.id === userId);
    if (pulledUser) {
      const user = sessionUserSchema.parse(pulledUser);
      transaction.update(account).set({ user, prunedAt: null }).run();
    }

    if (!page.hasMore) {
      pruneRecords(transaction, page.serverTime);
      transaction.update(account).set({ lastSyncedAt: clock.now().toISOString() }).run();
    }
  });
}

/** Pulls every page since the stored cursor. Each page and its cursor are saved together. */
export async function pullChanges(
  context: ServiceContext,
  reportProgress: (progress: SyncProgress) => void,
): Promise<void> {
  const { apiClient, clock, database } = context;
  let jobCount = 0;
  let page: PullResponse;
  do {
    reportProgress({ phase: 'pull', jobCount });
    const sentAt = clock.now();
    const params = { since: getAccount(database).cursor };
    page = await apiClient.sendRequest(
      { url: '/sync/pull', params, timeout: TRANSFER_TIMEOUT_MS },
      pullResponseSchema,
    );
    savePage(context, page, calculateClockOffsetMs(new Date(page.serverTime), sentAt, clock.now()));
    jobCount += page.rows.jobs.length;
  } while (page.hasMore);
}
