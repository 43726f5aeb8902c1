import type { PushItem } from '@fieldvouch/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import {
  deleteEntries,
  matchEntries,
  selectEntriesOfRows,
  selectFailedEntries,
  selectPendingUploads,
} from '@/database/queries/outbox';
import { isRecordPulled, RECORD_TABLES } from '@/database/records';
import { assetTemplates, outbox, stepTemplates } from '@/database/schema';
import { runTransaction } from '../context';
import type { ServiceContext } from '../context';
import { dequeueUpload, endUploadBackoff } from '../photos/uploadQueue';
import type { SyncEngine } from './syncEngine';
import { isUploadFailed } from './unsyncedWork';
import type { WorkGroup } from './unsyncedWork';

/** Syncs at once, sending the rejected items again and ending every photo's backoff. */
export function retryWork(context: ServiceContext, syncEngine: SyncEngine): Promise<void> {
  runTransaction(context, (transaction) => {
    transaction.update(outbox).set({ isRetryQueued: true }).where(isNotNull(outbox.conflict)).run();
    endUploadBackoff(transaction);
  });
  return syncEngine.syncRecords();
}

/** A pull restores a row that the server has. No pull would remove any other row. */
function deleteLocalOnlyRow(database: SqliteDatabase, { table, row }: PushItem): void {
  if (isRecordPulled(database, table, row.id)) return;
  if (selectEntriesOfRows(database, [row.id]).length > 0) return;
  database.delete(RECORD_TABLES[table]).where(eq(RECORD_TABLES[table].id, row.id)).run();
  if (table === 'task_types') {
    database.delete(stepTemplates).where(eq(stepTemplates.taskTypeId, row.id)).run();
    database.delete(assetTemplates).where(eq(assetTemplates.taskTypeId, row.id)).run();
  }
}

/**
 * Deletes the failed work in `group`, which is what the user was shown. It keeps an item whose
 * retry is unanswered, because the server may have accepted it.
 */
export function discardFailedWork(context: ServiceContext, group: WorkGroup): void {
  runTransaction(context, (transaction) => {
    const entries = selectFailedEntries(
      transaction,
      and(matchEntries(group.entries), eq(outbox.isRetryQueued, false)),
    );
    const shownPhotoIds = new Set(group.uploads.map((upload) => upload.photoId));
    for (const upload of selectPendingUploads(transaction).filter(isUploadFailed)) {
      if (shownPhotoIds.has(upload.photoId)) dequeueUpload(transaction, upload.photoId);
    }

    deleteEntries(transaction, entries);
    for (const { item } of entries) {
      deleteLocalOnlyRow(transaction, item);
      if (item.table === 'photos' && item.op === 'upsert') dequeueUpload(transaction, item.row.id);
    }
  });
}
