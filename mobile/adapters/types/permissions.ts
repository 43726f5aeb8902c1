/** `undetermined` means that requesting the permission shows the system prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
