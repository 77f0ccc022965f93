import {
  getPointDisplay,
  sortPointsWorstFirst,
  type PointContext,
} from '../../components/points/pointDisplay';
import {
  describeLastSeen,
  describeOutdatedValues,
  describeSystemStatus,
} from '../../components/systems/systemText';
import type { StoredQuery } from '../../hooks/useStoredQuery';
import type { MeasuringPoint, SystemSummary } from '../../networking/generated/api';
import { formatCount } from '../../utils/numberFormat';

export const MAX_VALUE_COUNT = 3;

interface SystemCardInput {
  system: SystemSummary;
  isOutdated: boolean;
  pointsQuery: StoredQuery<MeasuringPoint[]>;
  pointContext: PointContext;
}

export function getSystemCardModel({
  system,
  isOutdated,
  pointsQuery,
  pointContext,
}: SystemCardInput) {
  const { nowMs } = pointContext;
  const values = sortPointsWorstFirst(pointsQuery.data ?? [])
    .slice(0, MAX_VALUE_COUNT)
    .map(point => getPointDisplay(point, pointContext));
  const activityText =
    describeOutdatedValues(system, pointsQuery, nowMs) ?? describeLastSeen(system, nowMs);
  const reportsText =
    system.openReportCount > 0
      ? formatCount(system.openReportCount, 'open report')
      : 'No open reports';
  const accessibleName = [
    describeSystemStatus(system, isOutdated),
    system.addressText,
    ...values.map(value => value.accessibleName),
    activityText,
    reportsText,
  ].join('. ');
  return { values, activityText, reportsText, accessibleName };
}
