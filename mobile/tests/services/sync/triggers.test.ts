import {
  createActionItem,
  createTestOrganisation,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { startJob } from '@/services/jobs/startJob';
import { startSyncTriggers } from '@/services/sync/syncTriggers';
import {
  answerStep,
  listRequests,
  photographStep,
  recordUpsert,
  signOffJob,
} from '../../support/phoneOperations';
import { createTestPhone, signInOnPhone } from '../../support/testPhone';

const server = new InMemoryServer();
let job;
let phone;
let stopTriggers;

beforeEach(async () => {
  const organisation = await createTestOrganisation(server);
  job = await scheduleTestJob(organisation);
  phone = await signInOnPhone(createTestPhone(server), organisation.engineer);
  await startJob(phone.context, job.id);
  vi.useFakeTimers();
  stopTriggers = startSyncTriggers(phone.context, phone.syncEngine);
  await advanceSeconds(0);
  phone.network.requests.length = 0;
});

afterEach(() => {
  stopTriggers();
  vi.useRealTimers();
});

function advanceSeconds(secondCount) {
  return vi.advanceTimersByTimeAsync(secondCount * 1000);
}

function countSyncs() {
  return listRequests(phone, '/sync/pull').length;
}

function countUnsynced() {
  return countUnsyncedWork(phone.database).totalCount;
}

describe('sync triggers', () => {
  it('sends the work of an earlier launch as soon as they start', () => {
    expect(countUnsynced()).toBe(0);
  });

  it('syncs every 15 minutes', async () => {
    await advanceSeconds(30 * 60);

    expect(countSyncs()).toBe(2);
  });

  it('syncs on reconnect', async () => {
    phone.network.setConnected(false);

    phone.network.setConnected(true);
    await advanceSeconds(0);

    expect(countSyncs()).toBe(1);
  });

  it('syncs at once after a transition', async () => {
    answerStep(phone, job, { value: 'pass' });

    await signOffJob(phone, job);
    await advanceSeconds(0);

    expect(countUnsynced()).toBe(0);
  });

  it('syncs at once after a new action', async () => {
    const { row } = createActionItem(job, { ownerUserId: phone.context.userId });

    recordUpsert(phone, 'remedial_actions', row);
    await advanceSeconds(0);

    expect(countUnsynced()).toBe(0);
  });

  it('syncs once within 30 seconds of an answer while the user keeps writing', async () => {
    for (const note of ['L', 'Li', 'Lid']) {
      answerStep(phone, job, { note });
      await advanceSeconds(10);
    }

    expect(countSyncs()).toBe(1);
  });

  it('makes no request once stopped', async () => {
    answerStep(phone, job, { value: 'pass' });

    stopTriggers();
    await advanceSeconds(60 * 60);

    expect(phone.network.requests).toEqual([]);
  });
});

describe('automatic retries', () => {
  it('repeats a failed sync after 15 seconds', async () => {
    answerStep(phone, job, { value: 'pass' });
    phone.network.failNextRequest('/sync/push', 'server_error');
    await signOffJob(phone, job);

    await advanceSeconds(15);

    expect(countUnsynced()).toBe(0);
  });

  it('doubles the delay up to 4 minutes while the sync keeps failing', async () => {
    phone.network.failEveryRequest('/sync', 'server_error');
    await phone.syncAll();
    const failedAt = Date.now();
    const retrySeconds = [];
    phone.syncEngine.syncStarted.subscribe(() => retrySeconds.push((Date.now() - failedAt) / 1000));

    await advanceSeconds(12 * 60);

    expect(retrySeconds).toEqual([15, 45, 105, 225, 465, 705]);
  });

  it('does not retry while the phone has no network', async () => {
    phone.network.setConnected(false);
    await phone.syncAll();

    await advanceSeconds(10 * 60);

    expect(countSyncs()).toBe(1);
  });

  it('repeats a failed upload after 15 seconds', async () => {
    await photographStep(phone, job);
    phone.network.failNextRequest('/photos', 'timeout');
    await advanceSeconds(20);
    expect(countUnsynced()).toBe(1);

    await advanceSeconds(15);

    expect(countUnsynced()).toBe(0);
  });
});
