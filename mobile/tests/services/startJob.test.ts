import {
  createCompletionItems,
  createReturnItem,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { getRecord } from '@/database/records';
import { getJobAccess } from '@/services/jobs/jobAccess';
import { findEarlierOpenJob, startJob } from '@/services/jobs/startJob';
import { recordChanges } from '@/services/sync/recordChanges';
import { createTestPhone, signInOnPhone, TEST_COORDINATES } from '../support/testPhone';

const server = new InMemoryServer();
let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

function signInAs(role) {
  return signInOnPhone(createTestPhone(server), organisation[role]);
}

function createSecondVersionItem(job) {
  return createUpsertItem('task_types', createTaskTypeRow({ id: job.taskTypeId, version: 2 }));
}

describe('startJob', () => {
  it('records the time and coordinates with no network', async () => {
    const job = await scheduleTestJob(organisation);
    const { context, database, network } = await signInAs('engineer');
    network.setConnected(false);

    await startJob(context, job.id);

    expect(getRecord(database, 'jobs', job.id)).toMatchObject({
      status: 'in_progress',
      startedAt: TEST_NOW,
      startLat: TEST_COORDINATES.lat,
      startLng: TEST_COORDINATES.lng,
    });
  });

  it('records one transition for two concurrent calls', async () => {
    const job = await scheduleTestJob(organisation);
    const { context, database } = await signInAs('engineer');

    await Promise.all([startJob(context, job.id), startJob(context, job.id)]);

    expect(countUnsyncedWork(database).totalCount).toBe(1);
  });

  it('pins the newest pulled task type version', async () => {
    const job = await scheduleTestJob(organisation);
    await organisation.admin.pushAcceptedItems([createSecondVersionItem(job)]);
    const { context, database } = await signInAs('engineer');

    await startJob(context, job.id);

    expect(getRecord(database, 'jobs', job.id).taskTypeVersion).toBe(2);
  });

  it('does not pin a task type version that is still in the outbox', async () => {
    const job = await scheduleTestJob(organisation, { assigneeUserId: organisation.admin.userId });
    const { context, database } = await signInAs('admin');
    recordChanges(context, [createSecondVersionItem(job)]);

    await startJob(context, job.id);

    expect(getRecord(database, 'jobs', job.id).taskTypeVersion).toBe(1);
  });

  it('reopens a returned job with the version that it started with', async () => {
    const job = await scheduleTestJob(organisation);
    await organisation.engineer.pushAcceptedItems(createCompletionItems(job));
    await organisation.admin.pushAcceptedItems([
      createSecondVersionItem(job),
      createReturnItem(job),
    ]);
    const { context, database, syncAll } = await signInAs('engineer');

    await startJob(context, job.id);
    await syncAll();

    expect(getRecord(database, 'jobs', job.id)).toMatchObject({
      status: 'in_progress',
      taskTypeVersion: 1,
    });
  });

  it("refuses another user's job", async () => {
    const job = await scheduleTestJob(organisation);
    const { context } = await signInAs('supervisor');

    await expect(startJob(context, job.id)).rejects.toThrow('This job is not assigned to you.');
  });

  it('refuses a submitted job', async () => {
    const job = await scheduleTestJob(organisation);
    await organisation.engineer.pushAcceptedItems(createCompletionItems(job));
    const { context } = await signInAs('engineer');

    await expect(startJob(context, job.id)).rejects.toThrow('This job has already been submitted.');
  });
});

describe('findEarlierOpenJob', () => {
  it("returns last week's job while it is open", async () => {
    const firstJob = await scheduleTestJob(organisation, { rule: 'weekly' });
    const { database } = await signInAs('engineer');
    const secondJob = { ...firstJob, id: 'second-job', due: '2027-03-17T14:00:00.000Z' };

    expect(findEarlierOpenJob(database, secondJob).id).toBe(firstJob.id);
  });

  it("returns null once last week's job is submitted", async () => {
    const firstJob = await scheduleTestJob(organisation, { rule: 'weekly' });
    await organisation.engineer.pushAcceptedItems(createCompletionItems(firstJob));
    const { database } = await signInAs('engineer');
    const secondJob = { ...firstJob, id: 'second-job', due: '2027-03-17T14:00:00.000Z' };

    expect(findEarlierOpenJob(database, secondJob)).toBeNull();
  });

  it('ignores the jobs of another schedule', async () => {
    await scheduleTestJob(organisation, { start: '2027-03-10T10:00:00Z' });
    const laterJob = await scheduleTestJob(organisation, { start: '2027-03-11T10:00:00Z' });
    const { database } = await signInAs('engineer');

    expect(findEarlierOpenJob(database, laterJob)).toBeNull();
  });
});

describe('getJobAccess', () => {
  it('returns removed after the job is given to someone else', async () => {
    const job = await scheduleTestJob(organisation);
    const { database, syncAll } = await signInAs('engineer');
    await organisation.supervisor.pushAcceptedItems([
      createUpsertItem('jobs', {
        id: job.id,
        due: job.due,
        assigneeUserId: organisation.teammate.userId,
      }),
    ]);

    await syncAll();

    expect(getJobAccess(database, job.id)).toBe('removed');
  });
});
