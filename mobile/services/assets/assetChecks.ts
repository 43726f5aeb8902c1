import { getAssetCheckId } from '@fieldvouch/domain';
import type { AssetCheck, AssetResult, Job, Photo } from '@fieldvouch/domain';
import { and, eq } from 'drizzle-orm';
import { findRecord, selectRecords } from '@/database/records';
import { photos } from '@/database/schema';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import { requireEditableJob } from '../jobs/jobAccess';
import type { CapturedPhoto } from '../photos/photoFiles';
import { recordChanges } from '../sync/recordChanges';

interface AssetReference {
  jobId: string;
  assetId: string;
}

/** Writes nothing when `result` is stored already. A new result voids the "no action" note. */
export function markAsset(
  context: ServiceContext,
  { jobId, assetId }: AssetReference,
  result: AssetResult,
): void {
  const { database, clock, location } = context;
  const job = requireEditableJob(database, jobId);
  const id = getAssetCheckId(jobId, assetId);
  if (findRecord(database, 'asset_checks', id)?.result === result) return;

  const row = {
    id,
    jobId,
    jobVersion: job.version,
    assetId,
    result,
    noActionNote: null,
    checkedAt: clock.now().toISOString(),
    ...location.getRecentCoordinates(),
  };
  recordChanges(context, [{ table: 'asset_checks', op: 'upsert', row }]);
}

export function addAssetPhoto(
  context: ServiceContext,
  { jobId, assetId }: AssetReference,
  photo: CapturedPhoto,
): void {
  const job = requireEditableJob(context.database, jobId);
  const check = findRecord(context.database, 'asset_checks', getAssetCheckId(jobId, assetId));
  if (!check) throw new UserFacingError('Mark the asset before you add a photo.');
  const row = { ...photo, jobId, jobVersion: job.version, assetCheckId: check.id };
  recordChanges(context, [{ table: 'photos', op: 'upsert', row }]);
}

/** Returns true when the check and its photos are the user's own and the job was never submitted. */
export function canClearAssetCheck(
  userId: string,
  job: Job,
  check: AssetCheck,
  checkPhotos: Photo[],
): boolean {
  return (
    job.firstSignedAt === null &&
    [check, ...checkPhotos].every(({ authorId }) => authorId === userId)
  );
}

/** Deletes the check and its photos. */
export function clearAssetCheck(context: ServiceContext, { jobId, assetId }: AssetReference): void {
  const { database, userId } = context;
  const job = requireEditableJob(database, jobId);
  const check = findRecord(database, 'asset_checks', getAssetCheckId(jobId, assetId));
  if (!check) return;

  const isCheckPhoto = and(eq(photos.jobId, jobId), eq(photos.assetCheckId, check.id));
  const checkPhotos = selectRecords(database, 'photos', isCheckPhoto);
  if (!canClearAssetCheck(userId, job, check, checkPhotos)) {
    throw new UserFacingError('You can clear only your own checks, until they are submitted.');
  }
  const row = { id: check.id, jobId, jobVersion: job.version };
  recordChanges(context, [{ table: 'asset_checks', op: 'delete', row }]);
}
