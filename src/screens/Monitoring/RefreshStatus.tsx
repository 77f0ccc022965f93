import { Icon } from '../../components/Icon';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { StoredQuery } from '../../hooks/useStoredQuery';
import { formatTimeOfDay } from '../../utils/timeFormat';

const MAX_LIVE_AGE_MS = 30_000;

/** Inline text. Stored values count as live only after a recent refresh has confirmed them. */
export function RefreshStatus({ query }: { query: StoredQuery<unknown> }) {
  const { refreshedAt, isOutdated } = query;
  const isRecent = useCurrentTime(nowMs => nowMs - (refreshedAt ?? 0) <= MAX_LIVE_AGE_MS);
  if (isOutdated) {
    return refreshedAt ? 'Showing the last known values' : 'No values yet';
  }
  if (!refreshedAt || !isRecent) {
    return 'Updating…';
  }
  return (
    <>
      <Icon name="circle" size={8} color="ok" /> Live · updated {formatTimeOfDay(refreshedAt)}
    </>
  );
}
