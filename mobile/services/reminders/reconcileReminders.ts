import type { Reminder } from '@/adapters/types/notifications';
import { selectOpenWork } from '@/database/queries/openWork';
import type { ServiceContext } from '../context';
import { calculateReminders, MAX_DELIVERY_DELAY_MS } from './calculateReminders';

/** A request whose date passes before the system stores it is rejected or dropped. */
const MIN_LEAD_TIME_MS = 5_000;

/**
 * Makes the system's pending reminders match the local jobs and actions, and returns them. One that
 * is pending and equals its entry in `scheduledReminders` is not scheduled again. It attempts every
 * request before it rejects with the first failure.
 */
export async function reconcileReminders(
  { adapters: { notifications }, database, clock }: ServiceContext,
  scheduledReminders: Reminder[],
): Promise<Reminder[]> {
  const isAllowed = (await notifications.getPermission()) === 'granted';
  const pendingIdentifiers = new Set(await notifications.listPendingIdentifiers());
  const now = clock.now();
  // Work that was due earlier has no reminder left, and there can be years of it.
  const earliestDue = new Date(now.getTime() - MAX_DELIVERY_DELAY_MS);
  const reminders = isAllowed
    ? calculateReminders(selectOpenWork(database, earliestDue), now, pendingIdentifiers)
    : [];
  const errors: unknown[] = [];
  const recordError = (error: unknown): void => void errors.push(error);

  // Cancelling first keeps the pending count within the limit throughout.
  const expectedIdentifiers = new Set(reminders.map(({ identifier }) => identifier));
  for (const identifier of pendingIdentifiers) {
    if (!expectedIdentifiers.has(identifier)) {
      await notifications.cancelReminder(identifier).catch(recordError);
    }
  }

  const scheduledContents = new Set(scheduledReminders.map((reminder) => JSON.stringify(reminder)));
  for (const reminder of reminders) {
    const isUnchanged =
      pendingIdentifiers.has(reminder.identifier) &&
      scheduledContents.has(JSON.stringify(reminder));
    const leadTimeMs = reminder.date.getTime() - clock.now().getTime();
    if (!isUnchanged && leadTimeMs >= MIN_LEAD_TIME_MS) {
      await notifications.scheduleReminder(reminder).catch(recordError);
    }
  }

  if (errors.length > 0) throw errors[0];
  return reminders;
}
