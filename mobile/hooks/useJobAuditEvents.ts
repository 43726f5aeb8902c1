import type { AuditEvent } from '@fieldvouch/domain';
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { fetchJobAuditEvents } from '@/services/audit/fetchJobAuditEvents';
import { useSession } from './useSession';

/** Loads a job's audit trail from the server, and again after each sync that succeeds. */
export function useJobAuditEvents(jobId: string): UseQueryResult<AuditEvent[]> {
  const { context, syncEngine } = useSession();
  const query = useQuery({
    queryKey: ['jobAuditEvents', jobId],
    queryFn: () => fetchJobAuditEvents(context, jobId),
  });
  const { refetch } = query;

  useFocusEffect(
    useCallback(
      () =>
        syncEngine.syncFinished.subscribe((failure) => {
          if (failure === null) void refetch();
        }),
      [syncEngine, refetch],
    ),
  );
  return query;
}
