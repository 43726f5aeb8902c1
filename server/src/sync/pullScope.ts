import { hasRole } from '@fieldvouch/domain';
import type { ScopeCutoffs, SessionUser } from '@fieldvouch/domain';
import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { matchAnyId } from '../database/conditions';
import type { Executor } from '../database/connection';
import { jobs, remedialActions } from '../database/schema';
import type { Cursor } from './cursor';

/** The inputs of one page of a pull. */
export interface PullContext {
  snapshot: Executor;
  orgId: string;
  user: SessionUser;
  cutoffs: ScopeCutoffs;
  cursor: Cursor;
}

function matchRetainedJobs(approvedAtCutoff: string): SQL | undefined {
  return or(isNull(jobs.approvedAt), gte(jobs.approvedAt, approvedAtCutoff));
}

/** The SQL form of `isJobInScope`, which lets a page skip other users' jobs without loading them. */
export function matchJobsInScope({ user, cutoffs }: PullContext): SQL {
  const isAssigned = or(
    eq(jobs.assigneeUserId, user.id),
    matchAnyId(jobs.assigneeTeamId, user.teamIds),
  );
  const ownsOpenAction = sql`${jobs.id} in (
    select ${remedialActions.jobId} from ${remedialActions}
    where ${and(eq(remedialActions.ownerUserId, user.id), eq(remedialActions.status, 'open'))})`;
  const isInScope = and(
    isNull(jobs.deletionCause),
    or(
      ownsOpenAction,
      and(isAssigned, matchRetainedJobs(cutoffs.assigneeApprovedAt)),
      hasRole(user, 'supervisor') ? matchRetainedJobs(cutoffs.supervisorApprovedAt) : undefined,
    ),
  );
  // A null assignee column makes the comparison null, which NOT would leave null.
  return sql`(${isInScope} is true)`;
}

/** The SQL form of `isActionInScope`. */
export function matchActionsInScope({ cutoffs }: PullContext): SQL | undefined {
  return or(
    isNull(remedialActions.closedAt),
    gte(remedialActions.closedAt, cutoffs.actionClosedAt),
  );
}
