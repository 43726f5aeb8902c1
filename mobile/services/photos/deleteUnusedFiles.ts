import { subDays } from 'date-fns/subDays';
import { and, eq, gte, isNotNull, isNull, or } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { matchAnyValue } from '@/database/records';
import { jobs, photos, photoUploads } from '@/database/schema';
import { selectDraftPhotoIds } from '../actions/formDrafts';
import type { ServiceContext } from '../context';
import { getPhotoDirectory, getPhotoIdFromPath } from './photoFiles';

/** After this many days, the photos of an approved job are downloaded again when viewed. */
const APPROVED_JOB_RETENTION_DAYS = 7;
const CLEAN_UP_INTERVAL_MS = 24 * 60 * 60_000;

function selectRetainedPhotoIds(
  database: SqliteDatabase,
  storedPhotoIds: string[],
  now: Date,
): string[] {
  const approvedAtCutoff = subDays(now, APPROVED_JOB_RETENTION_DAYS).toISOString();
  const currentPhotos = database
    .select({ id: photos.id })
    .from(photos)
    .leftJoin(jobs, eq(jobs.id, photos.jobId))
    .where(
      and(
        matchAnyValue(photos.id, storedPhotoIds),
        or(
          isNull(photos.remotePath),
          isNotNull(photos.actionId),
          isNull(jobs.approvedAt),
          gte(jobs.approvedAt, approvedAtCutoff),
        ),
      ),
    )
    .all();
  // This includes rejected photos, whose rows a pull has removed.
  const unsentPhotos = database.select({ id: photoUploads.photoId }).from(photoUploads).all();
  const photoIds = [...currentPhotos, ...unsentPhotos].map((photo) => photo.id);
  return [...photoIds, ...selectDraftPhotoIds(database)];
}

/** Deletes the user's photo files that no upload, current record, form or screen needs. */
async function deleteUnusedPhotoFiles(context: ServiceContext): Promise<void> {
  const { adapters, clock, database, photoPathsInUse, userId } = context;
  const paths = await adapters.photoFiles.listPaths(getPhotoDirectory(userId));
  if (paths.length === 0) return;

  const retainedIds = new Set(
    selectRetainedPhotoIds(database, paths.map(getPhotoIdFromPath), clock.now()),
  );
  for (const path of paths) {
    if (retainedIds.has(getPhotoIdFromPath(path)) || photoPathsInUse.has(path)) continue;
    await adapters.photoFiles.deleteFile(path);
  }
}

/** Returns a function that cleans up on its first call, then daily, because it lists every file. */
export function createPhotoFileCleaner(context: ServiceContext): () => Promise<void> {
  let lastCleanUpTime = -Infinity;

  return async function cleanUpPhotoFiles() {
    const currentTime = context.clock.now().getTime();
    if (currentTime - lastCleanUpTime < CLEAN_UP_INTERVAL_MS) return;
    await deleteUnusedPhotoFiles(context);
    lastCleanUpTime = currentTime;
  };
}
