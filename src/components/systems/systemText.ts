import type { SystemSummary } from '../../networking/generated/api';
import { formatCount } from '../../utils/numberFormat';
import { formatAge } from '../../utils/timeFormat';
import { STATUS_APPEARANCE } from '../statusAppearance';

export function describeLastSeen({ lastSeenAt }: SystemSummary, nowMs: number): string {
  return lastSeenAt ? `Seen ${formatAge(lastSeenAt, nowMs)}` : 'Never seen';
}

export function describeStalePoints({ stalePointCount }: SystemSummary): string | null {
  return stalePointCount > 0 ? `${formatCount(stalePointCount, 'sensor')} silent` : null;
}

/** The spoken equivalent of the system's name and status badge. */
export function describeSystemStatus({ name, status }: SystemSummary, isOutdated: boolean): string {
  return `${name}, ${STATUS_APPEARANCE[status].label}${isOutdated ? ', last known status' : ''}`;
}
