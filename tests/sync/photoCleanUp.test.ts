import {
  createApprovalItems,
  createTestOrganisation,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { beforeEach, expect, it } from 'vitest';
import { saveDraftValues } from '@/services/actions/formDrafts';
import { startJob } from '@/services/jobs/startJob';
import {
  answerStep,
  capturePhoto,
  photographStep,
  restartApp,
  signOffJob,
} from '@/tests/support/phoneOperations';
import { createTestPhone, signInOnPhone } from '@/tests/support/testPhone';
import { startTestServer } from '../../server/tests/support/testServer';

const DAY_MS = 24 * 60 * 60_000;

const server = await startTestServer();
let organisation;
let job;
let phone;

beforeEach(async () => {
  server.clock.setTime(TEST_NOW);
  organisation = await createTestOrganisation(server);
  job = await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });
  phone = await signInOnPhone(createTestPhone(server), organisation.engineer);
  await startJob(phone.context, job.id);
  answerStep(phone, job, { value: 'pass' });
});

async function restartAndCleanUp() {
  phone = await restartApp(phone);
  await phone.syncAll();
}

async function approveJobWithPhoto() {
  await photographStep(phone, job);
  await signOffJob(phone, job);
  await phone.syncAll();
  await organisation.supervisor.pushAcceptedItems(createApprovalItems(job));
}

it('keeps a file that the server lacks', async () => {
  await photographStep(phone, job);
  phone.network.failEveryRequest('/photos', 'server_error');

  await restartAndCleanUp();

  expect(phone.files.size).toBe(1);
});

it('keeps a file that an open form holds', async () => {
  await capturePhoto(phone);

  await phone.syncAll();

  expect(phone.files.size).toBe(1);
});

it('keeps a file that a saved draft holds across a restart', async () => {
  const photos = [await capturePhoto(phone)];
  saveDraftValues(phone.database, { key: 'raise-action', jobId: job.id }, { photos });

  await restartAndCleanUp();

  expect(phone.files.size).toBe(1);
});

it('deletes a file that was never attached, after a restart', async () => {
  await capturePhoto(phone);

  await restartAndCleanUp();

  expect(phone.files.size).toBe(0);
});

it("keeps another user's files", async () => {
  await photographStep(phone, job);

  await signInOnPhone(phone, organisation.teammate);

  expect(phone.files.size).toBe(1);
});

it.each([
  [6, 1],
  [8, 0],
])('%i days after approval, leaves %i uploaded files', async (dayCount, expectedFileCount) => {
  await approveJobWithPhoto();
  server.clock.advanceTime(dayCount * DAY_MS);

  await restartAndCleanUp();

  expect(phone.files.size).toBe(expectedFileCount);
});

it('deletes an expired file while the app stays open', async () => {
  await approveJobWithPhoto();
  await restartAndCleanUp();
  server.clock.advanceTime(8 * DAY_MS);

  await phone.syncAll();

  expect(phone.files.size).toBe(0);
});
