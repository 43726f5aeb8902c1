import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import type { NetworkAdapter } from './types/serviceAdapters';

/** Call it once: configuring NetInfo drops its existing listeners. */
export function createNetworkAdapter(apiUrl: string): NetworkAdapter {
  // iOS polls this URL, whose default is a Google server. Android uses the system's own check.
  configure({ reachabilityUrl: `${apiUrl}/health` });

  return {
    subscribe: (listener) =>
      // An unknown state counts as connected, so that a sync is attempted.
      addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
    refreshState: () => void refresh(),
  };
}
