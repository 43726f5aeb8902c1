import type { PushTable } from '@fieldvouch/domain';
import type { Reminder } from '@/adapters/types/notifications';
import type { ServiceContext } from '../context';
import { reconcileReminders } from '../reminders/reconcileReminders';
import { createSerialRunner } from '../serialRunner';
import { createSignal } from '../signal';
import type { Signal } from '../signal';
import type { SyncEngine } from '../sync/syncEngine';
import { registerInstallation } from './installation';
import { showNewPushMessages } from './pushMessages';
import { dismissSignInNotification, showSignInNotification } from './signInNotification';

/** The tables that decide reminders. Saving an answer, a check or a photo starts no work here. */
const REMINDER_TABLES: PushTable[] = ['jobs', 'remedial_actions', 'sites', 'task_types'];

export interface ReminderStatus {
  /** Soonest first. Empty after a failure. */
  reminders: Reminder[];
  hasFailed: boolean;
}

/** Keeps one user's notifications up to date until it is stopped. No method rejects. */
export interface NotificationEngine {
  /** Schedules every reminder again, because the system can drop alarms without notice. */
  rescheduleReminders(): Promise<void>;
  /** Resolves once the work that has been requested so far is finished. */
  waitUntilIdle(): Promise<void>;
  /** Resolves once the engine can add no further reminder or message. It removes none. */
  stopUpdates(): Promise<void>;
  /** Returns null until the first reconciliation ends. */
  getReminderStatus(): ReminderStatus | null;
  reminderStatusChanged: Signal;
}

export function startNotificationEngine(
  context: ServiceContext,
  syncEngine: SyncEngine,
): NotificationEngine {
  const reminderStatusChanged = createSignal();
  let reminderStatus: ReminderStatus | null = null;
  let isRescheduleRequested = false;
  let isRegistered = false;
  let isStopped = false;
  let requestedWork: Promise<void> = Promise.resolve();

  const updateReminders = createSerialRunner(async () => {
    const scheduledReminders = isRescheduleRequested ? [] : (reminderStatus?.reminders ?? []);
    isRescheduleRequested = false;
    try {
      reminderStatus = {
        reminders: await reconcileReminders(context, scheduledReminders),
        hasFailed: false,
      };
    } catch (error) {
      console.warn('Reconciling reminders failed', error);
      reminderStatus = { reminders: [], hasFailed: true };
    }
    reminderStatusChanged.emit();
  });

  const showMessages = createSerialRunner(() =>
    showNewPushMessages(context).catch((error: unknown) =>
      console.warn('Showing push messages failed', error),
    ),
  );

  const registerOnce = createSerialRunner(async () => {
    if (isRegistered || isStopped) return;
    // A failed registration is attempted again after the next sync.
    isRegistered = await registerInstallation(context).then(
      () => true,
      () => false,
    );
  });

  function trackWork(work: Promise<void>): void {
    requestedWork = Promise.all([requestedWork, work]).then(() => undefined);
  }

  function requestWork(task: () => Promise<void>): Promise<void> {
    if (!isStopped) trackWork(task());
    return requestedWork;
  }

  context.signals.itemsEnqueued.subscribe((items) => {
    if (items.some(({ table }) => REMINDER_TABLES.includes(table)))
      void requestWork(updateReminders);
  });
  // A failed sync may have saved some pages, and delivered reminders need replacing offline too.
  syncEngine.syncFinished.subscribe(() => void requestWork(updateReminders));
  syncEngine.pullCompleted.subscribe(() => {
    void requestWork(showMessages);
    void registerOnce();
  });
  // The same signal stops the engine, so this must not go through requestWork.
  context.signals.sessionExpired.subscribe(() => trackWork(showSignInNotification(context)));

  void requestWork(() => dismissSignInNotification(context));
  void requestWork(updateReminders);

  return {
    rescheduleReminders() {
      isRescheduleRequested = true;
      return requestWork(updateReminders);
    },
    waitUntilIdle: () => requestedWork,
    stopUpdates() {
      isStopped = true;
      return requestedWork;
    },
    getReminderStatus: () => reminderStatus,
    reminderStatusChanged,
  };
}
