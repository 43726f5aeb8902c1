import { eq, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createDatabaseOpener } from '@/adapters/database';
import { migrateDatabase } from '@/database/migrate';
import { outbox } from '@/database/schema';
import { NativeDatabase, openStatements } from './support/fakeSqliteModule';

jest.mock('expo', () => ({
  requireNativeModule: () => jest.requireActual('./support/fakeSqliteModule'),
}));
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));

const notes = sqliteTable('notes', { id: integer().primaryKey(), noteText: text() });
const FIRST_NOTE = { id: 1, noteText: 'Tŷ Gwernlas ≥ 50 °C' };
const SECOND_NOTE = { id: 2, noteText: null };

let openDatabase, database;

beforeEach(async () => {
  openStatements.clear();
  openDatabase = createDatabaseOpener();
  database = await openDatabase('test.db');
  database.run(sql`create table notes (id integer primary key, note_text text)`);
  database.insert(notes).values([FIRST_NOTE, SECOND_NOTE]).run();
});

describe('connection', () => {
  it.each([
    ['journal_mode', 'wal'],
    ['synchronous', 2],
    ['fullfsync', 1],
    ['busy_timeout', 5000],
  ])('sets pragma %s to %s', (pragmaName, expectedValue) => {
    expect(database.values(sql.raw(`pragma ${pragmaName}`))).toEqual([[expectedValue]]);
  });

  // Each connection of the fake module has its own empty database.
  it('is reused when the same file is opened again, as after a second sign-in', async () => {
    const reopenedDatabase = await openDatabase('test.db');

    expect(reopenedDatabase.select().from(notes).all()).toEqual([FIRST_NOTE, SECOND_NOTE]);
  });

  it('is not shared with another file', async () => {
    const otherDatabase = await openDatabase('other.db');

    expect(() => otherDatabase.select().from(notes).all()).toThrow('no such table');
  });

  it('opens on a second attempt after a failure', async () => {
    jest.spyOn(NativeDatabase.prototype, 'initAsync').mockRejectedValueOnce(new Error('I/O error'));
    await expect(openDatabase('other.db')).rejects.toThrow('I/O error');

    const otherDatabase = await openDatabase('other.db');

    expect(otherDatabase.values(sql`select 1`)).toEqual([[1]]);
  });

  it("applies the app's migrations", () => {
    migrateDatabase(database);

    expect(database.select().from(outbox).all()).toEqual([]);
  });
});

describe('results', () => {
  it('returns all rows of a select', () => {
    expect(database.select().from(notes).all()).toEqual([FIRST_NOTE, SECOND_NOTE]);
  });

  it('returns undefined when get matches no row', () => {
    expect(database.select().from(notes).where(eq(notes.id, 3)).get()).toBeUndefined();
  });

  it('returns the rows of raw SQL by column name', () => {
    expect(database.all(sql`select id from notes`)).toEqual([{ id: 1 }, { id: 2 }]);
  });

  it('returns the first row of raw SQL', () => {
    expect(database.get(sql`select id from notes`)).toEqual({ id: 1 });
  });

  it('executes an insert exactly once', () => {
    database.insert(notes).values({ noteText: 'Third' }).run();

    expect(database.select().from(notes).all()).toHaveLength(3);
  });

  it('executes a prepared query repeatedly', () => {
    const query = database
      .select()
      .from(notes)
      .where(eq(notes.id, sql.placeholder('id')))
      .prepare();

    expect([query.get({ id: 2 }), query.get({ id: 1 })]).toEqual([SECOND_NOTE, FIRST_NOTE]);
  });
});

describe('statements', () => {
  it.each([
    ['a write', () => database.delete(notes).run()],
    ['a select', () => database.select().from(notes).all()],
    ['a read of only the first row', () => database.get(sql`select id from notes`)],
  ])('finalises %s', (_description, executeQuery) => {
    executeQuery();

    expect(openStatements.size).toBe(0);
  });

  it('finalises a statement that fails', () => {
    expect(() => database.insert(notes).values(FIRST_NOTE).run()).toThrow('UNIQUE constraint');

    expect(openStatements.size).toBe(0);
  });
});

describe('transactions', () => {
  function writeLargeNote(transaction) {
    transaction.delete(notes).where(eq(notes.id, 1)).run();
    transaction
      .insert(notes)
      .values({ id: 3, noteText: 'x'.repeat(100_000) })
      .run();
  }

  it('commits after a write whose returned rows were not read', () => {
    database.transaction((transaction) => transaction.delete(notes).returning().run());

    expect(database.select().from(notes).all()).toEqual([]);
  });

  it('rolls back earlier writes when a later one fails', () => {
    const insertDuplicate = (transaction) => {
      transaction.delete(notes).where(eq(notes.id, 1)).run();
      transaction.insert(notes).values(SECOND_NOTE).run();
    };

    expect(() => database.transaction(insertDuplicate)).toThrow('UNIQUE constraint');

    expect(database.select().from(notes).all()).toEqual([FIRST_NOTE, SECOND_NOTE]);
  });

  it('keeps the committed rows when storage is full', () => {
    database.run(sql`pragma max_page_count = 2`);

    expect(() => database.transaction(writeLargeNote)).toThrow();

    expect(database.select().from(notes).all()).toEqual([FIRST_NOTE, SECOND_NOTE]);
  });

  it('commits again once storage is freed', () => {
    database.run(sql`pragma max_page_count = 2`);
    expect(() => database.transaction(writeLargeNote)).toThrow();
    database.run(sql`pragma max_page_count = 1000`);

    database.transaction(writeLargeNote);

    expect(database.all(sql`select id from notes`)).toEqual([{ id: 2 }, { id: 3 }]);
  });
});
