import { count, isNull } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { outbox, photoUploads } from '../schema';

export type OutboxEntry = typeof outbox.$inferSelect;

export interface UnsyncedCounts {
  pendingItemCount: number;
  failedItemCount: number;
  pendingPhotoCount: number;
  totalCount: number;
}

/** Returns the entries that the server has not rejected, oldest first. */
export function selectPendingEntries(
  database: SqliteDatabase,
  limit = Number.MAX_SAFE_INTEGER,
): OutboxEntry[] {
  return database
    .select()
    .from(outbox)
    .where(isNull(outbox.conflict))
    .orderBy(outbox.sequence)
    .limit(limit)
    .all();
}

export function countUnsyncedWork(database: SqliteDatabase): UnsyncedCounts {
  const { itemCount = 0, failedItemCount = 0 } =
    database
      .select({ itemCount: count(), failedItemCount: count(outbox.conflict) })
      .from(outbox)
      .get() ?? {};
  const { pendingPhotoCount = 0 } =
    database.select({ pendingPhotoCount: count() }).from(photoUploads).get() ?? {};
  return {
    pendingItemCount: itemCount - failedItemCount,
    failedItemCount,
    pendingPhotoCount,
    totalCount: itemCount + pendingPhotoCount,
  };
}
