import type { JobStatus, ScheduleRule } from '@fieldvouch/domain';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './columns';

const assignmentColumns = {
  siteId: text().notNull(),
  taskTypeId: text().notNull(),
  assigneeUserId: text(),
  assigneeTeamId: text(),
};

export const schedules = sqliteTable('schedules', {
  ...recordColumns,
  ...assignmentColumns,
  start: text().notNull(),
  rule: text().$type<ScheduleRule>().notNull(),
  n: integer(),
  until: text(),
  createdBy: text().notNull(),
  archivedAt: text(),
});

export const jobs = sqliteTable(
  'jobs',
  {
    ...recordColumns,
    ...assignmentColumns,
    scheduleId: text(),
    taskTypeVersion: integer().notNull(),
    due: text().notNull(),
    status: text().$type<JobStatus>().notNull(),
    version: integer().notNull(),
    startedAt: text(),
    startLat: real(),
    startLng: real(),
    firstSignedAt: text(),
    submittedAt: text(),
    submittedBy: text(),
    noLocation: integer({ mode: 'boolean' }).notNull(),
    score: real(),
    returnReason: text(),
    approvedAt: text(),
    approvedBy: text(),
    updatedAt: text().notNull(),
    /** The job is deleted or out of scope. Lists omit it; the row stays while it has unsent work. */
    isRemoved: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('jobs_status_index').on(table.status, table.due),
    index('jobs_site_index').on(table.siteId, table.taskTypeId, table.firstSignedAt),
    index('jobs_schedule_index').on(table.scheduleId, table.due),
    index('jobs_approved_at_index')
      .on(table.approvedAt)
      .where(sql`approved_at is not null`),
    index('jobs_removed_index')
      .on(table.id)
      .where(sql`is_removed`),
  ],
);
