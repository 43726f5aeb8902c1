import { randomUUID } from 'node:crypto';
import type { AuditAction, AuditEvent } from '@fieldvouch/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { writeRowsInBulk } from '../database/bulkWrite';
import type { Change } from '../database/changeTransaction';
import { matchAnyId } from '../database/conditions';
import type { Executor } from '../database/connection';
import { auditEvents } from '../database/schema';

const { orgId, changeNumber, eventIndex, ...auditEventColumns } = getTableColumns(auditEvents);

type ServerEventFields = Omit<AuditEvent, 'id' | 'action' | 'recordedAt' | 'lat' | 'lng'>;

/** Returns the event for a change that did not come through a push. */
export function createServerEvent(action: AuditAction, fields: ServerEventFields): AuditEvent {
  return { id: randomUUID(), action, recordedAt: null, lat: null, lng: null, ...fields };
}

/** Appends all the events of `change`. An event whose id already exists is skipped. */
export function appendAuditEvents(change: Change, events: AuditEvent[]): Promise<void> {
  const rows = events.map((event, index) => ({ ...event, eventIndex: index }));
  return writeRowsInBulk(change, auditEvents, rows, 'ignore');
}

export async function selectExistingEventIds(
  change: Change,
  eventIds: string[],
): Promise<Set<string>> {
  const events = await change.transaction
    .select({ id: auditEvents.id })
    .from(auditEvents)
    .where(and(matchAnyId(auditEvents.id, eventIds), eq(orgId, change.orgId)));
  return new Set(events.map((event) => event.id));
}

/** Returns the events of a job and its rows, oldest first. */
export function selectJobAuditEvents(executor: Executor, jobId: string): Promise<AuditEvent[]> {
  return executor
    .select(auditEventColumns)
    .from(auditEvents)
    .where(eq(auditEvents.jobId, jobId))
    .orderBy(changeNumber, eventIndex);
}
