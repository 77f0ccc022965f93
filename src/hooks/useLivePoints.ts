import type { SystemSummary } from '../networking/generated/api';
import { useCurrentTime } from './useCurrentTime';
import { usePoints } from './useSystems';

/** Polls the points of `system` while `isVisible`, and returns what their tiles depend on. */
export function useLivePoints(system: SystemSummary, isVisible = true) {
  const pointsQuery = usePoints(system.id, { isLive: true, isRefreshEnabled: isVisible });
  const nowMs = useCurrentTime(time => time);
  const isOutdated = pointsQuery.isOutdated || system.status === 'offline';
  return { pointsQuery, pointContext: { isOutdated, nowMs } };
}
