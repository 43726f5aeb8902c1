import { TEST_PASSWORD } from '@fieldvouch/fakes';
import { createSessionStore } from '@/stores/sessionStore';

/** Starts a process of the app on `phone` without screens, and loads any stored session. */
export async function launchApp(phone) {
  const sessionStore = createSessionStore(phone);
  const getSession = () => sessionStore.getState().session;
  const waitUntilIdle = () => getSession()?.notificationEngine.waitUntilIdle();

  async function syncRecords() {
    await getSession().syncEngine.syncRecords();
    await waitUntilIdle();
  }

  async function signIn({ email }) {
    await sessionStore.getState().signIn({ email, password: TEST_PASSWORD });
    await syncRecords();
  }

  await sessionStore.getState().restoreSession();
  await waitUntilIdle();
  const { signOut } = sessionStore.getState();
  return { getSession, signIn, signOut, syncRecords, waitUntilIdle };
}
