import { HOUR_MS } from '../../utils/durations';
import { getPointDisplay, sortPointsWorstFirst } from './pointDisplay';

const READING = { ts: '2027-01-08T09:00:00Z', value: 910 };
const POINT = {
  name: 'Redox',
  unit: 'mV',
  decimalPlaces: 0,
  latestReading: READING,
  status: 'alarm',
  isStale: false,
};
const CONTEXT = { isOutdated: false, nowMs: Date.parse(READING.ts) + 3 * HOUR_MS };

it('speaks the name, value, unit and status', () => {
  expect(getPointDisplay(POINT, CONTEXT).accessibleName).toBe('Redox, 910\u00A0mV, Alarm');
});

it('grays a point that has been silent for 3 h and shows its age', () => {
  expect(getPointDisplay({ ...POINT, isStale: true }, CONTEXT)).toMatchObject({
    tone: 'neutral',
    note: 'Seen 3 h ago',
  });
});

it('grays an outdated value and keeps its last status', () => {
  expect(getPointDisplay(POINT, { ...CONTEXT, isOutdated: true })).toMatchObject({
    tone: 'neutral',
    status: 'alarm',
  });
});

it('shows a dash for a point without readings', () => {
  expect(getPointDisplay({ ...POINT, latestReading: null, status: null }, CONTEXT).valueText).toBe(
    '–',
  );
});

it("omits a unit that repeats the point's name", () => {
  expect(getPointDisplay({ ...POINT, name: 'pH', unit: 'pH' }, CONTEXT).unit).toBe('');
});

it('gives a tile identical props for a newer reading of the same value', () => {
  const newerPoint = { ...POINT, latestReading: { ...READING, ts: '2027-01-08T09:00:10Z' } };
  const props = getPointDisplay(POINT, CONTEXT);

  const newerProps = getPointDisplay(newerPoint, { ...CONTEXT, nowMs: CONTEXT.nowMs + 10_000 });

  expect(Object.keys(props).filter(key => props[key] !== newerProps[key])).toEqual([]);
});

it('sorts points worst first and keeps the order of equal ones', () => {
  const points = [null, 'ok', 'warning', 'ok', 'alarm'].map((status, id) => ({ id, status }));

  expect(sortPointsWorstFirst(points).map(point => point.id)).toEqual([4, 2, 1, 3, 0]);
});

it('sorts a stale point between the warnings and the points that are ok', () => {
  const points = [{ status: 'ok' }, { status: 'ok', isStale: true }, { status: 'warning' }];

  expect(sortPointsWorstFirst(points)).toEqual([points[2], points[1], points[0]]);
});
