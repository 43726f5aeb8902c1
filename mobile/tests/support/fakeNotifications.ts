/**
 * Returns the scheduler half of a `NotificationsAdapter`. It delivers a reminder once `clock` passes
 * its date by `deliveryDelayMs`, and like Android it keeps listing a request whose alarm is dropped.
 */
export function createFakeNotifications(clock) {
  const requests = new Map();
  const tapListeners = new Set();
  let deliveredNotifications = [];
  let unreportedPath = null;
  let deliveryDelayMs = 0;

  function deliverDueReminders() {
    for (const { reminder, hasAlarm } of requests.values()) {
      if (!hasAlarm || clock.now() - reminder.date < deliveryDelayMs) continue;
      requests.delete(reminder.identifier);
      deliveredNotifications.push(reminder);
    }
  }

  const adapter = {
    needsExactAlarmGrant: false,
    openExactAlarmSettings: async () => undefined,
    async listPendingIdentifiers() {
      deliverDueReminders();
      return [...requests.keys()];
    },
    async scheduleReminder(reminder) {
      if (reminder.date <= clock.now()) throw new Error(`Date has passed: ${reminder.identifier}`);
      requests.set(reminder.identifier, { reminder, hasAlarm: true });
    },
    cancelReminder: async (identifier) => void requests.delete(identifier),
    showNotification: async (notification) => void deliveredNotifications.push(notification),
    async dismissNotification(identifier) {
      deliveredNotifications = deliveredNotifications.filter(
        (notification) => notification.identifier !== identifier,
      );
    },
    async clearNotifications() {
      requests.clear();
      deliveredNotifications = [];
      unreportedPath = null;
    },
    subscribeToTaps(listener) {
      if (unreportedPath !== null) listener(unreportedPath);
      unreportedPath = null;
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };

  return {
    ...adapter,
    /** Returns the reminders that will be delivered, soonest first. */
    listPending() {
      deliverDueReminders();
      return [...requests.values()]
        .flatMap(({ reminder, hasAlarm }) => (hasAlarm ? [reminder] : []))
        .sort((left, right) => left.date - right.date);
    },
    listDelivered() {
      deliverDueReminders();
      return deliveredNotifications;
    },
    dropAlarms() {
      for (const request of requests.values()) request.hasAlarm = false;
    },
    setDeliveryDelay(delayMs) {
      deliveryDelayMs = delayMs;
    },
    tapNotification({ path }) {
      if (tapListeners.size === 0) unreportedPath = path;
      for (const listener of tapListeners) listener(path);
    },
  };
}
