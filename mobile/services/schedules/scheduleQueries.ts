import { OPEN_JOB_STATUSES } from '@fieldvouch/domain';
import type { Job, Schedule } from '@fieldvouch/domain';
import { and, eq, exists, inArray, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectJobSummaries } from '@/database/queries/jobs';
import { jobs, outbox, schedules, sites, taskTypes, teams, users } from '@/database/schema';

export type ScheduleFilter = 'current' | 'ended';

export interface ScheduleSummary {
  schedule: Schedule;
  siteName: string;
  taskTypeName: string;
  assigneeName: string;
  hasOpenJobs: boolean;
  hasUnsyncedChanges: boolean;
}

function matchOpenJobs(scheduleId: string | typeof schedules.id): SQL | undefined {
  return and(
    eq(jobs.scheduleId, scheduleId),
    eq(jobs.isRemoved, false),
    inArray(jobs.status, OPEN_JOB_STATUSES),
  );
}

function selectScheduleSummaries(database: SqliteDatabase, condition?: SQL): ScheduleSummary[] {
  const openJobs = database.select().from(jobs).where(matchOpenJobs(schedules.id));
  const outboxEntries = database.select().from(outbox).where(eq(outbox.rowId, schedules.id));
  return database
    .select({
      schedule: schedules,
      siteName: sites.name,
      taskTypeName: taskTypes.name,
      assigneeName: sql<string>`coalesce(${users.displayName}, ${teams.name}, '')`,
      hasOpenJobs: exists(openJobs).mapWith(Boolean),
      hasUnsyncedChanges: exists(outboxEntries).mapWith(Boolean),
    })
    .from(schedules)
    .innerJoin(sites, eq(sites.id, schedules.siteId))
    .innerJoin(taskTypes, eq(taskTypes.id, schedules.taskTypeId))
    .leftJoin(users, eq(users.id, schedules.assigneeUserId))
    .leftJoin(teams, eq(teams.id, schedules.assigneeTeamId))
    .where(condition)
    .orderBy(sql`${sites.name} collate nocase`, taskTypes.name, schedules.start)
    .all();
}

/** A deleted schedule is listed only while it has open jobs, so that those can still be edited. */
function classifySchedule(
  { schedule, hasOpenJobs, hasUnsyncedChanges }: ScheduleSummary,
  today: string,
): ScheduleFilter | null {
  if (schedule.archivedAt !== null) return hasOpenJobs ? 'ended' : null;
  const isRepeating = schedule.rule !== 'none' && (schedule.until ?? today) >= today;
  return isRepeating || hasOpenJobs || hasUnsyncedChanges ? 'current' : 'ended';
}

export function selectSchedules(
  database: SqliteDatabase,
  filter: ScheduleFilter,
  today: string,
): ScheduleSummary[] {
  return selectScheduleSummaries(database).filter(
    (summary) => classifySchedule(summary, today) === filter,
  );
}

export function findScheduleSummary(
  database: SqliteDatabase,
  scheduleId: string,
): ScheduleSummary | null {
  return selectScheduleSummaries(database, eq(schedules.id, scheduleId))[0] ?? null;
}

/** Returns the open job that is due first. */
export function findNextJob(database: SqliteDatabase, scheduleId: string): Job | null {
  return (
    database
      .select()
      .from(jobs)
      .where(matchOpenJobs(scheduleId))
      .orderBy(jobs.due)
      .limit(1)
      .get() ?? null
  );
}

export function selectScheduleJobs(database: SqliteDatabase, scheduleId: string): Job[] {
  return selectJobSummaries(database, eq(jobs.scheduleId, scheduleId)).map(({ job }) => job);
}
