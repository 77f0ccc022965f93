export interface AppInfo {
  platform: 'android' | 'ios';
  version: string;
  buildNumber: string;
}
