import { getTableColumns, sql } from 'drizzle-orm';
import type { Column, SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Change } from './changeTransaction';

/** What happens to a row whose id exists. `fail` is the fastest, for rows known to be new. */
export type ConflictHandling = 'update' | 'ignore' | 'fail';

function formatConflictClause(onConflict: ConflictHandling, columnNames: string[]): string {
  if (onConflict === 'fail') return '';
  if (onConflict === 'ignore') return 'on conflict do nothing';
  const assignments = ['change_number', ...columnNames].map((name) => `${name} = excluded.${name}`);
  return `on conflict (id) do update set ${assignments.join()} where target.org_id = excluded.org_id`;
}

/** Returns an expression that yields one row for each of `values`, from a single parameter. */
function createColumnSource(column: Column, values: unknown[]): SQL {
  if (column.dataType === 'json') return sql`json_array_elements(${JSON.stringify(values)})`;
  const driverValues = values.map((value) => value && column.mapToDriverValue(value));
  return sql`unnest(${sql.param(driverValues)}::text[])::${sql.raw(column.getSQLType())}`;
}

/**
 * Inserts `rows`, which must all have the same keys, with the change's `orgId` and `changeNumber`.
 * Each column travels as one parameter: drizzle's insert builder binds every value separately, which
 * is slower and limited to 65,535 values.
 */
export async function writeRowsInBulk<Row extends object>(
  { transaction, orgId, changeNumber }: Change,
  table: PgTable,
  rows: Row[],
  onConflict: ConflictHandling,
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([, column]) => `"${toSnakeCase(column.name)}"`);
  const sources = columns.map(([key, column]) =>
    createColumnSource(
      column,
      rows.map((row) => row[key as keyof Row]),
    ),
  );

  await transaction.execute(sql`
    insert into ${table} as target (org_id, change_number, ${sql.raw(names.join())})
    select ${orgId}::uuid, ${changeNumber}::bigint, ${sql.join(sources, sql`, `)}
    ${sql.raw(formatConflictClause(onConflict, names))}`);
}
