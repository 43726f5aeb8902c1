import { ApiError } from '../api/apiError';
import type { ApiErrorKind } from '../api/apiError';
import type { ServiceContext } from '../context';
import { createPhotoFileCleaner } from '../photos/deleteUnusedFiles';
import { uploadQueuedPhotos } from '../photos/uploadPhotos';
import { createSerialRunner } from '../serialRunner';
import { createSignal } from '../signal';
import type { Signal } from '../signal';
import type { Progress, SyncProgress } from './progress';
import { pullChanges } from './pullChanges';
import { createOutboxPusher } from './pushOutbox';

export type SyncFailure = ApiErrorKind | 'storage_error';

/** Runs one record sync and one photo upload at a time. Neither method rejects. */
export interface SyncEngine {
  /** Pushes, then pulls. It starts the photo uploads, but does not wait for them. */
  syncRecords(): Promise<void>;
  /** Uploads the due photo files, then runs the clean-up of unused files if it is due. */
  uploadPhotos(): Promise<void>;
  syncStarted: Signal;
  syncProgressed: Signal<SyncProgress>;
  /** A pull reached its last page, whatever became of the push before it. */
  pullCompleted: Signal;
  /** Emits null after a successful sync. */
  syncFinished: Signal<SyncFailure | null>;
  uploadsProgressed: Signal<Progress>;
  uploadsFinished: Signal;
}

async function attemptOperation(operation: () => Promise<void>): Promise<SyncFailure | null> {
  try {
    await operation();
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error.kind;
    console.warn('Sync operation failed', error);
    return 'storage_error';
  }
}

export function createSyncEngine(context: ServiceContext): SyncEngine {
  const signals = {
    syncStarted: createSignal(),
    syncProgressed: createSignal<SyncProgress>(),
    pullCompleted: createSignal(),
    syncFinished: createSignal<SyncFailure | null>(),
    uploadsProgressed: createSignal<Progress>(),
    uploadsFinished: createSignal(),
  };
  const pushOutbox = createOutboxPusher(context, signals.syncProgressed.emit);
  const cleanUpPhotoFiles = createPhotoFileCleaner(context);

  const uploadPhotos = createSerialRunner(async () => {
    await attemptOperation(() => uploadQueuedPhotos(context, signals.uploadsProgressed.emit));
    await attemptOperation(cleanUpPhotoFiles);
    signals.uploadsFinished.emit();
  });

  const syncRecords = createSerialRunner(async () => {
    signals.syncStarted.emit();
    // A push that keeps failing must not keep new jobs or accepted photos waiting.
    const pushFailure = await attemptOperation(pushOutbox);
    const pullFailure = await attemptOperation(() =>
      pullChanges(context, signals.syncProgressed.emit),
    );
    // Attempts made with no connection would only put the uploads into backoff.
    if (pullFailure !== 'unreachable') void uploadPhotos();
    if (pullFailure === null) signals.pullCompleted.emit();
    signals.syncFinished.emit(pullFailure ?? pushFailure);
  });

  return { syncRecords, uploadPhotos, ...signals };
}
