import type { AppRuntime } from './runtime';

/** Syncs and updates the notifications while no screen is open. Resolves false after a failure. */
export async function runBackgroundSync({ sessionStore }: AppRuntime): Promise<boolean> {
  await sessionStore.getState().restoreSession();
  const { session, status } = sessionStore.getState();
  if (!session) return status !== 'unreadable';

  const { syncEngine, syncStore, notificationEngine } = session;
  await syncEngine.syncRecords();
  // The system can end the task at any moment, so the slow photo uploads are awaited last.
  await notificationEngine.waitUntilIdle();
  await syncEngine.uploadPhotos();
  return syncStore.getState().lastFailure === null;
}
