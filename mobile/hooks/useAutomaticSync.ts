import { useEffect } from 'react';
import { AppState } from 'react-native';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { startSyncTriggers } from '@/services/sync/syncTriggers';
import type { Session } from '@/stores/sessionStore';
import { useForegroundEffect } from './useForegroundEffect';

export function useAutomaticSync({ context, syncEngine, syncStore }: Session): void {
  const { network } = context.adapters;

  useEffect(() => startSyncTriggers(context, syncEngine), [context, syncEngine]);
  useEffect(
    () => network.subscribe((isConnected) => syncStore.setState({ isConnected })),
    [network, syncStore],
  );
  useForegroundEffect(() => {
    network.refreshState();
    void syncEngine.syncRecords();
  });

  // Timers pause in the background, which would hold back the writes that are waiting for one.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background' && countUnsyncedWork(context.database).pendingItemCount > 0) {
        void syncEngine.syncRecords();
      }
    });
    return () => subscription.remove();
  }, [context, syncEngine]);
}
