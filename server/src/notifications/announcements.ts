import { getAssigneeId, isJobOpen } from '@fieldvouch/domain';
import type {
  AppliedItem,
  Assignment,
  Job,
  PushMessageKind,
  PushPayload,
  RemedialAction,
  StoredJob,
} from '@fieldvouch/domain';

/** A message for a user or a team, before its recipients and names are looked up. */
export interface Announcement extends Assignment {
  kind: PushMessageKind;
  siteId: string;
  taskTypeId: string;
  details: Omit<PushPayload, 'siteName' | 'taskTypeName'>;
}

interface NetChange<Row> {
  previous: Row | null;
  record: Row;
}

export function createJobAnnouncement(
  kind: PushMessageKind,
  job: Assignment & Pick<Job, 'id' | 'siteId' | 'taskTypeId'>,
  details: Pick<PushPayload, 'jobCount' | 'returnReason'> = {},
): Announcement {
  const { id, siteId, taskTypeId, assigneeUserId, assigneeTeamId } = job;
  return {
    kind,
    siteId,
    taskTypeId,
    assigneeUserId,
    assigneeTeamId,
    details: { jobId: id, ...details },
  };
}

/** Returns each record's state before the first of `writes` and after the last. */
function listNetChanges<Row>(
  writes: { id: string; previous: Row | null; record: Row | null }[],
): NetChange<Row>[] {
  const changes = new Map<string, NetChange<Row>>();
  for (const write of writes) {
    const { previous } = changes.get(write.id) ?? write;
    if (write.record) changes.set(write.id, { previous, record: write.record });
  }
  return [...changes.values()];
}

function isNewlyAssigned({ previous, record: job }: NetChange<StoredJob>): boolean {
  if (job.deletionCause !== null || !isJobOpen(job)) return false;
  if (previous === null || getAssigneeId(previous) !== getAssigneeId(job)) return true;
  // A schedule edit restored the job. When Start restores one, its assignee already knows of it.
  return previous.deletionCause !== null && job.status === 'scheduled';
}

/** Returns one announcement for each schedule and assignee, which names the earliest job. */
function listAssignmentAnnouncements(changes: NetChange<StoredJob>[]): Announcement[] {
  const groups = new Map<string, { earliestJob: StoredJob; jobCount: number }>();
  for (const { record: job } of changes.filter(isNewlyAssigned)) {
    const key = `${job.scheduleId ?? job.id}:${getAssigneeId(job)}`;
    const group = groups.get(key) ?? { earliestJob: job, jobCount: 0 };
    groups.set(key, {
      earliestJob: job.due < group.earliestJob.due ? job : group.earliestJob,
      jobCount: group.jobCount + 1,
    });
  }
  return [...groups.values()].map(({ earliestJob, jobCount }) =>
    createJobAnnouncement('job_assigned', earliestJob, { jobCount }),
  );
}

function listReturnAnnouncements(changes: NetChange<StoredJob>[]): Announcement[] {
  return changes
    .filter(
      ({ previous, record }) =>
        record.status === 'returned' && record.version !== previous?.version,
    )
    .map(({ record: job }) =>
      createJobAnnouncement('job_returned', job, { returnReason: job.returnReason ?? undefined }),
    );
}

function listActionAnnouncements(
  changes: NetChange<RemedialAction>[],
  actorId: string,
): Announcement[] {
  return changes
    .filter(
      ({ previous, record: { status, ownerUserId } }) =>
        status === 'open' && ownerUserId !== previous?.ownerUserId && ownerUserId !== actorId,
    )
    .map(({ record: action }) => ({
      kind: 'action_assigned',
      siteId: action.siteId,
      taskTypeId: action.taskTypeId,
      assigneeUserId: action.ownerUserId,
      assigneeTeamId: null,
      details: { jobId: action.jobId, actionId: action.id, description: action.description },
    }));
}

/**
 * Returns what the net effect of one push announces. A job that the same push assigns and then
 * reassigns or deletes is not announced to its first assignee.
 */
export function listAnnouncements(appliedItems: AppliedItem[], actorId: string): Announcement[] {
  const writes = appliedItems.flatMap((appliedItem) => appliedItem.writes);
  const jobChanges = listNetChanges(writes.filter((write) => write.table === 'jobs'));
  const actionChanges = listNetChanges(
    writes.filter((write) => write.table === 'remedial_actions'),
  );
  return [
    ...listAssignmentAnnouncements(jobChanges),
    ...listReturnAnnouncements(jobChanges),
    ...listActionAnnouncements(actionChanges, actorId),
  ];
}
