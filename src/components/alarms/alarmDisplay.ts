import type { Alarm } from '../../networking/generated/api';
import type { LocalAlarm } from '../../services/outbox/overlay';
import { appendUnit, formatLimit, formatMeasurement } from '../../utils/numberFormat';
import { formatDateTime, formatDuration } from '../../utils/timeFormat';
import { getDisplayUnit } from '../points/pointDisplay';

/** "above 8.5", "below 0.3 mg/L". */
export function describeAlarmLimit({ direction, limitValue, pointName, unit }: Alarm): string {
  return `${direction} ${appendUnit(formatLimit(limitValue), getDisplayUnit(pointName, unit))}`;
}

/** "Since 09:24 · 17 min" while active, otherwise "29 Dec, 14:02 · lasted 6 min". */
export function describeAlarmPeriod({ startedAt, endedAt }: Alarm, nowMs: number): string {
  const startText = formatDateTime(startedAt, nowMs);
  const durationText = formatDuration(
    (endedAt ? Date.parse(endedAt) : nowMs) - Date.parse(startedAt),
  );
  return endedAt
    ? `${startText} · lasted ${durationText.replace(/ /g, '\u00A0')}`
    : `Since ${startText} · ${durationText}`;
}

/** "high 8.62", "low 6.41". */
function describeAlarmExtreme({
  direction,
  extremeValue,
  limitValue,
  decimalPlaces,
}: Alarm): string {
  return direction === 'above'
    ? `high\u00A0${formatMeasurement(extremeValue, { decimalPlaces, alarmHigh: limitValue })}`
    : `low\u00A0${formatMeasurement(extremeValue, { decimalPlaces, alarmLow: limitValue })}`;
}

export function getAlarmTitle(alarm: Alarm, hasPointName: boolean): string {
  const limitText = describeAlarmLimit(alarm);
  return hasPointName
    ? `${alarm.pointName} ${limitText}`
    : limitText.charAt(0).toUpperCase() + limitText.slice(1);
}

/** The period and extreme value, and on a second line who acknowledged the alarm and when. */
export function describeAlarmDetails(alarm: LocalAlarm, nowMs: number): string {
  const summary = `${describeAlarmPeriod(alarm, nowMs)} · ${describeAlarmExtreme(alarm)}`;
  if (alarm.acknowledgedAt === null) {
    return summary;
  }
  const timeText = alarm.isAcknowledgementQueued
    ? 'not sent yet'
    : formatDateTime(alarm.acknowledgedAt, nowMs);
  return `${summary}\nAcknowledged by ${alarm.acknowledgedBy}, ${timeText}`;
}
