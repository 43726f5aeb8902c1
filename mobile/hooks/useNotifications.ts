import { router } from 'expo-router';
import { useEffect } from 'react';
import type { NotificationPath } from '@/adapters/types/notifications';
import type { Session } from '@/stores/sessionStore';
import { useForegroundEffect } from './useForegroundEffect';

function openPath(path: NotificationPath): void {
  // The lists are in the drawer at the bottom of the stack, which must not be pushed a second time.
  const isDrawerPath = path === '/' || path === '/actions';
  if (isDrawerPath && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Opens the screen of a tapped notification, and restores the reminders on each return to the app. */
export function useNotifications({ context, notificationEngine }: Session): void {
  const { notifications } = context.adapters;
  useEffect(() => notifications.subscribeToTaps(openPath), [notifications]);
  useForegroundEffect(() => void notificationEngine.rescheduleReminders());
}
