import type { PushItem } from '@fieldvouch/domain';
import type { ServiceContext } from '../context';
import type { SyncEngine } from './syncEngine';

export const SYNC_INTERVAL_MS = 15 * 60_000;
export const WRITE_SYNC_DELAY_MS = 20_000;

/** The frequent writes made during a job wait, so that they share a request. */
function canDelaySync({ table }: PushItem): boolean {
  return table === 'step_answers' || table === 'asset_checks' || table === 'photos';
}

/** Syncs now, on reconnect, on a timer and after writes. Returns the function that stops it. */
export function startSyncTriggers(context: ServiceContext, syncEngine: SyncEngine): () => void {
  let delayTimer: ReturnType<typeof setTimeout> | undefined;
  let wasConnected = true;

  function requestSync(): void {
    clearTimeout(delayTimer);
    delayTimer = undefined;
    void syncEngine.syncRecords();
  }

  const unsubscribeFromWrites = context.signals.itemsEnqueued.subscribe((items) => {
    if (items.every(canDelaySync)) delayTimer ??= setTimeout(requestSync, WRITE_SYNC_DELAY_MS);
    else requestSync();
  });
  const unsubscribeFromNetwork = context.adapters.network.subscribe((isConnected) => {
    if (isConnected && !wasConnected) requestSync();
    wasConnected = isConnected;
  });
  const intervalTimer = setInterval(requestSync, SYNC_INTERVAL_MS);
  requestSync();

  return () => {
    unsubscribeFromWrites();
    unsubscribeFromNetwork();
    clearInterval(intervalTimer);
    clearTimeout(delayTimer);
  };
}
