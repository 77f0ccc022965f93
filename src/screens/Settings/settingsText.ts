import type { AppInfo } from '../../device/appInfo';
import type { SensorState } from '../../device/biometrics';
import type { Role } from '../../networking/generated/api';
import type { UnsentWork } from '../../services/outbox/unsentWork';
import { formatCount } from '../../utils/numberFormat';

export const ROLE_LABELS: Record<Role, string> = { technician: 'Technician', viewer: 'Viewer' };

export const SENSOR_HINTS: Record<SensorState['status'], string | undefined> = {
  available: undefined,
  notEnrolled: 'Set it up in your device settings first',
  unavailable: 'Not available on this phone',
};

export const DELIVERY_HINTS: Record<AppInfo['platform'], string> = {
  android:
    'Notifications arrive within seconds, even with Doseline closed. Open it after a phone restart.',
  ios: 'Notifications arrive within seconds while Doseline is open. When it is closed, iOS decides when to check, which can take hours. Do not rely on this phone alone for urgent alarms.',
};

/** The first letters of the first and last word. */
export function formatInitials(displayName: string): string {
  const letters = displayName.match(/(?<!\S)\p{L}\p{M}*/gu) ?? [];
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}

/** Null when everything has been sent. */
export function describeSignOutLoss({ photoCount, changeCount }: UnsentWork): string | null {
  const parts = [
    photoCount > 0 && formatCount(photoCount, 'photo'),
    changeCount > 0 && formatCount(changeCount, 'change'),
  ].filter(Boolean);
  if (parts.length === 0) return null;
  const verb = photoCount + changeCount === 1 ? 'has' : 'have';
  return `${parts.join(' and ')} ${verb} not been sent and will be lost.`;
}
