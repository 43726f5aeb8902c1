import type { AuditEvent } from '@fieldvouch/domain';
import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchJobAuditEvents } from '@/services/audit/fetchJobAuditEvents';
import { useRefetchAfterSync } from './useRefetchAfterSync';
import { useServiceContext } from './useSession';

export function useJobAuditEvents(jobId: string): UseQueryResult<AuditEvent[]> {
  const context = useServiceContext();
  const query = useQuery({
    queryKey: ['jobAuditEvents', jobId],
    queryFn: () => fetchJobAuditEvents(context, jobId),
  });
  useRefetchAfterSync(query.refetch);
  return query;
}
