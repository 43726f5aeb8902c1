import * as NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { Alert, Linking } from 'react-native';
import { z } from 'zod';
import { FakeXmlHttpRequest } from './support/FakeXmlHttpRequest';
import { createNativeAdapters } from '@/adapters/nativeAdapters';
import { createApiClient } from '@/services/api/apiClient';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
// These cannot load without their native modules. Their adapters have their own test files.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-webview', () => ({}));

const API_URL = 'https://api.example.com';
let adapters;

beforeEach(() => {
  jest.clearAllMocks();
  adapters = createNativeAdapters(API_URL);
});

describe('secureStore', () => {
  const expectedOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  it('writes a value that stays readable while the phone is locked', async () => {
    await adapters.secureStore.setItem('session', 'token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', expectedOptions);
  });

  it('reads a value', async () => {
    SecureStore.getItemAsync.mockResolvedValue('token');

    expect(await adapters.secureStore.getItem('session')).toBe('token');
  });

  it('rejects a failed read rather than reporting no value', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(adapters.secureStore.getItem('session')).rejects.toThrow('not allowed');
  });

  it('deletes a value', async () => {
    await adapters.secureStore.deleteItem('session');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expectedOptions);
  });
});

describe('network', () => {
  it("checks reachability against the app's own server", () => {
    expect(NetInfo.configure.mock.calls).toEqual([[{ reachabilityUrl: `${API_URL}/health` }]]);
  });

  it.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: undefined }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reports %j as connected=%s', (state, expectedIsConnected) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementationOnce((reportState) => reportState(state));

    adapters.network.subscribe(listener);

    expect(listener.mock.calls).toEqual([[expectedIsConnected]]);
  });

  it("returns NetInfo's unsubscribe function", () => {
    const unsubscribe = jest.fn();
    NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

    expect(adapters.network.subscribe(jest.fn())).toBe(unsubscribe);
  });

  it('bypasses the cached state on a refresh', () => {
    adapters.network.refreshState();

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('http', () => {
  /** Starts a request and returns its pending result and its XMLHttpRequest. */
  async function startRequest(config) {
    const result = createApiClient({ apiUrl: API_URL, adapters }).sendRequest(config, z.unknown());
    await jest.advanceTimersByTimeAsync(0);
    return { result, request: FakeXmlHttpRequest.lastRequest };
  }

  it('resolves the body of a response', async () => {
    const { result, request } = await startRequest({ url: '/sync/pull' });

    request.receiveResponse(200, '{"hasMore":false}');

    expect(await result).toEqual({ hasMore: false });
  });

  it('passes a photo upload to the native layer as multipart form data', async () => {
    const data = await adapters.photoFiles.createUploadBody('photo-1', 'photos/photo-1.jpg');
    const headers = { 'Content-Type': 'multipart/form-data' };

    const { request } = await startRequest({ method: 'POST', url: '/photos', data, headers });

    expect(request.body).toBe(data);
  });

  it('sets the timeout, which Android lacks by default', async () => {
    const { request } = await startRequest({ url: '/sync/pull', timeout: 7000 });

    expect(request.timeout).toBe(7000);
  });

  it('reports a timeout', async () => {
    const { result, request } = await startRequest({ url: '/sync/pull' });

    request.ontimeout();

    await expect(result).rejects.toMatchObject({ kind: 'timeout' });
  });

  it('reports a network error as unreachable', async () => {
    const { result, request } = await startRequest({ url: '/sync/pull' });

    request.onerror();

    await expect(result).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

describe('requestConfirmation', () => {
  function openDialog(overrides) {
    jest.spyOn(Alert, 'alert').mockImplementation();
    const result = adapters.requestConfirmation({
      title: 'Delete photo?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      ...overrides,
    });
    const [, , [cancelButton, confirmButton], options] = Alert.alert.mock.lastCall;
    return { result, cancelButton, confirmButton, options };
  }

  it('shows the given texts and marks a destructive choice', () => {
    openDialog({ cancelLabel: 'Keep', isDestructive: true });

    expect(Alert.alert.mock.lastCall).toMatchObject([
      'Delete photo?',
      'This cannot be undone.',
      [
        { text: 'Keep', style: 'cancel' },
        { text: 'Delete', style: 'destructive' },
      ],
      { cancelable: true },
    ]);
  });

  it('resolves true when confirmed', async () => {
    const { result, confirmButton } = openDialog();

    confirmButton.onPress();

    expect(await result).toBe(true);
  });

  it('resolves false when cancelled', async () => {
    const { result, cancelButton } = openDialog();

    cancelButton.onPress();

    expect(await result).toBe(false);
  });

  it('resolves false when dismissed', async () => {
    const { result, options } = openDialog();

    options.onDismiss();

    expect(await result).toBe(false);
  });
});

describe('playHaptic', () => {
  it.each([
    ['success', Haptics.NotificationFeedbackType.Success],
    ['error', Haptics.NotificationFeedbackType.Error],
  ])('plays %s as notification feedback', (feedback, expectedType) => {
    Haptics.notificationAsync.mockResolvedValue();

    adapters.playHaptic(feedback);

    expect(Haptics.notificationAsync.mock.calls).toEqual([[expectedType]]);
  });

  it('plays selection feedback', () => {
    Haptics.selectionAsync.mockResolvedValue();

    adapters.playHaptic('selection');

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('handles the rejection of a phone without haptics', () => {
    const rejection = Promise.reject(new Error('Haptics are unavailable'));
    jest.spyOn(rejection, 'catch');
    Haptics.selectionAsync.mockReturnValue(rejection);

    adapters.playHaptic('selection');

    expect(rejection.catch).toHaveBeenCalledTimes(1);
  });
});

it("opens the app's page in Settings", () => {
  adapters.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('takes ids from expo-crypto, because Hermes has no global crypto', () => {
  randomUUID.mockReturnValue('0b0e7c1e-5d0a-4c55-9d53-3f1f6f1f2a10');

  expect(adapters.createId()).toBe('0b0e7c1e-5d0a-4c55-9d53-3f1f6f1f2a10');
});
