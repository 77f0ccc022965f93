import type * as Schema from '../../../src/networking/generated/api';

/** A value is `level` plus each term below, scaled by its amplitude in the point's unit. */
export interface Curve {
  level: number;
  noise: number;
  dailyCycle?: number;
  /** Falls slowly and recovers quickly; a negative amplitude rises slowly instead. */
  sawtooth?: [amplitude: number, periodHours: number];
  /** Earlier levels, oldest first, counted back from the seed time and interpolated linearly. */
  keyframes?: [hoursAgo: number, level: number][];
}

type Limit = number | null;

interface PointDefinition {
  name: string;
  unit: string;
  decimalPlaces: number;
  limits: [alarmLow: Limit, warnLow: Limit, warnHigh: Limit, alarmHigh: Limit];
  curve: Curve;
  /** The point's last reading is this long before the seed time. */
  silentHours?: number;
}

type MasterData = Omit<Schema.SystemInput, 'components' | 'points'> & {
  id: string;
  orgId: string;
  chemical: 'sulfuricAcid' | 'sodiumHypochlorite' | 'sodiumHydroxide';
};

interface SystemDefinition extends MasterData {
  components: [name: string, componentType: string, partNumber: string, serialNumber?: string][];
  /** Keyed by the suffix of the point's id. */
  points: Record<string, PointDefinition>;
  /** The default `silentHours` of every point. */
  silentHours?: number;
}

export type DemoPoint = Omit<PointDefinition, 'limits'> &
  Schema.Limits & { id: string; systemId: string };

export interface DemoSystem extends MasterData {
  components: Schema.SystemComponent[];
  points: DemoPoint[];
}

export function defineSystem({ silentHours, ...definition }: SystemDefinition): DemoSystem {
  const systemId = definition.id;
  return {
    ...definition,
    components: definition.components.map(
      ([name, componentType, partNumber, serialNumber = null], index) => ({
        id: `${systemId}-C${index + 1}`,
        systemId,
        name,
        componentType,
        partNumber,
        serialNumber,
      }),
    ),
    points: Object.entries(definition.points).map(([idSuffix, { limits, ...point }]) => {
      const [alarmLow, warnLow, warnHigh, alarmHigh] = limits;
      const id = `${systemId}-${idSuffix}`;
      return { id, systemId, alarmLow, warnLow, warnHigh, alarmHigh, silentHours, ...point };
    }),
  };
}

/** A tank that is refilled every `refillDays`, before it reaches its warning limit. */
export function defineTankLevel(name: string, refillDays: number): PointDefinition {
  return {
    name,
    unit: '%',
    decimalPlaces: 0,
    limits: [8, 20, null, null],
    curve: { level: 63, noise: 0.3, sawtooth: [32, refillDays * 24] },
  };
}

export function definePh(
  name: string,
  limits: PointDefinition['limits'],
  curve: Curve,
): PointDefinition {
  return { name, unit: '', decimalPlaces: 2, limits, curve };
}
