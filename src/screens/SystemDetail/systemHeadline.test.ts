import { MINUTE_MS } from '../../utils/durations';
import { formatTimeOfDay } from '../../utils/timeFormat';
import { getSystemHeadline } from './systemHeadline';

const NOW_MS = new Date(2027, 0, 8, 12).getTime();
const START_TIME = new Date(NOW_MS - 17 * MINUTE_MS).toISOString();
const LIMITS = { alarmLow: 650, warnLow: 720, warnHigh: 820, alarmHigh: 880 };
const ALARM = {
  pointId: 'P-1',
  pointName: 'Redox',
  unit: 'mV',
  direction: 'above',
  limitValue: 880,
  startedAt: START_TIME,
  endedAt: null,
};

function createHeadline({
  status,
  value = 760,
  pointStatus = status,
  alarms = [],
  hasMoreAlarms,
  isOutdated,
  ...systemFields
}) {
  const latestReading = { ts: START_TIME, value };
  const point = {
    ...LIMITS,
    id: 'P-1',
    name: 'Redox',
    unit: 'mV',
    decimalPlaces: 0,
    latestReading,
  };
  return getSystemHeadline({
    system: { status, lastSeenAt: START_TIME, stalePointCount: 0, ...systemFields },
    points: [{ ...point, status: pointStatus }],
    alarms,
    hasMoreAlarms,
    isOutdated,
    nowMs: NOW_MS,
  });
}

it('names the active alarm and since when', () => {
  expect(createHeadline({ status: 'alarm', value: 900, alarms: [ALARM] })).toEqual({
    title: 'Redox 900\u00A0mV is above 880\u00A0mV',
    detail: `Since ${formatTimeOfDay(START_TIME)} · 17 min`,
    pointId: 'P-1',
  });
});

it('counts further active alarms', () => {
  const alarms = [{ ...ALARM, pointId: 'P-2' }, ALARM];

  expect(createHeadline({ status: 'alarm', value: 900, alarms }).detail).toMatch(/1 more alarm$/);
});

it('gives a lower bound when active alarms fill the first page', () => {
  const headline = createHeadline({
    status: 'alarm',
    alarms: Array(10).fill(ALARM),
    hasMoreAlarms: true,
  });

  expect(headline.detail).toMatch(/at least 9 more alarms$/);
});

it.each([
  ['Redox went above 880\u00A0mV', { status: 'ok', alarms: [ALARM] }],
  ['Redox 700\u00A0mV is below 720', { status: 'warning', value: 700 }],
  ['All values within limits', { status: 'ok', alarms: [{ ...ALARM, endedAt: START_TIME }] }],
  ['All values within limits', { status: 'ok', pointStatus: 'alarm', value: 900 }],
  ['Last known values within limits', { status: 'ok', isOutdated: true }],
  ['1 sensor silent', { status: 'ok', stalePointCount: 1 }],
  ['No readings since', { status: 'offline', pointStatus: 'warning', value: 700 }],
  ['No readings yet', { status: 'offline', lastSeenAt: null }],
])('says "%s"', (expectedTitle, fields) => {
  expect(createHeadline(fields).title).toContain(expectedTitle);
});
