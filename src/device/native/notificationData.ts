import type { Notification } from '@notifee/react-native';
import type { NotificationTarget } from '../notifications';

/** Notifee throws on an `undefined` value in `data`. */
export function encodeTarget(target: NotificationTarget): Notification['data'] {
  const { channel, systemId, reportId } = target;
  return {
    channel,
    ...(systemId && { systemId }),
    ...(reportId && { reportId }),
    displayedAt: new Date().toISOString(),
  };
}

/** `null` for the foreground service's notification and for Android's own group summaries. */
export function decodeTarget({ data }: Notification): NotificationTarget | null {
  const { channel, systemId, reportId } = data ?? {};
  if (channel !== 'alarms' && channel !== 'reports') return null;
  return {
    channel,
    ...(typeof systemId === 'string' && { systemId }),
    ...(typeof reportId === 'string' && { reportId }),
  };
}

/** Distinguishes a notification from an earlier one that had the same id. */
export function getDisplayKey({ id, data }: Notification): string {
  return JSON.stringify([id, data?.displayedAt]);
}
