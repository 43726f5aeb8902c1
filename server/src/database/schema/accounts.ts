import type { Role } from '@fieldvouch/domain';
import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from './columns';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  certificatePrefix: text().notNull(),
  timeZone: text().notNull(),
  /** The last change number taken. Its row lock serialises the organisation's writes. */
  changeCounter: bigint({ mode: 'number' }).notNull().default(0),
});

export const users = pgTable(
  'users',
  {
    ...recordColumns,
    email: text('auth_subject').notNull().unique(),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    teamIds: uuid().array().notNull(),
    formerTeamIds: uuid().array().notNull(),
    active: boolean().notNull(),
  },
  (table) => [index().on(table.orgId, table.changeNumber)],
);

export const credentials = pgTable('credentials', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  passwordHash: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Password checks since the last successful one, for known and unknown emails alike. */
export const passwordAttempts = pgTable(
  'password_attempts',
  {
    email: text().primaryKey(),
    attemptCount: integer().notNull(),
    firstAttemptAt: instant().notNull(),
  },
  (table) => [index().on(table.firstAttemptAt)],
);
