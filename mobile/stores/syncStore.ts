import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { SyncEngine, SyncFailure } from '@/services/sync/syncEngine';

export interface SyncState {
  /** The phone has a network, which does not imply that the server is reachable. */
  isConnected: boolean;
  isSyncing: boolean;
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
    lastFailure: null,
  }));
  syncEngine.syncStarted.subscribe(() => store.setState({ isSyncing: true }));
  syncEngine.syncFinished.subscribe((lastFailure) =>
    store.setState({ isSyncing: false, lastFailure }),
  );
  return store;
}
