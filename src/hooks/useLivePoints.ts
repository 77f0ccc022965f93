import type { SystemSummary } from '../networking/generated/api';
import { useCurrentTime } from './useCurrentTime';
import { usePoints } from './useSystems';

interface LiveSystem {
  system: SystemSummary;
  /** Only a current `system.status` can tell whether the points still receive readings. */
  isOutdated: boolean;
  isVisible?: boolean;
}

/** Polls the points of `system` while `isVisible`, and returns what their tiles depend on. */
export function useLivePoints({ system, isOutdated, isVisible = true }: LiveSystem) {
  const pointsQuery = usePoints(system.id, { isLive: true, isRefreshEnabled: isVisible });
  const nowMs = useCurrentTime(time => time);
  const arePointsOutdated = isOutdated || pointsQuery.isOutdated || system.status === 'offline';
  return { pointsQuery, pointContext: { isOutdated: arePointsOutdated, nowMs } };
}
