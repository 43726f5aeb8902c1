import { createTestOrganisation, scheduleTestJob, TEST_NOW } from '@fieldvouch/fakes';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { connectDatabase } from '../../src/database/connection';
import { pendingSends } from '../../src/database/schema';
import { startWorker } from '../../src/worker/worker';
import { startDatabaseProxy } from '../support/databaseProxy';
import { startTestServer } from '../support/testServer';

const WAIT_OPTIONS = { timeout: 30_000 };

const server = await startTestServer();
let organisation;

// The first job of a weekly schedule is five days overdue.
beforeEach(async () => {
  await server.database.execute('drop schema if exists graphile_worker cascade');
  await server.database.delete(pendingSends);
  server.clock.setTime(TEST_NOW);
  organisation = await createTestOrganisation(server);
  await scheduleTestJob(organisation, { rule: 'weekly' });
  server.clock.setTime('2027-03-15T09:00:00.000Z');
});

async function startTestWorker(overrides) {
  const worker = await startWorker({ ...server.dependencies, ...overrides }, server.app.log);
  onTestFinished(() => worker.stop());
}

function waitUntilQueueIsEmpty() {
  return vi.waitUntil(
    async () => (await server.database.execute('select from graphile_worker.jobs')).rowCount === 0,
    WAIT_OPTIONS,
  );
}

function findLogLine(text) {
  return server.logLines.find((line) => line.includes(text));
}

function countOverdueSends() {
  return server.pushGateway.sends.filter(
    ({ kind, userId }) => kind === 'job_overdue' && userId === organisation.engineer.userId,
  ).length;
}

it('catches up once when two servers start after downtime', async () => {
  await Promise.all([startTestWorker(), startTestWorker()]);
  await waitUntilQueueIsEmpty();

  const { jobs } = await organisation.engineer.pullRows();
  expect(jobs.map(({ due }) => due)).toContain('2027-05-12T13:00:00.000Z');
  expect(countOverdueSends()).toBe(1);
});

it('logs the failure of the gateway', async () => {
  await startTestWorker({
    pushGateway: { send: () => Promise.reject(new Error('Gateway unavailable')) },
  });
  await waitUntilQueueIsEmpty();

  expect(findLogLine('Push sends failed')).toContain('Gateway unavailable');
});

it('resumes after a database outage that began during a task', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const database = connectDatabase(proxy.databaseUrl, () => undefined);
  onTestFinished(() => void database.$client.end());
  const send = vi
    .fn((userId, kind, payload) => server.pushGateway.send(userId, kind, payload))
    .mockImplementationOnce(async () => proxy.startOutage());
  await startTestWorker({ database, pushGateway: { send } });
  await vi.waitUntil(() => findLogLine('Restarting the worker failed'), WAIT_OPTIONS);

  // The second job of the schedule becomes overdue during the outage.
  server.clock.setTime('2027-03-18T09:00:00.000Z');
  proxy.endOutage();

  await expect.poll(countOverdueSends, WAIT_OPTIONS).toBe(2);
});
