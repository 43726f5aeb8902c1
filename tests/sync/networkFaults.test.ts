import {
  createActionItem,
  createCompletionItems,
  createTestOrganisation,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { getAccount } from '@/database/queries/account';
import { selectPendingEntries } from '@/database/queries/outbox';
import { findRecord } from '@/database/records';
import { describeClockOffset } from '@/services/sync/clockOffset';
import { selectWorkGroups } from '@/services/sync/unsyncedWork';
import { completeJob, recordUpsert } from '@/tests/support/phoneOperations';
import { createTestPhone, signInOnPhone } from '@/tests/support/testPhone';
import { startTestServer } from '../../server/tests/support/testServer';
import { fetchAuditEvents } from '../support/auditEvents';

const server = await startTestServer();
let organisation;
let job;
let phone;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  job = await scheduleTestJob(organisation, { assigneeTeamId: organisation.team.id });
  phone = await signInOnPhone(createTestPhone(server), organisation.engineer);
});

function listPendingItems() {
  return selectPendingEntries(phone.database).map(({ item }) => item);
}

describe('a push whose response is lost and that is sent again', () => {
  let items;

  beforeEach(async () => {
    await completeJob(phone, job);
    const action = createActionItem(job, { ownerUserId: organisation.teammate.userId });
    recordUpsert(phone, 'remedial_actions', action.row);
    items = listPendingItems();
    phone.network.failNextRequest('/sync/push', 'lost_response');
    await phone.syncAll();
    await phone.syncAll();
  });

  it('leaves one submitted job, one action and one signature', async () => {
    expect(await organisation.supervisor.pullRows()).toMatchObject({
      jobs: [{ status: 'submitted', version: 3 }],
      remedial_actions: [{ jobId: job.id }],
      signatures: [{ jobId: job.id }],
    });
  });

  it('records one audit event for each item', async () => {
    const events = await fetchAuditEvents(organisation.supervisor, job.id);

    const engineerEvents = events.filter((event) => event.userId === phone.context.userId);
    expect(engineerEvents.map((event) => event.id)).toEqual(items.map((item) => item.id));
  });

  it('notifies the owner of the action once', () => {
    const { userId } = organisation.teammate;

    const sends = server.pushGateway.sends.filter(
      (send) => send.userId === userId && send.kind === 'action_assigned',
    );
    expect(sends).toHaveLength(1);
  });

  it('leaves nothing in Sync status', () => {
    expect(selectWorkGroups(phone.database)).toEqual([]);
  });
});

describe('a failed push', () => {
  it('keeps the outbox after a 500 and then a Wi-Fi sign-in page with status 200', async () => {
    await completeJob(phone, job);
    const items = listPendingItems();

    for (const fault of ['server_error', 'captive_portal']) {
      phone.network.failEveryRequest('/', fault);
      await phone.syncAll();

      expect(listPendingItems()).toEqual(items);
    }
  });

  it('does not keep a new job from arriving', async () => {
    await completeJob(phone, job);
    const newJob = await scheduleTestJob(organisation);
    phone.network.failEveryRequest('/sync/push', 'server_error');

    await phone.syncAll();

    expect(findRecord(phone.database, 'jobs', newJob.id)).toMatchObject({ status: 'scheduled' });
  });
});

describe('five queued jobs, of which a teammate has already submitted the first', () => {
  let otherJobs;

  beforeEach(async () => {
    otherJobs = await Promise.all(Array.from({ length: 4 }, () => scheduleTestJob(organisation)));
    await phone.syncAll();
    for (const queuedJob of [job, ...otherJobs]) await completeJob(phone, queuedJob);
    await organisation.teammate.pushAcceptedItems(createCompletionItems(job));
    await phone.syncAll();
  });

  it('delivers the other four for review', async () => {
    const { jobs } = await organisation.supervisor.pullRows();

    const deliveredJobs = jobs.filter(({ submittedBy }) => submittedBy === phone.context.userId);
    expect(deliveredJobs.map(({ id }) => id).sort()).toEqual(otherJobs.map(({ id }) => id).sort());
  });

  it('names the site of the first and the reason', () => {
    expect(selectWorkGroups(phone.database)).toMatchObject([
      {
        state: 'failed',
        jobId: job.id,
        title: 'Riverside Court',
        messages: ['This job was already submitted or reviewed by someone else.'],
      },
    ]);
  });
});

describe('a phone whose clock is three days fast', () => {
  const deviceTime = '2027-03-13T09:00:00.000Z';

  beforeEach(async () => {
    const fastClock = { now: () => new Date(deviceTime) };
    phone = await signInOnPhone(createTestPhone(server, fastClock), organisation.engineer);
  });

  it('has its job accepted with both times recorded', async () => {
    await completeJob(phone, job);

    await phone.syncAll();

    const events = await fetchAuditEvents(organisation.supervisor, job.id);
    expect(events.at(-1)).toMatchObject({
      action: 'submitted',
      at: TEST_NOW,
      recordedAt: deviceTime,
    });
  });

  it('measures its clock offset', () => {
    expect(describeClockOffset(getAccount(phone.database).clockOffsetMs)).toBe('3 days fast');
  });
});
