import type { PhotoRow } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectPendingEntries, selectPendingUploads } from '@/database/queries/outbox';
import type { PhotoUpload } from '@/database/queries/outbox';
import { photoUploads } from '@/database/schema';
import { getPhotoPath } from './photoFiles';

const FAILURE_COUNT_BEFORE_BACKOFF = 5;
const INITIAL_BACKOFF_MS = 60_000;
const MAX_BACKOFF_MS = 60 * 60_000;

export function enqueueUpload(database: SqliteDatabase, photo: PhotoRow, userId: string): void {
  database
    .insert(photoUploads)
    .values({ photoId: photo.id, jobId: photo.jobId, localPath: getPhotoPath(userId, photo.id) })
    .run();
}

export function dequeueUpload(database: SqliteDatabase, photoId: string): void {
  database.delete(photoUploads).where(eq(photoUploads.photoId, photoId)).run();
}

/** Makes every upload due now. A further failure resumes its backoff. */
export function endUploadBackoff(database: SqliteDatabase): void {
  database.update(photoUploads).set({ lastAttemptAt: null }).run();
}

function isInBackoff({ attempts, lastAttemptAt }: PhotoUpload, now: Date): boolean {
  if (attempts < FAILURE_COUNT_BEFORE_BACKOFF || lastAttemptAt === null) return false;
  const backoffMs = INITIAL_BACKOFF_MS * 2 ** (attempts - FAILURE_COUNT_BEFORE_BACKOFF);
  // The absolute value ends the backoff when the device clock is set back.
  return Math.abs(now.getTime() - Date.parse(lastAttemptAt)) < Math.min(backoffMs, MAX_BACKOFF_MS);
}

/** Returns the uploads whose row is accepted and that are not in backoff. */
export function selectDueUploads(database: SqliteDatabase, now: Date): PhotoUpload[] {
  const pendingRowIds = new Set(selectPendingEntries(database).map((entry) => entry.rowId));
  return selectPendingUploads(database).filter(
    (upload) => !pendingRowIds.has(upload.photoId) && !isInBackoff(upload, now),
  );
}
