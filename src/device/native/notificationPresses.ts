import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import type { NotificationTarget } from '../notifications';
import { decodeTarget, getDisplayKey } from './notificationData';

/** Must run while the bundle loads: Android delivers a background press without mounting the UI. */
export function listenForPresses() {
  const listeners = new Set<(target: NotificationTarget) => void>();
  const pressedKeys = new Set<string>();
  let pendingTarget: NotificationTarget | null = null;

  function emitTarget(target: NotificationTarget): void {
    pendingTarget = listeners.size === 0 ? target : null;
    listeners.forEach(listener => listener(target));
  }

  // One press can arrive both as an event and, repeatedly, from `getInitialNotification`.
  function handlePress(notification: Notification): void {
    const target = decodeTarget(notification);
    const displayKey = getDisplayKey(notification);
    if (!target || pressedKeys.has(displayKey)) return;
    pressedKeys.add(displayKey);
    emitTarget(target);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  async function handleInitialPress(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial) handlePress(initial.notification);
  }

  return {
    subscribe: (onPress: (target: NotificationTarget) => void) => {
      listeners.add(onPress);
      if (pendingTarget) emitTarget(pendingTarget);
      void handleInitialPress();
      return () => listeners.delete(onPress);
    },
    discardPendingPress: async () => {
      await handleInitialPress();
      pendingTarget = null;
    },
  };
}
