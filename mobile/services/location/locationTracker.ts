import type { Clock, Coordinates } from '@fieldvouch/domain';
import type { PermissionStatus } from '@/adapters/types/permissions';
import type { LocationAdapter, LocationFix } from '@/adapters/types/serviceAdapters';

export const LOCATION_TIMEOUT_MS = 5000;
const MAX_FIX_AGE_MS = 2 * 60_000;

export interface LocationTracker {
  /** Returns the last fix at once, or null coordinates when it is older than 2 minutes. */
  getRecentCoordinates(): Coordinates;
  /**
   * Asks for permission on first use and requests a fix. It waits, for at most
   * `LOCATION_TIMEOUT_MS`, only when there is no recent fix. It never rejects.
   */
  captureCoordinates(): Promise<Coordinates>;
  /** Like `captureCoordinates`, but never shows the permission prompt, so a timer can call it. */
  refreshCoordinates(): Promise<Coordinates>;
}

/** Resolves when `promise` settles or `timeoutMs` has passed. */
function waitForSettlement(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    const stopWaiting = (): void => {
      clearTimeout(timer);
      resolve();
    };
    promise.then(stopWaiting, stopWaiting);
  });
}

export function createLocationTracker(adapter: LocationAdapter, clock: Clock): LocationTracker {
  let lastFix: LocationFix | null = null;

  function isRecent(fix: LocationFix | null): fix is LocationFix {
    return fix !== null && Math.abs(clock.now().getTime() - fix.timestamp) <= MAX_FIX_AGE_MS;
  }

  function getRecentCoordinates(): Coordinates {
    return isRecent(lastFix) ? { lat: lastFix.lat, lng: lastFix.lng } : { lat: null, lng: null };
  }

  function storeFix(fix: LocationFix | null): void {
    if (isRecent(fix) && (!isRecent(lastFix) || fix.timestamp >= lastFix.timestamp)) lastFix = fix;
  }

  async function obtainPermission(): Promise<PermissionStatus> {
    const status = await adapter.getPermission();
    return status === 'undetermined' ? adapter.requestPermission() : status;
  }

  /** Always requests a new fix, but resolves without it when a recent one is known. */
  async function obtainRecentFix(): Promise<void> {
    const currentFixRequest = adapter.getCurrentFix().then(storeFix, () => undefined);
    storeFix(await adapter.getLastKnownFix().catch(() => null));
    if (!isRecent(lastFix)) await currentFixRequest;
  }

  async function obtainCoordinates(permission: Promise<PermissionStatus>): Promise<Coordinates> {
    const isPermitted = (await permission.catch(() => null)) === 'granted';
    if (isPermitted) await waitForSettlement(obtainRecentFix(), LOCATION_TIMEOUT_MS);
    else lastFix = null;
    return getRecentCoordinates();
  }

  return {
    getRecentCoordinates,
    captureCoordinates: () => obtainCoordinates(obtainPermission()),
    refreshCoordinates: () => obtainCoordinates(adapter.getPermission()),
  };
}
