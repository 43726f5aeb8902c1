import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { location } from '@/adapters/location';
import { createPermissionAdapter } from '@/adapters/permissions';

jest.mock('expo-location');

const GRANTED_RESPONSE = { granted: true, canAskAgain: true };
const REQUESTABLE_RESPONSE = { granted: false, canAskAgain: true };
const BLOCKED_RESPONSE = { granted: false, canAskAgain: false };

describe('location', () => {
  const position = { coords: { latitude: 51.45, longitude: -2.58 }, timestamp: 1000 };
  const expectedFix = { lat: 51.45, lng: -2.58, timestamp: 1000 };

  beforeEach(() => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getCurrentPositionAsync.mockResolvedValue(position);
    Location.getLastKnownPositionAsync.mockResolvedValue(position);
  });

  it('returns the current position as a fix', async () => {
    expect(await location.getCurrentFix()).toEqual(expectedFix);
  });

  it('requests GPS accuracy without the settings dialog', async () => {
    await location.getCurrentFix();

    expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
  });

  it('returns no current fix while location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.getCurrentFix()).toBeNull();
  });

  it('rejects when the system cannot find the position', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

    await expect(location.getCurrentFix()).rejects.toThrow('Location is unavailable');
  });

  it('discards a current position from a mock location app', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ ...position, mocked: true });

    expect(await location.getCurrentFix()).toBeNull();
  });

  it('returns the last known position with its own timestamp', async () => {
    expect(await location.getLastKnownFix()).toEqual(expectedFix);
  });

  it('discards a last known position from a mock location app', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue({ ...position, mocked: true });

    expect(await location.getLastKnownFix()).toBeNull();
  });

  it('returns null when no position is known', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await location.getLastKnownFix()).toBeNull();
  });

  it('reads the foreground permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);

    expect(await location.getPermission()).toBe('granted');
  });

  it('requests the foreground permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(REQUESTABLE_RESPONSE);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);

    expect(await location.requestPermission()).toBe('granted');
  });
});

describe('createPermissionAdapter', () => {
  const getResponse = jest.fn();
  let adapter;

  beforeEach(() => {
    adapter = createPermissionAdapter(getResponse, getResponse);
  });

  it('is undetermined before the first request', async () => {
    getResponse.mockResolvedValue(REQUESTABLE_RESPONSE);

    expect(await adapter.getPermission()).toBe('undetermined');
  });

  it('is denied after a refusal, although the system would prompt again', async () => {
    getResponse.mockResolvedValue(REQUESTABLE_RESPONSE);

    await adapter.requestPermission();

    expect(await adapter.getPermission()).toBe('denied');
  });

  it('makes no request for a permission that is already granted', async () => {
    const requestResponse = jest.fn();
    getResponse.mockResolvedValue(GRANTED_RESPONSE);

    const status = await createPermissionAdapter(getResponse, requestResponse).requestPermission();

    expect(status).toBe('granted');
    expect(requestResponse).not.toHaveBeenCalled();
  });

  it('is granted once the user allows a refused permission in Settings', async () => {
    getResponse.mockResolvedValue(BLOCKED_RESPONSE);
    await adapter.requestPermission();

    getResponse.mockResolvedValue(GRANTED_RESPONSE);

    expect(await adapter.getPermission()).toBe('granted');
  });

  if (Platform.OS === 'ios') {
    it('is denied when it was refused before this launch', async () => {
      getResponse.mockResolvedValue(BLOCKED_RESPONSE);

      expect(await adapter.getPermission()).toBe('denied');
    });
  } else {
    it('is undetermined after an "Only this time" grant, which is reported as blocked', async () => {
      getResponse.mockResolvedValue(BLOCKED_RESPONSE);

      expect(await adapter.getPermission()).toBe('undetermined');
    });
  }
});
