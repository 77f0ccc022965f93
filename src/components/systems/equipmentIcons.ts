import type { SystemComponent, SystemSummary } from '../../networking/generated/api';
import type { IconName } from '../Icon';

// The platform's types are free text, so icons are chosen by keyword. The first match wins.
type IconRules = readonly (readonly [RegExp, IconName])[];

const SYSTEM_ICON_RULES: IconRules = [
  [/pool|\bspa\b/i, 'water-ladder'],
  [/cool|chill/i, 'fan'],
  [/boiler|steam/i, 'fire-flame-simple'],
  [/\bcip\b|clean/i, 'spray-can-sparkles'],
  [/neutrali|waste|effluent/i, 'flask'],
  [/irrigat|nutrient/i, 'seedling'],
  [/membrane|osmosis|filt/i, 'filter'],
  [/drink|potable|chlor|disinfect/i, 'faucet-drip'],
];

const COMPONENT_ICON_RULES: IconRules = [
  [/pump|motor|mixer/i, 'gears'],
  [/sensor|probe|electrode|meter/i, 'gauge'],
  [/tank|drum|vessel/i, 'flask'],
  [/valve/i, 'faucet'],
  [/control|gateway/i, 'microchip'],
  [/filter|strainer/i, 'filter'],
];

function findIcon(rules: IconRules, type: string): IconName | undefined {
  return rules.find(([pattern]) => pattern.test(type))?.[1];
}

export function getSystemIcon({ systemType }: SystemSummary): IconName {
  return findIcon(SYSTEM_ICON_RULES, systemType) ?? 'droplet';
}

export function getComponentIcon({ componentType }: SystemComponent): IconName {
  return findIcon(COMPONENT_ICON_RULES, componentType) ?? 'cube';
}
