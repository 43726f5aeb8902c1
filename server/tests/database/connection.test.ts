import { expect, it } from 'vitest';
import { connectDatabase } from '../../src/database/connection';
import { startDatabaseProxy } from '../support/databaseProxy';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

it('frees the pool slot of a connection that fails at BEGIN', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const database = connectDatabase(proxy.databaseUrl, () => undefined);
  await database.execute('select 1');
  proxy.startOutage();

  await expect(database.transaction(async () => undefined)).rejects.toThrow('begin');

  await expect.poll(() => database.$client.totalCount).toBe(0);
});

it('limits how long an abandoned transaction holds its locks', async () => {
  const { rows } = await server.database.execute('show idle_in_transaction_session_timeout');

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
});
