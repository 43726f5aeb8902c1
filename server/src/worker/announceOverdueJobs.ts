import { OVERDUE_JOB_STATUSES } from '@fieldvouch/domain';
import { and, eq, inArray, isNull, lt, notExists } from 'drizzle-orm';
import { matchAnyId } from '../database/conditions';
import type { Executor } from '../database/connection';
import { jobs, overdueAnnouncements } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { createJobAnnouncement } from '../notifications/announcements';
import { attemptSends } from '../notifications/attemptSends';
import { recordSends } from '../notifications/recordSends';

/** Returns the ids of the newly overdue jobs. The primary key gives each job to one server. */
async function claimOverdueJobIds(transaction: Executor, now: string): Promise<string[]> {
  const announcement = transaction
    .select()
    .from(overdueAnnouncements)
    .where(and(eq(overdueAnnouncements.jobId, jobs.id), eq(overdueAnnouncements.due, jobs.due)));
  const overdueJobs = transaction
    .select({ jobId: jobs.id, due: jobs.due })
    .from(jobs)
    .where(
      and(
        inArray(jobs.status, OVERDUE_JOB_STATUSES),
        isNull(jobs.deletionCause),
        lt(jobs.due, now),
        notExists(announcement),
      ),
    )
    // Two servers that insert in the same order cannot deadlock.
    .orderBy(jobs.due, jobs.id);
  const claims = await transaction
    .insert(overdueAnnouncements)
    .select(overdueJobs)
    .onConflictDoNothing()
    .returning();
  return claims.map(({ jobId }) => jobId);
}

/** Announces each missed due time once, however long ago it passed. Returns the gateway's errors. */
export async function announceOverdueJobs(dependencies: Dependencies): Promise<unknown[]> {
  const now = dependencies.clock.now().toISOString();
  const sends = await dependencies.database.transaction(async (transaction) => {
    const jobIds = await claimOverdueJobIds(transaction, now);
    const overdueJobs = await transaction
      .select()
      .from(jobs)
      .where(matchAnyId(jobs.id, jobIds))
      .orderBy(jobs.due);
    const announcements = overdueJobs.map((job) => createJobAnnouncement('job_overdue', job));
    return recordSends(transaction, announcements, now);
  });
  return attemptSends(dependencies, sends);
}
