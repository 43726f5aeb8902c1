import {
  createActionItem,
  createAnswerItem,
  createCompletionItems,
  createReturnItem,
  createSiteRow,
  createStartItem,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { selectSteps } from '@/database/queries/setup';
import { findRecord, selectRecords } from '@/database/records';
import { startJob } from '@/services/jobs/startJob';
import { describeItem } from '@/services/sync/describeItem';
import { discardFailedWork, retryWork } from '@/services/sync/failedWork';
import { selectWorkGroups } from '@/services/sync/unsyncedWork';
import {
  answerStep,
  completeJob,
  listFailedTables,
  listRequests,
  photographStep,
  recordUpsert,
  restartApp,
  signOffJob,
} from '@/tests/support/phoneOperations';
import { createTestPhone, signInOnPhone } from '@/tests/support/testPhone';
import { startTestServer } from '../../server/tests/support/testServer';
import { updateUser } from '../support/users';

const server = await startTestServer();
let organisation;
let job;
let phone;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  job = await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });
  phone = await signInOnPhone(createTestPhone(server), organisation.engineer);
});

function discardFirstGroup() {
  discardFailedWork(phone.context, selectWorkGroups(phone.database)[0]);
}

describe('work on a job that a teammate submitted first', () => {
  beforeEach(async () => {
    await startJob(phone.context, job.id);
    await phone.syncAll();
    answerStep(phone, job, { value: 'na', note: 'Room was locked' });
    await photographStep(phone, job);
    await signOffJob(phone, job);
    await organisation.teammate.pushAcceptedItems(createCompletionItems(job));
    await phone.syncAll();
  });

  async function reopenJob() {
    await organisation.supervisor.pushAcceptedItems([createReturnItem(job)]);
    await phone.syncAll();
    await startJob(phone.context, job.id);
  }

  it("is replaced by the teammate's answers in the job", () => {
    expect(selectRecords(phone.database, 'step_answers')).toMatchObject([{ value: 'pass' }]);
  });

  it('stays readable', () => {
    const [{ entries }] = selectWorkGroups(phone.database);

    expect(entries.map(({ item }) => describeItem(phone.database, item))).toMatchObject([
      { details: ['Step: The tank lid is on', 'Answer: N/A', 'Note: Room was locked'] },
      { summary: 'Took a photo' },
      { summary: 'Signed off the job' },
      { summary: 'Submitted the job' },
    ]);
  });

  it('keeps its photo file across a restart and a clean-up', async () => {
    await (await restartApp(phone)).syncAll();

    expect(phone.files.size).toBe(1);
  });

  it('is not sent again without Retry', async () => {
    phone.network.requests.length = 0;

    await phone.syncAll();

    expect(listRequests(phone, '/sync/push')).toEqual([]);
  });

  it('is still listed after a Retry that is rejected too', async () => {
    await retryWork(phone.context, phone.syncEngine);

    expect(listFailedTables(phone)).toEqual(['step_answers', 'photos', 'signatures', 'jobs']);
  });

  it('stops listing an answer that the user edits again', async () => {
    await reopenJob();

    answerStep(phone, job, { note: 'Room is open now' });

    expect(listFailedTables(phone)).toEqual(['photos', 'signatures', 'jobs']);
  });

  it('stops listing the signature and the Submit once a new Submit is accepted', async () => {
    await reopenJob();

    await signOffJob(phone, job);
    await phone.syncAll();

    expect(listFailedTables(phone)).toEqual(['step_answers', 'photos']);
  });

  it('leaves Sync status on Discard', () => {
    discardFirstGroup();

    expect(selectWorkGroups(phone.database)).toEqual([]);
  });

  it("keeps the server's job and answer on Discard", () => {
    discardFirstGroup();

    expect(findRecord(phone.database, 'jobs', job.id)).toMatchObject({ status: 'submitted' });
    expect(selectRecords(phone.database, 'step_answers')).toMatchObject([{ value: 'pass' }]);
  });

  it('loses its photo file after Discard', async () => {
    discardFirstGroup();

    await (await restartApp(phone)).syncAll();

    expect(phone.files.size).toBe(0);
  });

  it('keeps a pending action of the same job on Discard', () => {
    const { row } = createActionItem(job, { ownerUserId: phone.context.userId });
    recordUpsert(phone, 'remedial_actions', row);

    discardFirstGroup();

    expect(selectWorkGroups(phone.database)).toMatchObject([
      { state: 'pending', entries: [{ rowId: row.id }] },
    ]);
  });
});

describe('a Submit whose answer a teammate changed', () => {
  beforeEach(async () => {
    await startJob(phone.context, job.id);
    answerStep(phone, job, { value: 'pass' });
    await phone.syncAll();
    await organisation.teammate.pushAcceptedItems([
      createStartItem(job),
      createAnswerItem(job, job.steps[0], { value: 'na' }),
    ]);
    await completeJob(phone, job);
    await phone.syncAll();
  });

  it('asks the user to check the job and sign again', () => {
    expect(selectWorkGroups(phone.database)).toMatchObject([
      {
        canOpenJob: true,
        messages: ['Someone else changed an answer. Check the job, then sign again.'],
      },
    ]);
  });

  it('is no longer listed once the user has signed again', async () => {
    await signOffJob(phone, job);
    await phone.syncAll();

    expect(selectWorkGroups(phone.database)).toEqual([]);
  });
});

describe('setup changes that the role does not allow', () => {
  let site;

  beforeEach(async () => {
    site = createSiteRow({ name: 'Harbour House' });
    recordUpsert(phone, 'sites', site);
    await phone.syncAll();
  });

  it('are accepted on Retry once the role allows them', async () => {
    await updateUser(organisation, organisation.engineer, { role: 'admin' });

    await retryWork(phone.context, phone.syncEngine);

    expect(selectWorkGroups(phone.database)).toEqual([]);
    expect((await organisation.admin.pullRows()).sites).toContainEqual(
      expect.objectContaining(site),
    );
  });

  it('are retried by the next sync when Retry is tapped offline', async () => {
    await updateUser(organisation, organisation.engineer, { role: 'admin' });
    phone.network.setConnected(false);
    await retryWork(phone.context, phone.syncEngine);

    phone.network.setConnected(true);
    await phone.syncAll();

    expect(selectWorkGroups(phone.database)).toEqual([]);
  });

  it('cannot be discarded while the result of a Retry is unknown', async () => {
    phone.network.failNextRequest('/sync/push', 'lost_response');
    await retryWork(phone.context, phone.syncEngine);

    discardFirstGroup();

    expect(listFailedTables(phone)).toEqual(['sites']);
  });

  it('lose the row that the server never had on Discard', () => {
    discardFirstGroup();

    expect(findRecord(phone.database, 'sites', site.id)).toBeNull();
  });

  it('lose the steps of a task type that the server never had on Discard', async () => {
    const taskType = createTaskTypeRow();
    recordUpsert(phone, 'task_types', taskType);
    await phone.syncAll();

    discardFirstGroup();

    expect(findRecord(phone.database, 'step_templates', taskType.steps[0].id)).toBeNull();
  });

  it("are replaced by the server's copy of an edited row", async () => {
    recordUpsert(phone, 'sites', { ...organisation.site, name: 'Renamed' });

    await phone.syncAll();

    expect(findRecord(phone.database, 'sites', organisation.site.id).name).toBe('Riverside Court');
  });
});

it("replaces the steps of a rejected task type version with the other administrator's", async () => {
  const adminPhone = await signInOnPhone(createTestPhone(server), organisation.admin);
  const createVersion = (prompt) =>
    createTaskTypeRow({ id: job.taskTypeId, version: 2, steps: [{ prompt }] });
  recordUpsert(adminPhone, 'task_types', createVersion('Rejected step'));
  await organisation.admin.pushAcceptedItems([
    createUpsertItem('task_types', createVersion('Accepted step')),
  ]);

  await adminPhone.syncAll();

  expect(selectSteps(adminPhone.database, job.taskTypeId, 2)).toMatchObject([
    { prompt: 'Accepted step' },
  ]);
});
