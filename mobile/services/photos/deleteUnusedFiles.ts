import { subDays } from 'date-fns';
import { eq, gte, isNotNull, isNull, or } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { jobs, photos, photoUploads } from '@/database/schema';
import { selectDraftPhotoIds } from '../actions/formDrafts';
import type { ServiceContext } from '../context';
import { getPhotoDirectory, getPhotoPath } from './photoFiles';

/** After this many days, the photos of an approved job are downloaded again when viewed. */
const APPROVED_JOB_RETENTION_DAYS = 7;

function selectRetainedPhotoIds(database: SqliteDatabase, now: Date): string[] {
  const approvedAtCutoff = subDays(now, APPROVED_JOB_RETENTION_DAYS).toISOString();
  const currentPhotos = database
    .select({ id: photos.id })
    .from(photos)
    .leftJoin(jobs, eq(jobs.id, photos.jobId))
    .where(
      or(
        isNull(photos.remotePath),
        isNotNull(photos.actionId),
        isNull(jobs.approvedAt),
        gte(jobs.approvedAt, approvedAtCutoff),
      ),
    )
    .all();
  // This includes rejected photos, whose rows a pull has removed.
  const unsentPhotos = database.select({ id: photoUploads.photoId }).from(photoUploads).all();
  const photoIds = [...currentPhotos, ...unsentPhotos].map((photo) => photo.id);
  return [...photoIds, ...selectDraftPhotoIds(database)];
}

/** Deletes the user's photo files that no upload, current record, form or screen needs. */
export async function deleteUnusedPhotoFiles(context: ServiceContext): Promise<void> {
  const { adapters, clock, database, photoPathsInUse, userId } = context;
  const paths = await adapters.photoFiles.listPaths(getPhotoDirectory(userId));
  if (paths.length === 0) return;

  const retainedPaths = new Set(
    selectRetainedPhotoIds(database, clock.now()).map((photoId) => getPhotoPath(userId, photoId)),
  );
  for (const path of paths) {
    if (retainedPaths.has(path) || photoPathsInUse.has(path)) continue;
    await adapters.photoFiles.deleteFile(path);
  }
}
