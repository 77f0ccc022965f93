import type { Dayjs } from 'dayjs';
import { computeValue } from '../curves';
import type { DemoSystem } from '../systems/definition';
import type { Block } from './pdf';

const LOG_HOURS = [8, 16];

/** One page for each of `LOG_HOURS`, with a row for each day of `month`. */
export function composeOperatingLog(
  { points }: DemoSystem,
  month: Dayjs,
  seedTimeMs: number,
): Block[][] {
  return LOG_HOURS.map(hour => {
    const rows = Array.from({ length: month.daysInMonth() }, (_, dayIndex) => {
      const time = month.add(dayIndex, 'day').hour(hour);
      const cells = points.map(point => {
        const value = computeValue(point, time.valueOf(), seedTimeMs);
        return `${value.toFixed(point.decimalPlaces)} ${point.unit}`;
      });
      return [time.format('ddd D MMM'), ...cells];
    });
    return [
      { heading: month.hour(hour).format('MMMM YYYY, [readings at] HH:mm') },
      { table: [['Date', ...points.map(point => point.name)], ...rows] },
    ];
  });
}
