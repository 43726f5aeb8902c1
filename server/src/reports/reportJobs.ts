import { setImmediate } from 'node:timers/promises';
import { isJobOverdue } from '@fieldvouch/domain';
import type { Job, ReportJob, Timeliness } from '@fieldvouch/domain';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import {
  certificates,
  jobs,
  remedialActions,
  sites,
  taskTypes,
  teams,
  users,
} from '../database/schema';
import { convertToWallTime } from '../schedules/wallTime';
import type { ReportQuery } from './reportQuery';

/** Time zone conversion is slow, so the event loop gets a turn after each batch. */
const JOB_BATCH_SIZE = 500;

/** With `status` in the WHERE clause, the planner can scan the status index once for each job. */
const openActionCount = sql`(
  select count(*) filter (where ${remedialActions.status} = 'open')
  from ${remedialActions} where ${remedialActions.jobId} = ${jobs.id})`.mapWith(Number);

function getTimeliness(
  { due, firstSignedAt }: Pick<Job, 'due' | 'firstSignedAt'>,
  now: Date,
): Timeliness {
  if (firstSignedAt !== null) return firstSignedAt <= due ? 'on_time' : 'late';
  return now.toISOString() <= due ? 'not_due' : 'late';
}

function formatWallTime(instant: string, timeZone: string): string {
  const { date, time } = convertToWallTime(instant, timeZone);
  return `${date} ${time.slice(0, 5)}`;
}

export async function selectReportJobs(
  snapshot: Executor,
  { organisation: { timeZone }, jobCondition }: ReportQuery,
  now: Date,
): Promise<ReportJob[]> {
  const rows = await snapshot
    .select({
      id: jobs.id,
      siteName: sites.name,
      customerName: sites.customerName,
      taskTypeName: taskTypes.name,
      assigneeName: sql<string>`coalesce(${users.displayName}, ${teams.name})`,
      due: jobs.due,
      firstSignedAt: jobs.firstSignedAt,
      status: jobs.status,
      score: jobs.score,
      openActionCount,
      certificateNumber: certificates.number,
    })
    .from(jobs)
    .innerJoin(sites, eq(sites.id, jobs.siteId))
    .innerJoin(taskTypes, eq(taskTypes.id, jobs.taskTypeId))
    .leftJoin(users, eq(users.id, jobs.assigneeUserId))
    .leftJoin(teams, eq(teams.id, jobs.assigneeTeamId))
    .leftJoin(certificates, eq(certificates.jobId, jobs.id))
    .where(jobCondition)
    .orderBy(jobs.due, sites.name, jobs.id);

  const reportJobs: ReportJob[] = [];
  for (const row of rows) {
    const { firstSignedAt, ...job } = row;
    reportJobs.push({
      ...job,
      dueWallTime: formatWallTime(job.due, timeZone),
      signedWallTime: firstSignedAt && formatWallTime(firstSignedAt, timeZone),
      isOverdue: isJobOverdue(job, now),
      timeliness: getTimeliness(row, now),
    });
    if (reportJobs.length % JOB_BATCH_SIZE === 0) await setImmediate();
  }
  return reportJobs;
}
