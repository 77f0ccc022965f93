import { findDecimalCount, roundValue } from '../../decimals.js';
import type { LimitViolation } from '../systems/status.js';

function countDecimals(value: number): number {
  return findDecimalCount(0, decimalCount => roundValue(value, decimalCount) === value);
}

/**
 * Returns text such as "pH 9.0 is above 8.5". `value` gets the fewest decimals, at least those of
 * `limitValue`, that keep the point's precision and do not round it to `limitValue`.
 */
export function describeViolation(
  point: { name: string; unit: string; decimalPlaces: number },
  value: number,
  { direction, limitValue }: LimitViolation,
): string {
  const limitDecimalCount = countDecimals(limitValue);
  const valueDecimalCount = findDecimalCount(
    Math.max(limitDecimalCount, countDecimals(roundValue(value, point.decimalPlaces))),
    decimalCount => roundValue(value, decimalCount) !== limitValue,
  );
  // Rounding first turns "-0.0" into "0.0".
  const valueText = roundValue(value, valueDecimalCount).toFixed(valueDecimalCount);
  const text = `${point.name} ${valueText} is ${direction} ${limitValue.toFixed(limitDecimalCount)}`;
  const isUnitShown = point.unit !== '' && point.unit.toLowerCase() !== point.name.toLowerCase();
  return isUnitShown ? `${text} ${point.unit}` : text;
}
