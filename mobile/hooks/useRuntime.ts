import { use } from 'react';
import { useStore } from 'zustand';
import type { DeviceAdapters } from '@/adapters/types/deviceAdapters';
import { RuntimeContext } from '@/config/runtime';
import type { AppRuntime } from '@/config/runtime';
import type { SessionState } from '@/stores/sessionStore';

function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('RuntimeContext has no provider');
  return runtime;
}

export function useAdapters(): DeviceAdapters {
  return useRuntime().adapters;
}

export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useRuntime().sessionStore, selector);
}
