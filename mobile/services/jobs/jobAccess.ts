import { isAssignee } from '@fieldvouch/domain';
import type { Job } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { getAccount } from '@/database/queries/account';
import { getRecord } from '@/database/records';
import { jobs } from '@/database/schema';
import { UserFacingError } from '../errorMessages';

/** `removed` is a job that was deleted or has left the user's pull scope. */
export type JobAccess = 'assignee' | 'viewer' | 'removed';

export function getJobAccess(database: SqliteDatabase, jobId: string): JobAccess {
  const job = database.select().from(jobs).where(eq(jobs.id, jobId)).get();
  if (!job || job.isRemoved) return 'removed';
  return isAssignee(getAccount(database).user, job) ? 'assignee' : 'viewer';
}

export function requireAssignedJob(database: SqliteDatabase, jobId: string): Job {
  if (getJobAccess(database, jobId) !== 'assignee') {
    throw new UserFacingError('This job is not assigned to you.');
  }
  return getRecord(database, 'jobs', jobId);
}

/** Returns the job, which must be the user's and in progress. */
export function requireEditableJob(database: SqliteDatabase, jobId: string): Job {
  const job = requireAssignedJob(database, jobId);
  if (job.status !== 'in_progress') {
    throw new UserFacingError('This job is not in progress, so it cannot be changed.');
  }
  return job;
}
