import { getLocalDate, MAX_REPORT_JOB_COUNT } from '@fieldvouch/domain';
import type { ReportFilters, ReportSummary } from '@fieldvouch/domain';
import { addDays, parseISO } from 'date-fns';
import { and, eq, gte, isNull, lt } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { findRecord } from '../database/records';
import { jobs, organisations } from '../database/schema';
import { HttpError } from '../http/errors';
import { convertToInstant } from '../schedules/wallTime';

/** Filters that have been checked against one organisation. */
export interface ReportQuery extends Pick<
  ReportSummary,
  'organisation' | 'filters' | 'filterNames'
> {
  orgId: string;
  jobCondition: SQL | undefined;
  jobCount: number;
}

function getStartOfDay(date: string, timeZone: string): string {
  return convertToInstant({ date, time: '00:00:00.000' }, timeZone);
}

function matchJobs(orgId: string, timeZone: string, filters: ReportFilters): SQL | undefined {
  const { from, to, siteId, teamId, taskTypeId } = filters;
  const dateAfterRange = getLocalDate(addDays(parseISO(to), 1));
  return and(
    eq(jobs.orgId, orgId),
    isNull(jobs.deletionCause),
    gte(jobs.due, getStartOfDay(from, timeZone)),
    lt(jobs.due, getStartOfDay(dateAfterRange, timeZone)),
    siteId === null ? undefined : eq(jobs.siteId, siteId),
    teamId === null ? undefined : eq(jobs.assigneeTeamId, teamId),
    taskTypeId === null ? undefined : eq(jobs.taskTypeId, taskTypeId),
  );
}

async function selectFilterName(
  executor: Executor,
  orgId: string,
  table: 'sites' | 'teams' | 'task_types',
  id: string | null,
): Promise<string | null> {
  if (id === null) return null;
  const record = await findRecord(executor, orgId, table, id);
  if (!record) {
    throw new HttpError('not_found', `Filter record not found: table=${table}, id=${id}`);
  }
  // Two customers may each have a site of the same name.
  return 'customerName' in record ? `${record.name} (${record.customerName})` : record.name;
}

/** Throws 404 for an id outside the organisation, and 413 when too many jobs match. */
export async function createReportQuery(
  executor: Executor,
  orgId: string,
  filters: ReportFilters,
): Promise<ReportQuery> {
  const [organisation] = await executor
    .select({ name: organisations.name, timeZone: organisations.timeZone })
    .from(organisations)
    .where(eq(organisations.id, orgId));
  if (!organisation) throw new Error(`Organisation not found: orgId=${orgId}`);

  const filterNames = {
    site: await selectFilterName(executor, orgId, 'sites', filters.siteId),
    team: await selectFilterName(executor, orgId, 'teams', filters.teamId),
    taskType: await selectFilterName(executor, orgId, 'task_types', filters.taskTypeId),
  };
  const jobCondition = matchJobs(orgId, organisation.timeZone, filters);
  const jobCount = await executor.$count(jobs, jobCondition);
  if (jobCount > MAX_REPORT_JOB_COUNT) {
    throw new HttpError(
      'payload_too_large',
      `Filters match too many jobs: jobCount=${jobCount}, limit=${MAX_REPORT_JOB_COUNT}`,
    );
  }
  return { orgId, organisation, filters, filterNames, jobCondition, jobCount };
}
