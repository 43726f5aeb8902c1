import { createTestOrganisation, InMemoryServer, scheduleTestJob } from '@fieldvouch/fakes';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import initSqlJs from 'sql.js';
import { createNotificationsAdapter } from '@/adapters/notifications';
import { launchApp } from '../support/launchApp';
import { createTestPhone } from '../support/testPhone';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.fieldvouch.app' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => {
  const grantedResponse = { status: 'granted', granted: true, canAskAgain: true };
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => undefined),
    cancelScheduledNotificationAsync: jest.fn(async () => undefined),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    dismissNotificationAsync: jest.fn(async () => undefined),
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    getLastNotificationResponse: jest.fn(() => null),
    getNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => grantedResponse),
    requestPermissionsAsync: jest.fn(async () => grantedResponse),
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
  };
});

const NOTIFICATION = {
  identifier: 'message-1',
  title: 'New job',
  body: 'Water check',
  path: '/jobs/1',
};
const REMINDER = { ...NOTIFICATION, date: new Date('2027-03-11T14:00:00Z') };
const isAndroid = Platform.OS === 'android';

let adapter;

// Loading the WebAssembly module takes real time, which fake timers do not wait for.
beforeAll(() => initSqlJs());

beforeEach(() => {
  jest.clearAllMocks();
  adapter = createNotificationsAdapter();
});

function createResponse(path) {
  return { notification: { request: { content: { data: { path } } } } };
}

it('acceptance check 12 (Reminder): a job due in 24 h and 1 min requests a notification 1 min later', async () => {
  const server = new InMemoryServer();
  server.clock.setTime('2027-03-10T09:00:00.000Z');
  const organisation = await createTestOrganisation(server);
  const job = await scheduleTestJob(organisation, { start: '2027-03-11T09:01:00.000Z' });
  const phone = createTestPhone(server);
  phone.adapters.notifications = adapter;

  await (await launchApp(phone)).signIn(organisation.engineer);

  const content = {
    body: 'Water check at Riverside Court',
    sound: true,
    data: { path: `/jobs/${job.id}` },
  };
  expect(Notifications.scheduleNotificationAsync.mock.calls.flat()).toEqual([
    {
      identifier: 'reminder-2027-03-10T09:01:00.000Z',
      content: { title: 'Due tomorrow, 09:01', ...content },
      trigger: { type: 'date', date: new Date('2027-03-10T09:01:00Z'), channelId: 'reminders' },
    },
    {
      identifier: 'reminder-2027-03-11T09:01:00.000Z',
      content: { title: 'Due now', ...content },
      trigger: { type: 'date', date: new Date('2027-03-11T09:01:00Z'), channelId: 'reminders' },
    },
  ]);
});

describe('permission', () => {
  it.each([
    ['granted', 'after a grant', { status: 'granted', granted: true, canAskAgain: true }],
    [
      'undetermined',
      'before the iOS prompt',
      { status: 'undetermined', granted: false, canAskAgain: true },
    ],
    [
      'undetermined',
      'before the Android prompt',
      { status: 'denied', granted: false, canAskAgain: true },
    ],
    ['denied', 'after a final refusal', { status: 'denied', granted: false, canAskAgain: false }],
    [
      'denied',
      'when Android has notifications switched off',
      { status: 'denied', granted: true, canAskAgain: true },
    ],
  ])('is %s %s', async (expectedStatus, _situation, response) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

    expect(await adapter.getPermission()).toBe(expectedStatus);
  });

  it('is denied on Android alone when the reminder channel is blocked', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await adapter.getPermission()).toBe(isAndroid ? 'denied' : 'granted');
  });

  it('is requested after the Android channels are created', async () => {
    let channelIdsAtRequest;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelIdsAtRequest = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { status: 'granted' };
    });

    await adapter.requestPermission();

    expect(channelIdsAtRequest).toEqual(isAndroid ? ['reminders', 'updates'] : []);
  });
});

describe('requests', () => {
  it('create the Android channels once, also where no prompt was needed', async () => {
    await adapter.scheduleReminder(REMINDER);
    await adapter.scheduleReminder(REMINDER);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 2 : 0);
  });

  it('show a message at once on the update channel', async () => {
    await adapter.showNotification(NOTIFICATION);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'message-1',
      content: { title: 'New job', body: 'Water check', sound: true, data: { path: '/jobs/1' } },
      trigger: { channelId: 'updates' },
    });
  });

  it('reject when the system refuses a reminder', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Alarm limit'));

    await expect(adapter.scheduleReminder(REMINDER)).rejects.toThrow('Alarm limit');
  });

  it('are listed by identifier', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'a' }]);

    expect(await adapter.listPendingIdentifiers()).toEqual(['a']);
  });

  it('are cancelled by identifier', async () => {
    await adapter.cancelReminder('a');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
  });

  it('are dismissed by identifier after delivery', async () => {
    await adapter.dismissNotification('a');

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('a');
  });

  it('are shown with a banner and a sound in the foreground', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  it('are cleared together with delivered notifications and an unreported tap', async () => {
    await adapter.clearNotifications();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('a tap', () => {
  const listener = jest.fn();

  function emitResponse(path) {
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(path));
  }

  it('that launched the app is reported and cleared', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('/jobs/1'));

    adapter.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['/jobs/1']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it.each(['/', '/actions', '/actions/1', '/jobs/1'])('reports the path %s', (path) => {
    adapter.subscribeToTaps(listener);

    emitResponse(path);

    expect(listener.mock.calls).toEqual([[path]]);
  });

  it.each([undefined, 'https://example.com', '//example.com', '/setup'])(
    'ignores the path %s',
    (path) => {
      adapter.subscribeToTaps(listener);

      emitResponse(path);

      expect(listener).not.toHaveBeenCalled();
    },
  );
});

describe('exact alarms', () => {
  it.each([
    [33, false],
    [34, isAndroid],
  ])('at system version %i need a grant: %s', (version, expectedValue) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(createNotificationsAdapter().needsExactAlarmGrant).toBe(expectedValue);
  });

  it("are allowed on this app's own settings page", async () => {
    await adapter.openExactAlarmSettings();

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:com.fieldvouch.app' },
    );
  });
});
