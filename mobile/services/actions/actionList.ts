import { getLocalDate, hasRole, isActionOverdue } from '@fieldvouch/domain';
import type { RemedialAction } from '@fieldvouch/domain';
import { desc, eq, inArray, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { getAccount } from '@/database/queries/account';
import { matchAssignedJobs } from '@/database/queries/jobs';
import { jobs, remedialActions, riskLevels, sites, users } from '@/database/schema';
import { matchesSearch } from '../search';
import { URGENCY_ORDER } from './actionQueries';

export type ActionFilter = 'open' | 'overdue' | 'closed';

export interface ListedAction {
  action: RemedialAction;
  siteName: string | null;
  ownerName: string | null;
}

function matchUserActions(database: SqliteDatabase): SQL | undefined {
  const { user } = getAccount(database);
  if (hasRole(user, 'supervisor')) return undefined;
  const assignedJobIds = database.select({ id: jobs.id }).from(jobs).where(matchAssignedJobs(user));
  return or(
    eq(remedialActions.ownerUserId, user.id),
    eq(remedialActions.authorId, user.id),
    inArray(remedialActions.jobId, assignedJobIds),
  );
}

/**
 * Returns the actions that the user owns or raised and those of their jobs, or all of them for a
 * supervisor. Closed actions are sorted latest first, and open ones most urgent first.
 */
export function selectListedActions(database: SqliteDatabase): ListedAction[] {
  return database
    .select({ action: remedialActions, siteName: sites.name, ownerName: users.displayName })
    .from(remedialActions)
    .leftJoin(sites, eq(sites.id, remedialActions.siteId))
    .leftJoin(users, eq(users.id, remedialActions.ownerUserId))
    .leftJoin(riskLevels, eq(riskLevels.id, remedialActions.riskLevelId))
    .where(matchUserActions(database))
    .orderBy(desc(remedialActions.closedAt), ...URGENCY_ORDER)
    .all();
}

/** Returns the matches of `searchText` under each filter. An overdue action is also open. */
export function filterActions(
  listedActions: ListedAction[],
  searchText: string,
  now: Date,
): Record<ActionFilter, RemedialAction[]> {
  const today = getLocalDate(now);
  const actions = listedActions
    .filter(({ action, siteName, ownerName }) =>
      matchesSearch(searchText, [action.description, siteName ?? '', ownerName ?? '']),
    )
    .map(({ action }) => action);
  return {
    open: actions.filter((action) => action.status === 'open'),
    overdue: actions.filter((action) => isActionOverdue(action, today)),
    closed: actions.filter((action) => action.status === 'closed'),
  };
}
