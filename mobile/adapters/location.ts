import * as Location from 'expo-location';
import { createPermissionAdapter } from './permissions';
import type { LocationAdapter, LocationFix } from './types/serviceAdapters';

function convertToFix(position: Location.LocationObject | null): LocationFix | null {
  if (!position || position.mocked) return null;
  const { coords, timestamp } = position;
  return { lat: coords.latitude, lng: coords.longitude, timestamp };
}

export const location: LocationAdapter = {
  ...createPermissionAdapter(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getCurrentFix() {
    if (!(await Location.hasServicesEnabledAsync())) return null;
    const position = await Location.getCurrentPositionAsync({
      // A lower accuracy may skip GPS, the only source that works offline.
      accuracy: Location.Accuracy.High,
      // With network location off, Android would open a dialog on every call.
      mayShowUserSettingsDialog: false,
    });
    return convertToFix(position);
  },
  getLastKnownFix: async () => convertToFix(await Location.getLastKnownPositionAsync()),
};
