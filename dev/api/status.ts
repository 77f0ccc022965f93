import type * as Schema from '../../src/networking/generated/api';

export function classifyValue(limits: Schema.Limits, value: number): Schema.PointStatus {
  if (value < (limits.alarmLow ?? -Infinity) || value > (limits.alarmHigh ?? Infinity))
    return 'alarm';
  return value < (limits.warnLow ?? -Infinity) || value > (limits.warnHigh ?? Infinity)
    ? 'warning'
    : 'ok';
}

/** The fields of a live system that follow from its points. */
export function summarizePoints(
  systemId: string,
  allPoints: Schema.MeasuringPoint[],
): Pick<Schema.System, 'status' | 'lastSeenAt' | 'stalePointCount'> {
  const points = allPoints.filter(point => point.systemId === systemId);
  const statuses = points.map(point => point.status);
  const timestamps = points.flatMap(point => point.latestReading?.ts ?? []);
  return {
    status: (['alarm', 'warning'] as const).find(status => statuses.includes(status)) ?? 'ok',
    lastSeenAt: timestamps.sort().at(-1) ?? null,
    stalePointCount: points.filter(point => point.isStale).length,
  };
}
