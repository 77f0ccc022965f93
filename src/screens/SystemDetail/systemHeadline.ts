import { describeAlarmLimit, describeAlarmPeriod } from '../../components/alarms/alarmDisplay';
import { getDisplayUnit } from '../../components/points/pointDisplay';
import { STATUS_APPEARANCE } from '../../components/statusAppearance';
import { describeLastSeen, describeStalePoints } from '../../components/systems/systemText';
import type { Alarm, MeasuringPoint, SystemSummary } from '../../networking/generated/api';
import { appendUnit, formatCount, formatLimit, formatMeasurement } from '../../utils/numberFormat';
import { formatDateTime } from '../../utils/timeFormat';

interface SystemHeadline {
  title: string;
  detail: string;
  /** The point whose chart explains the headline. */
  pointId?: string;
}

interface HeadlineInput {
  system: SystemSummary;
  isOutdated: boolean;
  /** Empty while their values are outdated. */
  points: readonly MeasuringPoint[];
  /** The first page of the system's alarms. */
  alarms: readonly Alarm[];
  hasMoreAlarms: boolean;
  nowMs: number;
}

/** "pH 8.62 is above 8.5", or null for a point within its limits. */
function describeViolation(point: MeasuringPoint): string | null {
  if (!point.latestReading || point.status === 'ok') {
    return null;
  }
  const { value } = point.latestReading;
  const [low, high] =
    point.status === 'alarm' ? [point.alarmLow, point.alarmHigh] : [point.warnLow, point.warnHigh];
  const [direction, limit] = low !== null && value < low ? ['below', low] : ['above', high];
  const unit = getDisplayUnit(point.name, point.unit);
  const valueText = appendUnit(formatMeasurement(value, point), unit);
  return limit === null
    ? null
    : `${point.name} ${valueText} is ${direction} ${appendUnit(formatLimit(limit), unit)}`;
}

function getAlarmHeadline({
  points,
  alarms,
  hasMoreAlarms,
  nowMs,
}: HeadlineInput): SystemHeadline | null {
  const activeAlarms = alarms.filter(alarm => alarm.endedAt === null);
  const findAlarmingPoint = ({ pointId }: Alarm) =>
    points.find(point => point.id === pointId && point.status === 'alarm');
  const alarm = activeAlarms.find(findAlarmingPoint) ?? activeAlarms[0];
  if (!alarm) {
    return null;
  }
  // An alarm stays active until its point has been within limits for 5 minutes.
  const point = findAlarmingPoint(alarm);
  const period = describeAlarmPeriod(alarm, nowMs);
  const countPrefix = hasMoreAlarms && activeAlarms.length === alarms.length ? 'at least ' : '';
  return {
    title:
      (point && describeViolation(point)) ?? `${alarm.pointName} went ${describeAlarmLimit(alarm)}`,
    detail:
      activeAlarms.length > 1
        ? `${period} · ${countPrefix}${formatCount(activeAlarms.length - 1, 'more alarm')}`
        : period,
    pointId: alarm.pointId,
  };
}

function getOfflineHeadline({ system, nowMs }: HeadlineInput): SystemHeadline | null {
  if (system.status !== 'offline') {
    return null;
  }
  return system.lastSeenAt
    ? {
        title: `No readings since ${formatDateTime(system.lastSeenAt, nowMs)}`,
        detail: 'Check its power and connection',
      }
    : { title: 'No readings yet', detail: 'Waiting for it to connect' };
}

function getViolationHeadline({ system, points, nowMs }: HeadlineInput): SystemHeadline | null {
  const point = points.find(({ status }) => status === system.status);
  const title = point && describeViolation(point);
  if (!title || !point.latestReading) {
    return null;
  }
  return {
    title,
    detail: `Measured ${formatDateTime(point.latestReading.ts, nowMs)}`,
    pointId: point.id,
  };
}

function describeStatus({ system, isOutdated }: HeadlineInput): string {
  if (system.status === 'ok') {
    return isOutdated ? 'Last known values within limits' : 'All values within limits';
  }
  return `A value ${isOutdated ? 'was' : 'is'} outside its limits`;
}

/** The most urgent fact about a system. */
export function getSystemHeadline(input: HeadlineInput): SystemHeadline {
  return (
    getAlarmHeadline(input) ??
    getOfflineHeadline(input) ??
    getViolationHeadline(input) ?? {
      title: describeStalePoints(input.system) ?? describeStatus(input),
      detail: 'See the live values',
    }
  );
}

export function describeHeaderStatus(
  system: SystemSummary,
  isOutdated: boolean,
  nowMs: number,
): string {
  const { label } = STATUS_APPEARANCE[system.status];
  return isOutdated ? `Last known: ${label}` : `${label} · ${describeLastSeen(system, nowMs)}`;
}
