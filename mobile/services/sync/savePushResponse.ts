import type { Conflict, PushResponse } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { deleteEntries, selectFailedEntries } from '@/database/queries/outbox';
import type { OutboxEntry } from '@/database/queries/outbox';
import { outbox } from '@/database/schema';
import { dequeueUpload } from '../photos/uploadQueue';
import { deleteReplacedFailures } from './replacedFailures';

function saveConflicts(
  database: SqliteDatabase,
  batch: OutboxEntry[],
  conflicts: Conflict[],
): void {
  const conflictsById = new Map(conflicts.map((conflict) => [conflict.id, conflict]));
  for (const { item, sequence } of batch) {
    const conflict = conflictsById.get(item.id);
    if (!conflict) continue;
    database
      .update(outbox)
      .set({ conflict, lastError: null, isRetryQueued: false })
      .where(eq(outbox.sequence, sequence))
      .run();
  }
}

function deleteAcceptedEntries(database: SqliteDatabase, acceptedEntries: OutboxEntry[]): void {
  deleteEntries(database, acceptedEntries);
  const failedJobIds = new Set(selectFailedEntries(database).map((entry) => entry.jobId));
  for (const { item, jobId, sequence } of acceptedEntries) {
    if (failedJobIds.has(jobId)) deleteReplacedFailures(database, item, sequence);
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
  const acceptedEntries = batch.filter((entry) => acceptedIds.has(entry.item.id));
  saveConflicts(database, batch, response.conflicts);
  deleteAcceptedEntries(database, acceptedEntries);
}
