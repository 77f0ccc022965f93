import type {
  Measurement,
  MeasuringPoint,
  SensorSnapshot,
} from '../../../networking/generated/api';
import type { LocalReport } from '../../../services/outbox/overlay';

type SensorValues = SensorSnapshot['items'];

/** Each list is undefined when the phone does not know the values at that time. */
interface VisitValues {
  asFound: SensorValues | undefined;
  asLeft: SensorValues | undefined;
}

export function listLatestValues(points: MeasuringPoint[]): SensorValues {
  return points.flatMap(({ id, latestReading, status, isStale }) =>
    latestReading && status && !isStale ? { ...latestReading, status, pointId: id } : [],
  );
}

function indexByPoint<Item extends { pointId: string }>(items: Item[] = []): Map<string, Item> {
  return new Map(items.map(item => [item.pointId, item]));
}

/** What an open report would record. `references` may include points that are now archived. */
export function previewMeasurements(
  points: MeasuringPoint[],
  references: Measurement[],
  visitValues: VisitValues,
): Measurement[] {
  const asFoundByPoint = indexByPoint(visitValues.asFound);
  const asLeftByPoint = indexByPoint(visitValues.asLeft);
  const referencesByPoint = indexByPoint(references);
  const measurements = points.map(
    ({ id, name, unit, decimalPlaces, warnLow, warnHigh, alarmLow, alarmHigh }) => ({
      pointId: id,
      pointName: name,
      unit,
      decimalPlaces,
      warnLow,
      warnHigh,
      alarmLow,
      alarmHigh,
      asFound: asFoundByPoint.get(id) ?? null,
      asLeft: asLeftByPoint.get(id) ?? null,
      reference: referencesByPoint.get(id)?.reference ?? null,
    }),
  );
  const pointIds = new Set(points.map(point => point.id));
  return [...measurements, ...references.filter(({ pointId }) => !pointIds.has(pointId))];
}

export function describePreview(report: LocalReport, { asFound, asLeft }: VisitValues): string {
  if (asLeft && report.firstEditedAt === null) {
    return '‘As found’ appears once work on this report starts. ‘As left’ shows the latest reading.';
  }
  if (!asFound || !asLeft) return 'Missing sensor values are filled in when the report is sent.';
  return 'A preview. The final values are recorded when the report is submitted.';
}

/** Up to `maxCount` measurements in their own order, preferring those that the visit is about. */
export function selectKeyMeasurements(
  measurements: Measurement[],
  alarmPointId: string | undefined,
  maxCount: number,
): Measurement[] {
  function getRank({ pointId, reference, asFound }: Measurement): number {
    if (pointId === alarmPointId) return 0;
    if (reference) return 1;
    return asFound && asFound.status !== 'ok' ? 2 : 3;
  }
  const ranked = [...measurements].sort((first, second) => getRank(first) - getRank(second));
  const selection = new Set(ranked.slice(0, maxCount));
  return measurements.filter(measurement => selection.has(measurement));
}
