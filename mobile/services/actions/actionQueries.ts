import type { Asset, RemedialAction, RiskLevel, Site } from '@fieldvouch/domain';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findRecord } from '@/database/records';
import { remedialActions, riskLevels } from '@/database/schema';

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

/** Returns the open actions that match `condition`: earliest due date first, then highest risk. */
function selectOpenActions(database: SqliteDatabase, condition: SQL | undefined): RemedialAction[] {
  return database
    .select(getTableColumns(remedialActions))
    .from(remedialActions)
    .leftJoin(riskLevels, eq(riskLevels.id, remedialActions.riskLevelId))
    .where(and(eq(remedialActions.status, 'open'), condition))
    .orderBy(remedialActions.due, desc(riskLevels.score), remedialActions.createdAt)
    .all();
}

export function selectOpenSiteActions(database: SqliteDatabase, siteId: string): RemedialAction[] {
  return selectOpenActions(database, eq(remedialActions.siteId, siteId));
}
