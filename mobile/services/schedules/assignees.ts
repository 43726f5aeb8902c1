import type { Assignment } from '@fieldvouch/domain';
import { z } from 'zod';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectActiveTeams, selectActiveUsers } from '@/database/queries/setup';

// A picker's value is one string, so a form holds an assignee as "user:<id>" or "team:<id>".

export interface AssigneeOption {
  value: string;
  label: string;
}

export const assigneeValueSchema = z
  .string()
  .min(1, 'Choose an engineer or a team')
  .transform((value): Assignment => {
    const [kind, id = null] = value.split(':');
    return kind === 'team'
      ? { assigneeUserId: null, assigneeTeamId: id }
      : { assigneeUserId: id, assigneeTeamId: null };
  });

/** Returns the active users, then the active teams. */
export function selectAssigneeOptions(database: SqliteDatabase): AssigneeOption[] {
  const users = selectActiveUsers(database);
  const teamOptions = selectActiveTeams(database).map(({ id, name }) => {
    const memberCount = users.filter(({ teamIds }) => teamIds.includes(id)).length;
    const size = memberCount === 0 ? 'team with no members' : `team of ${memberCount}`;
    return { value: `team:${id}`, label: `${name} (${size})` };
  });
  return [
    ...users.map(({ id, displayName }) => ({ value: `user:${id}`, label: displayName })),
    ...teamOptions,
  ];
}

/** Returns an empty value for a deactivated user or an archived team, so that the form asks again. */
export function getAssigneeValue(
  { assigneeUserId, assigneeTeamId }: Assignment,
  options: AssigneeOption[],
): string {
  const value = assigneeUserId === null ? `team:${assigneeTeamId}` : `user:${assigneeUserId}`;
  return options.some((option) => option.value === value) ? value : '';
}
