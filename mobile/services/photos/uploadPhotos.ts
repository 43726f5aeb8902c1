import { photoUploadResponseSchema } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import { photos, photoUploads } from '@/database/schema';
import { TRANSFER_TIMEOUT_MS } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import type { ApiErrorKind } from '../api/apiError';
import { runTransaction } from '../context';
import type { ServiceContext } from '../context';
import { selectDueUploads } from './uploadQueue';
import type { PhotoUpload } from './uploadQueue';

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
    transaction.delete(photoUploads).where(eq(photoUploads.photoId, photoId)).run();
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
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error.kind;
    throw error;
  }
}

/** Attempts each due upload once. A failure of one photo does not stop the others. */
export async function uploadQueuedPhotos(context: ServiceContext): Promise<void> {
  for (const upload of selectDueUploads(context.database, context.clock.now())) {
    const failure = await attemptUpload(context, upload);
    if (failure === null) continue;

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
    if (failure === 'unreachable' || failure === 'unauthenticated') return;
  }
}
