import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';

/** Shown when the app cannot start or a screen throws. It depends on no provider. */
export function FailureScreen({ retry }: { retry: () => Promise<void> }): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Your saved work is still on this phone. Check that it has free storage, then try again."
      action={{ label: 'Retry', onPress: () => void retry() }}
    />
  );
}
