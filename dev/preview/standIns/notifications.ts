import type {
  LocalNotification,
  NotificationPath,
  NotificationsAdapter,
  Reminder,
} from '@/adapters/types/notifications';
import { createSignal } from '@/services/signal';
import { createNotificationTray } from './notificationTray';
import { createPermissionStandIn } from './permissions';

const POLL_INTERVAL_MS = 1_000;

/** Delivers reminders while the page is open. The app schedules them again after a reload. */
export function createNotificationsStandIn(): NotificationsAdapter {
  const pendingReminders = new Map<string, Reminder>();
  const tapped = createSignal<NotificationPath>();
  const tray = createNotificationTray();

  function deliverNotification(notification: LocalNotification): void {
    pendingReminders.delete(notification.identifier);
    tray.addNotification(notification, () => tapped.emit(notification.path));
  }

  // A timer for each reminder would overflow beyond 24 days and pause while the computer sleeps.
  setInterval(() => {
    for (const reminder of pendingReminders.values()) {
      if (reminder.date <= new Date()) deliverNotification(reminder);
    }
  }, POLL_INTERVAL_MS);

  return {
    ...createPermissionStandIn('notifications'),
    needsExactAlarmGrant: false,
    openExactAlarmSettings: async () => undefined,
    listPendingIdentifiers: async () => [...pendingReminders.keys()],
    scheduleReminder: async (reminder) => void pendingReminders.set(reminder.identifier, reminder),
    cancelReminder: async (identifier) => void pendingReminders.delete(identifier),
    showNotification: async (notification) => deliverNotification(notification),
    dismissNotification: async (identifier) => tray.removeNotification(identifier),
    async clearNotifications() {
      pendingReminders.clear();
      tray.clearTray();
    },
    subscribeToTaps: tapped.subscribe,
  };
}
