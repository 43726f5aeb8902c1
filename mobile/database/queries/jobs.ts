import { evaluateSteps } from '@fieldvouch/domain';
import type {
  AssetCheck,
  Certificate,
  Job,
  JobContents,
  RemedialAction,
  SessionUser,
  Site,
  StepOutcome,
  TaskType,
} from '@fieldvouch/domain';
import { and, eq, inArray, max, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findRecord, getRecord, selectRecords } from '../records';
import {
  assetChecks,
  certificates,
  jobs,
  photos,
  remedialActions,
  signatures,
  sites,
  stepAnswers,
  stepTemplates,
  taskTypes,
} from '../schema';
import { selectSteps } from './setup';

export interface JobSummary {
  job: Job;
  siteName: string;
  taskTypeName: string;
}

export interface JobDetails extends JobContents {
  job: Job;
  site: Site;
  taskType: TaskType;
  outcomes: StepOutcome[];
  assetChecks: AssetCheck[];
  actions: RemedialAction[];
}

/** The SQL form of `isAssignee`. */
export function matchAssignedJobs(user: SessionUser): SQL | undefined {
  return or(eq(jobs.assigneeUserId, user.id), inArray(jobs.assigneeTeamId, user.teamIds));
}

/** Returns the jobs that match `condition` and are not removed, earliest due time first. */
export function selectJobSummaries(
  database: SqliteDatabase,
  condition: SQL | undefined,
): JobSummary[] {
  return database
    .select({ job: jobs, siteName: sites.name, taskTypeName: taskTypes.name })
    .from(jobs)
    .innerJoin(sites, eq(sites.id, jobs.siteId))
    .innerJoin(taskTypes, eq(taskTypes.id, jobs.taskTypeId))
    .where(and(eq(jobs.isRemoved, false), condition))
    .orderBy(jobs.due, sites.name)
    .all();
}

export function selectJobContents(
  database: SqliteDatabase,
  job: Pick<Job, 'id' | 'taskTypeId' | 'taskTypeVersion'>,
): JobContents {
  return {
    steps: selectSteps(database, job.taskTypeId, job.taskTypeVersion),
    answers: selectRecords(database, 'step_answers', eq(stepAnswers.jobId, job.id)),
    photos: database
      .select()
      .from(photos)
      .where(eq(photos.jobId, job.id))
      .orderBy(photos.takenAt)
      .all(),
    signatures: selectRecords(database, 'signatures', eq(signatures.jobId, job.id)),
  };
}

/**
 * Returns the version that Start pinned, or else the one that it will pin: the newest pulled
 * version. An unsynced edit of the task type is excluded, because the server may reject it.
 */
export function getTaskTypeVersion(database: SqliteDatabase, job: Job): number {
  if (job.status !== 'scheduled') return job.taskTypeVersion;
  const newest = database
    .select({ version: max(stepTemplates.taskTypeVersion) })
    .from(stepTemplates)
    .where(and(eq(stepTemplates.taskTypeId, job.taskTypeId), eq(stepTemplates.isPulled, true)))
    .get();
  return newest?.version ?? job.taskTypeVersion;
}

export function getJobDetails(database: SqliteDatabase, job: Job): JobDetails {
  const taskType = getRecord(database, 'task_types', job.taskTypeId);
  const taskTypeVersion = getTaskTypeVersion(database, job);
  const contents = selectJobContents(database, { ...job, taskTypeVersion });
  return {
    ...contents,
    job,
    taskType,
    site: getRecord(database, 'sites', job.siteId),
    outcomes: evaluateSteps(contents.steps, contents.answers, contents.photos),
    assetChecks: selectRecords(database, 'asset_checks', eq(assetChecks.jobId, job.id)),
    actions: selectRecords(database, 'remedial_actions', eq(remedialActions.jobId, job.id)),
  };
}

export function findJobDetails(database: SqliteDatabase, jobId: string): JobDetails | null {
  const job = findRecord(database, 'jobs', jobId);
  return job && getJobDetails(database, job);
}

export function findJobCertificate(database: SqliteDatabase, jobId: string): Certificate | null {
  return selectRecords(database, 'certificates', eq(certificates.jobId, jobId))[0] ?? null;
}
