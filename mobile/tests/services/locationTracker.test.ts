import { TestClock } from '@fieldvouch/fakes';
import { beforeEach, expect, it } from 'vitest';
import { createLocationTracker } from '@/services/location/locationTracker';
import { createFakePermission, TEST_COORDINATES } from '../support/testPhone';

const NO_COORDINATES = { lat: null, lng: null };

let clock, adapter, tracker;

async function getFix() {
  return { ...TEST_COORDINATES, timestamp: clock.now().getTime() };
}

beforeEach(() => {
  clock = new TestClock();
  adapter = { ...createFakePermission(), getCurrentFix: getFix, getLastKnownFix: async () => null };
  tracker = createLocationTracker(adapter, clock);
});

it('asks for permission on the first capture', async () => {
  expect(await tracker.captureCoordinates()).toEqual(TEST_COORDINATES);
  expect(adapter.status).toBe('granted');
});

it('does not ask for permission on a refresh', async () => {
  expect(await tracker.refreshCoordinates()).toEqual(NO_COORDINATES);
  expect(adapter.status).toBe('undetermined');
});

it('uses a recent last known fix without waiting for a new one', async () => {
  adapter.getLastKnownFix = getFix;
  adapter.getCurrentFix = () => new Promise(() => undefined);

  expect(await tracker.captureCoordinates()).toEqual(TEST_COORDINATES);
});

it.each(['requestPermission', 'getCurrentFix'])(
  'returns no coordinates when %s rejects',
  async (methodName) => {
    adapter[methodName] = () => Promise.reject(new Error('Location is unavailable'));

    expect(await tracker.captureCoordinates()).toEqual(NO_COORDINATES);
  },
);

it.each([
  [120_000, TEST_COORDINATES],
  [120_001, NO_COORDINATES],
])('reports a fix that is %i ms old as %j', async (ageMs, expectedCoordinates) => {
  await tracker.captureCoordinates();

  clock.advanceTime(ageMs);

  expect(tracker.getRecentCoordinates()).toEqual(expectedCoordinates);
});

it('discards its fix once the permission is withdrawn', async () => {
  await tracker.captureCoordinates();
  adapter.status = 'denied';

  expect(await tracker.refreshCoordinates()).toEqual(NO_COORDINATES);
});
