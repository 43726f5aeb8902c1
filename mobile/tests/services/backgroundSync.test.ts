import { createTestOrganisation, InMemoryServer, scheduleTestJob } from '@fieldvouch/fakes';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { runBackgroundSync } from '@/config/backgroundSync';
import { createSessionStore } from '@/stores/sessionStore';
import { launchApp } from '../support/launchApp';
import { createTestPhone } from '../support/testPhone';

const DUE = '2027-03-12T14:00:00.000Z';
const EXPECTED_REMINDERS = [
  { date: new Date('2027-03-11T14:00:00.000Z') },
  { date: new Date(DUE) },
];

let server, phone, notifications;

// The job is assigned after the app's last sync.
beforeEach(async () => {
  server = new InMemoryServer();
  const organisation = await createTestOrganisation(server);
  phone = createTestPhone(server);
  notifications = phone.adapters.notifications;
  await (await launchApp(phone)).signIn(organisation.engineer);
  await scheduleTestJob(organisation, { start: DUE });
  vi.spyOn(console, 'warn').mockReturnValue();
});

afterEach(() => vi.restoreAllMocks());

function runInNewProcess() {
  return runBackgroundSync({ sessionStore: createSessionStore(phone) });
}

it('gives a newly assigned job its reminders', async () => {
  expect(await runInNewProcess()).toBe(true);
  expect(notifications.listPending()).toMatchObject(EXPECTED_REMINDERS);
});

it('reports an unreachable server, and still restores dropped alarms', async () => {
  await runInNewProcess();
  notifications.dropAlarms();
  phone.network.setConnected(false);

  expect(await runInNewProcess()).toBe(false);
  expect(notifications.listPending()).toMatchObject(EXPECTED_REMINDERS);
});

it('sends no request when nobody is signed in', async () => {
  phone = createTestPhone(server);

  expect(await runInNewProcess()).toBe(true);
  expect(phone.network.requests).toEqual([]);
});

it('keeps the reminders when the keychain is locked', async () => {
  await runInNewProcess();
  vi.spyOn(phone.adapters.secureStore, 'getItem').mockRejectedValue(new Error('Keychain locked'));

  expect(await runInNewProcess()).toBe(false);
  expect(notifications.listPending()).toMatchObject(EXPECTED_REMINDERS);
});

it('asks the user once to sign in after a 401', async () => {
  phone.network.failNextRequest('/sync/pull', 'unauthenticated');

  await runInNewProcess();
  await runInNewProcess();

  expect(notifications.listDelivered()).toMatchObject([{ title: 'Please sign in again' }]);
});
