import { getItemJobId } from '@fieldvouch/domain';
import type { JobStatus, PushItem, SignatureKind } from '@fieldvouch/domain';
import { and, eq, lt } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { deleteEntries, selectFailedEntries } from '@/database/queries/outbox';
import { outbox } from '@/database/schema';

const SIGNED_STATUSES: Record<SignatureKind, JobStatus> = {
  engineer: 'submitted',
  approver: 'approved',
};

function getTransitionStatus({ table, op, row }: PushItem): JobStatus | undefined {
  return table === 'jobs' && op === 'upsert' ? row.status : undefined;
}

/**
 * Returns true when `laterItem` redoes `failedItem`, which belongs to the same job: it changes the
 * same answer, asset check or photo, or repeats the transition that `failedItem` made or signed.
 */
function isReplacedBy(failedItem: PushItem, laterItem: PushItem): boolean {
  switch (failedItem.table) {
    case 'step_answers':
    case 'asset_checks':
    case 'photos':
      return laterItem.row.id === failedItem.row.id;
    case 'signatures':
      return getTransitionStatus(laterItem) === SIGNED_STATUSES[failedItem.row.kind];
    default: {
      const status = getTransitionStatus(failedItem);
      return status !== undefined && getTransitionStatus(laterItem) === status;
    }
  }
}

/** Deletes the failed entries that `item` replaces. `sequence` is its position in the outbox. */
export function deleteReplacedFailures(
  database: SqliteDatabase,
  item: PushItem,
  sequence = Number.MAX_SAFE_INTEGER,
): void {
  const jobId = getItemJobId(item);
  if (jobId === null) return;
  const replacedEntries = selectFailedEntries(
    database,
    and(eq(outbox.jobId, jobId), lt(outbox.sequence, sequence)),
  ).filter((entry) => isReplacedBy(entry.item, item));
  if (replacedEntries.length > 0) deleteEntries(database, replacedEntries);
}
