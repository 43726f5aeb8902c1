import {
  createSiteRow,
  createTaskTypeRow,
  createUpsertItem,
  scheduleTestJob,
  setUpScheduledJob,
} from '@fieldvouch/fakes';
import { beforeEach, expect, it } from 'vitest';
import { selectActiveSites } from '@/database/queries/setup';
import { findRecord } from '@/database/records';
import { completeJob } from '@/tests/support/phoneOperations';
import { createTestPhone, signInOnPhone } from '@/tests/support/testPhone';
import { RECORD_TABLES } from '../../server/src/database/records';
import { auditEvents, organisations, sessions } from '../../server/src/database/schema';
import { startTestServer } from '../../server/tests/support/testServer';

const originalServer = await startTestServer();
const backupServer = await startTestServer();
let activeServer;
const server = {
  ...originalServer,
  handleRequest: (request) => activeServer.handleRequest(request),
};
let setup;
let phone;

async function createBackup() {
  for (const table of [organisations, ...Object.values(RECORD_TABLES), sessions, auditEvents]) {
    const rows = await originalServer.database.select().from(table);
    if (rows.length > 0)
      await backupServer.database.insert(table).values(rows).onConflictDoNothing();
  }
}

async function syncAndRestoreBackup() {
  await phone.syncAll();
  activeServer = backupServer;
}

beforeEach(async () => {
  activeServer = originalServer;
  setup = await setUpScheduledJob(server);
  phone = await signInOnPhone(createTestPhone(server), setup.engineer);
  await createBackup();
});

it('delivers a new job that reuses the change number of a lost one', async () => {
  await scheduleTestJob(setup);
  await syncAndRestoreBackup();
  const newJob = await scheduleTestJob(setup);

  await phone.syncAll();

  expect(findRecord(phone.database, 'jobs', newJob.id)).not.toBeNull();
});

it('removes a job that the backup lacks', async () => {
  const lostJob = await scheduleTestJob(setup);
  await syncAndRestoreBackup();

  await phone.syncAll();

  expect(findRecord(phone.database, 'jobs', lostJob.id)).toBeNull();
});

it('offers only the sites that the backup has', async () => {
  await setup.admin.pushAcceptedItems([createUpsertItem('sites', createSiteRow())]);
  await syncAndRestoreBackup();

  await phone.syncAll();

  expect(selectActiveSites(phone.database)).toMatchObject([{ id: setup.site.id }]);
});

it('starts a job on the task type version that the backup has', async () => {
  const lostVersion = createTaskTypeRow({ id: setup.job.taskTypeId, version: 2 });
  await setup.admin.pushAcceptedItems([createUpsertItem('task_types', lostVersion)]);
  await syncAndRestoreBackup();
  await phone.syncAll();

  await completeJob(phone, setup.job);
  await phone.syncAll();

  const { jobs } = await setup.supervisor.pullRows();
  expect(jobs).toMatchObject([{ status: 'submitted', taskTypeVersion: 1 }]);
});

it('keeps unsent work through the restarted pull', async () => {
  await scheduleTestJob(setup);
  await syncAndRestoreBackup();
  await completeJob(phone, setup.job);
  phone.network.failNextRequest('/sync/push', 'server_error');
  await phone.syncAll();

  await phone.syncAll();

  expect((await setup.supervisor.pullRows()).jobs).toMatchObject([{ status: 'submitted' }]);
});
