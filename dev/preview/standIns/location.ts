import type { LocationAdapter, LocationFix } from '@/adapters/types/serviceAdapters';
import { createPermissionStandIn } from './permissions';

/** Reports a fixed position in Bristol, so that it works on a computer without location. */
export function createLocationStandIn(): LocationAdapter {
  const getFix = async (): Promise<LocationFix> => ({
    lat: 51.44312,
    lng: -2.59694,
    timestamp: Date.now(),
  });
  return { ...createPermissionStandIn('location'), getCurrentFix: getFix, getLastKnownFix: getFix };
}
