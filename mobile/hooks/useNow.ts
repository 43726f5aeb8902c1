import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect';
import { useServiceContext } from './useSession';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current time, refreshed on focus, on foreground and on a timer. */
export function useNow(): Date {
  const { clock } = useServiceContext();
  const [now, setNow] = useState(() => clock.now());
  const refreshNow = useCallback(() => setNow(clock.now()), [clock]);

  useForegroundEffect(refreshNow);
  useFocusEffect(
    useCallback(() => {
      refreshNow();
      const timer = setInterval(refreshNow, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refreshNow]),
  );
  return now;
}
