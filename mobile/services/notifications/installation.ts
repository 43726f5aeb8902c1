import { z } from 'zod';
import type { ServiceContext } from '../context';

// These values belong to the phone rather than to one user's database.
const INSTALLATION_ID_KEY = 'installationId';
const NOTIFIED_USER_ID_KEY = 'notifiedUserId';

/** Tells the server's `PushGateway` that this installation now belongs to the signed-in user. */
export async function registerInstallation({ adapters, apiClient }: ServiceContext): Promise<void> {
  let token = await adapters.secureStore.getItem(INSTALLATION_ID_KEY);
  if (token === null) {
    token = adapters.createId();
    await adapters.secureStore.setItem(INSTALLATION_ID_KEY, token);
  }
  await apiClient.sendRequest(
    { method: 'POST', url: '/push/register', data: { token } },
    z.unknown(),
  );
}

/** Removes the notifications that another user's expired session left on this phone. */
export async function clearOtherUsersNotifications({
  adapters,
  userId,
}: ServiceContext): Promise<void> {
  if ((await adapters.secureStore.getItem(NOTIFIED_USER_ID_KEY)) === userId) return;
  await adapters.notifications.clearNotifications();
  await adapters.secureStore.setItem(NOTIFIED_USER_ID_KEY, userId);
}
