import type { PermissionAdapter } from './permissions';

/** The screen that a tap on a notification opens. */
export type NotificationPath = '/' | '/actions' | `/jobs/${string}` | `/actions/${string}`;

export interface LocalNotification {
  /** A notification replaces an earlier one that has the same identifier. */
  identifier: string;
  title: string;
  body: string;
  path: NotificationPath;
}

export interface Reminder extends LocalNotification {
  date: Date;
  /** Names the jobs and actions. Unlike `body` it holds no wording that is true only at `date`. */
  subject: string;
}

export interface NotificationsAdapter extends PermissionAdapter {
  /** True when reminders can be late until the user allows exact alarms. The grant is unreadable. */
  needsExactAlarmGrant: boolean;
  /** Resolves when the user returns to the app. */
  openExactAlarmSettings(): Promise<void>;
  /** On Android this includes requests whose alarm the system has dropped. */
  listPendingIdentifiers(): Promise<string[]>;
  /** `reminder.date` must be in the future. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(identifier: string): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes a delivered notification. Does nothing when there is none. */
  dismissNotification(identifier: string): Promise<void>;
  /** Removes every pending and delivered notification, and a tap that no listener has received. */
  clearNotifications(): Promise<void>;
  /** Reports each tap once, including one made before the call. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: NotificationPath) => void): () => void;
}
