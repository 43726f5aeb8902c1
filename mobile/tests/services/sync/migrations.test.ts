import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { migrateDatabase } from '@/database/migrate';
import * as schema from '@/database/schema';

let database;

beforeEach(async () => {
  const { Database } = await initSqlJs();
  database = drizzle(new Database(), { casing: 'snake_case' });
});

function listTableNames() {
  return database
    .values(sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`)
    .flat();
}

describe('phone migrations', () => {
  it('create every table of the schema', () => {
    migrateDatabase(database);

    expect(listTableNames().sort()).toEqual(Object.values(schema).map(getTableName).sort());
  });

  it('create every column of the schema', () => {
    migrateDatabase(database);

    for (const table of Object.values(schema)) {
      const query = sql`select name from pragma_table_info(${getTableName(table)})`;
      const expectedNames = Object.keys(getTableColumns(table)).map(toSnakeCase);
      expect(database.values(query).flat().sort()).toEqual(expectedNames.sort());
    }
  });

  it('keep the outbox when the app launches again', () => {
    migrateDatabase(database);
    database.insert(schema.outbox).values({ item: {}, rowId: 'unsent' }).run();

    migrateDatabase(database);

    expect(database.select().from(schema.outbox).all()).toMatchObject([{ rowId: 'unsent' }]);
  });

  it('complete on the next launch after storage ran out part-way', () => {
    database.run(sql`pragma max_page_count = 10`);
    expect(() => migrateDatabase(database)).toThrow();
    database.run(sql`pragma max_page_count = 100000`);

    migrateDatabase(database);

    expect(listTableNames()).toHaveLength(Object.keys(schema).length);
  });
});
