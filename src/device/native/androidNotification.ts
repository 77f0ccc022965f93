import type { NotificationAndroid } from '@notifee/react-native';

export const ANDROID_NOTIFICATION_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: '#0B4F4A',
  // Without a press action, a press does not open the app.
  pressAction: { id: 'default', launchActivity: 'default' },
};
