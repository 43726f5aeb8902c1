import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import type { RemedialAction } from '../schemas/jobRecords';
import type { RiskLevel, User } from '../schemas/setupRecords';
import type { StepResult } from './answers';
import { hasRole } from './roles';

/** Returns the calendar date of `instant` in the runtime's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the default due date: 1 day ahead for score 5, 2 days for score 4, otherwise 7 days. */
export function calculateActionDueDate(riskScore: number | null, now: Date): string {
  if (riskScore === 5) return getLocalDate(addDays(now, 1));
  if (riskScore === 4) return getLocalDate(addDays(now, 2));
  return getLocalDate(addDays(now, 7));
}

/** Returns true when a step needs a remedial action or a "no action" note. */
export function requiresAction(result: StepResult, riskLevel: RiskLevel | null): boolean {
  return result === 'fail' || riskLevel?.triggersAction === true;
}

export function canCloseAction(
  user: Pick<User, 'id' | 'role'>,
  action: Pick<RemedialAction, 'ownerUserId'>,
): boolean {
  return action.ownerUserId === user.id || hasRole(user, 'supervisor');
}
