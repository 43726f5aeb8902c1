import { SIGNATURE_PATH_FIXTURE } from '@fieldvouch/fakes';
import { act, renderRouter } from 'expo-router/testing-library';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import initSqlJs from 'sql.js';
import { createAppRuntime, RuntimeContext } from '@/config/runtime';
import { createFakePermission, createTestPhone, signInOnPhone } from './testPhone';

// Loading the WebAssembly module takes real time, which fake timers do not wait for.
beforeAll(() => initSqlJs());

function FakeViewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePicture: async () => 'file:///cache/capture.jpg' }));
  const [reportReady] = useState(() => onReady);
  useEffect(() => reportReady(), [reportReady]);
  return null;
}

/** Pressing "Draw signature" draws a stroke, and "Draw nothing" one that is too short to draw. */
function FakeSignaturePad({ onStrokeEnd }) {
  return (
    <>
      <Pressable
        role="button"
        aria-label="Draw signature"
        onPress={() => onStrokeEnd(SIGNATURE_PATH_FIXTURE)}
      />
      <Pressable role="button" aria-label="Draw nothing" onPress={() => onStrokeEnd(null)} />
    </>
  );
}

/** Returns a test phone on Jest's fake clock, with the adapters that screens need as well. */
export function createScreenTestPhone(server) {
  const phone = createTestPhone(server, { now: () => new Date() });
  Object.assign(phone.adapters, {
    camera: { ...createFakePermission(), Viewfinder: FakeViewfinder },
    DateTimeInput: View,
    SignaturePad: FakeSignaturePad,
    openAppSettings: jest.fn(),
    playHaptic: jest.fn(),
    requestConfirmation: jest.fn(async () => true),
  });
  return phone;
}

/** Runs pending promises and the timers that fall due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app. To restart it, call `screen.unmount()` and then this function again. */
export async function renderApp(phone, initialUrl = '/') {
  const runtime = createAppRuntime(phone.adapters, phone.apiUrl);
  const RuntimeProvider = ({ children }) => (
    <RuntimeContext value={runtime}>{children}</RuntimeContext>
  );
  renderRouter('./app', { initialUrl, wrapper: RuntimeProvider });
  await advanceTime();
}

/** Launches the app on a new phone on which the `TestClient` is signed in and synced. */
export async function renderSignedInApp(server, client, initialUrl = '/') {
  const phone = await signInOnPhone(createScreenTestPhone(server), client);
  await renderApp(phone, initialUrl);
  return phone;
}
