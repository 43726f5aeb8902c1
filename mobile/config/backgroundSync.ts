import type { LocalNotification } from '@/adapters/types/notifications';
import type { AppRuntime } from './runtime';

const SESSION_EXPIRED_NOTIFICATION: LocalNotification = {
  identifier: 'session-expired',
  title: 'Please sign in again',
  body: 'Until you do, Fieldvouch cannot get your new jobs or send your work.',
  path: '/',
};

/** Syncs and updates the notifications while no screen is open. Resolves false after a failure. */
export async function runBackgroundSync({ adapters, sessionStore }: AppRuntime): Promise<boolean> {
  await sessionStore.getState().restoreSession();
  const { session, status } = sessionStore.getState();
  if (!session) return status !== 'unreadable';

  const { syncEngine, syncStore, notificationEngine } = session;
  await syncEngine.syncRecords();
  if (sessionStore.getState().status === 'expired') {
    // Nothing else would tell the user that new jobs have stopped arriving.
    await adapters.notifications
      .showNotification(SESSION_EXPIRED_NOTIFICATION)
      .catch((error: unknown) => console.warn('Showing the sign-in notification failed', error));
    return false;
  }

  // The system can end the task at any moment, so the slow photo uploads are awaited last.
  await notificationEngine.waitUntilIdle();
  await syncEngine.uploadPhotos();
  return syncStore.getState().lastFailure === null;
}
