import { photoUploadResponseSchema } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import type { PhotoUpload } from '@/database/queries/outbox';
import { findRecord } from '@/database/records';
import { photos, photoUploads } from '@/database/schema';
import { TRANSFER_TIMEOUT_MS } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import type { ApiErrorKind } from '../api/apiError';
import { runTransaction } from '../context';
import type { ServiceContext } from '../context';
import type { Progress } from '../sync/progress';
import { dequeueUpload, selectDueUploads } from './uploadQueue';

export type UploadFailure = ApiErrorKind | 'file_missing';

async function sendPhotoFile(
  context: ServiceContext,
  { photoId, localPath }: PhotoUpload,
): Promise<void> {
  const { remotePath } = await context.apiClient.sendRequest(
    {
      method: 'POST',
      url: '/photos',
      data: await context.adapters.photoFiles.createUploadBody(photoId, localPath),
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: TRANSFER_TIMEOUT_MS,
    },
    photoUploadResponseSchema,
  );
  runTransaction(context, (transaction) => {
    transaction.update(photos).set({ remotePath }).where(eq(photos.id, photoId)).run();
    dequeueUpload(transaction, photoId);
  });
}

async function attemptUpload(
  context: ServiceContext,
  upload: PhotoUpload,
): Promise<UploadFailure | null> {
  // Android reports a missing file as a network error.
  if ((await context.adapters.photoFiles.findUri(upload.localPath)) === null) return 'file_missing';
  try {
    await sendPhotoFile(context, upload);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // Deleting an answer or an asset check deletes its photo rows on both sides.
    const isPhotoDeleted =
      error.code === 'not_found' && !findRecord(context.database, 'photos', upload.photoId);
    if (!isPhotoDeleted) return error.kind;
    runTransaction(context, (transaction) => dequeueUpload(transaction, upload.photoId));
  }
  return null;
}

function saveFailure(context: ServiceContext, upload: PhotoUpload, failure: UploadFailure): void {
  runTransaction(context, (transaction) => {
    transaction
      .update(photoUploads)
      .set({
        attempts: upload.attempts + 1,
        lastError: failure,
        lastAttemptAt: context.clock.now().toISOString(),
      })
      .where(eq(photoUploads.photoId, upload.photoId))
      .run();
  });
}

/** Attempts each due upload once. A failure of one photo does not stop the others. */
export async function uploadQueuedPhotos(
  context: ServiceContext,
  reportProgress: (progress: Progress) => void,
): Promise<void> {
  const uploads = selectDueUploads(context.database, context.clock.now());
  for (const [index, upload] of uploads.entries()) {
    reportProgress({ completedCount: index, totalCount: uploads.length });
    const failure = await attemptUpload(context, upload);
    if (failure === 'unauthenticated') return;
    if (failure !== null) saveFailure(context, upload, failure);
    if (failure === 'unreachable') return;
  }
}
