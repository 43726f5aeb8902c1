import type { PushMessageKind, PushPayload } from '@fieldvouch/domain';
import { index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, recordColumns } from './columns';
import { jobs } from './jobs';

const userIdColumn = uuid()
  .notNull()
  .references(() => users.id);

export const pushRegistrations = pgTable('push_registrations', {
  token: text().primaryKey(),
  userId: userIdColumn,
  registeredAt: instant().notNull(),
});

/** Messages that `PollingPushGateway` holds for the recipient's next pull. */
export const pushMessages = pgTable(
  'push_messages',
  {
    ...recordColumns,
    userId: userIdColumn,
    kind: text().$type<PushMessageKind>().notNull(),
    payload: json().$type<PushPayload>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.changeNumber)],
);

/** Sends that the gateway has not accepted yet. A row is deleted once it has. */
export const pendingSends = pgTable('pending_sends', {
  id: uuid().primaryKey(),
  userId: userIdColumn,
  kind: text().$type<PushMessageKind>().notNull(),
  payload: json().$type<PushPayload>().notNull(),
  createdAt: instant().notNull(),
  /** When a server took the row to attempt it. Null after a failed attempt. */
  claimedAt: instant(),
  failureCount: integer().notNull().default(0),
  lastError: text(),
});

/** The due times that have been announced as missed. A rescheduled job can miss another one. */
export const overdueAnnouncements = pgTable(
  'overdue_announcements',
  {
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    due: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.due] })],
);
