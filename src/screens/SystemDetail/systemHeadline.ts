import { describeAlarmLimit, describeAlarmPeriod } from '../../components/alarms/alarmDisplay';
import { getDisplayUnit, sortPointsWorstFirst } from '../../components/points/pointDisplay';
import { describeStalePoints } from '../../components/systems/systemText';
import type { Alarm, MeasuringPoint, SystemSummary } from '../../networking/generated/api';
import { appendUnit, formatCount, formatLimit, formatMeasurement } from '../../utils/numberFormat';
import { formatDateTime } from '../../utils/timeFormat';

export interface SystemHeadline {
  title: string;
  detail: string;
  /** The point whose chart explains the headline. */
  pointId?: string;
}

interface HeadlineInput {
  system: SystemSummary;
  points: readonly MeasuringPoint[];
  alarms: readonly Alarm[];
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

function getAlarmHeadline({ system, points, alarms, nowMs }: HeadlineInput): SystemHeadline | null {
  const activeAlarms = alarms.filter(alarm => alarm.endedAt === null);
  const findAlarmingPoint = ({ pointId }: Alarm) =>
    points.find(point => point.id === pointId && point.status === 'alarm');
  const alarm = activeAlarms.find(findAlarmingPoint) ?? activeAlarms[0];
  if (!alarm) {
    return null;
  }
  // An alarm stays active until its point has been within limits for 5 minutes.
  const point = system.status === 'offline' ? undefined : findAlarmingPoint(alarm);
  const period = describeAlarmPeriod(alarm, nowMs);
  return {
    title:
      (point && describeViolation(point)) ?? `${alarm.pointName} went ${describeAlarmLimit(alarm)}`,
    detail:
      activeAlarms.length > 1
        ? `${period} · ${formatCount(activeAlarms.length - 1, 'more alarm')}`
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

function getViolationHeadline({ points, nowMs }: HeadlineInput): SystemHeadline | null {
  const [point] = sortPointsWorstFirst(points);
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

/** The most urgent fact about a system. */
export function getSystemHeadline(input: HeadlineInput): SystemHeadline {
  const statusText =
    input.system.status === 'ok' ? 'All values within limits' : 'A value is outside its limits';
  return (
    getAlarmHeadline(input) ??
    getOfflineHeadline(input) ??
    getViolationHeadline(input) ?? {
      title: describeStalePoints(input.system) ?? statusText,
      detail: 'See the live values',
    }
  );
}
