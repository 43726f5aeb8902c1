import { subHours } from 'date-fns/subHours';
import type { Job, RemedialAction } from '../schemas/jobRecords';
import type { User } from '../schemas/setupRecords';
import type { Assignment } from '../schemas/setupRows';
import { hasRole } from './roles';

type ScopeUser = Pick<User, 'id' | 'role' | 'teamIds'>;

/** Instants before which a record is outside the pull scope. */
export interface ScopeCutoffs {
  assigneeApprovedAt: string;
  supervisorApprovedAt: string;
  actionClosedAt: string;
  pushMessageCreatedAt: string;
}

export function getScopeCutoffs(now: Date): ScopeCutoffs {
  const subtractDays = (dayCount: number): string => subHours(now, dayCount * 24).toISOString();
  return {
    assigneeApprovedAt: subtractDays(100),
    supervisorApprovedAt: subtractDays(7),
    actionClosedAt: subtractDays(100),
    pushMessageCreatedAt: subtractDays(7),
  };
}

/** Returns true when `assignment` names the user or one of the user's teams. */
export function isAssignee(user: Pick<User, 'id' | 'teamIds'>, assignment: Assignment): boolean {
  const { assigneeUserId, assigneeTeamId } = assignment;
  return (
    assigneeUserId === user.id || (assigneeTeamId !== null && user.teamIds.includes(assigneeTeamId))
  );
}

/** Returns true when the user's phone holds `job`, which must not be deleted. */
export function isJobInScope(
  user: ScopeUser,
  job: Assignment & Pick<Job, 'approvedAt'>,
  ownsOpenAction: boolean,
  cutoffs: ScopeCutoffs,
): boolean {
  const isRetained = (cutoff: string): boolean =>
    job.approvedAt === null || job.approvedAt >= cutoff;
  return (
    ownsOpenAction ||
    (isAssignee(user, job) && isRetained(cutoffs.assigneeApprovedAt)) ||
    (hasRole(user, 'supervisor') && isRetained(cutoffs.supervisorApprovedAt))
  );
}

export function isActionInScope(
  action: Pick<RemedialAction, 'closedAt'>,
  cutoffs: ScopeCutoffs,
): boolean {
  return action.closedAt === null || action.closedAt >= cutoffs.actionClosedAt;
}
