import type { LocalNotification } from '@/adapters/types/notifications';
import type { ServiceContext } from '../context';

const SIGN_IN_NOTIFICATION: LocalNotification = {
  identifier: 'session-expired',
  title: 'Please sign in again',
  body: 'Until you do, Fieldvouch cannot get your new jobs or send your work.',
  path: '/',
};

/** A sync can meet a 401 while no screen is open, and new jobs would then stop without notice. */
export function showSignInNotification({ adapters }: ServiceContext): Promise<void> {
  return adapters.notifications
    .showNotification(SIGN_IN_NOTIFICATION)
    .catch((error: unknown) => console.warn('Showing the sign-in notification failed', error));
}

export function dismissSignInNotification({ adapters }: ServiceContext): Promise<void> {
  return adapters.notifications
    .dismissNotification(SIGN_IN_NOTIFICATION.identifier)
    .catch((error: unknown) => console.warn('Dismissing the sign-in notification failed', error));
}
