import { useEffect } from 'react';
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
}
