import type { Certificate, StoredRecords, StoredTable } from '@fieldvouch/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { writeRowsInBulk } from './bulkWrite';
import type { Change } from './changeTransaction';
import { matchAnyId } from './conditions';
import type { Executor } from './connection';
import * as schema from './schema';

/** `satisfies` checks that each table has the columns of its domain record. */
export const RECORD_TABLES = {
  teams: schema.teams,
  users: schema.users,
  sites: schema.sites,
  risk_levels: schema.riskLevels,
  task_types: schema.taskTypes,
  step_templates: schema.stepTemplates,
  asset_templates: schema.assetTemplates,
  assets: schema.assets,
  schedules: schema.schedules,
  jobs: schema.jobs,
  step_answers: schema.stepAnswers,
  asset_checks: schema.assetChecks,
  remedial_actions: schema.remedialActions,
  photos: schema.photos,
  signatures: schema.signatures,
} satisfies { [Table in StoredTable]: { $inferSelect: StoredRecords[Table] } };

/** Referenced tables precede the tables that refer to them. */
export const RECORD_TABLE_NAMES = Object.keys(RECORD_TABLES) as StoredTable[];

/** Returns the organisation's records that match `condition`, or all of them without one. */
export async function selectRecords<Table extends StoredTable>(
  executor: Executor,
  orgId: string,
  tableName: Table,
  condition?: SQL,
): Promise<StoredRecords[Table][]> {
  const table: PgTable = RECORD_TABLES[tableName];
  const { orgId: _orgId, changeNumber: _changeNumber, ...columns } = getTableColumns(table);
  const records = await executor
    .select(columns)
    .from(table)
    .where(and(eq(RECORD_TABLES[tableName].orgId, orgId), condition));
  return records as StoredRecords[Table][];
}

export async function findRecord<Table extends StoredTable>(
  executor: Executor,
  orgId: string,
  tableName: Table,
  id: string,
): Promise<StoredRecords[Table] | undefined> {
  const [record] = await selectRecords(
    executor,
    orgId,
    tableName,
    eq(RECORD_TABLES[tableName].id, id),
  );
  return record;
}

/** Inserts or replaces `records`. A replaced record must have been read in the same `change`. */
export function saveRecords<Table extends StoredTable>(
  change: Change,
  tableName: Table,
  records: StoredRecords[Table][],
): Promise<void> {
  return writeRowsInBulk(change, RECORD_TABLES[tableName], records, 'update');
}

/** Sets the change number of the records that exist, so that the next pull returns them. */
export async function touchRecords(
  change: Change,
  tableName: StoredTable,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const table = RECORD_TABLES[tableName];
  await change.transaction
    .update(table)
    .set({ changeNumber: change.changeNumber })
    .where(and(eq(table.orgId, change.orgId), matchAnyId(table.id, ids)));
}

export function selectCertificates(executor: Executor, jobIds: string[]): Promise<Certificate[]> {
  const { id, jobId, number, pdfPath, publishedAt } = schema.certificates;
  return executor
    .select({ id, jobId, number, pdfPath, publishedAt })
    .from(schema.certificates)
    .where(matchAnyId(jobId, jobIds));
}
