import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useSession } from './useSession';

/** Calls `refetch` after each successful sync while the screen is focused. */
export function useRefetchAfterSync(refetch: () => unknown): void {
  const { syncEngine } = useSession();
  useFocusEffect(
    useCallback(
      () =>
        syncEngine.syncFinished.subscribe((failure) => {
          if (failure === null) refetch();
        }),
      [syncEngine, refetch],
    ),
  );
}
