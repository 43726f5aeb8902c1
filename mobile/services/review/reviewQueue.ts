import type { JobStatus } from '@fieldvouch/domain';
import { inArray } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectJobSummaries } from '@/database/queries/jobs';
import type { JobSummary } from '@/database/queries/jobs';
import { selectRecords } from '@/database/records';
import { jobs } from '@/database/schema';

export type ReviewStatus = Extract<JobStatus, 'submitted' | 'approved' | 'published'>;

export interface QueuedJob extends JobSummary {
  submitterName: string;
}

/** Waiting jobs are oldest first, by the server's time. Published jobs are newest first. */
export function selectReviewQueue(database: SqliteDatabase): Record<ReviewStatus, QueuedJob[]> {
  const userNamesById = new Map<string | null, string>(
    selectRecords(database, 'users').map((user) => [user.id, user.displayName]),
  );
  const queuedJobs = selectJobSummaries(
    database,
    inArray(jobs.status, ['submitted', 'approved', 'published']),
  ).map((summary) => ({
    ...summary,
    submitterName: userNamesById.get(summary.job.submittedBy) ?? '',
  }));

  function listJobs(
    status: ReviewStatus,
    sortKey: 'submittedAt' | 'approvedAt' | 'updatedAt',
  ): QueuedJob[] {
    return queuedJobs
      .filter(({ job }) => job.status === status)
      .sort((left, right) => (left.job[sortKey] ?? '').localeCompare(right.job[sortKey] ?? ''));
  }

  return {
    submitted: listJobs('submitted', 'submittedAt'),
    approved: listJobs('approved', 'approvedAt'),
    published: listJobs('published', 'updatedAt').reverse(),
  };
}
