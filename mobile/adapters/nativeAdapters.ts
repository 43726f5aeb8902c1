import { getAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { camera } from './camera';
import { requestConfirmation } from './confirmation';
import { createDatabaseOpener } from './database';
import { DateTimeInput } from './DateTimeInput';
import { playHaptic } from './haptics';
import { location } from './location';
import { createNetworkAdapter } from './network';
import { createNotificationsAdapter } from './notifications';
import { photoFiles } from './photoFiles';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import type { DeviceAdapters } from './types/deviceAdapters';

export function createNativeAdapters(apiUrl: string): DeviceAdapters {
  return {
    camera,
    http: getAdapter('xhr'),
    location,
    network: createNetworkAdapter(apiUrl),
    notifications: createNotificationsAdapter(),
    photoFiles,
    secureStore,
    sharing,
    DateTimeInput,
    SignaturePad,
    createId: randomUUID,
    openAppSettings: () => void Linking.openSettings(),
    openDatabase: createDatabaseOpener(),
    playHaptic,
    requestConfirmation,
  };
}
