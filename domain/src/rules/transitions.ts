import type { JobStatus } from '../schemas/enums';

const NEXT_STATUSES: Record<JobStatus, JobStatus[]> = {
  scheduled: ['in_progress'],
  in_progress: ['submitted'],
  submitted: ['approved', 'returned'],
  returned: ['in_progress'],
  approved: ['published'],
  published: [],
};

/** The statuses in which a job waits for its assignee and a supervisor may edit it. */
export const OPEN_JOB_STATUSES: JobStatus[] = ['scheduled', 'in_progress', 'returned'];

export function isLegalTransition(fromStatus: JobStatus, toStatus: JobStatus): boolean {
  return NEXT_STATUSES[fromStatus].includes(toStatus);
}

export function isJobOpen(job: { status: JobStatus }): boolean {
  return OPEN_JOB_STATUSES.includes(job.status);
}
