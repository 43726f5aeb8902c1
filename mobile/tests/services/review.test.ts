import { getStepAnswerId } from '@fieldvouch/domain';
import {
  createActionItem,
  createAnswerItem,
  createApprovalItems,
  createAssetCheckItem,
  createAssetRow,
  createClosureItem,
  createCompletionItems,
  createPhotoItem,
  createReopenItem,
  createReturnItem,
  createSignatureItem,
  createStartItem,
  createSubmitItem,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  scheduleTestJob,
  setUpStartedJob,
  setUpSubmittedJob,
  SIGNATURE_PATH_FIXTURE,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { getRecord } from '@/database/records';
import { findJobReview } from '@/services/review/jobReview';
import { approveJob, returnJob } from '@/services/review/reviewDecisions';
import { selectReviewQueue } from '@/services/review/reviewQueue';
import { completeJob } from '../support/phoneOperations';
import { createTestPhone, signInOnPhone, TEST_COORDINATES } from '../support/testPhone';

const server = new InMemoryServer();
const SIGNATURE = { signerName: 'Sam Whitfield', svgPath: SIGNATURE_PATH_FIXTURE };

function openPhone(client) {
  return signInOnPhone(createTestPhone(server), client);
}

async function setUpJobWithUnsentPhoto() {
  const setup = await setUpStartedJob(server);
  const { engineer, job } = setup;
  await engineer.pushAcceptedItems([
    createAnswerItem(job, job.steps[0]),
    createPhotoItem(job, { stepAnswerId: getStepAnswerId(job.id, job.steps[0].id) }),
    createSignatureItem(job),
    createSubmitItem(job),
  ]);
  return setup;
}

/** Takes the job from version 3 to version 6. */
async function returnAndResubmitJob({ admin, engineer, job }) {
  await admin.pushAcceptedItems([createReturnItem(job)]);
  await engineer.pushAcceptedItems([
    createReopenItem(job),
    createSignatureItem(job, { jobVersion: 5 }),
    createSubmitItem(job, { version: 6 }),
  ]);
}

it('queues jobs in the order of submission, whatever their due times', async () => {
  const organisation = await createTestOrganisation(server);
  const firstSubmittedJob = await scheduleTestJob(organisation, { start: '2027-03-12T08:00:00Z' });
  const secondSubmittedJob = await scheduleTestJob(organisation, { start: '2027-03-11T08:00:00Z' });
  await organisation.engineer.pushAcceptedItems(createCompletionItems(firstSubmittedJob));
  server.clock.advanceTime(1000);
  await organisation.engineer.pushAcceptedItems(createCompletionItems(secondSubmittedJob));

  const { database } = await openPhone(organisation.supervisor);

  expect(selectReviewQueue(database).submitted.map(({ job }) => job.id)).toEqual([
    firstSubmittedJob.id,
    secondSubmittedJob.id,
  ]);
});

describe('findings', () => {
  let organisation;
  let job;
  let medium;
  let high;
  let critical;

  beforeEach(async () => {
    organisation = await createTestOrganisation(server);
    [, , medium, high, critical] = organisation.riskLevels;
    const taskType = createTaskTypeRow({ steps: [{}, {}, {}, {}] });
    job = await scheduleTestJob(organisation, { taskType });
  });

  function createRatedActionItem(riskLevel, overrides = {}) {
    const ownerUserId = organisation.engineer.userId;
    return createActionItem(job, { ownerUserId, riskLevelId: riskLevel.id, ...overrides });
  }

  async function listFindingsAfterPush(items) {
    await organisation.engineer.pushAcceptedItems([createStartItem(job), ...items]);
    const { database } = await openPhone(organisation.supervisor);
    return findJobReview(database, job.id).findings;
  }

  it('lists failed and high-risk steps, highest risk first', async () => {
    const findings = await listFindingsAfterPush([
      createAnswerItem(job, job.steps[0], { value: 'fail' }),
      createAnswerItem(job, job.steps[1], { value: 'pass', riskLevelId: medium.id }),
      createAnswerItem(job, job.steps[2], { value: 'pass', riskLevelId: high.id }),
      createAnswerItem(job, job.steps[3], { value: 'fail', riskLevelId: critical.id }),
    ]);

    expect(findings.map(({ stepNumber }) => stepNumber)).toEqual([4, 3, 1]);
  });

  it('lists a high-risk hazard that belongs to no step', async () => {
    const findings = await listFindingsAfterPush([
      createRatedActionItem(medium, { description: 'Loose handrail' }),
      createRatedActionItem(critical, { description: 'Smell of gas' }),
    ]);

    expect(findings).toMatchObject([{ kind: 'hazard', description: 'Smell of gas' }]);
  });

  it('omits a hazard whose action is closed', async () => {
    const actionItem = createRatedActionItem(critical);

    expect(await listFindingsAfterPush([actionItem, createClosureItem(actionItem)])).toEqual([]);
  });

  it('gives an unrated step the risk of its action', async () => {
    const answerItem = createAnswerItem(job, job.steps[0], { value: 'fail' });

    const findings = await listFindingsAfterPush([
      answerItem,
      createRatedActionItem(high, { stepAnswerId: answerItem.row.id }),
    ]);

    expect(findings).toMatchObject([{ kind: 'step', riskLevel: { label: 'High' } }]);
  });

  it('lists a defective asset with a critical action before a failed step', async () => {
    const asset = createAssetRow({ siteId: job.siteId, taskTypeId: job.taskTypeId });

    const findings = await listFindingsAfterPush([
      createAnswerItem(job, job.steps[0], { value: 'fail' }),
      createUpsertItem('assets', asset),
      createAssetCheckItem(job, asset, { result: 'defective' }),
      createRatedActionItem(critical, { assetId: asset.id }),
    ]);

    expect(findings.map(({ kind }) => kind)).toEqual(['asset', 'step']);
  });
});

describe('approving', () => {
  it("sends the approver's signature with its location", async () => {
    const { supervisor, job } = await setUpSubmittedJob(server);
    const { context, syncAll } = await openPhone(supervisor);

    await approveJob(context, { id: job.id, version: 3 }, SIGNATURE);
    await syncAll();

    const { jobs, signatures } = await supervisor.pullRows();
    expect(jobs).toMatchObject([{ status: 'approved', approvedBy: supervisor.userId }]);
    expect(signatures).toContainEqual(
      expect.objectContaining({ kind: 'approver', ...SIGNATURE, ...TEST_COORDINATES }),
    );
  });

  it('refuses while a photo file has not arrived', async () => {
    const { supervisor, job } = await setUpJobWithUnsentPhoto();
    const { context } = await openPhone(supervisor);

    await expect(approveJob(context, { id: job.id, version: 3 }, SIGNATURE)).rejects.toThrow(
      'Still waiting for 1 photo',
    );
  });

  it('does not wait for a photo taken before the job was returned', async () => {
    const setup = await setUpJobWithUnsentPhoto();
    await returnAndResubmitJob(setup);
    const { context, syncAll } = await openPhone(setup.supervisor);

    await approveJob(context, { id: setup.job.id, version: 6 }, SIGNATURE);
    await syncAll();

    expect((await setup.engineer.pullRows()).jobs).toMatchObject([{ status: 'approved' }]);
  });

  it('refuses a resubmission that the supervisor has not read', async () => {
    const setup = await setUpSubmittedJob(server);
    await returnAndResubmitJob(setup);
    const { context } = await openPhone(setup.supervisor);

    await expect(approveJob(context, { id: setup.job.id, version: 3 }, SIGNATURE)).rejects.toThrow(
      'reviewed since you opened it',
    );
  });

  it("refuses while the supervisor's own Submit is in the outbox", async () => {
    const organisation = await createTestOrganisation(server);
    const { supervisor } = organisation;
    const job = await scheduleTestJob(organisation, { assigneeUserId: supervisor.userId });
    const phone = await openPhone(supervisor);
    await completeJob(phone, job);

    await expect(approveJob(phone.context, { id: job.id, version: 3 }, SIGNATURE)).rejects.toThrow(
      'has not been sent yet',
    );
  });
});

describe('returning', () => {
  it('does not wait for photo files', async () => {
    const { supervisor, engineer, job } = await setUpJobWithUnsentPhoto();
    const { context, syncAll } = await openPhone(supervisor);

    returnJob(context, { id: job.id, version: 3 }, 'Take the photo again');
    await syncAll();

    expect((await engineer.pullRows()).jobs).toMatchObject([
      { status: 'returned', returnReason: 'Take the photo again' },
    ]);
  });

  it('gives way to an approval that reached the server first', async () => {
    const { admin, supervisor, job } = await setUpSubmittedJob(server);
    const { context, database, syncAll } = await openPhone(supervisor);
    await admin.pushAcceptedItems(createApprovalItems(job));

    returnJob(context, { id: job.id, version: 3 }, 'Check the lid again');
    await syncAll();

    expect(getRecord(database, 'jobs', job.id).status).toBe('approved');
  });
});
