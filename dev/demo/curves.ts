import { HOUR_MS } from '../../src/utils/durations';
import type { Curve, DemoPoint } from './systems/definition';
import { formatTimestamp } from './time';

const DAILY_PEAK_HOUR_UTC = 15;
const SAWTOOTH_RECOVERY_HOURS = 0.25;

function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** A deterministic pseudo-random number from -1 to 1. */
function hashNumber(input: number): number {
  return (Math.abs(Math.sin(input * 12.9898) * 43_758.5453) % 2) - 1;
}

/** Continuous value noise from -1 to 1. */
function computeNoise(position: number): number {
  const index = Math.floor(position);
  return interpolateLinearly(hashNumber(index), hashNumber(index + 1), position - index);
}

function computeSawtooth(hours: number, periodHours: number): number {
  const phaseHours = hours % periodHours;
  const fallHours = periodHours - SAWTOOTH_RECOVERY_HOURS;
  return phaseHours < fallHours
    ? interpolateLinearly(1, -1, phaseHours / fallHours)
    : interpolateLinearly(-1, 1, (phaseHours - fallHours) / SAWTOOTH_RECOVERY_HOURS);
}

function computeLevel({ level, keyframes = [] }: Curve, hoursAgo: number): number {
  const nextIndex = keyframes.findIndex(([keyframeHoursAgo]) => keyframeHoursAgo < hoursAgo);
  const next = keyframes[nextIndex];
  const previous = keyframes[nextIndex - 1];
  if (!next) return level;
  if (!previous) return next[1];
  return interpolateLinearly(
    previous[1],
    next[1],
    (previous[0] - hoursAgo) / (previous[0] - next[0]),
  );
}

/**
 * The value of `point` at `timeMs`. Keyframes apply only before `seedTimeMs`, so from then on the
 * point keeps its designed status on any date.
 */
export function computeValue(point: DemoPoint, timeMs: number, seedTimeMs = timeMs): number {
  const { level, noise, dailyCycle = 0, sawtooth } = point.curve;
  const hours = timeMs / HOUR_MS;
  // The offset keeps the noise and the refills of different points out of phase.
  const shiftedHours = hours + 1000 * hashNumber(level + point.name.length);
  // At most 1, so that a value stays within the amplitudes of its curve.
  const dailyScale = 0.7 + 0.3 * computeNoise(shiftedHours / 5);
  const sawtoothHours = shiftedHours + 3 * computeNoise(shiftedHours / 9);
  const value =
    computeLevel(point.curve, (seedTimeMs - timeMs) / HOUR_MS) +
    dailyCycle * dailyScale * Math.cos(((hours - DAILY_PEAK_HOUR_UTC) / 24) * 2 * Math.PI) +
    (sawtooth ? sawtooth[0] * computeSawtooth(sawtoothHours, sawtooth[1]) : 0) +
    noise * (0.6 * computeNoise(shiftedHours / 2) + 0.4 * computeNoise(shiftedHours * 40));
  return Number(value.toFixed(point.decimalPlaces));
}

export function computeReading(point: DemoPoint, timeMs: number, seedTimeMs?: number) {
  return {
    pointId: point.id,
    ts: formatTimestamp(timeMs),
    value: computeValue(point, timeMs, seedTimeMs),
  };
}
