import type { Coordinates } from '@fieldvouch/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServiceContext } from './useSession';

const REFRESH_INTERVAL_MS = 30_000;

/**
 * Keeps the location fix recent while the screen is focused, so that a save never waits for one.
 * Returns undefined until the first request ends.
 */
export function useRecentCoordinates(): Coordinates | undefined {
  const { location } = useServiceContext();
  const { data } = useQuery({
    queryKey: ['coordinates'],
    queryFn: () => location.refreshCoordinates(),
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
    subscribed: useIsFocused(),
  });
  return data;
}
