import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseAsync } from 'expo-sqlite';
import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteRunResult,
  SQLiteStatement,
} from 'expo-sqlite';
import type { ServiceAdapters } from './types/serviceAdapters';

/**
 * A commit must survive a power loss. `synchronous = full` syncs the write-ahead log on every
 * commit, and `fullfsync` makes iOS flush its storage cache, which a plain fsync does not.
 */
const CONNECTION_PRAGMAS = `
  pragma busy_timeout = 5000;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma fullfsync = on;
`;

interface BufferedResult extends SQLiteRunResult {
  getAllSync(): unknown[];
  getFirstSync(): unknown;
}

/** Prepares `source`, reads all of its rows, and finalises the statement. */
function executeStatement(
  connection: SQLiteDatabase,
  source: string,
  execute: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>,
): BufferedResult {
  const statement = connection.prepareSync(source);
  try {
    const result = execute(statement);
    const rows = result.getAllSync();
    return {
      changes: result.changes,
      lastInsertRowId: result.lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0],
    };
  } finally {
    statement.finalizeSync();
  }
}

/**
 * drizzle's Expo driver never finalises a statement, which leaks it and can fail a later COMMIT.
 * This client implements the only method that the driver calls, and keeps no statement open.
 */
function createFinalisingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const client = {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        executeStatement(connection, source, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        executeStatement(connection, source, (statement) =>
          statement.executeForRawResultSync(parameters),
        ),
    }),
  };
  return client as SQLiteDatabase;
}

/**
 * Returns a function that opens each file once and keeps its connection. On Android a second open
 * shares the native handle, which is destroyed when the first connection is garbage-collected.
 */
export function createDatabaseOpener(): ServiceAdapters['openDatabase'] {
  const connections = new Map<string, SQLiteDatabase>();

  return async (name) => {
    const connection = connections.get(name) ?? (await openDatabaseAsync(name));
    connections.set(name, connection);
    connection.execSync(CONNECTION_PRAGMAS);
    return drizzle(createFinalisingClient(connection), { casing: 'snake_case' });
  };
}
