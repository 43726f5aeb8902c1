import { formatCount, getLocalDate, OPEN_JOB_STATUSES } from '@fieldvouch/domain';
import { and, count, eq, gte, inArray, isNull, ne, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectActiveUsers } from '@/database/queries/setup';
import { selectRecords } from '@/database/records';
import { jobs, remedialActions, schedules, sites, taskTypes } from '@/database/schema';
import type { ServiceContext } from '../context';

/** The column through which a schedule or a job refers to a record of each table. */
const REFERENCE_COLUMNS = {
  sites: 'siteId',
  task_types: 'taskTypeId',
  teams: 'assigneeTeamId',
  users: 'assigneeUserId',
} as const;
type ReferencedTable = keyof typeof REFERENCE_COLUMNS;

/** Keeps the text short enough for a native alert. */
const MAX_LISTED_GROUP_COUNT = 4;

interface DependantGroup {
  siteName: string;
  taskTypeName: string;
  rowCount: number;
}

const groupColumns = { siteName: sites.name, taskTypeName: taskTypes.name, rowCount: count() };

/** Returns the ids of the teams whose only active member is `userId`. */
function selectSoleMemberTeamIds(database: SqliteDatabase, userId: string): string[] {
  const users = selectActiveUsers(database);
  const otherUsers = users.filter(({ id }) => id !== userId);
  const teamIds = users.find(({ id }) => id === userId)?.teamIds ?? [];
  return teamIds.filter((teamId) => !otherUsers.some((user) => user.teamIds.includes(teamId)));
}

/** The work of a team depends on its only active member too. */
function matchDependants(
  database: SqliteDatabase,
  dependantTable: typeof schedules | typeof jobs,
  table: ReferencedTable,
  id: string,
): SQL | undefined {
  const teamIds = table === 'users' ? selectSoleMemberTeamIds(database, id) : [];
  return or(
    eq(dependantTable[REFERENCE_COLUMNS[table]], id),
    inArray(dependantTable.assigneeTeamId, teamIds),
  );
}

/** Counts the schedules that have a visit still to come. */
function selectScheduleGroups(
  database: SqliteDatabase,
  table: ReferencedTable,
  id: string,
  now: Date,
): DependantGroup[] {
  const isStillRepeating = and(
    ne(schedules.rule, 'none'),
    or(isNull(schedules.until), gte(schedules.until, getLocalDate(now))),
  );
  return database
    .select(groupColumns)
    .from(schedules)
    .innerJoin(sites, eq(sites.id, schedules.siteId))
    .innerJoin(taskTypes, eq(taskTypes.id, schedules.taskTypeId))
    .where(
      and(
        matchDependants(database, schedules, table, id),
        isNull(schedules.archivedAt),
        or(isStillRepeating, gte(schedules.start, now.toISOString())),
      ),
    )
    .groupBy(sites.id, taskTypes.id)
    .orderBy(sites.name, taskTypes.name)
    .all();
}

function selectOpenJobGroups(
  database: SqliteDatabase,
  table: ReferencedTable,
  id: string,
): DependantGroup[] {
  return database
    .select(groupColumns)
    .from(jobs)
    .innerJoin(sites, eq(sites.id, jobs.siteId))
    .innerJoin(taskTypes, eq(taskTypes.id, jobs.taskTypeId))
    .where(
      and(
        matchDependants(database, jobs, table, id),
        eq(jobs.isRemoved, false),
        inArray(jobs.status, OPEN_JOB_STATUSES),
      ),
    )
    .groupBy(sites.id, taskTypes.id)
    .orderBy(sites.name, taskTypes.name)
    .all();
}

function formatGroups(noun: string, groups: DependantGroup[]): string | null {
  if (groups.length === 0) return null;
  const countRows = (countedGroups: DependantGroup[]): number =>
    countedGroups.reduce((sum, group) => sum + group.rowCount, 0);
  const lines = groups
    .slice(0, MAX_LISTED_GROUP_COUNT)
    .map(
      ({ taskTypeName, siteName, rowCount }) =>
        `• ${taskTypeName} at ${siteName}${rowCount > 1 ? ` (${rowCount})` : ''}`,
    );
  const unlistedCount = countRows(groups.slice(MAX_LISTED_GROUP_COUNT));
  if (unlistedCount > 0) lines.push(`• and ${unlistedCount} more`);
  return [`${formatCount(countRows(groups), noun)}:`, ...lines].join('\n');
}

function describeOpenActions(database: SqliteDatabase, userId: string): string | null {
  const actions = selectRecords(
    database,
    'remedial_actions',
    and(eq(remedialActions.ownerUserId, userId), eq(remedialActions.status, 'open')),
  );
  return actions.length === 0 ? null : formatCount(actions.length, 'open action');
}

/** Returns text for the user that names the unfinished work that depends on a record. */
export function describeDependants(
  { database, clock }: ServiceContext,
  table: ReferencedTable,
  id: string,
): string {
  const paragraphs = [
    formatGroups('schedule', selectScheduleGroups(database, table, id, clock.now())),
    formatGroups('open job', selectOpenJobGroups(database, table, id)),
    table === 'users' ? describeOpenActions(database, id) : null,
  ].filter((paragraph) => paragraph !== null);
  return paragraphs.length === 0
    ? 'No schedule or open job is affected.'
    : ['This work stays in place until a supervisor changes it.', ...paragraphs].join('\n\n');
}
