import { drizzle } from 'drizzle-orm/node-postgres';
import type { NodePgDatabase, NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A database or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  // Compiling takes longer than any of these queries runs.
  'jit=off',
  // Releases an organisation's lock when its holder loses power or its network.
  'idle_in_transaction_session_timeout=1min',
];

/** `onConnectionError` receives errors that occur outside a query, such as a server restart. */
export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    // Lets a transaction send its independent queries together, with Promise.all.
    pipeline: true,
  });
  // An unhandled 'error' event ends the process. The pool only listens to its idle clients.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));

  const database = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  // drizzle's own method never returns a client to the pool when BEGIN fails.
  database.transaction = async (runQueries, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, ...DRIZZLE_OPTIONS }).transaction(runQueries, config);
    } finally {
      client.release();
    }
  };
  return database;
}
