import type { Asset, RemedialAction, RiskLevel, Site } from '@fieldvouch/domain';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findRecord } from '@/database/records';
import { remedialActions, riskLevels } from '@/database/schema';
import type { ActionSubject } from './actionSubjects';

/** Earliest due date first, then highest risk. The query must join `riskLevels`. */
export const URGENCY_ORDER = [
  remedialActions.due,
  desc(riskLevels.score),
  remedialActions.createdAt,
];

/** The records that an action refers to by id. */
export interface ActionReferences {
  site: Site | null;
  asset: Asset | null;
  riskLevel: RiskLevel | null;
  ownerName: string;
}

export function getUserName(database: SqliteDatabase, userId: string | null): string {
  return findRecord(database, 'users', userId)?.displayName ?? 'Unknown user';
}

export function getActionReferences(
  database: SqliteDatabase,
  action: RemedialAction,
): ActionReferences {
  return {
    site: findRecord(database, 'sites', action.siteId),
    asset: findRecord(database, 'assets', action.assetId),
    riskLevel: findRecord(database, 'risk_levels', action.riskLevelId),
    ownerName: getUserName(database, action.ownerUserId),
  };
}

export function findAction(database: SqliteDatabase, actionId: string): RemedialAction | null {
  return findRecord(database, 'remedial_actions', actionId);
}

/** Returns the open actions at the site, most urgent first. */
export function selectOpenSiteActions(database: SqliteDatabase, siteId: string): RemedialAction[] {
  return database
    .select(getTableColumns(remedialActions))
    .from(remedialActions)
    .leftJoin(riskLevels, eq(riskLevels.id, remedialActions.riskLevelId))
    .where(and(eq(remedialActions.status, 'open'), eq(remedialActions.siteId, siteId)))
    .orderBy(...URGENCY_ORDER)
    .all();
}

/** Returns the open actions on the same step or asset at the site, from this or any other job. */
export function selectOpenSubjectActions(
  database: SqliteDatabase,
  subject: ActionSubject,
): RemedialAction[] {
  if (subject.kind === 'hazard') return [];
  return selectOpenSiteActions(database, subject.site.id).filter((action) =>
    subject.kind === 'asset'
      ? action.assetId === subject.asset.id
      : action.taskTypeId === subject.taskType.id && action.stepKey === subject.step.stepKey,
  );
}
