import { getPulledUser, hasRole } from '@fieldvouch/domain';
import type { PulledRows, PushMessage, StoredRecords, StoredTable, User } from '@fieldvouch/domain';
import { and, eq, gt, gte } from 'drizzle-orm';
import { RECORD_TABLES, selectRecords } from '../database/records';
import { pushMessages } from '../database/schema';
import type { PullContext } from './pullScope';

function selectChangedRecords<Table extends StoredTable>(
  { snapshot, orgId, cursor }: PullContext,
  table: Table,
): Promise<StoredRecords[Table][]> {
  return selectRecords(
    snapshot,
    orgId,
    table,
    gt(RECORD_TABLES[table].changeNumber, cursor.setupPosition),
  );
}

async function selectChangedUsers(context: PullContext): Promise<User[]> {
  const users = await selectChangedRecords(context, 'users');
  return users.map((user) => getPulledUser(user, context.user));
}

function selectPushMessages({
  snapshot,
  user,
  cutoffs,
  cursor,
}: PullContext): Promise<PushMessage[]> {
  const { id, kind, payload, createdAt, userId, changeNumber } = pushMessages;
  return snapshot
    .select({ id, kind, payload, createdAt })
    .from(pushMessages)
    .where(
      and(
        eq(userId, user.id),
        gt(changeNumber, cursor.setupPosition),
        gte(createdAt, cutoffs.pushMessageCreatedAt),
      ),
    )
    .orderBy(changeNumber);
}

/** Returns the changed rows of every table that is not paged. */
export async function selectSetupRows(context: PullContext): Promise<Partial<PulledRows>> {
  return {
    teams: await selectChangedRecords(context, 'teams'),
    users: await selectChangedUsers(context),
    sites: await selectChangedRecords(context, 'sites'),
    risk_levels: await selectChangedRecords(context, 'risk_levels'),
    task_types: await selectChangedRecords(context, 'task_types'),
    step_templates: await selectChangedRecords(context, 'step_templates'),
    asset_templates: await selectChangedRecords(context, 'asset_templates'),
    assets: await selectChangedRecords(context, 'assets'),
    schedules: hasRole(context.user, 'supervisor')
      ? await selectChangedRecords(context, 'schedules')
      : [],
    push_messages: await selectPushMessages(context),
  };
}
