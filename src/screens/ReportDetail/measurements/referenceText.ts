import { getDisplayUnit } from '../../../components/points/pointDisplay';
import type { Measurement } from '../../../networking/generated/api';
import { appendUnit, formatMeasurement, formatNumber } from '../../../utils/numberFormat';

const MAX_DECIMAL_PLACES = 6;

/** A handheld meter can be more precise than the sensor, and its digits are all kept. */
function getDecimalPlaces(value: number, { decimalPlaces }: Measurement): number {
  const [, fraction = ''] = value.toFixed(MAX_DECIMAL_PLACES).replace(/0+$/, '').split('.');
  return Math.max(decimalPlaces, fraction.length);
}

export function formatReference(value: number, measurement: Measurement): string {
  const valueText = formatMeasurement(value, {
    decimalPlaces: getDecimalPlaces(value, measurement),
  });
  return appendUnit(valueText, getDisplayUnit(measurement.pointName, measurement.unit));
}

/**
 * "Handheld 7.25 · 0.05 above the sensor at that time".
 * `isUnsent`: the server has yet to look the sensor up.
 */
export function describeReference(measurement: Measurement, isUnsent: boolean): string | null {
  if (!measurement.reference) return null;
  const { value, sensorValue } = measurement.reference;
  const prefix = `Handheld ${formatReference(value, measurement)} ·`;
  if (sensorValue === null) {
    return `${prefix} ${isUnsent ? 'compared once sent' : 'no sensor reading at that time'}`;
  }
  const decimalPlaces = getDecimalPlaces(value, measurement);
  const deviation = Number((value - sensorValue).toFixed(decimalPlaces));
  if (deviation === 0) return `${prefix} matches the sensor at that time`;
  const direction = deviation > 0 ? 'above' : 'below';
  const deviationText = formatNumber(Math.abs(deviation), decimalPlaces);
  return `${prefix} ${deviationText} ${direction} the sensor at that time`;
}
