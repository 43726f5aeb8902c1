import { getScopeCutoffs, hasRole, isJobInScope } from '@fieldvouch/domain';
import type { ScopeCutoffs } from '@fieldvouch/domain';
import { and, between, eq, isNotNull, isNull, lt, notInArray, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { getAccount } from '@/database/queries/account';
import { listIds, matchAnyValue, selectRecords } from '@/database/records';
import {
  account,
  jobs,
  localValues,
  outbox,
  photos,
  photoUploads,
  pushMessages,
  remedialActions,
  schedules,
} from '@/database/schema';
import { deleteJobRows, markJobsRemoved } from './applyPulledRows';

// This runs after every pull, so each query reads by index only the rows that it may delete.

/** Matches the rows whose job, named by `jobId`, has no outbox item and no queued photo. */
function matchFullySentJobs(database: SqliteDatabase, jobId: SQLiteColumn): SQL {
  const unsentJobIds = database
    .select({ jobId: outbox.jobId })
    .from(outbox)
    .where(isNotNull(outbox.jobId))
    .union(database.select({ jobId: photoUploads.jobId }).from(photoUploads));
  return notInArray(jobId, unsentJobIds);
}

function matchJobsPassingCutoff(previous: ScopeCutoffs, current: ScopeCutoffs): SQL | undefined {
  return or(
    between(jobs.approvedAt, previous.assigneeApprovedAt, current.assigneeApprovedAt),
    between(jobs.approvedAt, previous.supervisorApprovedAt, current.supervisorApprovedAt),
  );
}

/** A pull reports the changed jobs that left the scope. This finds the unchanged ones. */
function markJobsOutsideScope(database: SqliteDatabase, cutoffs: ScopeCutoffs): void {
  const { user, prunedAt } = getAccount(database);
  const { id, isPulled, assigneeUserId, assigneeTeamId, approvedAt } = jobs;
  const candidateJobs = database
    .select({ id, isPulled, assigneeUserId, assigneeTeamId, approvedAt })
    .from(jobs)
    .where(
      prunedAt ? matchJobsPassingCutoff(getScopeCutoffs(new Date(prunedAt)), cutoffs) : undefined,
    )
    .all();

  const { jobId, status, ownerUserId } = remedialActions;
  const ownActionJobIds = new Set(
    database
      .select({ jobId, status })
      .from(remedialActions)
      .where(
        and(
          matchAnyValue(jobId, listIds(candidateJobs)),
          eq(ownerUserId, user.id),
          eq(remedialActions.isPulled, true),
        ),
      )
      .all()
      // As a SQL condition, this makes SQLite read every open action through the status index.
      .filter((action) => action.status === 'open')
      .map((action) => action.jobId),
  );

  const removedJobs = candidateJobs.filter(
    (job) => !job.isPulled || !isJobInScope(user, job, ownActionJobIds.has(job.id), cutoffs),
  );
  markJobsRemoved(database, listIds(removedJobs));
}

function deleteRemovedJobs(database: SqliteDatabase): void {
  const isDeletable = and(sql`${jobs.isRemoved}`, matchFullySentJobs(database, jobs.id));
  const jobIds = listIds(selectRecords(database, 'jobs', isDeletable));
  if (jobIds.length === 0) return;

  deleteJobRows(database, jobIds);
  database
    .delete(photos)
    .where(and(matchAnyValue(photos.jobId, jobIds), isNull(photos.actionId)))
    .run();
  database.delete(localValues).where(matchAnyValue(localValues.jobId, jobIds)).run();
  database.delete(jobs).where(matchAnyValue(jobs.id, jobIds)).run();
}

function deleteExpiredActions(database: SqliteDatabase, cutoffs: ScopeCutoffs): void {
  const { id, jobId, closedAt } = remedialActions;
  const isDeletable = and(
    lt(closedAt, cutoffs.actionClosedAt),
    matchFullySentJobs(database, jobId),
  );
  const actionIds = listIds(selectRecords(database, 'remedial_actions', isDeletable));
  if (actionIds.length === 0) return;

  database.delete(photos).where(matchAnyValue(photos.actionId, actionIds)).run();
  database.delete(remedialActions).where(matchAnyValue(id, actionIds)).run();
}

/**
 * Deletes the records outside the pull scope, except those of a job with unsent work. It takes the
 * server's time, because a wrong device clock would delete records that no pull sends again.
 */
export function pruneRecords(database: SqliteDatabase, serverTime: string): void {
  const cutoffs = getScopeCutoffs(new Date(serverTime));
  markJobsOutsideScope(database, cutoffs);
  deleteRemovedJobs(database);
  deleteExpiredActions(database, cutoffs);
  if (!hasRole(getAccount(database).user, 'supervisor')) database.delete(schedules).run();
  database
    .delete(pushMessages)
    .where(lt(pushMessages.createdAt, cutoffs.pushMessageCreatedAt))
    .run();
  database.update(account).set({ prunedAt: serverTime }).run();
}
