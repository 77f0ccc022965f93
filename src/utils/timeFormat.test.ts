import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import {
  formatAge,
  formatCalendarDate,
  formatDate,
  formatDateTime,
  formatDuration,
  formatTimeOfDay,
} from './timeFormat';

const NOW_MS = new Date(2027, 5, 20, 12).getTime();

afterEach(() => jest.restoreAllMocks());

it('shows a calendar date as the same day in any time zone', () => {
  expect(formatCalendarDate('2027-06-20')).toBe(formatDate(NOW_MS));
});

it("follows a change of the phone's time zone", () => {
  const time = '2027-06-20T12:00:00Z';
  const { DateTimeFormat } = Intl;
  formatTimeOfDay(time);

  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(570);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (_locale, options) =>
        new DateTimeFormat('en-GB', { ...options, timeZone: 'Pacific/Marquesas' }),
    );

  expect(formatTimeOfDay(time)).toContain('02:30');
});

describe('formatDateTime', () => {
  it('omits the date of a time today', () => {
    expect(formatDateTime(NOW_MS - HOUR_MS, NOW_MS)).toBe(formatTimeOfDay(NOW_MS - HOUR_MS));
  });

  it('includes the day of a time yesterday', () => {
    expect(formatDateTime(NOW_MS - DAY_MS, NOW_MS)).toContain('19');
  });

  it('includes the year of a time last year', () => {
    expect(formatDateTime(NOW_MS - 365 * DAY_MS, NOW_MS)).toContain('2026');
  });
});

it.each([
  [MINUTE_MS - 1, 'under 1 min'],
  [17 * MINUTE_MS, '17 min'],
  [HOUR_MS, '1 h'],
  [2 * HOUR_MS + 5 * MINUTE_MS, '2 h 5 min'],
  [3 * DAY_MS + 4 * HOUR_MS + 5 * MINUTE_MS, '3 d 4 h'],
])('formats a duration of %i ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [-5 * MINUTE_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [MINUTE_MS, '1 min ago'],
  [HOUR_MS, '1 h ago'],
  [DAY_MS, '1 day ago'],
  [40 * DAY_MS, '40 days ago'],
])('formats an age of %i ms as "%s"', (ageMs, expected) => {
  expect(formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expected);
});
