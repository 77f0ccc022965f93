import type * as Schema from '../../src/networking/generated/api';
import { MINUTE_MS } from '../../src/utils/durations';
import { computeValue } from '../demo/curves';
import { DEMO_POINTS } from '../demo/systems';
import { formatTimestamp } from '../demo/time';
import { classifyValue } from './status';

type Point = Schema.MeasuringPoint;
type Report = Schema.Report;
type PointFormat = Schema.Limits & Pick<Point, 'unit' | 'decimalPlaces'>;

export interface SensorData {
  points: Point[];
  seedTimeMs: number;
}

const MAX_READING_AGE_MS = 15 * MINUTE_MS;

export function pickPointFormat(point: PointFormat): PointFormat {
  const { unit, decimalPlaces, alarmLow, warnLow, warnHigh, alarmHigh } = point;
  return { unit, decimalPlaces, alarmLow, warnLow, warnHigh, alarmHigh };
}

/** Only the latest reading is stored; an earlier one is computed from the point's demo curve. */
function findReading(data: SensorData, point: Point, timeMs: number): Schema.Reading | null {
  if (!point.latestReading) return null;
  const ageMs = timeMs - Date.parse(point.latestReading.ts);
  if (ageMs >= 0) return ageMs <= MAX_READING_AGE_MS ? point.latestReading : null;
  const demoPoint = DEMO_POINTS.find(({ id }) => id === point.id);
  if (!demoPoint) return null;
  return { ts: formatTimestamp(timeMs), value: computeValue(demoPoint, timeMs, data.seedTimeMs) };
}

export function findSensorValue(
  data: SensorData,
  point: Point,
  timestamp: string,
): Schema.SensorValue | null {
  const reading = findReading(data, point, Date.parse(timestamp));
  return reading && { ...reading, status: classifyValue(point, reading.value) };
}

/** One measurement for each point of the report's system, with the fields of `getChanges`. */
function mapMeasurements(
  data: SensorData,
  report: Report,
  getChanges: (point: Point) => Partial<Schema.Measurement>,
): Schema.Measurement[] {
  return data.points
    .filter(point => point.systemId === report.systemId)
    .map(point => ({
      ...pickPointFormat(point),
      pointId: point.id,
      pointName: point.name,
      asFound: null,
      asLeft: null,
      reference: report.measurements.find(({ pointId }) => pointId === point.id)?.reference ?? null,
      ...getChanges(point),
    }));
}

export function setReference(
  data: SensorData,
  report: Report,
  pointId: string,
  input: Schema.ReferenceInput | null,
): void {
  report.measurements = mapMeasurements(data, report, point => {
    if (point.id !== pointId) return {};
    if (!input) return { reference: null };
    const sensorValue = findSensorValue(data, point, input.measuredAt)?.value ?? null;
    return { reference: { ...input, sensorValue } };
  }).filter(measurement => measurement.reference !== null);
}

export function freezeMeasurements(
  data: SensorData,
  report: Report,
  arrivedAt: string,
  finishedAt: string,
): void {
  report.arrivedAt = arrivedAt;
  report.finishedAt = finishedAt;
  report.measurements = mapMeasurements(data, report, point => ({
    asFound: findSensorValue(data, point, arrivedAt),
    asLeft: findSensorValue(data, point, finishedAt),
  }));
}
