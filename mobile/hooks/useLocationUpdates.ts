import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServiceContext } from './useSession';

const UPDATE_INTERVAL_MS = 60_000;

/** Keeps a recent fix while the screen is focused, so that a save has coordinates without waiting. */
export function useLocationUpdates(): void {
  const { location } = useServiceContext();
  useFocusEffect(
    useCallback(() => {
      void location.refreshCoordinates();
      const timer = setInterval(() => void location.refreshCoordinates(), UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [location]),
  );
}
