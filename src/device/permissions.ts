export type PermissionName = 'camera' | 'notifications';

/** `denied` can still be requested; `blocked` can be changed only in the device settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Shows no prompt. Android reports a blocked permission as `denied` here. */
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}
