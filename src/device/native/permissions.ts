import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../permissions';

function convertStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

export function createPermissions(): Permissions {
  const camera = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

  return {
    async checkPermission(name) {
      if (name === 'camera') return convertStatus(await check(camera));
      return convertStatus((await checkNotifications()).status);
    },
    async requestPermission(name) {
      if (name === 'camera') return convertStatus(await request(camera));
      return convertStatus((await requestNotifications(['alert', 'sound'])).status);
    },
    openSettings: () => openSettings('application'),
  };
}
