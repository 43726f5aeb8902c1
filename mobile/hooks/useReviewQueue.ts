import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { fetchUnpublishedJobs, selectReviewQueue } from '@/services/review/reviewQueue';
import type { ReviewQueue } from '@/services/review/reviewQueue';
import { useLiveQuery } from './useLiveQuery';
import { useRefetchAfterSync } from './useRefetchAfterSync';
import { useSession } from './useSession';

/** Syncs on focus, because other users fill and empty the queue between periodic syncs. */
export function useReviewQueue(): ReviewQueue {
  const { context, syncEngine } = useSession();
  const { data: unpublishedJobs, refetch } = useQuery({
    queryKey: ['unpublishedJobs'],
    queryFn: () => fetchUnpublishedJobs(context),
  });
  useRefetchAfterSync(refetch);
  useFocusEffect(useCallback(() => void syncEngine.syncRecords(), [syncEngine]));
  return useLiveQuery(selectReviewQueue, unpublishedJobs);
}
