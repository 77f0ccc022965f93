import type { Notifications } from '../../src/device/notifications';
import type { Launch } from './launch';

export function createFakeNotifications(launch: Launch): Notifications {
  const { phone, createNativeCall, watchState } = launch;
  return {
    displayNotification: createNativeCall(notification => {
      const { permissions, notifications } = phone.getState();
      // Without the permission, the OS drops the notification and reports no error.
      if (permissions.notifications !== 'granted') return;
      const others = notifications.filter(({ id }) => id !== notification.id);
      phone.setState({ notifications: [...others, notification] });
      phone.notificationLog.push(notification);
    }),
    listDisplayedIds: createNativeCall(() => phone.getState().notifications.map(({ id }) => id)),
    cancelNotification: createNativeCall(phone.dismissNotification),
    cancelAllNotifications: createNativeCall(() => phone.setState({ notifications: [] })),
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
