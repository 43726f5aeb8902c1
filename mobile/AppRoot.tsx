import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { RuntimeContext } from '@/config/runtime';
import type { AppRuntime } from '@/config/runtime';

export function AppRoot({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={require.context('./app')} />
    </RuntimeContext>
  );
}
