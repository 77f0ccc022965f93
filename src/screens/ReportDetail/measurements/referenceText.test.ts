import { describeReference } from './referenceText';

it.each([
  [7.25, 7.2, false, 'Handheld 7.25 · 0.05 above the sensor at that time'],
  [7, 7.2, false, 'Handheld 7.0 · 0.2 below the sensor at that time'],
  [7.2, 7.204, false, 'Handheld 7.2 · matches the sensor at that time'],
  [7.2, null, true, 'Handheld 7.2 · compared once sent'],
  [7.2, null, false, 'Handheld 7.2 · no sensor reading at that time'],
])(
  'describes %d against the sensor value %p (unsent: %p)',
  (value, sensorValue, isUnsent, expected) => {
    const measurement = {
      pointName: 'pH',
      unit: 'pH',
      decimalPlaces: 1,
      reference: { value, sensorValue },
    };

    expect(describeReference(measurement, isUnsent)).toBe(expected);
  },
);
