import type { PushItem } from '@fieldvouch/domain';
import { countUnsyncedWork } from '@/database/queries/outbox';
import type { ServiceContext } from '../context';
import { createRetryTimer } from './retryTimer';
import type { SyncEngine } from './syncEngine';

const SYNC_INTERVAL_MS = 15 * 60_000;
const WRITE_SYNC_DELAY_MS = 20_000;

/** The frequent writes made during a job wait, so that they share a request. */
function canDelaySync({ table }: PushItem): boolean {
  return table === 'step_answers' || table === 'asset_checks' || table === 'photos';
}

/**
 * Syncs now, on reconnect, on a timer, after writes and after a failure. Returns the function that
 * stops it.
 */
export function startSyncTriggers(context: ServiceContext, syncEngine: SyncEngine): () => void {
  let delayTimer: ReturnType<typeof setTimeout> | undefined;
  let isConnected = true;

  function requestSync(): void {
    clearTimeout(delayTimer);
    delayTimer = undefined;
    void syncEngine.syncRecords();
  }

  const syncRetryTimer = createRetryTimer(requestSync);
  const uploadRetryTimer = createRetryTimer(() => void syncEngine.uploadPhotos());
  const intervalTimer = setInterval(requestSync, SYNC_INTERVAL_MS);

  const unsubscribeFunctions = [
    context.signals.itemsEnqueued.subscribe((items) => {
      if (items.every(canDelaySync)) delayTimer ??= setTimeout(requestSync, WRITE_SYNC_DELAY_MS);
      else requestSync();
    }),
    context.adapters.network.subscribe((isConnectedNow) => {
      if (isConnectedNow && !isConnected) {
        syncRetryTimer.cancelRetry();
        requestSync();
      }
      isConnected = isConnectedNow;
    }),
    // With no network there is no retry: the reconnect starts the next sync.
    syncEngine.syncFinished.subscribe((failure) => {
      if (failure !== null && isConnected) syncRetryTimer.scheduleRetry();
      else syncRetryTimer.cancelRetry();
    }),
    syncEngine.uploadsFinished.subscribe(() => {
      const { pendingPhotoCount } = countUnsyncedWork(context.database);
      if (pendingPhotoCount > 0 && isConnected) uploadRetryTimer.scheduleRetry();
      else uploadRetryTimer.cancelRetry();
    }),
  ];
  requestSync();

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    clearInterval(intervalTimer);
    clearTimeout(delayTimer);
    syncRetryTimer.cancelRetry();
    uploadRetryTimer.cancelRetry();
  };
}
