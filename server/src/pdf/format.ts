import { findDecimalCount, roundValue } from '../decimals.js';
import type { Limits } from '../modules/systems/schemas.js';
import { getPointStatus } from '../modules/systems/status.js';

export function formatDateTime(timestamp: string | Date, timeZone: string): string {
  return new Date(timestamp).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
}

/** Formats an ISO date that has no time of day. */
export function formatDate(date: string): string {
  return new Date(date).toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
}

/** Adds decimal places until `isAccurate` accepts the rounded value. */
export function formatDecimal(
  value: number,
  decimalPlaces: number,
  isAccurate: (roundedValue: number) => boolean,
): string {
  const decimalCount = findDecimalCount(decimalPlaces, count =>
    isAccurate(roundValue(value, count)),
  );
  return roundValue(value, decimalCount).toFixed(decimalCount);
}

export function formatExactValue(value: number, decimalPlaces: number): string {
  return formatDecimal(value, decimalPlaces, roundedValue => roundedValue === value);
}

/** Rounding never hides that a limit is crossed. */
export function formatSensorValue(
  value: number,
  point: Limits & { decimalPlaces: number },
): string {
  const status = getPointStatus(value, point);
  return formatDecimal(
    value,
    point.decimalPlaces,
    roundedValue => getPointStatus(roundedValue, point) === status,
  );
}
