import type { PermissionName } from '../../src/device/permissions';

export const PERMISSION_LABELS: [PermissionName, string][] = [
  ['camera', 'Camera'],
  ['notifications', 'Notifications'],
];
