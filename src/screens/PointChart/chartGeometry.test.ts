import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { findNearestSample, getChartGeometry, PLOT_HEIGHT } from './chartGeometry';

const WIDTH = 326;
const START_MS = Date.parse('2026-10-25T00:00:00Z');
const NO_LIMITS = { alarmLow: null, warnLow: null, warnHigh: null, alarmHigh: null };
const POINT = {
  ...NO_LIMITS,
  alarmLow: 6.5,
  alarmHigh: 8.5,
  decimalPlaces: 2,
  latestReading: null,
};

function createBucket(offsetMs, fields = {}) {
  const ts = new Date(START_MS + offsetMs).toISOString();
  return { ts, min: 7.2, max: 7.2, average: 7.2, readingCount: 1, ...fields };
}

function createBuckets(length, intervalMs) {
  return Array.from({ length }, (_, index) => createBucket(index * intervalMs));
}

function createGeometry(buckets, { durationMs = DAY_MS, bucketSeconds = 300, point = POINT } = {}) {
  const startTime = new Date(START_MS).toISOString();
  const endTime = new Date(START_MS + durationMs).toISOString();
  return getChartGeometry({ startTime, endTime, bucketSeconds, buckets }, point, WIDTH);
}

const countSubpaths = path => path.match(/M/g).length;
const listYCoordinates = path => [...path.matchAll(/,([\d.]+)/g)].map(match => Number(match[1]));

it('shows a single high and a single low reading of a week beyond the alarm limits', () => {
  const buckets = createBuckets(336, 30 * MINUTE_MS);
  buckets[100].max = 9.4;
  buckets[200].min = 5.1;

  const { envelopePath, bands } = createGeometry(buckets, {
    durationMs: 7 * DAY_MS,
    bucketSeconds: 1800,
  });

  const [lowLimitY, highLimitY] = bands.map(band => band.limit.y);
  const envelopeYs = listYCoordinates(envelopePath);
  expect(envelopeYs.filter(y => y > 0 && y < highLimitY)).toHaveLength(1);
  expect(envelopeYs.filter(y => y > lowLimitY && y < PLOT_HEIGHT)).toHaveLength(1);
});

it.each([5, 20, 120])('leaves a gap from 02:00 to 08:00 at a %i min sampling interval', minutes => {
  const buckets = createBuckets((24 * 60) / minutes, minutes * MINUTE_MS).filter(
    ({ ts }) => ts <= '2026-10-25T02:00:00.000Z' || ts >= '2026-10-25T08:00:00.000Z',
  );

  expect(countSubpaths(createGeometry(buckets).linePath)).toBe(2);
});

it.each([
  [HOUR_MS, 10],
  [DAY_MS, 300],
])('connects readings 20 min apart over %i ms', (durationMs, bucketSeconds) => {
  const buckets = createBuckets(durationMs / (20 * MINUTE_MS), 20 * MINUTE_MS);

  expect(countSubpaths(createGeometry(buckets, { durationMs, bucketSeconds }).linePath)).toBe(1);
});

it('does not connect the only two readings when they are 6 h apart', () => {
  expect(countSubpaths(createGeometry(createBuckets(2, 6 * HOUR_MS)).linePath)).toBe(2);
});

it('draws both readings of the hour that Berlin repeats on 25 October, in order', () => {
  const { samples } = createGeometry([createBucket(30 * MINUTE_MS), createBucket(90 * MINUTE_MS)]);

  expect(samples[0].x).toBeLessThan(samples[1].x);
});

it.each([0, 7.2, -40, 0.004, 12500, 3.4e38])(
  'centers a flat line at %p when there are no limits',
  value => {
    const bucket = createBucket(0, { min: value, max: value, average: value });

    const { samples } = createGeometry([bucket], { point: { ...POINT, ...NO_LIMITS } });

    expect(samples[0].y).toBeCloseTo(PLOT_HEIGHT / 2);
  },
);

it('omits the band of a distant limit that would flatten the line', () => {
  const { bands } = createGeometry([createBucket(0, { min: 7.1, max: 7.3 })], {
    point: { ...POINT, alarmHigh: 1000 },
  });

  expect(bands.map(band => band.limit.label)).toEqual([expect.stringContaining('below')]);
});

it('labels each day of the 7 d range once', () => {
  const { timeLabels } = createGeometry([createBucket(0)], { durationMs: 7 * DAY_MS - 1 });

  expect(new Set(timeLabels.map(({ label }) => label)).size).toBe(timeLabels.length);
  expect(timeLabels.length).toBeGreaterThanOrEqual(6);
});

it.each([
  [-50, 0],
  [WIDTH / 2, 1],
  [WIDTH + 50, 2],
])('snaps a touch at x = %i to sample %i', (x, expectedIndex) => {
  const { samples } = createGeometry(createBuckets(3, 11 * HOUR_MS));

  expect(findNearestSample(samples, x)).toBe(samples[expectedIndex]);
});

it('labels a thin upper band below its limit, inside the plot', () => {
  const point = { ...POINT, alarmLow: null, warnHigh: 8, alarmHigh: 8.1 };

  const { limit } = createGeometry(createBuckets(2, HOUR_MS), { point }).bands.at(-1);

  expect(limit.labelY).toBeGreaterThan(limit.y);
});

it('moves the label of a limit out of its band when the line passes through it', () => {
  const buckets = [
    createBucket(0, { min: 8.55, max: 8.55, average: 8.55 }),
    createBucket(12 * HOUR_MS),
  ];

  const { limit } = createGeometry(buckets).bands.at(-1);

  expect(limit.labelY).toBeGreaterThan(limit.y);
});

it('moves the label of a limit to the right when the line crosses the limit at the left', () => {
  const buckets = [8.4, 8.55].map((value, index) =>
    createBucket(index * HOUR_MS, { min: value, max: value, average: value }),
  );

  const { limit } = createGeometry([...buckets, createBucket(12 * HOUR_MS)]).bands.at(-1);

  expect(limit.labelX).toBeGreaterThan(WIDTH / 2);
});
