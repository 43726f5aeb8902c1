import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationPath,
  NotificationsAdapter,
} from './types/notifications';
import type { PermissionStatus } from './types/permissions';

const REMINDER_CHANNEL_ID = 'reminders';
const UPDATE_CHANNEL_ID = 'updates';
const ANDROID_14_API_LEVEL = 34;
const PATH_PATTERN = /^\/(actions|(jobs|actions)\/[\w-]+)?$/;

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    description: 'Jobs and actions that are due',
    importance,
  });
  await Notifications.setNotificationChannelAsync(UPDATE_CHANNEL_ID, {
    name: 'Updates',
    description: 'Work that is assigned to you, returned or overdue',
    importance,
  });
}

async function isReminderChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<PermissionStatus> {
  if (status === 'granted') return (await isReminderChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 and later report the status "denied" before the first prompt too.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function createContent({
  title,
  body,
  path,
}: LocalNotification): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { path } };
}

function isNotificationPath(value: unknown): value is NotificationPath {
  return typeof value === 'string' && PATH_PATTERN.test(value);
}

function subscribeToTaps(listener: (path: NotificationPath) => void): () => void {
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const path = notification.request.content.data?.path;
    if (isNotificationPath(path)) listener(path);
  }

  const earlierResponse = Notifications.getLastNotificationResponse();
  if (earlierResponse) reportTap(earlierResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createNotificationsAdapter(): NotificationsAdapter {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner in the foreground for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let hasChannels = false;
  async function ensureChannels(): Promise<void> {
    if (!hasChannels) await createChannels();
    hasChannels = true;
  }

  return {
    needsExactAlarmGrant: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,
    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    },
    async getPermission() {
      return convertPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await ensureChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async listPendingIdentifiers() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleReminder(reminder) {
      await ensureChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: reminder.identifier,
        content: createContent(reminder),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.date,
          channelId: REMINDER_CHANNEL_ID,
        },
      });
    },
    cancelReminder: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
    async showNotification(notification) {
      await ensureChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: notification.identifier,
        content: createContent(notification),
        trigger: { channelId: UPDATE_CHANNEL_ID },
      });
    },
    dismissNotification: (identifier) => Notifications.dismissNotificationAsync(identifier),
    async clearNotifications() {
      Notifications.clearLastNotificationResponse();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
