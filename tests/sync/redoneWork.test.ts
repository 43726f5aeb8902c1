import {
  createAnswerItem,
  createCompletionItems,
  createReturnItem,
  createTaskTypeRow,
  createTestOrganisation,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { startJob } from '@/services/jobs/startJob';
import { clearStepAnswer } from '@/services/jobs/stepAnswers';
import { editJob } from '@/services/schedules/jobEdits';
import { retryWork } from '@/services/sync/failedWork';
import { selectWorkGroups } from '@/services/sync/unsyncedWork';
import { answerStep, photographStep, recordUpsert } from '@/tests/support/phoneOperations';
import { createTestPhone, signInOnPhone } from '@/tests/support/testPhone';
import { startTestServer } from '../../server/tests/support/testServer';
import { updateUser } from '../support/users';

const server = await startTestServer();
let organisation;
let job;
let phone;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  job = await scheduleTestJob(organisation, {
    taskType: createTaskTypeRow({ steps: [{ required: false }] }),
    assigneeTeamId: organisation.team.id,
  });
  phone = await signInOnPhone(createTestPhone(server), organisation.engineer);
  await startJob(phone.context, job.id);
});

describe('an answer that is cleared and given again after a teammate took it over', () => {
  beforeEach(async () => {
    answerStep(phone, job, { value: 'pass' });
    await phone.syncAll();
    await organisation.teammate.pushAcceptedItems([
      createAnswerItem(job, job.steps[0], { value: 'na' }),
    ]);
    clearStepAnswer(phone.context, { jobId: job.id, stepId: job.steps[0].id });
    answerStep(phone, job, { value: 'fail' });
  });

  async function syncWithFaultOnNewAnswer(fault) {
    phone.network.selectFault = ({ body }) =>
      body?.items.some(({ row }) => row.value === 'fail') ? fault : null;
    await phone.syncAll();
    phone.network.clearFaults();
  }

  async function fetchServerAnswers() {
    return (await organisation.supervisor.pullRows()).step_answers;
  }

  it.each(['lost_response', 'duplicate_request'])('is kept after a %s', async (fault) => {
    await syncWithFaultOnNewAnswer(fault);

    await phone.syncAll();

    expect(await fetchServerAnswers()).toMatchObject([{ value: 'fail' }]);
  });

  it('is kept when Retry follows a lost response', async () => {
    await syncWithFaultOnNewAnswer('lost_response');

    await retryWork(phone.context, phone.syncEngine);

    expect(await fetchServerAnswers()).toMatchObject([{ value: 'fail' }]);
  });
});

it('keeps the later of two job edits around a Return when each request is duplicated', async () => {
  const { engineer, supervisor, teammate } = organisation;
  phone = await signInOnPhone(createTestPhone(server), supervisor);
  const assignment = { assigneeUserId: engineer.userId, assigneeTeamId: null };
  editJob(phone.context, job.id, { due: '2027-03-15T08:00:00.000Z', assignment });
  await teammate.pushAcceptedItems(createCompletionItems(job));
  phone.network.failNextRequest('/sync/push', 'lost_request');
  await phone.syncAll();
  recordUpsert(phone, 'jobs', createReturnItem(job).row);
  editJob(phone.context, job.id, { due: '2027-03-16T08:00:00.000Z', assignment });
  phone.network.failEveryRequest('/sync/push', 'duplicate_request');

  await phone.syncAll();

  expect((await supervisor.pullRows()).jobs).toMatchObject([{ due: '2027-03-16T08:00:00.000Z' }]);
});

it("does not let Retry apply a rejected edit over the user's later one", async () => {
  const { admin, engineer, site } = organisation;
  recordUpsert(phone, 'sites', { ...site, name: 'Rejected name' });
  await phone.syncAll();
  await updateUser(organisation, engineer, { role: 'admin' });
  recordUpsert(phone, 'sites', { ...site, name: 'Later name' });
  await phone.syncAll();

  await retryWork(phone.context, phone.syncEngine);

  expect((await admin.pullRows()).sites).toMatchObject([{ name: 'Later name' }]);
});

it('keeps a rejected answer readable when the user only photographs its step', async () => {
  answerStep(phone, job, { value: 'na', note: 'Room was locked' });
  await organisation.teammate.pushAcceptedItems(createCompletionItems({ ...job, steps: [] }));
  await organisation.supervisor.pushAcceptedItems([createReturnItem(job)]);
  await phone.syncAll();
  await startJob(phone.context, job.id);

  await photographStep(phone, job);
  await phone.syncAll();

  expect(selectWorkGroups(phone.database)).toMatchObject([
    { entries: [{ item: { row: { note: 'Room was locked' } } }] },
  ]);
});
