import {
  createTaskTypeRow,
  createTestOrganisation,
  scheduleTestJob,
  TEST_PASSWORD,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { countUnsyncedWork } from '@/database/queries/outbox';
import { selectRecords } from '@/database/records';
import { startJob } from '@/services/jobs/startJob';
import { createSessionStore } from '@/stores/sessionStore';
import { completeJob, listRequests, photographStep } from '@/tests/support/phoneOperations';
import { createTestPhone } from '@/tests/support/testPhone';
import { startTestServer } from '../../server/tests/support/testServer';
import { fetchAuditEvents } from '../support/auditEvents';

const server = await startTestServer();
let organisation;
let job;
let phone;
let sessionStore;
let session;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  // Completing 11 steps makes 14 changes, with Start, the signature and Submit.
  const taskType = createTaskTypeRow({ steps: Array(11).fill({}) });
  job = await scheduleTestJob(organisation, { taskType });
  phone = createTestPhone(server);
  sessionStore = createSessionStore(phone);
  session = await signInAndSync(organisation.engineer);
});

async function signInAndSync({ email }) {
  await sessionStore.getState().signIn({ email, password: TEST_PASSWORD });
  const newSession = sessionStore.getState().session;
  await newSession.syncEngine.syncRecords();
  return newSession;
}

async function countEngineerEvents() {
  const events = await fetchAuditEvents(organisation.supervisor, job.id);
  return events.filter((event) => event.userId === organisation.engineer.userId).length;
}

describe('a 401 during a push of 14 changes', () => {
  beforeEach(async () => {
    await completeJob(session, job);
    const { token } = phone.network.requests.at(-1);
    await server.handleRequest({ method: 'POST', url: '/auth/signout', token, body: {} });
    phone.network.requests.length = 0;
    await session.syncEngine.syncRecords();
  });

  it('ends the session', () => {
    expect(sessionStore.getState()).toMatchObject({ status: 'expired', session: null });
  });

  it('is the last request of that session', () => {
    expect(phone.network.requests).toMatchObject([{ url: '/sync/push' }]);
  });

  it('leaves the changes to be sent after the next sign-in', async () => {
    await signInAndSync(organisation.engineer);

    expect(await countEngineerEvents()).toBe(14);
  });
});

describe('a second user on a phone that holds 14 unsynced changes', () => {
  let secondDatabase;

  beforeEach(async () => {
    await completeJob(session, job);
    await sessionStore.getState().signOut();
    secondDatabase = (await signInAndSync(organisation.teammate)).context.database;
  });

  it("sees none of the first user's jobs or changes", () => {
    expect(selectRecords(secondDatabase, 'jobs')).toEqual([]);
    expect(countUnsyncedWork(secondDatabase).totalCount).toBe(0);
  });

  it("does not send the first user's changes", async () => {
    expect((await organisation.supervisor.pullRows()).jobs).toMatchObject([
      { status: 'scheduled' },
    ]);
  });

  it("leaves them to be sent under the first user's name on their return", async () => {
    await sessionStore.getState().signOut();

    await signInAndSync(organisation.engineer);

    expect(await countEngineerEvents()).toBe(14);
  });
});

describe('signing out during a sync', () => {
  it('stops before the pull', async () => {
    await completeJob(session, job);
    phone.network.requests.length = 0;
    phone.network.interceptNextRequest('/sync/push', sessionStore.getState().signOut);

    await session.syncEngine.syncRecords();

    expect(listRequests(phone, '/sync/pull')).toEqual([]);
  });

  it('stops the photo queue although the server did not get the sign-out', async () => {
    await startJob(session.context, job.id);
    await photographStep(session, job);
    await photographStep(session, job);
    phone.network.interceptNextRequest('/photos', () => {
      phone.network.failNextRequest('/auth/signout', 'lost_request');
      return sessionStore.getState().signOut();
    });

    await session.syncEngine.syncRecords();
    await session.syncEngine.uploadPhotos();

    expect(listRequests(phone, '/photos')).toHaveLength(1);
  });
});
