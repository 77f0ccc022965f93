import type { SystemStatus } from '../networking/generated/api';
import type { ColorName, StatusTone } from '../theme/colors';
import type { IconName } from './Icon';

interface StatusAppearance {
  label: string;
  icon: IconName;
  tone: StatusTone;
}

/** A status is always shown as an icon, a word and a color. */
export const STATUS_APPEARANCE: Record<SystemStatus, StatusAppearance> = {
  alarm: { label: 'Alarm', icon: 'bell', tone: 'alarm' },
  warning: { label: 'Warning', icon: 'triangle-exclamation', tone: 'warning' },
  offline: { label: 'Offline', icon: 'link-slash', tone: 'neutral' },
  ok: { label: 'OK', icon: 'circle-check', tone: 'ok' },
};

export const STATUSES_WORST_FIRST: readonly SystemStatus[] = ['alarm', 'warning', 'offline', 'ok'];

/** For rings, dots and bands, which carry no text. */
export const STATUS_FILL_COLORS: Record<StatusTone, ColorName> = {
  alarm: 'alarmFill',
  warning: 'warningFill',
  neutral: 'neutral',
  ok: 'primary',
};
