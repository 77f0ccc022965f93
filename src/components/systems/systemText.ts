import type { StoredQuery } from '../../hooks/useStoredQuery';
import type { SystemSummary } from '../../networking/generated/api';
import { formatCount } from '../../utils/numberFormat';
import { formatAge, formatDateTime } from '../../utils/timeFormat';
import { STATUS_APPEARANCE } from '../statusAppearance';

export function describeLastSeen({ lastSeenAt }: SystemSummary, nowMs: number): string {
  return lastSeenAt ? `Seen ${formatAge(lastSeenAt, nowMs)}` : 'Never seen';
}

export function describeStalePoints({ stalePointCount }: SystemSummary): string | null {
  return stalePointCount > 0 ? `${formatCount(stalePointCount, 'sensor')} silent` : null;
}

/** Why the system's values are grayed. They can be hours older than the list of systems. */
export function describeOutdatedValues(
  system: SystemSummary,
  { failure, refreshedAt }: StoredQuery<unknown>,
  nowMs: number,
): string | null {
  if (system.status === 'offline') {
    return describeLastSeen(system, nowMs);
  }
  return failure && refreshedAt
    ? `Values as of ${formatDateTime(refreshedAt, nowMs)}`
    : describeStalePoints(system);
}

/** The spoken equivalent of the system's name and status badge. */
export function describeSystemStatus({ name, status }: SystemSummary, isOutdated: boolean): string {
  return `${name}, ${STATUS_APPEARANCE[status].label}${isOutdated ? ', last known status' : ''}`;
}
