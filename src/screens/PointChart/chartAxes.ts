import dayjs from 'dayjs';
import type { Limits } from '../../networking/generated/api';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { formatMeasurement } from '../../utils/numberFormat';
import { formatTimeOfDay, formatWeekday } from '../../utils/timeFormat';

const DOMAIN_PADDING_RATIO = 0.14;
/** A limit further from the data than this many data spans would flatten the line. */
const MAX_LIMIT_DISTANCE_RATIO = 8;
const MAX_VALUE_TICK_COUNT = 7;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export type Interval = readonly [start: number, end: number];

interface Tick {
  value: number;
  label: string;
}

/** Covers the data, the nearest limit and any other limit close to the data. */
export function getValueDomain([minimum, maximum]: Interval, limits: Limits): Interval {
  const getDistance = (limit: number) => Math.max(minimum - limit, limit - maximum, 0);
  const limitValues = [limits.alarmLow, limits.warnLow, limits.warnHigh, limits.alarmHigh].filter(
    limit => limit !== null,
  );
  const maxDistance = Math.max(
    (maximum - minimum) * MAX_LIMIT_DISTANCE_RATIO,
    Math.min(...limitValues.map(getDistance)),
  );
  const visibleLimits = limitValues.filter(limit => getDistance(limit) <= maxDistance);

  const low = Math.min(minimum, ...visibleLimits);
  const high = Math.max(maximum, ...visibleLimits);
  // The second term gives a flat line an axis, and keeps rounding noise from filling the plot.
  const padding = Math.max(high - low, Math.abs(high) / 100) * DOMAIN_PADDING_RATIO || 1;
  return [low > 0 ? Math.max(low - padding, 0) : low - padding, high + padding];
}

function listMultiples(step: number, [start, end]: Interval): number[] {
  const firstFactor = Math.ceil(start / step);
  const length = Math.floor(end / step) - firstFactor + 1;
  return Array.from({ length }, (_, index) => (firstFactor + index) * step);
}

/** Multiples of 1, 2 or 5 times a power of ten. */
export function getValueTicks(domain: Interval): Tick[] {
  const minStep = (domain[1] - domain[0]) / MAX_VALUE_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const decimalPlaces = Math.min(Math.max(-Math.floor(Math.log10(step)), 0), 8);
  return listMultiples(step, domain).map(value => ({
    value,
    label: formatMeasurement(value, { decimalPlaces }),
  }));
}

/** Round local times. Every UTC offset is a multiple of 15 minutes, also across a clock change. */
export function getTimeTicks(domain: Interval): Tick[] {
  const durationMs = domain[1] - domain[0];
  const quarterHours = listMultiples(QUARTER_HOUR_MS, domain);
  if (durationMs < 2 * HOUR_MS) {
    return quarterHours.map(value => ({ value, label: formatTimeOfDay(value) }));
  }
  const stepHours = durationMs < 2 * DAY_MS ? 6 : 24;
  return quarterHours.flatMap(value => {
    const time = dayjs(value);
    if (time.minute() !== 0 || time.hour() % stepHours !== 0) {
      return [];
    }
    return { value, label: time.hour() === 0 ? formatWeekday(value) : formatTimeOfDay(value) };
  });
}
