import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { readDevelopmentConfig } from './environment';

const UNDEFINED_DATABASE_ERROR_CODE = '3D000';

export interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function executeOnServer(
  databaseUrl: string,
  command: 'create' | 'drop',
  options = '',
): Promise<void> {
  const databaseName = pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
  return executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `${command} database ${databaseName} ${options}`,
  );
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_DATABASE_ERROR_CODE)
      throw error;
    await executeOnServer(databaseUrl, 'create');
  }
}

/** Creates an empty database on the development PostgreSQL server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `fieldvouch_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(readDevelopmentConfig().databaseUrl, databaseName);
  await executeOnServer(databaseUrl, 'create');
  return { databaseUrl, dropDatabase: () => executeOnServer(databaseUrl, 'drop', 'with (force)') };
}
