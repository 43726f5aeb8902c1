import { isJobOpen } from '@fieldvouch/domain';
import type { Assignment, Job } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectJobSummaries } from '@/database/queries/jobs';
import type { JobSummary } from '@/database/queries/jobs';
import { jobs } from '@/database/schema';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import { recordChanges } from '../sync/recordChanges';

/** An absent property keeps the job's current value. */
export interface JobEdit {
  due?: string;
  assignment?: Assignment;
}

/** Returns null for a deleted job. */
export function findJobSummary(database: SqliteDatabase, jobId: string): JobSummary | null {
  return selectJobSummaries(database, eq(jobs.id, jobId))[0] ?? null;
}

function requireExistingJob({ database }: ServiceContext, jobId: string): Job {
  const summary = findJobSummary(database, jobId);
  if (!summary) throw new UserFacingError('This job has been deleted.');
  return summary.job;
}

/** Moves or reassigns one job. Its schedule and the schedule's other jobs do not change. */
export function editJob(context: ServiceContext, jobId: string, edit: JobEdit): void {
  const job = requireExistingJob(context, jobId);
  if (!isJobOpen(job)) {
    throw new UserFacingError('This job has been submitted, so it cannot be moved or reassigned.');
  }
  const { assigneeUserId, assigneeTeamId } = edit.assignment ?? job;
  const row = { id: jobId, due: edit.due ?? job.due, assigneeUserId, assigneeTeamId };
  recordChanges(context, [{ table: 'jobs', op: 'upsert', row }]);
}

export function deleteJob(context: ServiceContext, jobId: string): void {
  if (requireExistingJob(context, jobId).status !== 'scheduled') {
    throw new UserFacingError('This job has been started, so it cannot be deleted.');
  }
  recordChanges(context, [{ table: 'jobs', op: 'delete', row: { id: jobId } }]);
}
