import type { DemoSystem } from './systems/definition';
import { BOILER_FEED, CIP_STATION, COOLING_TOWER, FERTIGATION } from './systems/industry';
import { HOTEL_POOL, MAIN_POOL, SPA_POOL } from './systems/pools';
import { NEUTRALIZATION, REVERSE_OSMOSIS, WELL_CHLORINATION } from './systems/waterTreatment';

export const DEMO_SYSTEMS: DemoSystem[] = [
  MAIN_POOL,
  COOLING_TOWER,
  WELL_CHLORINATION,
  NEUTRALIZATION,
  BOILER_FEED,
  CIP_STATION,
  FERTIGATION,
  REVERSE_OSMOSIS,
  HOTEL_POOL,
  SPA_POOL,
];

export const DEMO_POINTS = DEMO_SYSTEMS.flatMap(system => system.points);

export function listDemoSystems(orgId: string): DemoSystem[] {
  return DEMO_SYSTEMS.filter(system => system.orgId === orgId);
}
