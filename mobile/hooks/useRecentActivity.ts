import type { ActivityEntry } from '@fieldvouch/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchRecentActivity } from '@/services/reports/fetchRecentActivity';
import { useRefetchAfterSync } from './useRefetchAfterSync';
import { useSession } from './useSession';

const REFRESH_INTERVAL_MS = 15_000;

/** Polls while the screen is focused. */
export function useRecentActivity(): UseQueryResult<ActivityEntry[]> {
  const { context, syncEngine } = useSession();
  const query = useQuery({
    queryKey: ['recentActivity'],
    queryFn: () => fetchRecentActivity(context),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  useRefetchAfterSync(query.refetch);

  // A new event means that the phone's records, which describe it and show its job, may be stale.
  const newestEventId = query.data?.[0]?.event.id;
  useEffect(() => {
    if (newestEventId) void syncEngine.syncRecords();
  }, [newestEventId, syncEngine]);
  return query;
}
