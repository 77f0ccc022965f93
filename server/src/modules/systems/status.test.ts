import { expect, it } from 'vitest';
import { getPointStatus, getSystemStatus } from './status.js';

const NO_LIMITS = { warnLow: null, warnHigh: null, alarmLow: null, alarmHigh: null };

it.each([
  [6.49, 'alarm'],
  [6.5, 'warning'],
  [6.79, 'warning'],
  [6.8, 'ok'],
  [7.8, 'ok'],
  [7.81, 'warning'],
  [8.5, 'warning'],
  [8.51, 'alarm'],
])('treats limits as inclusive: %d is %s', (value, expectedStatus) => {
  const limits = { alarmLow: 6.5, warnLow: 6.8, warnHigh: 7.8, alarmHigh: 8.5 };

  expect(getPointStatus(value, limits)).toBe(expectedStatus);
});

it.each([
  [-1, {}, 'ok'],
  [1, {}, 'ok'],
  [-1, { alarmLow: 0 }, 'alarm'],
  [1, { warnHigh: 0 }, 'warning'],
])('distinguishes an absent limit from zero: %d with %o is %s', (value, limits, expectedStatus) => {
  expect(getPointStatus(value, { ...NO_LIMITS, ...limits })).toBe(expectedStatus);
});

it.each([
  ['10:15:00.000', 'alarm'],
  ['10:15:00.001', 'offline'],
])('at %s gives a system last seen in alarm at 10:00 the status %s', (time, expectedStatus) => {
  const activity = { worstPointStatus: 'alarm', lastSeenAt: new Date('2026-03-01T10:00:00Z') };

  expect(getSystemStatus(activity, new Date(`2026-03-01T${time}Z`))).toBe(expectedStatus);
});
