import { listLatestValues, previewMeasurements, selectKeyMeasurements } from './measurementPreview';

const createPoint = (id, fields) => ({
  id,
  name: id,
  latestReading: { value: 7.2 },
  status: 'ok',
  ...fields,
});

it('has no latest value for a stale point or one without readings', () => {
  const points = [
    createPoint('live'),
    createPoint('stale', { isStale: true }),
    createPoint('new', { latestReading: null }),
  ];

  expect(listLatestValues(points)).toEqual([{ pointId: 'live', value: 7.2, status: 'ok' }]);
});

it('does not substitute a stored reading for an unknown value', () => {
  expect(previewMeasurements([createPoint('ph')], [], {})).toMatchObject([
    { asFound: null, asLeft: null },
  ]);
});

it('keeps the reference of an archived point', () => {
  const references = [{ pointId: 'archived', reference: { value: 1 } }];

  expect(previewMeasurements([createPoint('ph')], references, {})).toMatchObject([
    { pointId: 'ph', reference: null },
    ...references,
  ]);
});

it('selects the alarm point, references and abnormal values, in their own order', () => {
  const measurements = [
    { pointId: 'normal', asFound: { status: 'ok' } },
    { pointId: 'abnormal', asFound: { status: 'warning' } },
    { pointId: 'measured', reference: {} },
    { pointId: 'alarm' },
  ];

  expect(selectKeyMeasurements(measurements, 'alarm', 3)).toEqual(measurements.slice(1));
});
