import {
  createActionItem,
  createCompletionItems,
  createDeleteItem,
  createReturnItem,
  createStartItem,
  createTestOrganisation,
  createUpsertItem,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { launchApp } from '../mobile/tests/support/launchApp';
import { createTestPhone } from '../mobile/tests/support/testPhone';
import { pushRegistrations } from '../server/src/database/schema';
import { PollingPushGateway } from '../server/src/notifications/PollingPushGateway';
import { announceOverdueJobs } from '../server/src/worker/announceOverdueJobs';
import { startTestServer } from '../server/tests/support/testServer';
import { runBackgroundSync } from '@/config/backgroundSync';
import { recordChanges } from '@/services/sync/recordChanges';
import { createSessionStore } from '@/stores/sessionStore';

const JOB_NAME = 'Water check at Riverside Court';

const server = await startTestServer(({ database, clock }) => ({
  pushGateway: new PollingPushGateway(database, clock),
}));
let organisation, phone, notifications, app;

beforeEach(async () => {
  server.clock.setTime(TEST_NOW);
  organisation = await createTestOrganisation(server);
  phone = createTestPhone(server);
  notifications = phone.adapters.notifications;
  app = await launchApp(phone);
});

afterEach(() => vi.restoreAllMocks());

describe('registration', () => {
  async function selectTokens({ userId }) {
    const registrations = await server.database
      .select()
      .from(pushRegistrations)
      .where(eq(pushRegistrations.userId, userId));
    return registrations.map(({ token }) => token);
  }

  function waitUntilRegistered(client) {
    return vi.waitUntil(async () => (await selectTokens(client))[0], { timeout: 10_000 });
  }

  it('uses the same installation id for each user of a phone', async () => {
    await app.signIn(organisation.engineer);
    const firstToken = await waitUntilRegistered(organisation.engineer);

    await app.signOut();
    await app.signIn(organisation.teammate);

    expect(await waitUntilRegistered(organisation.teammate)).toBe(firstToken);
  });

  it('is attempted again after the next sync when it fails', async () => {
    phone.network.failNextRequest('/push/register', 'server_error');
    await app.signIn(organisation.engineer);

    await app.syncRecords();
    await waitUntilRegistered(organisation.engineer);

    expect(phone.network.requests.filter(({ url }) => url === '/push/register')).toHaveLength(2);
  });
});

describe('a push message', () => {
  beforeEach(() => app.signIn(organisation.engineer));

  /** Syncs, and returns the notifications that the sync showed. */
  async function receiveNotifications() {
    const earlierCount = notifications.listDelivered().length;
    await app.syncRecords();
    return notifications.listDelivered().slice(earlierCount);
  }

  async function receiveJob() {
    const job = await scheduleTestJob(organisation);
    await app.syncRecords();
    return job;
  }

  it('announces a new job and opens it', async () => {
    const job = await scheduleTestJob(organisation);

    expect(await receiveNotifications()).toMatchObject([
      { title: 'New job', body: JOB_NAME, path: `/jobs/${job.id}` },
    ]);
  });

  it('announces a schedule once and opens My Jobs', async () => {
    await scheduleTestJob(organisation, { rule: 'weekly', until: '2027-03-31' });

    expect(await receiveNotifications()).toMatchObject([
      { title: '4 new jobs', body: JOB_NAME, path: '/' },
    ]);
  });

  it('gives the reason for a returned job', async () => {
    const job = await receiveJob();
    await organisation.engineer.pushAcceptedItems(createCompletionItems(job));
    await organisation.supervisor.pushAcceptedItems([
      createReturnItem(job, { returnReason: 'Photo is blurred' }),
    ]);

    expect(await receiveNotifications()).toMatchObject([
      { title: 'Job returned', body: `${JOB_NAME}\nPhoto is blurred` },
    ]);
  });

  it('announces an overdue job', async () => {
    const job = await receiveJob();
    server.clock.setTime('2027-03-10T14:01:00.000Z');
    await announceOverdueJobs(server.dependencies);

    expect(await receiveNotifications()).toMatchObject([
      { title: 'Job overdue', path: `/jobs/${job.id}` },
    ]);
  });

  it("announces an action from someone else's job and opens it", async () => {
    const { engineer, teammate } = organisation;
    const job = await scheduleTestJob(organisation, { assigneeUserId: teammate.userId });
    const item = createActionItem(job, { ownerUserId: engineer.userId, description: 'Refit lid' });
    await teammate.pushAcceptedItems([item]);

    expect(await receiveNotifications()).toMatchObject([
      { title: 'New action', body: 'Refit lid (Riverside Court)', path: `/actions/${item.row.id}` },
    ]);
  });

  it('is shown once when the app opens during a background sync', async () => {
    await scheduleTestJob(organisation);
    const sessionStore = createSessionStore(phone);
    const backgroundSync = runBackgroundSync({ sessionStore });

    await sessionStore.getState().restoreSession();
    const { syncEngine, notificationEngine } = sessionStore.getState().session;
    await Promise.all([syncEngine.syncRecords(), backgroundSync]);
    await notificationEngine.waitUntilIdle();

    expect(notifications.listDelivered()).toMatchObject([{ title: 'New job' }]);
  });

  it('is not shown again when a change of team restarts the pull', async () => {
    await receiveJob();
    const row = {
      id: organisation.engineer.userId,
      displayName: 'Erin Vaughan',
      role: 'engineer',
      teamIds: [],
      active: true,
    };
    await organisation.admin.pushAcceptedItems([createUpsertItem('users', row)]);
    app = await launchApp(phone);

    expect(await receiveNotifications()).toEqual([]);
  });

  it('is not replayed on a new phone', async () => {
    await scheduleTestJob(organisation);
    const newPhone = createTestPhone(server);
    const newApp = await launchApp(newPhone);

    await newApp.signIn(organisation.engineer);
    await newApp.syncRecords();

    expect(newPhone.adapters.notifications.listDelivered()).toEqual([]);
  });

  it('is not shown for a job that was deleted before the sync', async () => {
    const { id } = await scheduleTestJob(organisation);
    await organisation.supervisor.pushAcceptedItems([createDeleteItem('jobs', { id })]);

    expect(await receiveNotifications()).toEqual([]);
  });

  it('is not shown for an overdue job that was postponed before the sync', async () => {
    const { id, assigneeUserId } = await receiveJob();
    server.clock.setTime('2027-03-10T14:01:00.000Z');
    await announceOverdueJobs(server.dependencies);
    await organisation.supervisor.pushAcceptedItems([
      createUpsertItem('jobs', { id, assigneeUserId, due: '2027-03-15T14:00:00.000Z' }),
    ]);

    expect(await receiveNotifications()).toEqual([]);
  });

  it('is combined with the others when a sync brings more than three', async () => {
    for (let index = 0; index < 4; index += 1) await scheduleTestJob(organisation);

    expect(await receiveNotifications()).toMatchObject([
      { title: '4 updates to your work', path: '/' },
    ]);
  });

  it('is shown after the next sync when the system refuses it', async () => {
    vi.spyOn(console, 'warn').mockReturnValue();
    vi.spyOn(notifications, 'showNotification').mockRejectedValueOnce(new Error('Unavailable'));
    await receiveJob();

    expect(await receiveNotifications()).toMatchObject([{ title: 'New job' }]);
  });

  it('is shown when the pull succeeds although the push fails', async () => {
    recordChanges(app.getSession().context, [createStartItem(await receiveJob())]);
    await scheduleTestJob(organisation);
    phone.network.failNextRequest('/sync/push', 'server_error');

    expect(await receiveNotifications()).toMatchObject([{ title: 'New job' }]);
  });

  it('is not saved up while notifications are denied', async () => {
    notifications.status = 'denied';
    await receiveJob();
    notifications.status = 'granted';

    await app.syncRecords();

    expect(notifications.listDelivered()).toEqual([]);
  });
});

// One job's due time is the next one's 24-hour notice, except at the clock change on 28 March.
// 60 reminders are therefore two a day for 29 days, and two more.
describe('two daily schedules', () => {
  function getPendingRange() {
    const times = notifications.listPending().map(({ date }) => date.toISOString());
    return { count: times.length, first: times[0], last: times.at(-1) };
  }

  beforeEach(async () => {
    await scheduleTestJob(organisation, { rule: 'daily', start: '2027-03-10T10:00:00.000Z' });
    await scheduleTestJob(organisation, { rule: 'daily', start: '2027-03-10T15:00:00.000Z' });
    await app.signIn(organisation.engineer);
  });

  it('have the soonest 60 reminders pending', () => {
    expect(getPendingRange()).toEqual({
      count: 60,
      first: '2027-03-10T10:00:00.000Z',
      last: '2027-04-07T14:00:00.000Z',
    });
  });

  it('are refilled to 60 when the app opens offline ten days later', async () => {
    phone.network.setConnected(false);
    server.clock.setTime('2027-03-20T09:00:00.000Z');

    await launchApp(phone);

    expect(getPendingRange()).toEqual({
      count: 60,
      first: '2027-03-20T10:00:00.000Z',
      last: '2027-04-17T14:00:00.000Z',
    });
  });
});
