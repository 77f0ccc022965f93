import type { LocalNotification } from '../../device/notifications';
import { listEnabledCategories } from '../preferences';
import type { SessionContext } from '../session/sessionContext';

type AlarmNotice = Pick<LocalNotification, 'id' | 'title' | 'body'>;

export const SERVER_UNREACHABLE_NOTICE: AlarmNotice = {
  id: 'server-unreachable',
  title: 'Alarms are not arriving',
  body: 'Doseline cannot reach the server. It will catch up when the connection is back.',
};

export const SESSION_EXPIRED_NOTICE: AlarmNotice = {
  id: 'session-expired',
  title: 'Alarms are not arriving',
  body: 'Your session has ended. Sign in again to receive them.',
};

/** Displays a notification that no single event causes. Resolves with false if alarms are off. */
export async function displayAlarmNotice(
  { device, preferences }: SessionContext,
  notice: AlarmNotice,
): Promise<boolean> {
  if (!listEnabledCategories(preferences.getState()).includes('alarms')) return false;
  const isSilent = (await device.notifications.listDisplayedIds()).includes(notice.id);
  await device.notifications.displayNotification({ ...notice, channel: 'alarms', isSilent });
  return true;
}
