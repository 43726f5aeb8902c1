import { auditEventsResponseSchema } from '@fieldvouch/domain';
import type { AuditEvent } from '@fieldvouch/domain';
import type { ServiceContext } from '../context';

/** Resolves the events of a job and its rows, oldest first. */
export async function fetchJobAuditEvents(
  { apiClient }: ServiceContext,
  jobId: string,
): Promise<AuditEvent[]> {
  const url = `/jobs/${encodeURIComponent(jobId)}/audit-events`;
  const response = await apiClient.sendRequest({ method: 'GET', url }, auditEventsResponseSchema);
  return response.auditEvents;
}
