import { createRecordStore } from '@fieldvouch/domain';
import type { KnownIds, PushItem, RecordStore, StoredTable } from '@fieldvouch/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { selectExistingEventIds } from '../audit/auditEvents';
import type { Change } from '../database/changeTransaction';
import { matchAnyId } from '../database/conditions';
import { RECORD_TABLE_NAMES, RECORD_TABLES, selectRecords } from '../database/records';
import { assetTemplates, jobs, stepTemplates, taskTypes, users } from '../database/schema';
import { collectReferencedIds, collectTargetIds } from './referencedIds';

/** The ids of these rows derive from their job's id, so loading a job's rows finds them all. */
const DERIVED_ID_TABLES: StoredTable[] = ['step_answers', 'asset_checks'];
const CLIENT_ID_TABLES = RECORD_TABLE_NAMES.filter((table) => !DERIVED_ID_TABLES.includes(table));

async function loadRecords<Table extends StoredTable>(
  { transaction, orgId }: Change,
  store: RecordStore,
  table: Table,
  condition: SQL | undefined,
): Promise<void> {
  for (const record of await selectRecords(transaction, orgId, table, condition)) {
    store[table].set(record.id, record);
  }
}

/** Loads the rows, task types and steps of the jobs in `store`. */
async function loadJobContents(
  change: Change,
  store: RecordStore,
  items: PushItem[],
): Promise<void> {
  if (store.jobs.size === 0) return;
  for (const table of ['step_answers', 'asset_checks', 'photos', 'signatures'] as const) {
    await loadRecords(
      change,
      store,
      table,
      matchAnyId(RECORD_TABLES[table].jobId, store.jobs.keys()),
    );
  }

  const loadedJobs = [...store.jobs.values()];
  const taskTypeIds = new Set(loadedJobs.map((job) => job.taskTypeId));
  const versions = new Set(loadedJobs.map((job) => job.taskTypeVersion));
  for (const { row } of items) {
    if ('taskTypeVersion' in row && row.taskTypeVersion !== null) versions.add(row.taskTypeVersion);
  }
  await loadRecords(change, store, 'task_types', matchAnyId(taskTypes.id, taskTypeIds));
  await loadRecords(
    change,
    store,
    'step_templates',
    and(
      matchAnyId(stepTemplates.taskTypeId, taskTypeIds),
      inArray(stepTemplates.taskTypeVersion, [...versions]),
    ),
  );
}

/** Returns every record of the organisation that evaluating `items` can read. */
export async function loadRecordStore(
  change: Change,
  actorId: string,
  items: PushItem[],
): Promise<RecordStore> {
  const store = createRecordStore();
  const referencedIds = collectReferencedIds(items);
  referencedIds.add('users', actorId);
  for (const table of CLIENT_ID_TABLES) {
    const ids = referencedIds.get(table);
    if (ids.length > 0)
      await loadRecords(change, store, table, matchAnyId(RECORD_TABLES[table].id, ids));
  }
  await loadJobContents(change, store, items);

  if (items.some((item) => item.table === 'photos' && item.op === 'delete')) {
    const condition = matchAnyId(RECORD_TABLES.remedial_actions.jobId, store.jobs.keys());
    await loadRecords(change, store, 'remedial_actions', condition);
  }
  if (items.some((item) => item.table === 'users')) {
    await loadRecords(change, store, 'users', eq(users.role, 'admin'));
  }
  if (items.some((item) => item.table === 'task_types')) {
    const condition = matchAnyId(assetTemplates.taskTypeId, store.task_types.keys());
    await loadRecords(change, store, 'asset_templates', condition);
  }
  if (store.schedules.size > 0) {
    await loadRecords(change, store, 'jobs', matchAnyId(jobs.scheduleId, store.schedules.keys()));
  }
  return store;
}

/** A target id that exists but is absent from `store` belongs to another organisation. */
async function selectForeignRecordIds(
  change: Change,
  store: RecordStore,
  items: PushItem[],
): Promise<Set<string>> {
  const targetIds = collectTargetIds(items);
  const foreignRecordIds = new Set<string>();
  for (const tableName of CLIENT_ID_TABLES) {
    const unloadedIds = targetIds.get(tableName).filter((id) => !store[tableName].has(id));
    if (unloadedIds.length === 0) continue;
    const table = RECORD_TABLES[tableName];
    const records = await change.transaction
      .select({ id: table.id })
      .from(table)
      .where(matchAnyId(table.id, unloadedIds));
    for (const record of records) foreignRecordIds.add(record.id);
  }
  return foreignRecordIds;
}

export async function loadKnownIds(
  change: Change,
  store: RecordStore,
  items: PushItem[],
): Promise<KnownIds> {
  const itemIds = items.map((item) => item.id);
  return {
    appliedItemIds: await selectExistingEventIds(change, itemIds),
    foreignRecordIds: await selectForeignRecordIds(change, store, items),
  };
}
