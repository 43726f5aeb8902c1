import { randomUUID } from 'node:crypto';
import { createTemporaryStorage } from '@fieldvouch/dev-server/temporaryStorage';
import { RecordingPushGateway, TEST_PASSWORD, TestClock } from '@fieldvouch/fakes';
import bcrypt from 'bcryptjs';
import { afterAll } from 'vitest';
import { buildApp } from '../../src/app';
import { createSession } from '../../src/auth/sessions';
import { runChangeTransaction } from '../../src/database/changeTransaction';
import { connectDatabase } from '../../src/database/connection';
import { migrateDatabase } from '../../src/database/migrate';
import { saveRecords } from '../../src/database/records';
import { credentials, organisations } from '../../src/database/schema';
import { createDiskFileStore } from '../../src/storage/fileStore';

const MINIMUM_BCRYPT_COST = 4;
const TEST_PASSWORD_HASH = bcrypt.hashSync(TEST_PASSWORD, MINIMUM_BCRYPT_COST);

/**
 * Returns the real server as a `TestServer`, on a new PostgreSQL database that is dropped after the
 * test file. Call it at the top level of the file. `overrideDependencies` receives the default
 * dependencies and returns those to replace.
 */
export async function startTestServer(overrideDependencies = (_defaults) => ({})) {
  const { variables, deleteStorage } = await createTemporaryStorage();
  const { DATABASE_URL: databaseUrl, FILE_STORAGE_DIRECTORY: storageDirectory } = variables;
  const logLines = [];
  const database = connectDatabase(databaseUrl, (error) => logLines.push(error.message));
  await migrateDatabase(database);

  const clock = new TestClock();
  const defaults = {
    database,
    clock,
    fileStore: createDiskFileStore(storageDirectory),
    pushGateway: new RecordingPushGateway(),
    publicUrl: 'https://fieldvouch.example',
  };
  const dependencies = { ...defaults, ...overrideDependencies(defaults) };
  const app = await buildApp(dependencies, {
    level: 'info',
    stream: { write: (line) => logLines.push(line) },
  });

  afterAll(async () => {
    await app.close();
    await database.$client.end();
    await deleteStorage();
  });

  async function handleRequest({ method, url, token, body }) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const response = await app.inject({ method, url, headers, payload: body });
    const isJson = response.headers['content-type']?.includes('json');
    return { status: response.statusCode, body: isJson ? response.json() : response.rawPayload };
  }

  async function addOrganisation() {
    const id = randomUUID();
    await database.insert(organisations).values({
      id,
      name: 'Test organisation',
      certificatePrefix: 'TEST',
      timeZone: 'Europe/London',
    });
    return id;
  }

  async function addUser(orgId, profile) {
    const userId = randomUUID();
    await runChangeTransaction(database, orgId, async (change) => {
      await saveRecords(change, 'users', [
        { ...profile, id: userId, active: true, formerTeamIds: [] },
      ]);
      await change.transaction
        .insert(credentials)
        .values({ userId, passwordHash: TEST_PASSWORD_HASH });
    });
    return { userId, token: await createSession(database, userId, clock.now()) };
  }

  return {
    ...dependencies,
    dependencies,
    app,
    databaseUrl,
    storageDirectory,
    logLines,
    handleRequest,
    addOrganisation,
    addUser,
  };
}
