import { getLocalDate, OPEN_JOB_STATUSES } from '@fieldvouch/domain';
import type { Job, RemedialAction } from '@fieldvouch/domain';
import { and, eq, gte, inArray } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { jobs, remedialActions, sites, taskTypes } from '../schema';
import { getAccount } from './account';
import { matchAssignedJobs } from './jobs';

export interface OpenJob extends Pick<Job, 'id' | 'due' | 'status'> {
  siteName: string;
  taskTypeName: string;
}

export interface OpenAction extends Pick<RemedialAction, 'id' | 'due' | 'description'> {
  siteName: string;
}

export interface OpenWork {
  jobs: OpenJob[];
  actions: OpenAction[];
}

/**
 * Returns the open jobs of the user and their teams, and the open actions that the user owns. It
 * omits those due before `earliestDue`.
 */
export function selectOpenWork(database: SqliteDatabase, earliestDue?: Date): OpenWork {
  const { user } = getAccount(database);
  const { id, due, description, siteId, status, ownerUserId } = remedialActions;
  return {
    jobs: database
      .select({
        id: jobs.id,
        due: jobs.due,
        status: jobs.status,
        siteName: sites.name,
        taskTypeName: taskTypes.name,
      })
      .from(jobs)
      .innerJoin(sites, eq(sites.id, jobs.siteId))
      .innerJoin(taskTypes, eq(taskTypes.id, jobs.taskTypeId))
      .where(
        and(
          eq(jobs.isRemoved, false),
          inArray(jobs.status, OPEN_JOB_STATUSES),
          matchAssignedJobs(user),
          earliestDue && gte(jobs.due, earliestDue.toISOString()),
        ),
      )
      .all(),
    actions: database
      .select({ id, due, description, siteName: sites.name })
      .from(remedialActions)
      .innerJoin(sites, eq(sites.id, siteId))
      .where(
        and(
          eq(status, 'open'),
          eq(ownerUserId, user.id),
          earliestDue && gte(due, getLocalDate(earliestDue)),
        ),
      )
      .all(),
  };
}
