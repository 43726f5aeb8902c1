import type { PulledRows, PullTable } from '@fieldvouch/domain';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import * as schema from './schema';

export type LocalRecord<Table extends PullTable> = PulledRows[Table][number];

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
  photos: schema.photos,
  signatures: schema.signatures,
  remedial_actions: schema.remedialActions,
  certificates: schema.certificates,
  push_messages: schema.pushMessages,
} satisfies { [Table in PullTable]: { $inferSelect: LocalRecord<Table> } };

export function listIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

/** Like `inArray`, but binds `values` as one JSON parameter, so their number is unlimited. */
export function matchAnyValue(column: SQLiteColumn, values: (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export function selectRecords<Table extends PullTable>(
  database: SqliteDatabase,
  tableName: Table,
  condition?: SQL,
): LocalRecord<Table>[] {
  const table: SQLiteTable = RECORD_TABLES[tableName];
  return database.select().from(table).where(condition).all() as LocalRecord<Table>[];
}

export function findRecord<Table extends PullTable>(
  database: SqliteDatabase,
  tableName: Table,
  id: string | null,
): LocalRecord<Table> | null {
  if (id === null) return null;
  return selectRecords(database, tableName, eq(RECORD_TABLES[tableName].id, id))[0] ?? null;
}

export function getRecord<Table extends PullTable>(
  database: SqliteDatabase,
  tableName: Table,
  id: string,
): LocalRecord<Table> {
  const record = findRecord(database, tableName, id);
  if (!record) throw new Error(`Record not found: table=${tableName}, id=${id}`);
  return record;
}

/** Returns false for a record that is absent, or that only this phone is known to have. */
export function isRecordPulled(
  database: SqliteDatabase,
  tableName: PullTable,
  id: string,
): boolean {
  const table = RECORD_TABLES[tableName];
  const condition = and(eq(table.id, id), eq(table.isPulled, true));
  return selectRecords(database, tableName, condition).length > 0;
}

/**
 * Inserts or updates `records`, which must all have the same keys. Other columns keep their value.
 * The records travel as one JSON parameter, because SQLite binds at most 32,766 values.
 */
export function saveRecords<Table extends PullTable>(
  database: SqliteDatabase,
  tableName: Table,
  records: LocalRecord<Table>[],
): void {
  const [firstRecord] = records;
  if (!firstRecord) return;

  const table: SQLiteTable = RECORD_TABLES[tableName];
  const keys = Object.keys(getTableColumns(table)).filter((key) => key in firstRecord);
  const tuples = records.map((record: Record<string, unknown>) => keys.map((key) => record[key]));
  const names = keys.map((key) => `"${toSnakeCase(key)}"`);
  const values = keys.map((_key, index) => `json_extract(tuple.value, '$[${index}]')`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  database.run(sql`
    insert into ${table} (${sql.raw(names.join())})
    select ${sql.raw(values.join())} from json_each(${JSON.stringify(tuples)}) as tuple where true
    on conflict (id) do update set ${sql.raw(assignments.join())}`);
}
