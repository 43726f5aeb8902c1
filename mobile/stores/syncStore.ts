import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Progress, SyncProgress } from '@/services/sync/progress';
import type { SyncEngine, SyncFailure } from '@/services/sync/syncEngine';

export interface SyncState {
  /** The phone has a network, which does not imply that the server is reachable. */
  isConnected: boolean;
  isSyncing: boolean;
  syncProgress: SyncProgress | null;
  uploadProgress: Progress | null;
  /** Null when the last sync succeeded. */
  lastFailure: SyncFailure | null;
}

export type SyncStore = StoreApi<SyncState>;

const CONNECTION_FAILURES: (SyncFailure | null)[] = ['unreachable', 'timeout', 'invalid_response'];

export function selectIsOnline({ isConnected, lastFailure }: SyncState): boolean {
  return isConnected && !CONNECTION_FAILURES.includes(lastFailure);
}

export function createSyncStore(syncEngine: SyncEngine): SyncStore {
  const store = createStore<SyncState>(() => ({
    isConnected: true,
    isSyncing: false,
    syncProgress: null,
    uploadProgress: null,
    lastFailure: null,
  }));
  syncEngine.syncStarted.subscribe(() => store.setState({ isSyncing: true }));
  syncEngine.syncProgressed.subscribe((syncProgress) => store.setState({ syncProgress }));
  syncEngine.syncFinished.subscribe((lastFailure) =>
    store.setState({ isSyncing: false, syncProgress: null, lastFailure }),
  );
  syncEngine.uploadsProgressed.subscribe((uploadProgress) => store.setState({ uploadProgress }));
  syncEngine.uploadsFinished.subscribe(() => store.setState({ uploadProgress: null }));
  return store;
}
