import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ServiceContext } from '@/services/context';
import type { Session } from '@/stores/sessionStore';
import { selectIsOnline } from '@/stores/syncStore';
import type { SyncState } from '@/stores/syncStore';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('SessionContext has no provider');
  return session;
}

export function useServiceContext(): ServiceContext {
  return useSession().context;
}

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useSession().syncStore, selector);
}

/** Returns true when the phone has a network and the last sync reached the server. */
export function useIsOnline(): boolean {
  return useSyncState(selectIsOnline);
}
