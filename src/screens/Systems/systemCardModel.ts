import {
  getPointDisplay,
  sortPointsWorstFirst,
  type PointContext,
} from '../../components/points/pointDisplay';
import {
  describeLastSeen,
  describeStalePoints,
  describeSystemStatus,
} from '../../components/systems/systemText';
import type { MeasuringPoint, SystemSummary } from '../../networking/generated/api';
import { formatCount } from '../../utils/numberFormat';

const MAX_VALUE_COUNT = 3;

interface SystemCardInput {
  system: SystemSummary;
  isOutdated: boolean;
  points: readonly MeasuringPoint[];
  pointContext: PointContext;
}

export function getSystemCardModel({ system, isOutdated, points, pointContext }: SystemCardInput) {
  const values = sortPointsWorstFirst(points)
    .slice(0, MAX_VALUE_COUNT)
    .map(point => getPointDisplay(point, pointContext));
  const activityText = describeStalePoints(system) ?? describeLastSeen(system, pointContext.nowMs);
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
