import {
  createActionItem,
  createTestOrganisation,
  InMemoryServer,
  scheduleTestJob,
  TEST_NOW,
} from '@fieldvouch/fakes';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { pressButton, pressControl } from '../support/interactions';
import { advanceTime, createScreenTestPhone, renderApp } from '../support/renderApp';
import { signInOnPhone } from '../support/testPhone';

const server = new InMemoryServer();
const appStateListeners = new Set();
let organisation, job, phone, notifications;

beforeEach(async () => {
  jest.setSystemTime(new Date(TEST_NOW));
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  organisation = await createTestOrganisation(server);
  job = await scheduleTestJob(organisation, { start: '2027-03-11T09:01:00.000Z' });
  phone = await signInOnPhone(createScreenTestPhone(server), organisation.engineer);
  notifications = phone.adapters.notifications;
});

async function returnToForeground() {
  act(() => [...appStateListeners].forEach((listener) => listener('active')));
  await advanceTime(10);
}

async function tapNotification(notification) {
  act(() => notifications.tapNotification(notification));
  await advanceTime();
}

it('acceptance check 12 (Reminder): a job due in 24 h and 1 min reminds after 1 min', async () => {
  await renderApp(phone);

  await advanceTime(59_000);
  expect(notifications.listDelivered()).toEqual([]);

  await advanceTime(1_000);
  expect(notifications.listDelivered()).toMatchObject([
    { title: 'Due tomorrow, 09:01', body: 'Water check at Riverside Court' },
  ]);
});

it('restores dropped alarms on a return to the app', async () => {
  await renderApp(phone);
  notifications.dropAlarms();

  await returnToForeground();

  expect(notifications.listPending()).toHaveLength(2);
});

describe('tapping a notification', () => {
  it('opens its job', async () => {
    await renderApp(phone);

    await tapNotification(notifications.listPending()[0]);

    expect(screen).toHavePathname(`/jobs/${job.id}`);
  });

  it('opens its job from a cold start, above My Jobs', async () => {
    notifications.tapNotification({ path: `/jobs/${job.id}` });

    await renderApp(phone);
    expect(screen).toHavePathname(`/jobs/${job.id}`);

    act(() => router.back());
    expect(screen).toHavePathname('/');
  });

  it('opens its action', async () => {
    const item = createActionItem(job, {
      ownerUserId: organisation.engineer.userId,
      description: 'Refit the tank lid',
    });
    await organisation.supervisor.pushAcceptedItems([item]);
    await renderApp(phone);

    await tapNotification(notifications.listPending().at(-1));

    expect(screen).toHavePathname(`/actions/${item.row.id}`);
    expect(screen.getByText('Refit the tank lid')).toBeOnTheScreen();
  });

  it.each(['/', '/actions'])(
    'for %s closes the open job instead of stacking a list on it',
    async (path) => {
      await renderApp(phone, '/sync-status');
      await tapNotification({ path: `/jobs/${job.id}` });

      await tapNotification({ path });

      expect(screen).toHavePathname(path);
      expect(router.canDismiss()).toBe(false);
    },
  );

  it.each([
    ['/jobs/removed', 'This job is no longer on this phone'],
    ['/actions/removed', 'This action is not on this phone'],
  ])('for %s says that the record is gone', async (path, expectedText) => {
    await renderApp(phone);

    await tapNotification({ path });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the banner in My Jobs', () => {
  it('shows the system prompt only when the user asks for reminders', async () => {
    notifications.status = 'undetermined';
    await renderApp(phone);
    await screen.findByText('Reminders are off');
    expect(notifications.status).toBe('undetermined');

    await pressButton('Turn on reminders');

    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(notifications.listPending()).toHaveLength(2);
  });

  it('links to Settings after a refusal, and no reminder is pending', async () => {
    Object.assign(notifications, { status: 'undetermined', answer: 'denied' });
    await renderApp(phone);
    await screen.findByText('Reminders are off');
    await pressButton('Turn on reminders');

    await pressButton('Open Settings');

    expect(phone.adapters.openAppSettings).toHaveBeenCalled();
    expect(notifications.listPending()).toEqual([]);
  });

  it('goes, and reminders resume, once notifications are allowed in Settings', async () => {
    notifications.status = 'denied';
    await renderApp(phone);
    await screen.findByText('Reminders are off');

    notifications.status = 'granted';
    await returnToForeground();

    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(notifications.listPending()).toHaveLength(2);
  });

  it('reports refused reminders, and sets them on a second attempt', async () => {
    jest.spyOn(console, 'warn').mockReturnValue();
    const scheduleReminder = jest
      .spyOn(notifications, 'scheduleReminder')
      .mockRejectedValue(new Error('Alarm limit'));
    await renderApp(phone);
    await screen.findByText('Some reminders are not set');
    scheduleReminder.mockRestore();

    await pressButton('Set reminders again');

    expect(screen.queryByText('Some reminders are not set')).toBeNull();
    expect(notifications.listPending()).toHaveLength(2);
  });

  it('asks for exact alarms until the user has visited that setting', async () => {
    notifications.needsExactAlarmGrant = true;
    await renderApp(phone);
    await screen.findByText('Get reminders on time');

    await pressButton('Open alarm settings');

    expect(screen.queryByText('Get reminders on time')).toBeNull();
  });

  it('says where the exact alarm setting is when it does not open', async () => {
    notifications.needsExactAlarmGrant = true;
    jest.spyOn(notifications, 'openExactAlarmSettings').mockRejectedValue(new Error('No activity'));
    await renderApp(phone);
    await screen.findByText('Get reminders on time');

    await pressButton('Open alarm settings');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Apps, Fieldvouch, then Alarms & reminders/,
    );
  });
});

describe('Sync status', () => {
  it('shows that reminders are on, and moves to the next one as each is delivered', async () => {
    await renderApp(phone, '/sync-status');
    expect(await screen.findByText('Reminders are on')).toBeOnTheScreen();
    expect(screen.getByText('Next: today, 09:01')).toBeOnTheScreen();

    await advanceTime(90_000);

    expect(screen.getByText('Next: tomorrow, 09:01')).toBeOnTheScreen();
  });

  it('shows that reminders are off', async () => {
    notifications.status = 'denied';

    await renderApp(phone, '/sync-status');

    expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
  });

  it('keeps a link to the exact alarm setting after the first visit', async () => {
    notifications.needsExactAlarmGrant = true;
    const openSettings = jest.spyOn(notifications, 'openExactAlarmSettings');
    await renderApp(phone, '/sync-status');
    await screen.findByText('Get reminders on time');
    await pressButton('Open alarm settings');

    await pressControl('link', /Reminders arriving late/);

    expect(openSettings).toHaveBeenCalledTimes(2);
  });
});
