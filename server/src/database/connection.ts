import { drizzle } from 'drizzle-orm/node-postgres';
import type { NodePgDatabase, NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** A database or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

/** `onConnectionError` receives errors that occur outside a query, such as a server restart. */
export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    options: '-c TimeZone=UTC -c DateStyle=ISO',
    // Lets a transaction send its independent queries together, with Promise.all.
    pipeline: true,
  });
  // An unhandled 'error' event ends the process. The pool only listens to its idle clients.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}
