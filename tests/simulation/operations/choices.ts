import { eq, inArray } from 'drizzle-orm';
import { findJobDetails, selectJobSummaries } from '@/database/queries/jobs';
import { selectRecords } from '@/database/records';
import { jobs } from '@/database/schema';

// A command carries random integers. These functions map them onto what the phone holds when the
// command runs, so that any command is valid at any point of a history.

/** Ends an operation that has nothing to act on. */
export class NoCandidateError extends Error {}

export function chooseValue(candidates, index) {
  if (candidates.length === 0) throw new NoCandidateError();
  return candidates[index % candidates.length];
}

/** Returns the `JobDetails` of a listed job with one of `statuses`. */
export function chooseJob({ database }, statuses, index) {
  const { job } = chooseValue(selectJobSummaries(database, inArray(jobs.status, statuses)), index);
  return findJobDetails(database, job.id);
}

/** Returns an answer of a job that is in progress. */
export function chooseAnswer({ database }, index) {
  const answers = selectJobSummaries(database, eq(jobs.status, 'in_progress'))
    .flatMap(({ job }) => findJobDetails(database, job.id).outcomes)
    .flatMap(({ answer }) => answer ?? []);
  return chooseValue(answers, index);
}

export function chooseOpenAction({ database }, index) {
  const openActions = selectRecords(database, 'remedial_actions')
    .filter((action) => action.status === 'open')
    .sort((left, right) => left.createdAt.localeCompare(right.createdAt));
  return chooseValue(openActions, index);
}
