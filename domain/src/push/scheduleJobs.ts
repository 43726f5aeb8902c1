import { getScheduledJobId } from '../rules/ids';
import type { Schedule } from '../schemas/setupRecords';
import type { Assignment } from '../schemas/setupRows';
import { createWrite } from './state';
import type { Occurrence, PushContext, RecordWrite, StoredJob } from './state';

export type ScheduleContext = Omit<PushContext, 'actor'>;

export function getAssigneeId(assignment: Assignment): string | null {
  return assignment.assigneeUserId ?? assignment.assigneeTeamId;
}

/** Returns `job` with `assignment`, retaining the replaced assignee in `formerAssigneeIds`. */
export function assignJob(job: StoredJob, assignment: Assignment): StoredJob {
  const replacedId = getAssigneeId(job);
  if (replacedId === getAssigneeId(assignment)) return job;
  const formerAssigneeIds = new Set(job.formerAssigneeIds);
  if (replacedId !== null) formerAssigneeIds.add(replacedId);
  return {
    ...job,
    assigneeUserId: assignment.assigneeUserId,
    assigneeTeamId: assignment.assigneeTeamId,
    formerAssigneeIds: [...formerAssigneeIds],
  };
}

function createJob(
  context: ScheduleContext,
  schedule: Schedule,
  occurrence: Occurrence,
): StoredJob {
  return {
    id: getScheduledJobId(schedule.id, occurrence.date),
    scheduleId: schedule.id,
    scheduleDate: occurrence.date,
    siteId: schedule.siteId,
    taskTypeId: schedule.taskTypeId,
    taskTypeVersion: context.store.task_types.get(schedule.taskTypeId)?.version ?? 1,
    assigneeUserId: schedule.assigneeUserId,
    assigneeTeamId: schedule.assigneeTeamId,
    formerAssigneeIds: [],
    due: occurrence.due,
    status: 'scheduled',
    version: 1,
    startedAt: null,
    startLat: null,
    startLng: null,
    firstSignedAt: null,
    submittedAt: null,
    submittedBy: null,
    noLocation: false,
    score: null,
    returnReason: null,
    approvedAt: null,
    approvedBy: null,
    updatedAt: context.now,
    deletionCause: null,
  };
}

/**
 * Returns `job` as the edit from `previous` to `schedule` leaves it. A job that a supervisor moved
 * or reassigned keeps that value unless the edit changes the same property of the schedule.
 */
function applyScheduleEdit(
  { calendar, now }: ScheduleContext,
  job: StoredJob,
  occurrence: Occurrence | undefined,
  { previous, schedule }: { previous: Schedule; schedule: Schedule },
): StoredJob {
  if (job.status !== 'scheduled' || job.deletionCause === 'supervisor') return job;
  if (job.deletionCause === 'schedule') {
    if (!occurrence) return job;
    return assignJob({ ...job, due: occurrence.due, deletionCause: null }, schedule);
  }
  if (job.due <= now) return job;

  // A repeating schedule lists no past occurrence, yet a job postponed from one is still owed.
  const isPostponed =
    schedule.archivedAt === null &&
    schedule.rule !== 'none' &&
    (job.scheduleDate ?? '') < calendar.getDate(now);
  if (!occurrence && !isPostponed) return { ...job, deletionCause: 'schedule' };

  const isMoved = occurrence && previous.start !== schedule.start && occurrence.due !== job.due;
  const movedJob = isMoved ? { ...job, due: occurrence.due } : job;
  return getAssigneeId(previous) === getAssigneeId(schedule)
    ? movedJob
    : assignJob(movedJob, schedule);
}

/**
 * Returns the writes that make the jobs of `schedule` match it. `context.store` must hold its task
 * type and its existing jobs. With `previous` equal to `schedule`, jobs are only added.
 */
export function reconcileScheduleJobs(
  context: ScheduleContext,
  previous: Schedule,
  schedule: Schedule,
): RecordWrite<'jobs'>[] {
  const { store, calendar, now } = context;
  const occurrences = schedule.archivedAt === null ? calendar.listOccurrences(schedule, now) : [];
  const existingJobs = [...store.jobs.values()].filter((job) => job.scheduleId === schedule.id);
  const existingDates = new Set(existingJobs.map((job) => job.scheduleDate));

  const changedJobs = existingJobs.flatMap((job) => {
    const occurrence = occurrences.find(({ date }) => date === job.scheduleDate);
    const editedJob = applyScheduleEdit(context, job, occurrence, { previous, schedule });
    return editedJob === job ? [] : [{ ...editedJob, updatedAt: now }];
  });
  const newJobs = occurrences
    .filter(({ date }) => !existingDates.has(date))
    .map((occurrence) => createJob(context, schedule, occurrence));
  return [...changedJobs, ...newJobs].map((job) => createWrite(store, 'jobs', job.id, job));
}
