import { getScopeCutoffs, hasRole, isActionInScope, isJobInScope } from '@fieldvouch/domain';
import type { ScopeCutoffs } from '@fieldvouch/domain';
import { and, eq, isNull, lt } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { getAccount } from '@/database/queries/account';
import { matchAnyValue } from '@/database/records';
import {
  jobs,
  localValues,
  outbox,
  photos,
  photoUploads,
  pushMessages,
  remedialActions,
  schedules,
} from '@/database/schema';
import { deleteJobRows } from './applyPulledRows';

type JobIdSet = Set<string | null>;

function selectJobIdsWithUnsentWork(database: SqliteDatabase): JobIdSet {
  const rows = [
    ...database.selectDistinct({ jobId: outbox.jobId }).from(outbox).all(),
    ...database.selectDistinct({ jobId: photoUploads.jobId }).from(photoUploads).all(),
  ];
  return new Set(rows.map((row) => row.jobId));
}

function selectJobIdsWithOwnOpenAction(database: SqliteDatabase, userId: string): JobIdSet {
  const rows = database
    .select({ jobId: remedialActions.jobId })
    .from(remedialActions)
    .where(and(eq(remedialActions.status, 'open'), eq(remedialActions.ownerUserId, userId)))
    .all();
  return new Set(rows.map((row) => row.jobId));
}

function pruneJobs(
  database: SqliteDatabase,
  cutoffs: ScopeCutoffs,
  retainedJobIds: JobIdSet,
): void {
  const { user } = getAccount(database);
  const actionJobIds = selectJobIdsWithOwnOpenAction(database, user.id);
  const { id, isRemoved, assigneeUserId, assigneeTeamId, approvedAt } = jobs;
  const prunedJobIds = database
    .select({ id, isRemoved, assigneeUserId, assigneeTeamId, approvedAt })
    .from(jobs)
    .all()
    .filter((job) => !retainedJobIds.has(job.id))
    .filter((job) => job.isRemoved || !isJobInScope(user, job, actionJobIds.has(job.id), cutoffs))
    .map((job) => job.id);

  deleteJobRows(database, prunedJobIds);
  database
    .delete(photos)
    .where(and(matchAnyValue(photos.jobId, prunedJobIds), isNull(photos.actionId)))
    .run();
  database.delete(localValues).where(matchAnyValue(localValues.jobId, prunedJobIds)).run();
  database.delete(jobs).where(matchAnyValue(jobs.id, prunedJobIds)).run();
}

function pruneActions(
  database: SqliteDatabase,
  cutoffs: ScopeCutoffs,
  retainedJobIds: JobIdSet,
): void {
  const { id, jobId, closedAt } = remedialActions;
  const prunedActionIds = database
    .select({ id, jobId, closedAt })
    .from(remedialActions)
    .all()
    .filter((action) => !retainedJobIds.has(action.jobId) && !isActionInScope(action, cutoffs))
    .map((action) => action.id);

  database.delete(photos).where(matchAnyValue(photos.actionId, prunedActionIds)).run();
  database.delete(remedialActions).where(matchAnyValue(id, prunedActionIds)).run();
}

/**
 * Deletes the records outside the pull scope, except those of a job with unsent work. It takes the
 * server's time, because a wrong device clock would delete records that no pull sends again.
 */
export function pruneRecords(database: SqliteDatabase, serverTime: Date): void {
  const cutoffs = getScopeCutoffs(serverTime);
  const retainedJobIds = selectJobIdsWithUnsentWork(database);
  pruneJobs(database, cutoffs, retainedJobIds);
  pruneActions(database, cutoffs, retainedJobIds);
  if (!hasRole(getAccount(database).user, 'supervisor')) database.delete(schedules).run();
  database
    .delete(pushMessages)
    .where(lt(pushMessages.createdAt, cutoffs.pushMessageCreatedAt))
    .run();
}
