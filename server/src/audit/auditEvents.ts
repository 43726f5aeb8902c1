import { randomUUID } from 'node:crypto';
import type { AuditAction, AuditEvent } from '@fieldvouch/domain';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { writeRowsInBulk } from '../database/bulkWrite';
import type { Change } from '../database/changeTransaction';
import type { Executor } from '../database/connection';
import { auditEvents } from '../database/schema';

const { orgId, changeNumber, eventIndex, ...auditEventColumns } = getTableColumns(auditEvents);

type ServerEventFields = Omit<AuditEvent, 'id' | 'action' | 'recordedAt' | 'lat' | 'lng'>;

/** Returns the event for a change that did not come through a push. */
export function createServerEvent(action: AuditAction, fields: ServerEventFields): AuditEvent {
  return { id: randomUUID(), action, recordedAt: null, lat: null, lng: null, ...fields };
}

/** Appends all the events of `change`. */
export function appendAuditEvents(
  change: Change,
  events: AuditEvent[],
  onConflict: 'ignore' | 'fail' = 'ignore',
): Promise<void> {
  const rows = events.map((event, index) => ({ eventIndex: index, ...event }));
  return writeRowsInBulk(change, auditEvents, rows, onConflict);
}

export async function selectExistingEventIds(
  change: Change,
  eventIds: string[],
): Promise<Set<string>> {
  // The lateral subquery forces one primary key lookup per id. With `id = any(…)`, the planner can
  // prefer to scan the whole table.
  const { rows } = await change.transaction.execute<{ id: string }>(sql`
    select event.id
    from unnest(${sql.param(eventIds)}::uuid[]) as event_id,
      lateral (select id from ${auditEvents} where id = event_id and org_id = ${change.orgId} limit 1) as event`);
  return new Set(rows.map((event) => event.id));
}

/** Returns the events of a job and its rows, oldest first. */
export function selectJobAuditEvents(executor: Executor, jobId: string): Promise<AuditEvent[]> {
  return executor
    .select(auditEventColumns)
    .from(auditEvents)
    .where(eq(auditEvents.jobId, jobId))
    .orderBy(changeNumber, eventIndex);
}
