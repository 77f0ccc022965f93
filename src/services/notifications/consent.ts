import type { Services } from '../services';

/** Asks for the OS permission if needed. Resolves with whether notifications are now on. */
export async function enableNotifications({ device, preferences }: Services): Promise<boolean> {
  const isGranted = (await device.permissions.requestPermission('notifications')) === 'granted';
  preferences.setState({ areNotificationsEnabled: isGranted, hasAnsweredNotificationOffer: true });
  return isGranted;
}
