import type { PushItem } from '@fieldvouch/domain';
import { eq, notInArray } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { outbox, photoUploads } from '@/database/schema';
import { getPhotoPath } from './photoFiles';

export type PhotoUpload = typeof photoUploads.$inferSelect;

const FAILURE_COUNT_BEFORE_BACKOFF = 5;
const INITIAL_BACKOFF_MS = 60_000;
const MAX_BACKOFF_MS = 60 * 60_000;

/** Queues the file of a new photo row, or dequeues that of a deleted one. */
export function updateUploadQueue(database: SqliteDatabase, item: PushItem, userId: string): void {
  if (item.table !== 'photos') return;
  const { id: photoId, jobId } = item.row;
  if (item.op === 'delete') {
    database.delete(photoUploads).where(eq(photoUploads.photoId, photoId)).run();
  } else {
    database
      .insert(photoUploads)
      .values({ photoId, jobId, localPath: getPhotoPath(userId, photoId) })
      .run();
  }
}

function isInBackoff({ attempts, lastAttemptAt }: PhotoUpload, now: Date): boolean {
  if (attempts < FAILURE_COUNT_BEFORE_BACKOFF || lastAttemptAt === null) return false;
  const backoffMs = INITIAL_BACKOFF_MS * 2 ** (attempts - FAILURE_COUNT_BEFORE_BACKOFF);
  // The absolute value ends the backoff when the device clock is set back.
  return Math.abs(now.getTime() - Date.parse(lastAttemptAt)) < Math.min(backoffMs, MAX_BACKOFF_MS);
}

/** Returns the uploads whose row is accepted and that are not in backoff, fewest attempts first. */
export function selectDueUploads(database: SqliteDatabase, now: Date): PhotoUpload[] {
  const unacceptedRowIds = database.select({ rowId: outbox.rowId }).from(outbox);
  return database
    .select()
    .from(photoUploads)
    .where(notInArray(photoUploads.photoId, unacceptedRowIds))
    .orderBy(photoUploads.attempts)
    .all()
    .filter((upload) => !isInBackoff(upload, now));
}
