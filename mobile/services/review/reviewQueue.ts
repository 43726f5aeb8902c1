import { unpublishedJobsResponseSchema } from '@fieldvouch/domain';
import type { Job, JobStatus } from '@fieldvouch/domain';
import { inArray } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectJobSummaries } from '@/database/queries/jobs';
import type { JobSummary } from '@/database/queries/jobs';
import { findRecord, selectRecords } from '@/database/records';
import { jobs } from '@/database/schema';
import type { ServiceContext } from '../context';

export type ReviewStatus = Extract<JobStatus, 'submitted' | 'approved' | 'published'>;

export interface QueuedJob extends JobSummary {
  submitterName: string;
}

export type ReviewQueue = Record<ReviewStatus, QueuedJob[]>;

/** Resolves every approved job, including those that have left the pull scope. */
export async function fetchUnpublishedJobs({ apiClient }: ServiceContext): Promise<Job[]> {
  const request = { method: 'GET', url: '/jobs/unpublished' };
  return (await apiClient.sendRequest(request, unpublishedJobsResponseSchema)).jobs;
}

function createJobSummary(database: SqliteDatabase, job: Job): JobSummary {
  return {
    job,
    siteName: findRecord(database, 'sites', job.siteId)?.name ?? '',
    taskTypeName: findRecord(database, 'task_types', job.taskTypeId)?.name ?? '',
  };
}

function listOldestFirst(
  queuedJobs: QueuedJob[],
  status: ReviewStatus,
  sortKey: 'submittedAt' | 'approvedAt' | 'updatedAt',
): QueuedJob[] {
  return queuedJobs
    .filter(({ job }) => job.status === status)
    .sort((left, right) => (left.job[sortKey] ?? '').localeCompare(right.job[sortKey] ?? ''));
}

/**
 * Returns the phone's jobs, and those of `unpublishedJobs` that it does not hold. Waiting jobs are
 * oldest first, by the server's time. Published jobs are newest first.
 */
export function selectReviewQueue(
  database: SqliteDatabase,
  unpublishedJobs: Job[] = [],
): ReviewQueue {
  const localSummaries = selectJobSummaries(
    database,
    inArray(jobs.status, ['submitted', 'approved', 'published']),
  );
  const localJobIds = new Set(localSummaries.map(({ job }) => job.id));
  const remoteSummaries = unpublishedJobs
    .filter((job) => !localJobIds.has(job.id))
    .map((job) => createJobSummary(database, job));
  const userNamesById = new Map<string | null, string>(
    selectRecords(database, 'users').map((user) => [user.id, user.displayName]),
  );
  const queuedJobs = [...localSummaries, ...remoteSummaries].map((summary) => ({
    ...summary,
    submitterName: userNamesById.get(summary.job.submittedBy) ?? '',
  }));

  return {
    submitted: listOldestFirst(queuedJobs, 'submitted', 'submittedAt'),
    approved: listOldestFirst(queuedJobs, 'approved', 'approvedAt'),
    published: listOldestFirst(queuedJobs, 'published', 'updatedAt').reverse(),
  };
}
