import type { PermissionAdapter, PermissionStatus } from '@/adapters/types/permissions';

const DENIED_PERMISSIONS_KEY = 'deniedPermissions';

/** Granted unless `localStorage.deniedPermissions` names it, as in `'camera,location'`. */
export function createPermissionStandIn(name: string): PermissionAdapter {
  const getPermission = async (): Promise<PermissionStatus> =>
    localStorage.getItem(DENIED_PERMISSIONS_KEY)?.includes(name) ? 'denied' : 'granted';
  return { getPermission, requestPermission: getPermission };
}

/** Stands in for a visit to Settings, including the return to the foreground. */
export function grantAllPermissions(): void {
  localStorage.removeItem(DENIED_PERMISSIONS_KEY);
  document.dispatchEvent(new Event('visibilitychange'));
}
