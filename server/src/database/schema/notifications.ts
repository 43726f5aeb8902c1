import type { PushMessageKind, PushPayload } from '@fieldvouch/domain';
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, recordColumns } from './columns';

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
