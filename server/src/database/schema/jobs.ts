import type { JobStatus, ScheduleRule, StoredJob } from '@fieldvouch/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, recordColumns } from './columns';
import { sites, taskTypes, teams } from './setup';

const assignmentColumns = {
  siteId: uuid()
    .notNull()
    .references(() => sites.id),
  taskTypeId: uuid()
    .notNull()
    .references(() => taskTypes.id),
  assigneeUserId: uuid().references(() => users.id),
  assigneeTeamId: uuid().references(() => teams.id),
};

export const schedules = pgTable(
  'schedules',
  {
    ...recordColumns,
    ...assignmentColumns,
    start: instant().notNull(),
    rule: text().$type<ScheduleRule>().notNull(),
    n: integer(),
    until: date(),
    createdBy: uuid().notNull(),
    archivedAt: instant(),
  },
  (table) => [index().on(table.orgId, table.changeNumber)],
);

export const jobs = pgTable(
  'jobs',
  {
    ...recordColumns,
    ...assignmentColumns,
    formerAssigneeIds: uuid().array().notNull(),
    scheduleId: uuid().references(() => schedules.id),
    scheduleDate: date(),
    taskTypeVersion: integer().notNull(),
    due: instant().notNull(),
    status: text().$type<JobStatus>().notNull(),
    version: integer().notNull(),
    startedAt: instant(),
    startLat: doublePrecision(),
    startLng: doublePrecision(),
    firstSignedAt: instant(),
    submittedAt: instant(),
    submittedBy: uuid(),
    noLocation: boolean().notNull(),
    score: doublePrecision(),
    returnReason: text(),
    approvedAt: instant(),
    approvedBy: uuid(),
    updatedAt: instant().notNull(),
    deletionCause: text().$type<StoredJob['deletionCause']>(),
  },
  (table) => [
    index().on(table.orgId, table.changeNumber),
    index().on(table.orgId, table.due),
    index().on(table.scheduleId, table.scheduleDate),
    index('jobs_overdue_index')
      .on(table.due)
      .where(sql`status in ('scheduled', 'in_progress') and deletion_cause is null`),
  ],
);
