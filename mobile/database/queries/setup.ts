import type {
  Asset,
  AssetTemplate,
  Assignment,
  RiskLevel,
  Site,
  StepTemplate,
  TaskType,
  Team,
  User,
} from '@fieldvouch/domain';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findRecord, selectRecords } from '../records';
import { assets, assetTemplates, sites, stepTemplates, taskTypes, teams, users } from '../schema';

/** Sorts "Block 2" before "Block 10". */
const NAME_COLLATOR = new Intl.Collator('en-GB', { numeric: true });

export function compareNames(left: { name: string }, right: { name: string }): number {
  return NAME_COLLATOR.compare(left.name, right.name);
}

export function selectActiveSites(database: SqliteDatabase): Site[] {
  return selectRecords(database, 'sites', isNull(sites.archivedAt)).sort(compareNames);
}

export function selectActiveTaskTypes(database: SqliteDatabase): TaskType[] {
  return selectRecords(database, 'task_types', isNull(taskTypes.archivedAt)).sort(compareNames);
}

/** Returns the active task types, plus `selectedId` even if archived. */
export function selectTaskTypeChoices(
  database: SqliteDatabase,
  selectedId: string | null,
): TaskType[] {
  return selectRecords(database, 'task_types')
    .filter((taskType) => taskType.archivedAt === null || taskType.id === selectedId)
    .sort(compareNames);
}

export function selectActiveTeams(database: SqliteDatabase): Team[] {
  return selectRecords(database, 'teams', isNull(teams.archivedAt)).sort(compareNames);
}

function compareDisplayNames(left: User, right: User): number {
  return NAME_COLLATOR.compare(left.displayName, right.displayName);
}

export function selectActiveUsers(database: SqliteDatabase): User[] {
  return selectRecords(database, 'users', eq(users.active, true)).sort(compareDisplayNames);
}

/** Returns the active users, then the deactivated ones. */
export function selectAllUsers(database: SqliteDatabase): User[] {
  const inactiveUsers = selectRecords(database, 'users', eq(users.active, false));
  return [...selectActiveUsers(database), ...inactiveUsers.sort(compareDisplayNames)];
}

/** Returns the active teams, plus those in `selectedIds` even if archived. */
export function selectTeamChoices(database: SqliteDatabase, selectedIds: string[]): Team[] {
  return selectRecords(database, 'teams')
    .filter((team) => team.archivedAt === null || selectedIds.includes(team.id))
    .sort(compareNames);
}

/** Returns the active templates of a task type, plus `selectedId` even if archived. */
export function selectAssetTemplateChoices(
  database: SqliteDatabase,
  taskTypeId: string,
  selectedId: string | null = null,
): AssetTemplate[] {
  return selectRecords(database, 'asset_templates', eq(assetTemplates.taskTypeId, taskTypeId))
    .filter((template) => template.archivedAt === null || template.id === selectedId)
    .sort(compareNames);
}

export function selectActiveSiteAssets(
  database: SqliteDatabase,
  siteId: string,
): (Asset & { taskTypeName: string })[] {
  return database
    .select({ ...getTableColumns(assets), taskTypeName: taskTypes.name })
    .from(assets)
    .innerJoin(taskTypes, eq(taskTypes.id, assets.taskTypeId))
    .where(and(eq(assets.siteId, siteId), isNull(assets.archivedAt)))
    .all()
    .sort(compareNames);
}

/** Returns the active levels, plus `selectedId` even if archived, in ascending order of score. */
export function selectRiskLevelChoices(
  database: SqliteDatabase,
  selectedId: string | null = null,
): RiskLevel[] {
  return selectRecords(database, 'risk_levels')
    .filter((riskLevel) => riskLevel.archivedAt === null || riskLevel.id === selectedId)
    .sort((left, right) => left.score - right.score);
}

export function selectSteps(
  database: SqliteDatabase,
  taskTypeId: string,
  taskTypeVersion: number,
): StepTemplate[] {
  return database
    .select()
    .from(stepTemplates)
    .where(
      and(
        eq(stepTemplates.taskTypeId, taskTypeId),
        eq(stepTemplates.taskTypeVersion, taskTypeVersion),
      ),
    )
    .orderBy(stepTemplates.order)
    .all();
}

export function getAssigneeName(database: SqliteDatabase, assignment: Assignment): string {
  return (
    findRecord(database, 'users', assignment.assigneeUserId)?.displayName ??
    findRecord(database, 'teams', assignment.assigneeTeamId)?.name ??
    'Unassigned'
  );
}
