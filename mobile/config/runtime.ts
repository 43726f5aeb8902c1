import { createContext } from 'react';
import type { DeviceAdapters } from '@/adapters/types/deviceAdapters';
import { createSessionStore } from '@/stores/sessionStore';
import type { SessionStore } from '@/stores/sessionStore';

/** Created once by an entry point, so that the screens and a background task share one session. */
export interface AppRuntime {
  adapters: DeviceAdapters;
  sessionStore: SessionStore;
}

export function createAppRuntime(adapters: DeviceAdapters, apiUrl: string): AppRuntime {
  const clock = { now: (): Date => new Date() };
  return { adapters, sessionStore: createSessionStore({ adapters, apiUrl, clock }) };
}

export const RuntimeContext = createContext<AppRuntime | null>(null);
