import { getTableColumns, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Change } from './changeTransaction';

function joinWithCommas(parts: SQLWrapper[]): SQL {
  return sql.join(parts, sql`, `);
}

/**
 * Inserts `rows`, which must all have the same keys, with the change's `orgId` and `changeNumber`.
 * They travel as one JSON parameter: drizzle's insert builder binds every value separately, which
 * is slower and limited to 65,535 values.
 */
export async function writeRowsInBulk(
  { transaction, orgId, changeNumber }: Change,
  table: PgTable,
  rows: object[],
  onConflict: 'update' | 'ignore',
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([, column]) => sql.identifier(toSnakeCase(column.name)));
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const assignments = names.map((name) => sql`${name} = excluded.${name}`);
  const conflictClause =
    onConflict === 'ignore'
      ? sql`on conflict do nothing`
      : sql`on conflict (id) do update
            set change_number = excluded.change_number, ${joinWithCommas(assignments)}
            where ${table}.org_id = excluded.org_id`;

  await transaction.execute(sql`
    insert into ${table} (org_id, change_number, ${joinWithCommas(names)})
    select ${orgId}::uuid, ${changeNumber}::bigint, source.*
    from json_to_recordset(${JSON.stringify(rows)}::json) as source(${joinWithCommas(definitions)})
    ${conflictClause}`);
}
