import type { AuditAction, AuditEvent } from '../api/audit';
import { getItemJobId } from '../api/push';
import type { PushItem } from '../api/push';
import { getDerivedEventId } from '../rules/ids';
import type { RejectionReason } from './rejections';
import type { Acceptance, PushContext, RecordWrite } from './state';

function createItemEvent(
  context: PushContext,
  item: PushItem,
  action: AuditAction,
  detail: AuditEvent['detail'],
): AuditEvent {
  return {
    id: item.id,
    entity: item.table,
    entityId: item.row.id,
    jobId: getItemJobId(item),
    action,
    userId: context.actor.id,
    at: context.now,
    recordedAt: item.recordedAt,
    lat: item.lat,
    lng: item.lng,
    detail,
  };
}

function getScheduledJobAction({ previous, record }: RecordWrite<'jobs'>): AuditAction {
  if (previous === null) return 'created';
  if (record?.deletionCause) return 'deleted';
  return previous.deletionCause ? 'restored' : 'updated';
}

/** Returns the event for a job that a schedule created, changed or removed because of `cause`. */
export function createScheduledJobEvent(
  write: RecordWrite<'jobs'>,
  cause: Pick<AuditEvent, 'id' | 'userId' | 'at' | 'recordedAt'>,
): AuditEvent {
  const { scheduleId, due, assigneeUserId, assigneeTeamId } = write.record ?? {};
  return {
    id: getDerivedEventId(cause.id, write.id),
    entity: 'jobs',
    entityId: write.id,
    jobId: write.id,
    action: getScheduledJobAction(write),
    userId: cause.userId,
    at: cause.at,
    recordedAt: cause.recordedAt,
    lat: null,
    lng: null,
    detail: { row: { scheduleId, due, assigneeUserId, assigneeTeamId } },
  };
}

/** Returns the event that has the item's id, followed by one per job that a schedule item changed. */
export function createAcceptanceEvents(
  context: PushContext,
  item: PushItem,
  { action, writes }: Acceptance,
): AuditEvent[] {
  const previous = writes.find((write) => write.table === item.table)?.previous;
  const detail = previous ? { row: item.row, previous: { ...previous } } : { row: item.row };
  const itemEvent = createItemEvent(context, item, action, detail);
  if (item.table !== 'schedules') return [itemEvent];

  const jobWrites = writes.filter((write) => write.table === 'jobs');
  return [itemEvent, ...jobWrites.map((write) => createScheduledJobEvent(write, itemEvent))];
}

/** The event id derives from the item id, so a repeated conflict is recorded once. */
export function createConflictEvent(
  context: PushContext,
  item: PushItem,
  reason: RejectionReason,
): AuditEvent {
  return {
    ...createItemEvent(context, item, 'conflict', { row: item.row, reason }),
    id: getDerivedEventId(item.id, 'conflict'),
  };
}
