import { randomUUID } from 'node:crypto';
import { isAssignee } from '@fieldvouch/domain';
import { and, eq, or, sql } from 'drizzle-orm';
import { matchAnyId } from '../database/conditions';
import type { Executor } from '../database/connection';
import { pendingSends, sites, taskTypes, users } from '../database/schema';
import type { Announcement } from './announcements';

export type Send = Pick<typeof pendingSends.$inferSelect, 'id' | 'userId' | 'kind' | 'payload'>;

function selectActiveRecipients(
  transaction: Executor,
  announcements: Announcement[],
): Promise<{ id: string; teamIds: string[] }[]> {
  const userIds = announcements.flatMap(({ assigneeUserId }) => assigneeUserId ?? []);
  const teamIds = announcements.flatMap(({ assigneeTeamId }) => assigneeTeamId ?? []);
  const isTeamMember = sql`${users.teamIds} && ${sql.param(teamIds)}::uuid[]`;
  return transaction
    .select({ id: users.id, teamIds: users.teamIds })
    .from(users)
    .where(and(eq(users.active, true), or(matchAnyId(users.id, userIds), isTeamMember)));
}

async function selectNames(
  transaction: Executor,
  table: typeof sites | typeof taskTypes,
  ids: string[],
): Promise<Map<string, string>> {
  const records = await transaction
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(matchAnyId(table.id, new Set(ids)));
  return new Map(records.map(({ id, name }) => [id, name]));
}

/**
 * Records one send for each announcement and active recipient, in four queries however many there
 * are. The caller holds the claim on the returned sends, and attempts them after it commits.
 */
export async function recordSends(
  transaction: Executor,
  announcements: Announcement[],
  now: string,
): Promise<Send[]> {
  if (announcements.length === 0) return [];

  const recipients = await selectActiveRecipients(transaction, announcements);
  const siteIds = announcements.map(({ siteId }) => siteId);
  const siteNames = await selectNames(transaction, sites, siteIds);
  const taskTypeIds = announcements.map(({ taskTypeId }) => taskTypeId);
  const taskTypeNames = await selectNames(transaction, taskTypes, taskTypeIds);

  const sends = announcements.flatMap((announcement) => {
    const payload = {
      ...announcement.details,
      siteName: siteNames.get(announcement.siteId) ?? '',
      taskTypeName: taskTypeNames.get(announcement.taskTypeId) ?? '',
    };
    return recipients
      .filter((user) => isAssignee(user, announcement))
      .map((user) => ({ id: randomUUID(), userId: user.id, kind: announcement.kind, payload }));
  });

  // One JSON parameter, because a large team could exceed the limit of 65,535 bound values.
  await transaction.execute(sql`
    insert into ${pendingSends} (id, user_id, kind, payload, created_at, claimed_at)
    select source.*, ${now}::timestamptz, ${now}::timestamptz
    from json_to_recordset(${JSON.stringify(sends)}::json)
      as source(id uuid, "userId" uuid, kind text, payload json)`);
  return sends;
}
