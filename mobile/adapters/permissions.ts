import { Platform } from 'react-native';
import type { PermissionAdapter } from './types/permissions';

type PermissionMethod = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/** Wraps an Expo module's permission methods. After a refusal, nothing prompts until a restart. */
export function createPermissionAdapter(
  getResponse: PermissionMethod,
  requestResponse: PermissionMethod,
): PermissionAdapter {
  let wasRefused = false;

  return {
    async getPermission() {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      // On Android, canAskAgain is also false for "Ask every time", so only a request can tell.
      const mayPrompt = canAskAgain || Platform.OS === 'android';
      return mayPrompt && !wasRefused ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      // On Android a request pauses the app even when it shows no prompt, which starts a sync.
      if ((await getResponse()).granted) return 'granted';
      const { granted } = await requestResponse();
      wasRefused = !granted;
      return granted ? 'granted' : 'denied';
    },
  };
}
