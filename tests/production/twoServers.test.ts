import { startServerProcess } from '@fieldvouch/dev-server/serverProcess';
import {
  createAnswerItem,
  createApprovalItems,
  createCompletionItems,
  createPhotoItem,
  JPEG_FIXTURE,
  setUpScheduledJob,
  setUpStartedJob,
  setUpSubmittedJob,
  TestClient,
} from '@fieldvouch/fakes';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../server/tests/support/testServer';

// The first server runs in this process. The others are the production entry, on the same storage.
const firstServer = await startTestServer();
firstServer.clock.setTime(new Date().toISOString());

function startProductionServer() {
  return startServerProcess('server/src/main.ts', {
    DATABASE_URL: firstServer.databaseUrl,
    FILE_STORAGE_DIRECTORY: firstServer.storageDirectory,
  });
}

const secondServer = await startProductionServer();
afterAll(() => secondServer.stopProcess());

function connectClient({ userId, email, token }, server) {
  return new TestClient(server, userId, email, token);
}

async function listEventIds(client, job, items) {
  const { body } = await client.sendRequest('GET', `/jobs/${job.id}/audit-events`);
  return body.auditEvents.map(({ id }) => id).filter((id) => items.some((item) => item.id === id));
}

/** Pushes `items` to a new server, and blocks it after its rows and before its audit events. */
async function startBlockedPush(client, items) {
  const server = await startProductionServer();
  onTestFinished(() => server.stopProcess('SIGKILL'));
  const connection = await firstServer.database.$client.connect();
  onTestFinished(() => connection.release(true));
  await connection.query('begin');
  await connection.query('lock table audit_events in share mode');

  const pushResult = connectClient(client, server)
    .pushItems(items)
    .catch((error) => error);
  const waitingLocksQuery =
    "select from pg_locks where relation = 'audit_events'::regclass and not granted";
  await expect
    .poll(async () => (await connection.query(waitingLocksQuery)).rowCount, { timeout: 30_000 })
    .toBe(1);
  return { server, pushResult, unblockPush: () => connection.query('rollback') };
}

it('applies a push once when two servers receive it together', async () => {
  const { engineer, job } = await setUpScheduledJob(firstServer);
  const items = createCompletionItems(job);

  await Promise.all([
    engineer.pushAcceptedItems(items),
    connectClient(engineer, secondServer).pushAcceptedItems(items),
  ]);

  expect(await listEventIds(engineer, job, items)).toEqual(items.map(({ id }) => id));
});

it('serves a photo that the other server stored', async () => {
  const { engineer, job } = await setUpStartedJob(firstServer);
  const answerItem = createAnswerItem(job, job.steps[0]);
  const photoItem = createPhotoItem(job, { stepAnswerId: answerItem.row.id });
  await engineer.pushAcceptedItems([answerItem, photoItem]);

  const { body } = await connectClient(engineer, secondServer).uploadPhoto(photoItem.row.id);

  expect((await engineer.sendRequest('GET', body.remotePath)).body).toEqual(JPEG_FIXTURE);
});

it('issues one certificate when two servers publish a job together', async () => {
  const { supervisor, job } = await setUpSubmittedJob(firstServer);
  await supervisor.pushAcceptedItems(createApprovalItems(job));

  const responses = await Promise.all(
    [supervisor, connectClient(supervisor, secondServer)].map((client) =>
      client.sendRequest('POST', `/jobs/${job.id}/publish`, {}),
    ),
  );

  expect(responses[0].body.certificateNumber).toMatch(/-0*1$/);
  expect(responses[1]).toEqual(responses[0]);
});

it('stores nothing of a push whose server is killed', async () => {
  const { engineer, job } = await setUpScheduledJob(firstServer);
  const { server, unblockPush } = await startBlockedPush(engineer, createCompletionItems(job));

  await server.stopProcess('SIGKILL');
  await unblockPush();

  expect(await engineer.pullRows()).toMatchObject({
    jobs: [{ status: 'scheduled' }],
    step_answers: [],
  });
});

it('accepts on another server the push of a killed one', async () => {
  const { engineer, job } = await setUpScheduledJob(firstServer);
  const items = createCompletionItems(job);
  const { server, unblockPush } = await startBlockedPush(engineer, items);
  await server.stopProcess('SIGKILL');
  await unblockPush();

  await engineer.pushAcceptedItems(items);

  expect(await listEventIds(engineer, job, items)).toEqual(items.map(({ id }) => id));
});

it('finishes a push in progress before it exits on SIGTERM', async () => {
  const { engineer, job } = await setUpScheduledJob(firstServer);
  const { server, pushResult, unblockPush } = await startBlockedPush(
    engineer,
    createCompletionItems(job),
  );

  const exitCode = server.stopProcess('SIGTERM');
  await expect.poll(server.getOutput, { timeout: 30_000 }).toContain('Shutting down');
  await unblockPush();

  expect(await pushResult).toMatchObject({ conflicts: [] });
  expect(await exitCode).toBe(0);
});
