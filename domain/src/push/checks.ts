import { hasRole } from '../rules/roles';
import { isJobOpen } from '../rules/transitions';
import type { JobStatus, Role } from '../schemas/enums';
import type { Assignment } from '../schemas/setupRows';
import { ItemRejection } from './rejections';
import type { PushContext, StoredJob, StoredRecords, StoredTable, StoredUser } from './state';

export function requireRole({ actor }: PushContext, minimumRole: Role): void {
  if (!hasRole(actor, minimumRole)) {
    throw new ItemRejection(
      'role_required',
      `Insufficient role: required=${minimumRole}, actual=${actor.role}`,
    );
  }
}

/** Returns the record that an item changes. Absent and foreign records are indistinguishable. */
export function requireRecord<Table extends StoredTable>(
  { store }: PushContext,
  table: Table,
  id: string,
): StoredRecords[Table] {
  const record = store[table].get(id);
  if (!record) {
    throw new ItemRejection(
      'inaccessible_record',
      `Record not accessible: table=${table}, id=${id}`,
    );
  }
  return record;
}

/** Checks that `id` is null or names a record of the organisation, archived or not. */
export function requireReference(
  { store }: PushContext,
  table: StoredTable,
  id: string | null,
): void {
  if (id !== null && !store[table].has(id)) {
    throw new ItemRejection('unknown_reference', `Unknown reference: table=${table}, id=${id}`);
  }
}

export function requireAssignmentReferences(context: PushContext, assignment: Assignment): void {
  requireReference(context, 'users', assignment.assigneeUserId);
  requireReference(context, 'teams', assignment.assigneeTeamId);
}

/** Returns true when `job` is or was assigned to the user, or to a current or former team. */
function isCurrentOrFormerAssignee(
  user: Pick<StoredUser, 'id' | 'teamIds' | 'formerTeamIds'>,
  job: Assignment & Pick<StoredJob, 'formerAssigneeIds'>,
): boolean {
  const assigneeIds = [job.assigneeUserId, job.assigneeTeamId, ...job.formerAssigneeIds];
  return [user.id, ...user.teamIds, ...user.formerTeamIds].some((id) => assigneeIds.includes(id));
}

export function requireAssignee({ actor }: PushContext, job: StoredJob): void {
  if (!isCurrentOrFormerAssignee(actor, job)) {
    throw new ItemRejection(
      'not_assignee',
      `User is not an assignee: jobId=${job.id}, userId=${actor.id}`,
    );
  }
}

export function createVersionRejection(
  job: StoredJob,
  expectedVersion: number,
  receivedVersion: number | null,
): ItemRejection {
  return new ItemRejection(
    isJobOpen(job) ? 'job_version_mismatch' : 'job_submitted',
    `Job state mismatch: jobId=${job.id}, status=${job.status}, expectedVersion=${expectedVersion}, receivedVersion=${receivedVersion}`,
  );
}

export function requireJobState(job: StoredJob, status: JobStatus, version: number | null): void {
  if (job.status !== status || job.version !== version) {
    throw createVersionRejection(job, job.version, version);
  }
}

/** Returns the job of `row`, which must be the actor's and in progress at `row.jobVersion`. */
export function requireJobInProgress(
  context: PushContext,
  row: { jobId: string; jobVersion: number | null },
): StoredJob {
  const job = requireRecord(context, 'jobs', row.jobId);
  requireAssignee(context, job);
  requireJobState(job, 'in_progress', row.jobVersion);
  return job;
}
