import type { NetworkAdapter } from '@/adapters/types/serviceAdapters';

export const network: NetworkAdapter = {
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
  // A browser delivers these events in the background too.
  refreshState: () => undefined,
};
