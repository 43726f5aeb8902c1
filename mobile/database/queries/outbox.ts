import { and, count, eq, isNotNull, isNull, notInArray, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { matchAnyValue } from '../records';
import { outbox, photoUploads } from '../schema';

export type OutboxEntry = typeof outbox.$inferSelect;
export type PhotoUpload = typeof photoUploads.$inferSelect;

export interface UnsyncedCounts {
  pendingItemCount: number;
  failedItemCount: number;
  pendingPhotoCount: number;
  totalCount: number;
}

const isPending = isNull(outbox.conflict);
const isFailed = isNotNull(outbox.conflict);
const isSendable = or(isPending, eq(outbox.isRetryQueued, true));

function matchOperation(operation: 'upsert' | 'delete'): SQL {
  return sql`json_extract(${outbox.item}, '$.op') = ${operation}`;
}

export function matchEntries(entries: OutboxEntry[]): SQL {
  const sequences = entries.map((entry) => entry.sequence);
  return matchAnyValue(outbox.sequence, sequences);
}

/** Returns the matching entries, oldest first. */
function selectEntries(
  database: SqliteDatabase,
  condition: SQL | undefined,
  limit = Number.MAX_SAFE_INTEGER,
): OutboxEntry[] {
  return database
    .select()
    .from(outbox)
    .where(condition)
    .orderBy(outbox.sequence)
    .limit(limit)
    .all();
}

/** Returns the entries that the server has not rejected. */
export function selectPendingEntries(database: SqliteDatabase): OutboxEntry[] {
  return selectEntries(database, isPending);
}

export function selectFailedEntries(database: SqliteDatabase, condition?: SQL): OutboxEntry[] {
  return selectEntries(database, and(isFailed, condition));
}

/** Returns the entries that the next push sends: those pending, and those queued for a retry. */
export function selectSendableEntries(database: SqliteDatabase, limit: number): OutboxEntry[] {
  return selectEntries(database, isSendable, limit);
}

export function countSendableEntries(database: SqliteDatabase): number {
  return database.select({ value: count() }).from(outbox).where(isSendable).get()?.value ?? 0;
}

export function selectEntriesOfRows(database: SqliteDatabase, rowIds: string[]): OutboxEntry[] {
  return selectEntries(database, matchAnyValue(outbox.rowId, rowIds));
}

export function deleteEntries(database: SqliteDatabase, entries: OutboxEntry[]): void {
  database.delete(outbox).where(matchEntries(entries)).run();
}

/** Omits the file of a rejected photo, and that of a photo whose deletion is pending. */
function matchPendingUploads(database: SqliteDatabase): SQL {
  const suspendedPhotoIds = database
    .select({ rowId: outbox.rowId })
    .from(outbox)
    .where(or(and(isFailed, matchOperation('upsert')), and(isPending, matchOperation('delete'))));
  return notInArray(photoUploads.photoId, suspendedPhotoIds);
}

/** Returns the photo files that are still to be sent, fewest attempts first, then oldest first. */
export function selectPendingUploads(database: SqliteDatabase): PhotoUpload[] {
  return database
    .select()
    .from(photoUploads)
    .where(matchPendingUploads(database))
    .orderBy(photoUploads.attempts, sql`rowid`)
    .all();
}

export function countUnsyncedWork(database: SqliteDatabase): UnsyncedCounts {
  const { itemCount = 0, failedItemCount = 0 } =
    database
      .select({ itemCount: count(), failedItemCount: count(outbox.conflict) })
      .from(outbox)
      .get() ?? {};
  const { pendingPhotoCount = 0 } =
    database
      .select({ pendingPhotoCount: count() })
      .from(photoUploads)
      .where(matchPendingUploads(database))
      .get() ?? {};
  return {
    pendingItemCount: itemCount - failedItemCount,
    failedItemCount,
    pendingPhotoCount,
    totalCount: itemCount + pendingPhotoCount,
  };
}
