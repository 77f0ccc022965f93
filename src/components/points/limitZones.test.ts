import { getLimitZones, getPositionInZone } from './limitZones';

const NO_LIMITS = { alarmLow: null, warnLow: null, warnHigh: null, alarmHigh: null };

it.each([
  [{}, ['ok']],
  [{ alarmHigh: 8.5 }, ['ok', 'alarm']],
  [{ warnLow: 0 }, ['warning', 'ok']],
  [{ alarmLow: 10, warnLow: 20 }, ['alarm', 'warning', 'ok']],
  [{ alarmLow: 1, alarmHigh: 1 }, ['alarm', 'ok', 'alarm']],
  [{ warnHigh: 8.5, alarmHigh: 8.5 }, ['ok', 'alarm']],
  [
    { alarmLow: 1, warnLow: 2, warnHigh: 3, alarmHigh: 4 },
    ['alarm', 'warning', 'ok', 'warning', 'alarm'],
  ],
])('divides the limits %j into the zones %j', (limits, expected) => {
  expect(getLimitZones({ ...NO_LIMITS, ...limits }).map(zone => zone.status)).toEqual(expected);
});

it.each([
  [7.25, 7, 8, 0.25],
  [1, 1, 1, 0.5],
  [8, 8, Infinity, 0],
  [1e30, 8, Infinity, 1],
  [0, -Infinity, 0, 1],
  [-1e30, -Infinity, 0, 0],
])('positions %p between %p and %p at %p', (value, low, high, expected) => {
  expect(getPositionInZone(value, { low, high })).toBeCloseTo(expected);
});
