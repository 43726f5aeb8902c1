import { getAdapter } from 'axios';
import type { DeviceAdapters } from '@/adapters/types/deviceAdapters';
import { openDatabase } from './database';
import { DateTimeInput } from './DateTimeInput';
import { createLocationStandIn } from './location';
import { network } from './network';
import { createNotificationsStandIn } from './notifications';
import { createPermissionStandIn, grantAllPermissions } from './permissions';
import { photoFiles } from './photoFiles';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { Viewfinder } from './Viewfinder';

export function createBrowserAdapters(): DeviceAdapters {
  return {
    camera: { ...createPermissionStandIn('camera'), Viewfinder },
    http: getAdapter('xhr'),
    location: createLocationStandIn(),
    network,
    notifications: createNotificationsStandIn(),
    photoFiles,
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    sharing,
    DateTimeInput,
    SignaturePad,
    createId: () => crypto.randomUUID(),
    openAppSettings: grantAllPermissions,
    openDatabase,
    playHaptic: () => undefined,
    requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  };
}
