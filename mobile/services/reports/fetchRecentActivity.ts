import { activityResponseSchema } from '@fieldvouch/domain';
import type { ActivityEntry } from '@fieldvouch/domain';
import type { ServiceContext } from '../context';

/** Resolves the organisation's latest audit events, newest first. */
export async function fetchRecentActivity({ apiClient }: ServiceContext): Promise<ActivityEntry[]> {
  const request = { method: 'GET', url: '/reports/activity' };
  return (await apiClient.sendRequest(request, activityResponseSchema)).entries;
}
