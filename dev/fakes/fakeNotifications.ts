import type { Notifications } from '../../src/device/notifications';
import type { Launch } from './launch';

const ANDROID_NOTIFICATION_LIMIT = 24;

export function createFakeNotifications(launch: Launch): Notifications {
  const { phone, createNativeCall, watchState } = launch;
  return {
    displayNotification: createNativeCall(notification => {
      const { permissions, notifications, platform } = phone.getState();
      const others = notifications.filter(({ id }) => id !== notification.id);
      const isOverLimit = platform === 'android' && others.length >= ANDROID_NOTIFICATION_LIMIT;
      // In both cases the OS drops the notification and reports no error.
      if (permissions.notifications !== 'granted' || isOverLimit) return;
      phone.setState({ notifications: [...others, notification] });
      phone.notificationLog.push(notification);
    }),
    listDisplayedIds: createNativeCall(() => phone.getState().notifications.map(({ id }) => id)),
    cancelNotification: createNativeCall(phone.dismissNotification),
    cancelAllNotifications: createNativeCall(() =>
      phone.setState({ notifications: [], pendingPress: null }),
    ),
    subscribeToPresses: onPress => {
      let isSubscribed = true;
      function deliverPress(): void {
        const { pendingPress } = phone.getState();
        if (!isSubscribed || launch.signal.aborted || pendingPress === null) return;
        phone.setState({ pendingPress: null });
        onPress(pendingPress);
      }
      void Promise.resolve().then(deliverPress);
      const unsubscribe = watchState(state => state.pendingPress, deliverPress);
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}
