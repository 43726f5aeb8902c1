import type { Job } from '@fieldvouch/domain';
import { z } from 'zod';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import type { JobDetails } from '@/database/queries/jobs';
import { findLocalValue, saveLocalValue } from '@/database/queries/localValues';

/** Includes `version`, so that a reopened job does not resume at its last step. */
function getResumeKey(job: Pick<Job, 'id' | 'version'>): string {
  return `resumeStep:${job.id}:${job.version}`;
}

/** Returns the step that was last open on this phone, or else the first unanswered one. */
export function findResumeStepId(
  database: SqliteDatabase,
  { job, outcomes }: JobDetails,
): string | null {
  return (
    findLocalValue(database, getResumeKey(job), z.string()) ??
    outcomes.find(({ result }) => result === 'unanswered')?.step.id ??
    null
  );
}

/** Never throws, so that full storage does not stop the user from reading other steps. */
export function saveResumeStepId(
  database: SqliteDatabase,
  job: Pick<Job, 'id' | 'version'>,
  stepId: string,
): void {
  try {
    saveLocalValue(database, { key: getResumeKey(job), value: stepId, jobId: job.id });
  } catch (error) {
    console.warn(`Resume step not saved: jobId=${job.id}, stepId=${stepId}`, error);
  }
}
