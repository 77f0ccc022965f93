import type { Limits, PointStatus } from '../../networking/generated/api';

/** The values that have one status. The outermost zones extend to infinity. */
interface LimitZone {
  status: PointStatus;
  low: number;
  high: number;
}

/** In ascending order, without the zones of absent limits. */
export function getLimitZones(limits: Limits): LimitZone[] {
  const alarmLow = limits.alarmLow ?? -Infinity;
  const alarmHigh = limits.alarmHigh ?? Infinity;
  const warnLow = Math.max(limits.warnLow ?? alarmLow, alarmLow);
  const warnHigh = Math.min(limits.warnHigh ?? alarmHigh, alarmHigh);
  const zones: LimitZone[] = [
    { status: 'alarm', low: -Infinity, high: alarmLow },
    { status: 'warning', low: alarmLow, high: warnLow },
    { status: 'ok', low: warnLow, high: warnHigh },
    { status: 'warning', low: warnHigh, high: alarmHigh },
    { status: 'alarm', low: alarmHigh, high: Infinity },
  ];
  return zones.filter(zone => zone.low < zone.high || zone.status === 'ok');
}

/** From 0 at `zone.low` to 1 at `zone.high`. An infinite end is approached asymptotically. */
export function getPositionInZone(value: number, { low, high }: LimitZone): number {
  if (high === Infinity) {
    return compressDistance(value - low, low);
  }
  if (low === -Infinity) {
    return 1 - compressDistance(high - value, high);
  }
  return low === high ? 0.5 : (value - low) / (high - low);
}

/** 0.5 at a `distance` of half the magnitude of `limit`. */
function compressDistance(distance: number, limit: number): number {
  return distance / (distance + (Math.abs(limit) / 2 || 1));
}
