import { evaluateSteps, isJobOverdue, OPEN_JOB_STATUSES } from '@fieldvouch/domain';
import type { Job } from '@fieldvouch/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { and, inArray, not } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { getAccount } from '@/database/queries/account';
import { matchAssignedJobs, selectJobContents, selectJobSummaries } from '@/database/queries/jobs';
import type { JobSummary } from '@/database/queries/jobs';
import { jobs } from '@/database/schema';
import { calculateStepProgress } from './stepProgress';
import type { StepProgress } from './stepProgress';

export type MyJobsFilter = 'open' | 'done';

export interface MyJob extends JobSummary {
  /** Null unless the job is in progress. */
  progress: StepProgress | null;
}

export interface JobGroup {
  title: string;
  data: MyJob[];
}

const GROUP_TITLES = ['Overdue', 'Today', 'Upcoming'] as const;

function findProgress(database: SqliteDatabase, job: Job): StepProgress | null {
  if (job.status !== 'in_progress') return null;
  const { steps, answers, photos } = selectJobContents(database, job);
  return calculateStepProgress(evaluateSteps(steps, answers, photos));
}

/** Returns the user's and their teams' jobs: open ones earliest first, done ones latest first. */
export function selectMyJobs(database: SqliteDatabase, filter: MyJobsFilter): MyJob[] {
  const isOpen = inArray(jobs.status, OPEN_JOB_STATUSES);
  const condition = and(
    filter === 'open' ? isOpen : not(isOpen),
    matchAssignedJobs(getAccount(database).user),
  );
  const myJobs = selectJobSummaries(database, condition).map((summary) => ({
    ...summary,
    progress: findProgress(database, summary.job),
  }));
  return filter === 'open' ? myJobs : myJobs.reverse();
}

function getGroupTitle(job: Job, now: Date): (typeof GROUP_TITLES)[number] {
  if (isJobOverdue(job, now)) return 'Overdue';
  return job.status === 'returned' || isSameDay(job.due, now) ? 'Today' : 'Upcoming';
}

/** Returned jobs come first under Today. */
export function groupOpenJobs(openJobs: MyJob[], now: Date): JobGroup[] {
  const orderedJobs = [
    ...openJobs.filter(({ job }) => job.status === 'returned'),
    ...openJobs.filter(({ job }) => job.status !== 'returned'),
  ];
  return GROUP_TITLES.map((title) => ({
    title,
    data: orderedJobs.filter(({ job }) => getGroupTitle(job, now) === title),
  }));
}
