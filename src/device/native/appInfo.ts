import { Platform } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import type { AppInfo } from '../appInfo';

export function getAppInfo(): AppInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    version: getVersion(),
    buildNumber: getBuildNumber(),
  };
}
