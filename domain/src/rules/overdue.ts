import type { JobStatus } from '../schemas/enums';
import type { Job, RemedialAction } from '../schemas/jobRecords';

/** The statuses in which a job becomes overdue when its due time passes. */
export const OVERDUE_JOB_STATUSES: JobStatus[] = ['scheduled', 'in_progress'];

export function isJobOverdue(job: Pick<Job, 'status' | 'due'>, now: Date): boolean {
  return OVERDUE_JOB_STATUSES.includes(job.status) && new Date(job.due) < now;
}

/** `today` is a calendar date as `YYYY-MM-DD`. */
export function isActionOverdue(
  action: Pick<RemedialAction, 'status' | 'due'>,
  today: string,
): boolean {
  return action.status === 'open' && action.due < today;
}
