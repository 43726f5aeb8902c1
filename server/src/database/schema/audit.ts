import type { AuditEvent } from '@fieldvouch/domain';
import { bigint, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { coordinateColumns, instant } from './columns';

/** Append-only: triggers reject UPDATE, DELETE and TRUNCATE. */
export const auditEvents = pgTable(
  'audit_events',
  {
    /** For a pushed item this is the item's id, which is its idempotency key. */
    id: uuid().notNull(),
    orgId: uuid().notNull(),
    /** With `eventIndex`, the position within one transaction, this gives commit order. */
    changeNumber: bigint({ mode: 'number' }).notNull(),
    eventIndex: integer().notNull(),
    entity: text().notNull(),
    entityId: uuid().notNull(),
    jobId: uuid(),
    action: text().notNull(),
    userId: uuid(),
    at: instant().notNull(),
    recordedAt: instant(),
    ...coordinateColumns,
    detail: json().$type<AuditEvent['detail']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.orgId] }),
    index().on(table.jobId),
    index().on(table.orgId, table.changeNumber),
  ],
);
