import type { PushResponse } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { deleteEntries, selectEntriesOfRows } from '@/database/queries/outbox';
import type { OutboxEntry } from '@/database/queries/outbox';
import { outbox } from '@/database/schema';
import { dequeueUpload } from '../photos/uploadQueue';
import { canOverwriteOnRepeat, isEditedAgainBy, isTransitionRepeatedBy } from './itemReplacement';
import { deleteReplacedFailures } from './replacedFailures';

function saveRejectedEntries(database: SqliteDatabase, rejectedEntries: OutboxEntry[]): void {
  for (const { sequence, conflict } of rejectedEntries) {
    database
      .update(outbox)
      .set({ conflict, lastError: null, isRetryQueued: false })
      .where(eq(outbox.sequence, sequence))
      .run();
  }
  const rowIds = rejectedEntries.map((entry) => entry.rowId);
  deleteReplacedFailures(database, selectEntriesOfRows(database, rowIds), canOverwriteOnRepeat);
}

function deleteAcceptedEntries(database: SqliteDatabase, acceptedEntries: OutboxEntry[]): void {
  deleteEntries(database, acceptedEntries);
  deleteReplacedFailures(database, acceptedEntries, isEditedAgainBy);
  deleteReplacedFailures(database, acceptedEntries, isTransitionRepeatedBy);
  for (const { item } of acceptedEntries) {
    // The file stays queued until now, because the server still needs it if it rejects the delete.
    if (item.table === 'photos' && item.op === 'delete') dequeueUpload(database, item.row.id);
  }
}

/** Marks the rejected entries of `batch` as failed, and removes the accepted ones. */
export function savePushResponse(
  database: SqliteDatabase,
  batch: OutboxEntry[],
  response: PushResponse,
): void {
  const acceptedIds = new Set(response.acceptedIds);
  const conflictsById = new Map(response.conflicts.map((conflict) => [conflict.id, conflict]));
  const acceptedEntries = batch.filter((entry) => acceptedIds.has(entry.item.id));
  const rejectedEntries = batch.flatMap((entry) => {
    const conflict = conflictsById.get(entry.item.id);
    return conflict ? { ...entry, conflict } : [];
  });
  saveRejectedEntries(database, rejectedEntries);
  deleteAcceptedEntries(database, acceptedEntries);
}
