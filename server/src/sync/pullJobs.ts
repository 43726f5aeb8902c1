import type { PulledRows } from '@fieldvouch/domain';
import { and, eq, gt, lte, not, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { selectRecords } from '../database/records';
import { jobs, remedialActions } from '../database/schema';
import { selectRowsOfJobs } from '../jobs/jobRows';
import { matchActionsInScope, matchJobsInScope } from './pullScope';
import type { PullContext } from './pullScope';

const PAGE_JOB_COUNT = 200;

function matchRange(changeNumber: PgColumn, after: number, upTo: number): SQL | undefined {
  return and(gt(changeNumber, after), lte(changeNumber, upTo));
}

/** Returns the change number at which the page holds about `PAGE_JOB_COUNT` jobs, if it fills. */
export async function findPageEnd(context: PullContext): Promise<number | undefined> {
  const { snapshot, orgId, cursor } = context;
  const [lastJob] = await snapshot
    .select({ changeNumber: jobs.changeNumber })
    .from(jobs)
    .where(
      and(
        eq(jobs.orgId, orgId),
        gt(jobs.changeNumber, cursor.jobsPosition),
        or(gt(jobs.changeNumber, cursor.historyPosition), matchJobsInScope(context)),
      ),
    )
    .orderBy(jobs.changeNumber)
    .offset(PAGE_JOB_COUNT - 1)
    .limit(1);
  return lastJob?.changeNumber;
}

export async function selectRemovedJobIds(
  context: PullContext,
  pageEnd: number,
): Promise<string[]> {
  const { snapshot, orgId, cursor } = context;
  const after = Math.max(cursor.jobsPosition, cursor.historyPosition);
  const removedJobs = await snapshot
    .select({ id: jobs.id })
    .from(jobs)
    .where(
      and(
        eq(jobs.orgId, orgId),
        matchRange(jobs.changeNumber, after, pageEnd),
        not(matchJobsInScope(context)),
      ),
    );
  return removedJobs.map((job) => job.id);
}

/** Returns the page's jobs with all their rows, and its actions with their photos. */
export async function selectJobRows(
  context: PullContext,
  pageEnd: number,
): Promise<Partial<PulledRows>> {
  const { snapshot, orgId, cursor } = context;
  const pageJobs = await selectRecords(
    snapshot,
    orgId,
    'jobs',
    and(matchRange(jobs.changeNumber, cursor.jobsPosition, pageEnd), matchJobsInScope(context)),
  );
  const actions = await selectRecords(
    snapshot,
    orgId,
    'remedial_actions',
    and(
      matchRange(remedialActions.changeNumber, cursor.jobsPosition, pageEnd),
      or(gt(remedialActions.changeNumber, cursor.historyPosition), matchActionsInScope(context)),
    ),
  );
  return selectRowsOfJobs(snapshot, orgId, pageJobs, actions);
}
