import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification, Notifications } from '../notifications';
import { ANDROID_NOTIFICATION_DEFAULTS } from './androidNotification';
import { decodeTarget, encodeTarget } from './notificationData';
import { listenForPresses } from './notificationPresses';

const CHANNELS = {
  alarms: { name: 'System alarms', importance: AndroidImportance.HIGH },
  reports: { name: 'Reports', importance: AndroidImportance.DEFAULT },
};

/** Notifee parses Android titles and bodies as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function buildAndroidContent({ channel, title, body, isSilent }: LocalNotification): Notification {
  const text = escapeHtml(body);
  return {
    title: escapeHtml(title),
    body: text,
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: channel,
      importance: CHANNELS[channel].importance,
      showTimestamp: true,
      ...(text && { style: { type: AndroidStyle.BIGTEXT, text } }),
      // The channel decides on sound, except in a group where only the summary may alert.
      ...(isSilent && { groupId: 'silent', groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY }),
    },
  };
}

function buildIosContent({ channel, title, body, isSilent }: LocalNotification): Notification {
  return {
    title,
    body,
    ios: {
      threadId: channel,
      interruptionLevel: isSilent ? 'passive' : 'active',
      foregroundPresentationOptions: { banner: !isSilent, sound: !isSilent, list: true },
      ...(!isSilent && { sound: 'default' }),
    },
  };
}

async function displayNotification(notification: LocalNotification): Promise<void> {
  // Without permission iOS can reject the call, whereas Android ignores it.
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return;

  const { id, channel } = notification;
  const buildContent = Platform.OS === 'android' ? buildAndroidContent : buildIosContent;
  await notifee.createChannel({ id: channel, ...CHANNELS[channel], sound: 'default' });
  await notifee.displayNotification({
    id,
    data: encodeTarget(notification),
    ...buildContent(notification),
  });
}

export function createNotifications(): Notifications {
  const presses = listenForPresses();
  return {
    displayNotification,
    async listDisplayedIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ id, notification }) =>
        id && decodeTarget(notification) ? [id] : [],
      );
    },
    cancelNotification: id => notifee.cancelDisplayedNotification(id),
    async cancelAllNotifications() {
      // Android exempts the notification of a running foreground service.
      await notifee.cancelDisplayedNotifications();
      await presses.discardPendingPress();
    },
    subscribeToPresses: presses.subscribe,
  };
}
