import type { Organization } from '../../../e2e/support/organization';
import { postReadings } from '../../demo/gateway';
import { formatTimestamp } from '../../demo/time';

export const LONG_SYSTEM_NAME = 'Abwasserneutralisationsanlage, north wing, second basement B';
export const LONG_POINT_NAME = 'Conductivity after the second reverse osmosis membrane stage';
export const LONG_TITLE = 'Replacement of the hypochlorite pump head and suction lances';
export const LONG_PERSON_NAME = 'Maximiliane Alexandra Featherstonehaugh-Cholmondeley Okonkwo';

const POINT_COUNT = 30;
const EXTREME_POINTS = [
  {
    name: LONG_POINT_NAME,
    unit: 'µS/cm',
    value: 12_500,
    decimalPlaces: 0,
    warnHigh: 10_000,
    alarmHigh: 12_000,
  },
  { name: 'Chlorine dioxide', unit: 'mg/L', value: 0.004, warnLow: 0.005, alarmLow: 0.001 },
  { name: 'Redox', unit: 'mV', value: -1250, warnLow: -1000 },
];

/** A system with 60-character names, 30 points and very large and small values. */
export async function createStressSystem(organization: Organization) {
  const points = Array.from({ length: POINT_COUNT }, (_, index) => ({
    id: `${organization.id}-P${index}`,
    ...(EXTREME_POINTS[index] ?? { name: `Flow ${index}`, unit: 'm³/h', value: index * 41.7 }),
  }));
  const system = await organization.createSystem({
    name: LONG_SYSTEM_NAME,
    serialNumber: 'DS-2024-0117-0000-4471-REV-C',
    customerName: LONG_PERSON_NAME,
    addressText: 'Industriepark Höchst, building C 660, gate south, plant room',
    points,
  });
  const ts = formatTimestamp();
  await postReadings(
    organization.platform,
    points.map(({ id, value }) => ({ pointId: id, ts, value })),
  );
  return system;
}
