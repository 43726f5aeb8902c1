import { createRecordStore } from '@fieldvouch/domain';
import type { KnownIds, PushItem, RecordStore, StoredTable } from '@fieldvouch/domain';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { selectExistingEventIds } from '../audit/auditEvents';
import type { Change } from '../database/changeTransaction';
import { matchAnyId } from '../database/conditions';
import { RECORD_TABLE_NAMES, RECORD_TABLES, selectRecords } from '../database/records';
import {
  assetTemplates,
  jobs,
  remedialActions,
  stepTemplates,
  taskTypes,
  users,
} from '../database/schema';
import { collectReferencedIds, collectTargetIds } from './referencedIds';

export interface PushState extends KnownIds {
  store: RecordStore;
  /** The tables that had a record to load. Whatever the push writes to any other table is new. */
  loadedTables: Set<StoredTable>;
}

type RecordQuery<Table extends StoredTable = StoredTable> = [
  table: Table,
  condition: SQL | undefined,
];

const JOB_ROW_TABLES = ['step_answers', 'asset_checks', 'photos', 'signatures'] as const;
/** The ids of these rows derive from their job's id, so loading a job's rows finds them all. */
const DERIVED_ID_TABLES: StoredTable[] = ['step_answers', 'asset_checks'];
const CLIENT_ID_TABLES = RECORD_TABLE_NAMES.filter((table) => !DERIVED_ID_TABLES.includes(table));

async function loadRecords<Table extends StoredTable>(
  { transaction, orgId }: Change,
  store: RecordStore,
  [table, condition]: RecordQuery<Table>,
): Promise<void> {
  for (const record of await selectRecords(transaction, orgId, table, condition)) {
    store[table].set(record.id, record);
  }
}

/** Returns the queries that depend on `items` alone. */
function listItemQueries(actorId: string, items: PushItem[]): RecordQuery[] {
  const ids = collectReferencedIds(items);
  ids.add('users', actorId);
  const jobIds = ids.get('jobs');
  const queries: RecordQuery[] = [];

  for (const table of CLIENT_ID_TABLES) {
    if (ids.get(table).length > 0)
      queries.push([table, matchAnyId(RECORD_TABLES[table].id, ids.get(table))]);
  }
  for (const table of JOB_ROW_TABLES) {
    if (jobIds.length > 0) queries.push([table, matchAnyId(RECORD_TABLES[table].jobId, jobIds)]);
  }
  if (items.some((item) => item.table === 'photos' && item.op === 'delete')) {
    queries.push(['remedial_actions', matchAnyId(remedialActions.jobId, jobIds)]);
  }
  if (items.some((item) => item.table === 'users')) {
    queries.push(['users', eq(users.role, 'admin')]);
  }
  if (items.some((item) => item.table === 'task_types')) {
    queries.push(['asset_templates', matchAnyId(assetTemplates.taskTypeId, ids.get('task_types'))]);
  }
  if (items.some((item) => item.table === 'schedules')) {
    queries.push(['jobs', matchAnyId(jobs.scheduleId, ids.get('schedules'))]);
  }
  return queries;
}

/** Returns the queries for the task types and steps of the jobs in `store`. */
function listStepQueries(store: RecordStore, items: PushItem[]): RecordQuery[] {
  if (store.jobs.size === 0) return [];
  const loadedJobs = [...store.jobs.values()];
  const taskTypeIds = new Set(loadedJobs.map((job) => job.taskTypeId));
  const versions = new Set(loadedJobs.map((job) => job.taskTypeVersion));
  for (const { row } of items) {
    if ('taskTypeVersion' in row && row.taskTypeVersion !== null) versions.add(row.taskTypeVersion);
  }
  const isUsedStep = and(
    matchAnyId(stepTemplates.taskTypeId, taskTypeIds),
    inArray(stepTemplates.taskTypeVersion, [...versions]),
  );
  return [
    ['task_types', matchAnyId(taskTypes.id, taskTypeIds)],
    ['step_templates', isUsedStep],
  ];
}

/** Returns every record of the organisation that evaluating `items` can read. */
async function loadRecordStore(
  change: Change,
  actorId: string,
  items: PushItem[],
): Promise<RecordStore> {
  const store = createRecordStore();
  await Promise.all(
    listItemQueries(actorId, items).map((query) => loadRecords(change, store, query)),
  );
  await Promise.all(
    listStepQueries(store, items).map((query) => loadRecords(change, store, query)),
  );
  return store;
}

async function selectForeignRecordIds(
  { transaction, orgId }: Change,
  items: PushItem[],
): Promise<Set<string>> {
  const ids = collectTargetIds(items);
  const tableNames = CLIENT_ID_TABLES.filter((tableName) => ids.get(tableName).length > 0);
  const records = await Promise.all(
    tableNames.map((tableName) => {
      const table = RECORD_TABLES[tableName];
      const isForeignTarget = and(matchAnyId(table.id, ids.get(tableName)), ne(table.orgId, orgId));
      return transaction.select({ id: table.id }).from(table).where(isForeignTarget);
    }),
  );
  return new Set(records.flat().map((record) => record.id));
}

export async function loadPushState(
  change: Change,
  actorId: string,
  items: PushItem[],
): Promise<PushState> {
  const itemIds = items.map((item) => item.id);
  const [appliedItemIds, foreignRecordIds, store] = await Promise.all([
    selectExistingEventIds(change, itemIds),
    selectForeignRecordIds(change, items),
    loadRecordStore(change, actorId, items),
  ]);
  const loadedTables = new Set(RECORD_TABLE_NAMES.filter((table) => store[table].size > 0));
  return { appliedItemIds, foreignRecordIds, store, loadedTables };
}
