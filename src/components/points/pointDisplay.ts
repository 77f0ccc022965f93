import type { Limits, MeasuringPoint, PointStatus } from '../../networking/generated/api';
import type { StatusTone } from '../../theme/colors';
import { appendUnit, formatMeasurement } from '../../utils/numberFormat';
import { formatAge } from '../../utils/timeFormat';
import { STATUS_APPEARANCE } from '../statusAppearance';

/** Only primitives and no timestamp, so that a memoized tile skips a reading of the same value. */
export interface PointDisplay extends Limits {
  id: string;
  systemId: string;
  name: string;
  value: number | null;
  valueText: string;
  unit: string;
  status: PointStatus | null;
  tone: StatusTone;
  /** Why the value is not current. */
  note: string | null;
  accessibleName: string;
}

export interface PointContext {
  /** The system is offline, or no recent refresh has confirmed the value. */
  isOutdated: boolean;
  nowMs: number;
}

/** Omits a unit that only repeats the point's name, as in "pH 7.2 pH". */
export function getDisplayUnit(pointName: string, unit: string): string {
  return unit === pointName ? '' : unit;
}

export function getPointDisplay(
  point: MeasuringPoint,
  { isOutdated, nowMs }: PointContext,
): PointDisplay {
  const { latestReading, isStale, ...fields } = point;
  if (!latestReading || !point.status) {
    const note = 'No readings yet';
    return {
      ...fields,
      value: null,
      valueText: '–',
      unit: '',
      tone: 'neutral',
      note,
      accessibleName: `${point.name}, ${note}`,
    };
  }
  const { label, tone } = STATUS_APPEARANCE[point.status];
  const valueText = formatMeasurement(latestReading.value, point);
  const unit = getDisplayUnit(point.name, point.unit);
  const note = isStale ? `Seen ${formatAge(latestReading.ts, nowMs)}` : null;
  const qualifier = note ?? (isOutdated ? 'last known value' : null);
  return {
    ...fields,
    value: latestReading.value,
    valueText,
    unit,
    tone: qualifier ? 'neutral' : tone,
    note,
    accessibleName: [point.name, appendUnit(valueText, unit), label, qualifier]
      .filter(Boolean)
      .join(', '),
  };
}

const SORT_RANKS = { alarm: 0, warning: 1, stale: 2, ok: 3, noReading: 4 };

function getSortRank({ status, isStale }: MeasuringPoint): number {
  return SORT_RANKS[status === 'ok' && isStale ? 'stale' : (status ?? 'noReading')];
}

/** Points of equal rank keep their configured order. */
export function sortPointsWorstFirst(points: readonly MeasuringPoint[]): MeasuringPoint[] {
  return [...points].sort((first, second) => getSortRank(first) - getSortRank(second));
}
