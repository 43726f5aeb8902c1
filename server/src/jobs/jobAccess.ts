import { hasRole, isAssignee } from '@fieldvouch/domain';
import type { StoredJob } from '@fieldvouch/domain';
import { and, eq } from 'drizzle-orm';
import type { Session } from '../auth/sessions';
import type { Executor } from '../database/connection';
import { findRecord } from '../database/records';
import { remedialActions } from '../database/schema';
import { HttpError } from '../http/errors';

/**
 * Returns the job when the user is a supervisor, its assignee or the owner of one of its open
 * actions. Throws 404 outside the user's organisation and 403 for any other user.
 */
export async function requireReadableJob(
  executor: Executor,
  { orgId, user }: Session,
  jobId: string,
): Promise<StoredJob> {
  const job = await findRecord(executor, orgId, 'jobs', jobId);
  if (!job) throw new HttpError('not_found', `Job not found: jobId=${jobId}`);
  if (hasRole(user, 'supervisor') || isAssignee(user, job)) return job;

  const ownedActionCount = await executor.$count(
    remedialActions,
    and(
      eq(remedialActions.jobId, jobId),
      eq(remedialActions.ownerUserId, user.id),
      eq(remedialActions.status, 'open'),
    ),
  );
  if (ownedActionCount === 0) {
    throw new HttpError(
      'forbidden',
      `User may not read the job: jobId=${jobId}, userId=${user.id}`,
    );
  }
  return job;
}
