import { isJobOpen, OPEN_JOB_STATUSES } from '@fieldvouch/domain';
import type { Job } from '@fieldvouch/domain';
import { and, eq, inArray, lt } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { getTaskTypeVersion, selectJobSummaries } from '@/database/queries/jobs';
import { jobs } from '@/database/schema';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import { recordChanges } from '../sync/recordChanges';
import { requireAssignedJob } from './jobAccess';

/** Returns the earliest open job of the same schedule that is due before `job`. */
export function findEarlierOpenJob(database: SqliteDatabase, job: Job): Job | null {
  if (job.scheduleId === null) return null;
  const [earliest] = selectJobSummaries(
    database,
    and(
      eq(jobs.scheduleId, job.scheduleId),
      lt(jobs.due, job.due),
      inArray(jobs.status, OPEN_JOB_STATUSES),
    ),
  );
  return earliest?.job ?? null;
}

/** Starts a scheduled job or reopens a returned one. Does nothing to a job in progress. */
export async function startJob(context: ServiceContext, jobId: string): Promise<void> {
  const { clock, database, location } = context;
  const startedAt = clock.now().toISOString();
  const { lat, lng } = await location.captureCoordinates();

  // Read after the await, during which a pull or a second call can change the job.
  const job = requireAssignedJob(database, jobId);
  if (!isJobOpen(job)) throw new UserFacingError('This job has already been submitted.');
  if (job.status === 'in_progress') return;

  const startFields = job.status === 'scheduled' && {
    taskTypeVersion: getTaskTypeVersion(database, job),
    startedAt,
    startLat: lat,
    startLng: lng,
  };
  recordChanges(context, [
    {
      table: 'jobs',
      op: 'upsert',
      row: { id: jobId, status: 'in_progress', version: job.version + 1, ...startFields },
    },
  ]);
}
