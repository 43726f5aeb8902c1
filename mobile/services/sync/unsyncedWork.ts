import { isAssignee, isJobOpen } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { getAccount } from '@/database/queries/account';
import { selectJobSummaries } from '@/database/queries/jobs';
import {
  selectFailedEntries,
  selectPendingEntries,
  selectPendingUploads,
} from '@/database/queries/outbox';
import type { OutboxEntry, PhotoUpload } from '@/database/queries/outbox';
import { findRecord, selectRecords } from '@/database/records';
import { jobs, remedialActions } from '@/database/schema';
import { getFailureMessage, getRejectionMessage } from './syncMessages';

/** The failed or the pending work of one job, or of no job. */
export interface WorkGroup {
  state: 'failed' | 'pending';
  /** Null for setup, asset and schedule changes. */
  jobId: string | null;
  title: string;
  taskTypeName: string | null;
  /** The user can still work on the job, and so can redo what was rejected. */
  canOpenJob: boolean;
  /** The distinct rejection reasons or last errors, as text for the user. */
  messages: string[];
  entries: OutboxEntry[];
  uploads: PhotoUpload[];
}

/** A better connection would not help these uploads. */
export function isUploadFailed({ lastError }: PhotoUpload): boolean {
  return lastError === 'file_missing' || lastError === 'rejected';
}

function describeJob(
  database: SqliteDatabase,
  jobId: string | null,
): Pick<WorkGroup, 'title' | 'taskTypeName' | 'canOpenJob'> {
  if (jobId === null) {
    return { title: 'Assets, schedules and setup', taskTypeName: null, canOpenJob: false };
  }
  // The phone can hold an action without its job.
  const { siteId = null, taskTypeId = null } =
    findRecord(database, 'jobs', jobId) ??
    selectRecords(database, 'remedial_actions', eq(remedialActions.jobId, jobId))[0] ??
    {};
  const { user } = getAccount(database);
  return {
    title: findRecord(database, 'sites', siteId)?.name ?? 'An earlier job',
    taskTypeName: findRecord(database, 'task_types', taskTypeId)?.name ?? null,
    canOpenJob: selectJobSummaries(database, eq(jobs.id, jobId)).some(
      ({ job }) => isJobOpen(job) && isAssignee(user, job),
    ),
  };
}

function listMessages(entries: OutboxEntry[], uploads: PhotoUpload[]): string[] {
  const conflicts = entries.flatMap((entry) => entry.conflict ?? []);
  const failures = [...entries, ...uploads].flatMap(({ lastError }) => lastError ?? []);
  return [...new Set([...conflicts.map(getRejectionMessage), ...failures.map(getFailureMessage)])];
}

function groupByJob(
  database: SqliteDatabase,
  state: WorkGroup['state'],
  allEntries: OutboxEntry[],
  allUploads: PhotoUpload[],
): WorkGroup[] {
  const jobIds = new Set([...allEntries, ...allUploads].map(({ jobId }) => jobId));
  return [...jobIds].map((jobId) => {
    const entries = allEntries.filter((entry) => entry.jobId === jobId);
    const uploads = allUploads.filter((upload) => upload.jobId === jobId);
    const messages = listMessages(entries, uploads);
    return { state, jobId, ...describeJob(database, jobId), messages, entries, uploads };
  });
}

/** Returns everything that the server does not have, failed work first. */
export function selectWorkGroups(database: SqliteDatabase): WorkGroup[] {
  const uploads = selectPendingUploads(database);
  const failedUploads = uploads.filter(isUploadFailed);
  const waitingUploads = uploads.filter((upload) => !isUploadFailed(upload));
  return [
    ...groupByJob(database, 'failed', selectFailedEntries(database), failedUploads),
    ...groupByJob(database, 'pending', selectPendingEntries(database), waitingUploads),
  ];
}
