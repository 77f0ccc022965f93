import { describeSeries, getStatistics } from './seriesAnalysis';

const BUCKETS = [
  { ts: '2027-01-08T00:00:00Z', min: 690, max: 710, average: 700, readingCount: 9 },
  { ts: '2027-01-08T09:00:00Z', min: 800, max: 800, average: 800, readingCount: 1 },
];

it('gives a partial bucket less weight in the average', () => {
  const buckets = [BUCKETS[0], BUCKETS[0], { ...BUCKETS[1], readingCount: 2 }];

  expect(getStatistics(buckets).average).toBe(710);
});

it('gives a period of faster sampling no extra weight in the average', () => {
  const buckets = [BUCKETS[0], { ...BUCKETS[1], readingCount: 900 }];

  expect(getStatistics(buckets).average).toBe(750);
});

it('gives a flat line its exact value as the average', () => {
  const bucket = { min: 0.1, max: 0.1, average: 0.1, readingCount: 1 };

  expect(getStatistics([bucket, bucket, bucket]).average).toBe(0.1);
});

it('summarizes the extremes and gaps for a screen reader', () => {
  const summary = describeSeries(
    { bucketSeconds: 300, buckets: BUCKETS },
    { name: 'Redox', decimalPlaces: 0 },
    'the last 24 hours',
  );

  expect(summary).toBe(
    'Chart of Redox in the last 24 hours. Minimum 690, average 750, maximum 800. 1 gap without readings.',
  );
});
