import type { StoredQuery } from '../../hooks/useStoredQuery';
import { formatTimeOfDay } from '../../utils/timeFormat';

export function describeRefresh({
  refreshedAt,
  failure,
  isOutdated,
}: StoredQuery<unknown>): string {
  if (failure) {
    return refreshedAt ? 'Showing the last known values' : 'No values yet';
  }
  return refreshedAt && !isOutdated
    ? `Live · updated ${formatTimeOfDay(refreshedAt)}`
    : 'Updating…';
}
