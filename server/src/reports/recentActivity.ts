import type { ActivityEntry } from '@fieldvouch/domain';
import { and, desc, eq, getTableColumns, ne, or, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { auditEvents, jobs, sites, taskTypes } from '../database/schema';

const RECENT_EVENT_COUNT = 50;
/** Emails are for administrators only. The other fields are large, and no description reads them. */
const OMITTED_FIELDS = new Set(['email', 'svgPath', 'answers', 'steps', 'assetTemplates']);

const {
  orgId: orgIdColumn,
  changeNumber,
  eventIndex,
  ...eventColumns
} = getTableColumns(auditEvents);

/**
 * False for the events of `createScheduledJobEvent`, of which one schedule causes up to 61. The
 * `entity` term shows the planner that most events match, so it reads the index instead of sorting.
 */
const isDirectChange = or(
  ne(auditEvents.entity, 'jobs'),
  sql`${auditEvents.detail} -> 'row' -> 'scheduleId' is null`,
);

function omitFields(values?: Record<string, unknown>): Record<string, unknown> | undefined {
  return (
    values &&
    Object.fromEntries(Object.entries(values).filter(([field]) => !OMITTED_FIELDS.has(field)))
  );
}

/** Returns the organisation's latest audit events, newest first. */
export async function selectRecentActivity(
  executor: Executor,
  orgId: string,
): Promise<ActivityEntry[]> {
  const entries = await executor
    .select({ event: eventColumns, siteName: sites.name, taskTypeName: taskTypes.name })
    .from(auditEvents)
    .leftJoin(jobs, and(eq(jobs.id, auditEvents.jobId), eq(jobs.orgId, orgIdColumn)))
    .leftJoin(sites, eq(sites.id, jobs.siteId))
    .leftJoin(taskTypes, eq(taskTypes.id, jobs.taskTypeId))
    .where(and(eq(orgIdColumn, orgId), isDirectChange))
    .orderBy(desc(changeNumber), desc(eventIndex))
    .limit(RECENT_EVENT_COUNT);

  return entries.map(({ event, ...jobNames }) => {
    const { row, previous, reason } = event.detail;
    const detail = { row: omitFields(row), previous: omitFields(previous), reason };
    return { event: { ...event, detail }, ...jobNames };
  });
}
