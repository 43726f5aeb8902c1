import { ApiError } from '../api/apiError';
import type { ApiErrorKind } from '../api/apiError';
import type { ServiceContext } from '../context';
import { uploadQueuedPhotos } from '../photos/uploadPhotos';
import { createSerialRunner } from '../serialRunner';
import { createSignal } from '../signal';
import type { Signal } from '../signal';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';

export type SyncFailure = ApiErrorKind | 'storage_error';

/** Runs one record sync and one photo upload at a time. Neither method rejects. */
export interface SyncEngine {
  /** Pushes, then pulls. It starts the photo uploads, but does not wait for them. */
  syncRecords(): Promise<void>;
  uploadPhotos(): Promise<void>;
  syncStarted: Signal;
  /** Emits null after a successful sync. */
  syncFinished: Signal<SyncFailure | null>;
}

export function createSyncEngine(context: ServiceContext): SyncEngine {
  const syncStarted = createSignal();
  const syncFinished = createSignal<SyncFailure | null>();

  const uploadPhotos = createSerialRunner(() =>
    uploadQueuedPhotos(context).catch((error: unknown) =>
      console.warn('Photo upload queue failed', error),
    ),
  );

  async function pushAndPull(): Promise<SyncFailure | null> {
    try {
      await pushOutbox(context);
      await pullChanges(context);
      void uploadPhotos();
      return null;
    } catch (error) {
      if (error instanceof ApiError) return error.kind;
      console.warn('Sync failed', error);
      return 'storage_error';
    }
  }

  const syncRecords = createSerialRunner(async () => {
    syncStarted.emit();
    syncFinished.emit(await pushAndPull());
  });

  return { syncRecords, uploadPhotos, syncStarted, syncFinished };
}
