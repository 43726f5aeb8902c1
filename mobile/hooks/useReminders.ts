import { useSyncExternalStore } from 'react';
import type { PermissionStatus } from '@/adapters/types/permissions';
import { UserFacingError } from '@/services/errorMessages';
import type { ReminderStatus } from '@/services/notifications/notificationEngine';
import { visitExactAlarmSettings } from '@/services/reminders/exactAlarms';
import { useCommand } from './useCommand';
import { usePermission } from './usePermission';
import { useAdapters } from './useRuntime';
import { useSession } from './useSession';

export interface Reminders {
  /** Undefined until the first read. */
  permission: PermissionStatus | undefined;
  /** Null until the first reconciliation ends. */
  status: ReminderStatus | null;
  needsExactAlarmGrant: boolean;
  /** Shows the system prompt, or opens Settings when the system no longer prompts. */
  enableReminders: () => void;
  allowExactAlarms: () => void;
  retryReminders: () => void;
  errorMessage: string | null;
}

export function useReminders(): Reminders {
  const adapters = useAdapters();
  const { context, notificationEngine } = useSession();
  const { status: permission, requestPermission } = usePermission('notifications');
  const status = useSyncExternalStore(
    notificationEngine.reminderStatusChanged.subscribe,
    notificationEngine.getReminderStatus,
  );

  const enableCommand = useCommand(async () => {
    if (permission === 'denied') return adapters.openAppSettings();
    await requestPermission().catch((cause: unknown) => {
      throw new UserFacingError(
        "Reminders were not turned on. Allow notifications for Fieldvouch in your phone's Settings.",
        { cause },
      );
    });
    await notificationEngine.rescheduleReminders();
  });
  const exactAlarmCommand = useCommand(() => visitExactAlarmSettings(context));

  return {
    permission,
    status,
    needsExactAlarmGrant: adapters.notifications.needsExactAlarmGrant,
    enableReminders: enableCommand.run,
    allowExactAlarms: exactAlarmCommand.run,
    retryReminders: () => void notificationEngine.rescheduleReminders(),
    errorMessage:
      permission === 'granted' ? exactAlarmCommand.errorMessage : enableCommand.errorMessage,
  };
}
