import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { formatCount } from './numberFormat';

/** An ISO 8601 string or milliseconds since the epoch. */
type Timestamp = string | number;

/** An Intl formatter is slow to construct on Hermes, and keeps the time zone of its construction. */
function createFormatter(options: Intl.DateTimeFormatOptions): (time: Timestamp) => string {
  const formattersByOffset: Record<number, Intl.DateTimeFormat> = {};
  return time => {
    const offset = new Date().getTimezoneOffset();
    const formatter = (formattersByOffset[offset] ??= new Intl.DateTimeFormat(undefined, options));
    return formatter.format(new Date(time));
  };
}

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

/** "09:41" */
export const formatTimeOfDay = createFormatter({ hour: '2-digit', minute: '2-digit' });

/** "14 Mar 2024" */
export const formatDate = createFormatter(DATE_OPTIONS);

/** "14 Mar 2024, 09:41" */
export function formatFullDateTime(time: Timestamp): string {
  return `${formatDate(time)}, ${formatTimeOfDay(time)}`;
}

/** A "YYYY-MM-DD" date, which is the same day in every time zone. */
export const formatCalendarDate = createFormatter({ ...DATE_OPTIONS, timeZone: 'UTC' });

/** "Fri" */
export const formatWeekday = createFormatter({ weekday: 'short' });

const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });

/** "09:41" on the day of `nowMs`, "29 Dec, 14:02" in its year, otherwise with the year too. */
export function formatDateTime(time: Timestamp, nowMs: number): string {
  if (dayjs(time).isSame(nowMs, 'day')) {
    return formatTimeOfDay(time);
  }
  const date = dayjs(time).isSame(nowMs, 'year') ? formatDayAndMonth(time) : formatDate(time);
  return `${date}, ${formatTimeOfDay(time)}`;
}

/** The two largest units: "17 min", "2 h 5 min", "3 d 4 h". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return 'under 1 min';
  }
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = days > 0 ? 0 : Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return [days && `${days} d`, hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** "just now", "5 min ago", "3 h ago", "2 days ago". */
export function formatAge(time: Timestamp, nowMs: number): string {
  const ageMs = nowMs - new Date(time).getTime();
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
