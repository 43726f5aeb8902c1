import type {
  Assignment,
  RiskLevel,
  Site,
  StepTemplate,
  TaskType,
  Team,
  User,
} from '@fieldvouch/domain';
import { and, eq, isNull } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findRecord, selectRecords } from '../records';
import { sites, stepTemplates, taskTypes, teams, users } from '../schema';

export function compareNames(left: { name: string }, right: { name: string }): number {
  return left.name.localeCompare(right.name);
}

export function selectActiveSites(database: SqliteDatabase): Site[] {
  return selectRecords(database, 'sites', isNull(sites.archivedAt)).sort(compareNames);
}

export function selectActiveTaskTypes(database: SqliteDatabase): TaskType[] {
  return selectRecords(database, 'task_types', isNull(taskTypes.archivedAt)).sort(compareNames);
}

export function selectActiveTeams(database: SqliteDatabase): Team[] {
  return selectRecords(database, 'teams', isNull(teams.archivedAt)).sort(compareNames);
}

export function selectActiveUsers(database: SqliteDatabase): User[] {
  return selectRecords(database, 'users', eq(users.active, true)).sort((left, right) =>
    left.displayName.localeCompare(right.displayName),
  );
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
