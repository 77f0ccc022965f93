import type { Content } from 'pdfmake';
import {
  createCaption,
  createNote,
  createSection,
  createTable,
  createText,
} from '../../../pdf/elements.js';
import { formatDateTime, formatExactValue, formatSensorValue } from '../../../pdf/format.js';
import { COLORS } from '../../../pdf/theme.js';
import type { Measurement, SensorValue } from '../../measurements/schemas.js';

const STATUS_LABELS = { ok: 'OK', warning: 'Warning', alarm: 'Alarm' };
const NOTE =
  'As found is the sensor’s last reading before arrival, and as left its last reading before the work was finished. ' +
  'A dash means that it sent no reading in the 15 minutes before.';
const DEVIATION_NOTE =
  'Deviation is the handheld value minus the sensor’s reading at the same time.';

function createPointCell({ pointName, decimalPlaces, alarmLow, alarmHigh }: Measurement): Content {
  const limits = Object.entries({ below: alarmLow, above: alarmHigh }).flatMap(
    ([direction, limit]) =>
      limit === null ? [] : `${direction} ${formatExactValue(limit, decimalPlaces)}`,
  );
  return [
    { text: pointName, bold: true },
    createCaption(limits.length > 0 ? `Alarm ${limits.join(', ')}` : 'No alarm limits'),
  ];
}

function createSensorCell(sensorValue: SensorValue | null, measurement: Measurement): Content {
  if (!sensorValue) return createText(null);
  const { value, status } = sensorValue;
  return [
    { text: `${formatSensorValue(value, measurement)} ${measurement.unit}` },
    { ...createCaption(STATUS_LABELS[status]), bold: true, color: COLORS[status] },
  ];
}

function createReferenceCells(measurement: Measurement, timeZone: string): Content[] {
  const { reference, decimalPlaces, unit } = measurement;
  if (!reference) return [createText(null), createText(null)];
  const { value, measuredAt, sensorValue } = reference;
  const valueText = formatExactValue(value, decimalPlaces);
  const valueCell = [
    { text: `${valueText} ${unit}` },
    createCaption(formatDateTime(measuredAt, timeZone)),
  ];
  if (sensorValue === null) return [valueCell, createText(null)];

  const fractionDigitCount = valueText.split('.')[1]?.length ?? 0;
  const deviation = Number((value - sensorValue).toFixed(fractionDigitCount));
  const deviationCell = [
    { text: `${deviation > 0 ? '+' : ''}${deviation.toFixed(fractionDigitCount)} ${unit}` },
    createCaption(`Sensor ${formatSensorValue(sensorValue, measurement)}`),
  ];
  return [valueCell, deviationCell];
}

export function createMeasurementSection(measurements: Measurement[], timeZone: string): Content[] {
  if (measurements.length === 0) return [];
  const hasReference = measurements.some(measurement => measurement.reference !== null);
  const columns: Record<string, number> = hasReference
    ? { Point: 0.3, 'As found': 0.17, 'As left': 0.17, Handheld: 0.2, Deviation: 0.16 }
    : { Point: 0.5, 'As found': 0.25, 'As left': 0.25 };
  const rows = measurements.map(measurement => [
    createPointCell(measurement),
    createSensorCell(measurement.asFound, measurement),
    createSensorCell(measurement.asLeft, measurement),
    ...(hasReference ? createReferenceCells(measurement, timeZone) : []),
  ]);
  return createSection(
    'Measurements',
    createTable(columns, rows),
    createNote(hasReference ? `${NOTE} ${DEVIATION_NOTE}` : NOTE),
  );
}
