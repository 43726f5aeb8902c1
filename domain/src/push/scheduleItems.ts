import type { Schedule } from '../schemas/setupRecords';
import type { ScheduleRow } from '../schemas/setupRows';
import { acceptUpsert } from './acceptance';
import {
  requireAssignmentReferences,
  requireRecord,
  requireReference,
  requireRole,
} from './checks';
import { ItemRejection } from './rejections';
import { reconcileScheduleJobs } from './scheduleJobs';
import type { Acceptance, PushContext } from './state';

function acceptSchedule(context: PushContext, schedule: Schedule): Acceptance {
  const previous = context.store.schedules.get(schedule.id) ?? schedule;
  const { action, writes } = acceptUpsert(context, 'schedules', schedule);
  return { action, writes: [...writes, ...reconcileScheduleJobs(context, previous, schedule)] };
}

function requireEditable(existing: Schedule, row: ScheduleRow): void {
  if (existing.archivedAt !== null) {
    throw new ItemRejection('schedule_deleted', `Schedule is deleted: scheduleId=${row.id}`);
  }
  if (existing.siteId !== row.siteId || existing.taskTypeId !== row.taskTypeId) {
    throw new ItemRejection(
      'immutable_field',
      `Schedule siteId and taskTypeId are immutable: scheduleId=${row.id}`,
    );
  }
}

export function evaluateSchedule(context: PushContext, row: ScheduleRow): Acceptance {
  requireRole(context, 'supervisor');
  requireReference(context, 'sites', row.siteId);
  requireReference(context, 'task_types', row.taskTypeId);
  requireAssignmentReferences(context, row);
  const existing = context.store.schedules.get(row.id);
  if (existing) requireEditable(existing, row);
  if (row.until !== null && row.until < context.calendar.getDate(row.start)) {
    throw new ItemRejection(
      'until_before_start',
      `Schedule ends before it starts: start=${row.start}, until=${row.until}`,
    );
  }
  const createdBy = existing?.createdBy ?? context.actor.id;
  return acceptSchedule(context, { ...row, createdBy, archivedAt: null });
}

export function evaluateScheduleDelete(context: PushContext, scheduleId: string): Acceptance {
  requireRole(context, 'supervisor');
  const schedule = requireRecord(context, 'schedules', scheduleId);
  const archivedAt = schedule.archivedAt ?? context.now;
  return { ...acceptSchedule(context, { ...schedule, archivedAt }), action: 'deleted' };
}
