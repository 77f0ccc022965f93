import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../durations.js';
import type { Limits } from '../systems/schemas.js';
import { findAlarmViolation, type LimitViolation } from '../systems/status.js';

const RECOVERY_DURATION_MS = 5 * MINUTE_MS;
const MAX_READING_GAP_MS = HOUR_MS;

export interface TimedValue {
  ts: Date;
  value: number;
}

interface AlarmState extends LimitViolation {
  id: string;
  systemId: string;
  pointId: string;
  extremeValue: number;
  startedAt: Date;
  recoveryStartedAt: Date | null;
  endedAt: Date | null;
}

export interface MonitoredPoint {
  id: string;
  systemId: string;
  limits: Limits;
  latestReading: TimedValue | null;
  activeAlarm: AlarmState | null;
}

export type CloseReason = 'recovered' | 'replaced' | 'limits_changed' | 'archived';

/** The new state of one alarm. An evaluation can both open and close it. */
export interface AlarmChange {
  alarm: AlarmState;
  openingValue?: number;
  closeReason?: CloseReason;
}

function openAlarm(
  point: MonitoredPoint,
  violation: LimitViolation,
  { ts, value }: TimedValue,
): AlarmChange {
  const alarm = {
    ...violation,
    id: randomUUID(),
    systemId: point.systemId,
    pointId: point.id,
    extremeValue: value,
    startedAt: ts,
    recoveryStartedAt: null,
    endedAt: null,
  };
  return { alarm, openingValue: value };
}

/** `time` can precede `startedAt` when one is from a gateway's clock and one from the server's. */
export function closeAlarm(alarm: AlarmState, closeReason: CloseReason, time: Date): AlarmChange {
  return {
    alarm: { ...alarm, endedAt: time < alarm.startedAt ? alarm.startedAt : time },
    closeReason,
  };
}

function applyReading(
  alarm: AlarmState,
  { ts, value }: TimedValue,
  violation: LimitViolation | null,
  gapMs: number,
): AlarmChange {
  if (!violation) {
    const recoveryStartedAt = alarm.recoveryStartedAt ?? ts;
    return ts.getTime() - recoveryStartedAt.getTime() >= RECOVERY_DURATION_MS
      ? closeAlarm(alarm, 'recovered', ts)
      : { alarm: { ...alarm, recoveryStartedAt } };
  }
  if (violation.direction !== alarm.direction || gapMs > MAX_READING_GAP_MS) {
    return closeAlarm(alarm, 'replaced', ts);
  }
  const selectExtreme = alarm.direction === 'above' ? Math.max : Math.min;
  return {
    alarm: {
      ...alarm,
      extremeValue: selectExtreme(alarm.extremeValue, value),
      recoveryStartedAt: null,
    },
  };
}

/** `newReadings` must be in `ts` order and newer than the point's latest reading. */
export function evaluateReadings(point: MonitoredPoint, newReadings: TimedValue[]): AlarmChange[] {
  if (newReadings.length === 0) return [];
  const changes: AlarmChange[] = point.activeAlarm ? [{ alarm: point.activeAlarm }] : [];
  let activeChange = changes[0];
  let previousReading = point.latestReading;
  for (const reading of newReadings) {
    const violation = findAlarmViolation(reading.value, point.limits);
    if (activeChange) {
      const gapMs = reading.ts.getTime() - (previousReading ?? reading).ts.getTime();
      Object.assign(activeChange, applyReading(activeChange.alarm, reading, violation, gapMs));
      if (activeChange.closeReason) activeChange = undefined;
    }
    if (violation && !activeChange) {
      activeChange = openAlarm(point, violation, reading);
      changes.push(activeChange);
    }
    previousReading = reading;
  }
  return changes;
}

/** Evaluates the latest reading under the point's current limits, without a recovery period. */
export function evaluateLimits(point: MonitoredPoint, now: Date): AlarmChange[] {
  const { activeAlarm, latestReading } = point;
  if (!latestReading) return [];
  const violation = findAlarmViolation(latestReading.value, point.limits);
  if (!violation) {
    if (!activeAlarm) return [];
    const limitValue =
      activeAlarm.direction === 'above' ? point.limits.alarmHigh : point.limits.alarmLow;
    return limitValue === activeAlarm.limitValue
      ? []
      : [closeAlarm(activeAlarm, 'limits_changed', now)];
  }
  if (activeAlarm?.direction === violation.direction)
    return [{ alarm: { ...activeAlarm, ...violation } }];
  const openingChange = openAlarm(point, violation, { ts: now, value: latestReading.value });
  return activeAlarm ? [closeAlarm(activeAlarm, 'replaced', now), openingChange] : [openingChange];
}
