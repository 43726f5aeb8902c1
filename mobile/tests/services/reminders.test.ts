import {
  addTestUser,
  createCompletionItems,
  createDeleteItem,
  createReturnItem,
  createStartItem,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  scheduleTestJob,
  createAnswerItem,
} from '@fieldvouch/fakes';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { recordChanges } from '@/services/sync/recordChanges';
import { launchApp } from '../support/launchApp';
import { createTestPhone } from '../support/testPhone';

const DAY_BEFORE = '2027-03-11T14:00:00.000Z';
const DUE = '2027-03-12T14:00:00.000Z';

let server, organisation, phone, notifications, app;

beforeEach(async () => {
  server = new InMemoryServer();
  organisation = await createTestOrganisation(server);
  phone = createTestPhone(server);
  notifications = phone.adapters.notifications;
  app = await launchApp(phone);
  await app.signIn(organisation.engineer);
  vi.spyOn(console, 'warn').mockReturnValue();
});

afterEach(() => vi.restoreAllMocks());

function listPendingTimes() {
  return notifications.listPending().map(({ date }) => date.toISOString());
}

async function receiveJob() {
  const job = await scheduleTestJob(organisation, { start: DUE });
  await app.syncRecords();
  return job;
}

async function recordOffline(items) {
  recordChanges(app.getSession().context, items);
  await app.waitUntilIdle();
}

async function receiveSupervisorChange(item) {
  await organisation.supervisor.pushAcceptedItems([item]);
  await app.syncRecords();
}

async function expireSession() {
  phone.network.failNextRequest('/sync/pull', 'unauthenticated');
  await app.syncRecords();
}

describe('changes to a job', () => {
  it('cancels its reminders when it is submitted offline', async () => {
    const job = await receiveJob();

    await recordOffline(createCompletionItems(job));

    expect(listPendingTimes()).toEqual([]);
  });

  it('restores its reminders when it is returned', async () => {
    const job = await receiveJob();
    await recordOffline(createCompletionItems(job));
    await app.syncRecords();

    await receiveSupervisorChange(createReturnItem(job));

    expect(listPendingTimes()).toEqual([DAY_BEFORE, DUE]);
  });

  it('moves its reminders when it is rescheduled by a day', async () => {
    const { id, assigneeUserId } = await receiveJob();

    await receiveSupervisorChange(
      createUpsertItem('jobs', { id, assigneeUserId, due: '2027-03-13T14:00:00.000Z' }),
    );

    expect(notifications.listPending()).toMatchObject([
      { date: new Date(DUE), title: 'Due tomorrow, 14:00' },
      { date: new Date('2027-03-13T14:00:00.000Z'), title: 'Due now' },
    ]);
  });

  it('cancels its reminders when it is reassigned', async () => {
    const { id, due } = await receiveJob();

    await receiveSupervisorChange(
      createUpsertItem('jobs', { id, due, assigneeUserId: organisation.teammate.userId }),
    );

    expect(listPendingTimes()).toEqual([]);
  });

  it('cancels its reminders when it is deleted', async () => {
    const { id } = await receiveJob();

    await receiveSupervisorChange(createDeleteItem('jobs', { id }));

    expect(listPendingTimes()).toEqual([]);
  });

  it("reminds an engineer who joins a team of that team's earlier jobs", async () => {
    const { admin, orgId, team } = organisation;
    const profile = { displayName: 'Nia Lloyd', role: 'engineer' };
    const newcomer = await addTestUser(server, orgId, profile);
    await scheduleTestJob(organisation, { start: DUE, assigneeTeamId: team.id });
    await app.signOut();
    await app.signIn(newcomer);
    expect(listPendingTimes()).toEqual([]);

    await admin.pushAcceptedItems([
      createUpsertItem('users', {
        ...profile,
        id: newcomer.userId,
        teamIds: [team.id],
        active: true,
      }),
    ]);
    await app.syncRecords();

    expect(listPendingTimes()).toEqual([DAY_BEFORE, DUE]);
  });
});

describe('calls to the scheduler', () => {
  it('makes none when an answer is saved', async () => {
    const job = await receiveJob();
    await recordOffline([createStartItem(job)]);
    const listPendingIdentifiers = vi.spyOn(notifications, 'listPendingIdentifiers');

    await recordOffline([createAnswerItem(job, job.steps[0])]);

    expect(listPendingIdentifiers).not.toHaveBeenCalled();
  });

  it('schedules nothing after a sync that changes nothing', async () => {
    await receiveJob();
    const scheduleReminder = vi.spyOn(notifications, 'scheduleReminder');

    await app.syncRecords();

    expect(scheduleReminder).not.toHaveBeenCalled();
  });

  it('schedules the other reminders when one request fails', async () => {
    vi.spyOn(notifications, 'scheduleReminder').mockRejectedValueOnce(new Error('Alarm limit'));

    await receiveJob();

    expect(listPendingTimes()).toEqual([DUE]);
  });

  it('repeats a failed request after the next sync attempt, offline too', async () => {
    vi.spyOn(notifications, 'scheduleReminder').mockRejectedValueOnce(new Error('Alarm limit'));
    await receiveJob();
    phone.network.setConnected(false);

    await app.syncRecords();

    expect(listPendingTimes()).toEqual([DAY_BEFORE, DUE]);
  });
});

describe('opening the app', () => {
  it('twice gives a job exactly its two reminders after the system dropped every alarm', async () => {
    await receiveJob();
    notifications.dropAlarms();

    await launchApp(phone);
    await launchApp(phone);

    expect(listPendingTimes()).toEqual([DAY_BEFORE, DUE]);
  });

  it('two seconds before a reminder keeps that reminder', async () => {
    await receiveJob();
    server.clock.setTime('2027-03-11T13:59:58.000Z');

    await launchApp(phone);

    expect(listPendingTimes()).toEqual([DAY_BEFORE, DUE]);
  });

  it('keeps a reminder that an inexact alarm has yet to deliver', async () => {
    await receiveJob();
    notifications.setDeliveryDelay(60 * 60_000);
    server.clock.setTime('2027-03-11T14:30:00.000Z');

    await launchApp(phone);

    expect(listPendingTimes()).toEqual([DAY_BEFORE, DUE]);
  });

  it('keeps the undelivered reminder of a job that is already overdue', async () => {
    await receiveJob();
    notifications.setDeliveryDelay(60 * 60_000);
    server.clock.setTime('2027-03-12T14:30:00.000Z');

    await launchApp(phone);

    expect(listPendingTimes()).toEqual([DUE]);
  });

  it('does not repeat a delivered reminder', async () => {
    await receiveJob();
    server.clock.setTime('2027-03-11T14:00:01.000Z');

    await launchApp(phone);

    expect(notifications.listDelivered()).toHaveLength(1);
    expect(listPendingTimes()).toEqual([DUE]);
  });
});

describe('the end of a session', () => {
  beforeEach(async () => {
    await receiveJob();
    server.clock.setTime('2027-03-11T15:00:00.000Z');
    expect(notifications.listDelivered()).toHaveLength(1);
  });

  it('by sign-out removes pending and delivered reminders', async () => {
    await app.signOut();

    expect(notifications.listPending()).toEqual([]);
    expect(notifications.listDelivered()).toEqual([]);
  });

  it('by sign-out leaves nothing from a reconciliation or a sync in progress', async () => {
    const { notificationEngine, syncEngine } = app.getSession();

    await Promise.all([
      notificationEngine.rescheduleReminders(),
      syncEngine.syncRecords(),
      app.signOut(),
    ]);
    await notificationEngine.waitUntilIdle();

    expect(notifications.listPending()).toEqual([]);
  });

  it('by sign-out succeeds when the notification system fails', async () => {
    vi.spyOn(notifications, 'clearNotifications').mockRejectedValueOnce(new Error('Unavailable'));

    await app.signOut();

    expect(app.getSession()).toBeNull();
  });

  it('by a 401 keeps the pending reminders, also after a restart', async () => {
    await expireSession();

    const restartedApp = await launchApp(phone);

    expect(restartedApp.getSession()).toBeNull();
    expect(listPendingTimes()).toEqual([DUE]);
  });

  it('by a 401 asks the user to sign in', async () => {
    await expireSession();

    expect(notifications.listDelivered().at(-1).title).toBe('Please sign in again');
  });

  it('by a 401 leaves only the delivered reminders once the same user signs in', async () => {
    await expireSession();

    await app.signIn(organisation.engineer);

    expect(notifications.listDelivered()).toMatchObject([{ title: 'Due tomorrow, 14:00' }]);
  });

  it.each([
    ['sign-out', () => app.signOut()],
    ['a 401', expireSession],
  ])("by %s shows a second user none of the first user's reminders", async (_cause, endSession) => {
    await endSession();

    await app.signIn(organisation.teammate);

    expect(notifications.listPending()).toEqual([]);
    expect(notifications.listDelivered()).toEqual([]);
  });

  it("is followed by the first user's reminders on their return", async () => {
    await app.signOut();
    await app.signIn(organisation.teammate);
    await app.signOut();

    await app.signIn(organisation.engineer);

    expect(listPendingTimes()).toEqual([DUE]);
  });
});
