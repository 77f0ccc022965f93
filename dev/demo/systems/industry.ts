import { DEMO_ORGANIZATIONS } from '../logins';
import { definePh, defineSystem, defineTankLevel } from './definition';

const orgId = DEMO_ORGANIZATIONS.main.id;

export const COOLING_TOWER = defineSystem({
  id: 'S-101',
  orgId,
  name: 'Cooling tower 2',
  serialNumber: 'DS-2023-0458',
  systemType: 'Cooling water treatment',
  installDate: '2023-05-23',
  customerName: 'Meadow Farm Dairy',
  addressText: 'Dairy, north roof',
  lat: 52.0921,
  lng: -1.9468,
  chemical: 'sodiumHypochlorite',
  components: [
    ['Biocide pump', 'Pump', 'DP-0708', '48-15530'],
    ['Inhibitor pump', 'Pump', 'DP-1601', '48-15547'],
    ['Conductivity sensor', 'Sensor', 'LF-210', '94-01763'],
    ['Bleed valve DN25', 'Valve', 'VL-025'],
    ['Biocide tank 120 L', 'Tank', 'TK-120'],
  ],
  points: {
    biocide: {
      ...defineTankLevel('Biocide tank', 7),
      curve: {
        level: 14,
        noise: 0.3,
        keyframes: [
          [168, 71],
          [0, 14],
        ],
      },
    },
    conductivity: {
      name: 'Conductivity',
      unit: 'µS/cm',
      decimalPlaces: 0,
      limits: [600, 1000, 2200, 2600],
      curve: {
        level: 1840,
        noise: 14,
        sawtooth: [-90, 3.5],
        keyframes: [
          [84, 1840],
          [78, 2400],
          [77, 2740],
          [74.5, 2810],
          [73, 1840],
        ],
      },
    },
    ph: definePh('pH', [7, 7.5, 8.8, 9.2], { level: 8.1, noise: 0.03, dailyCycle: 0.12 }),
    flow: {
      name: 'Make-up flow',
      unit: 'm³/h',
      decimalPlaces: 1,
      limits: [0.2, 1, 6, 8],
      curve: { level: 3.2, noise: 0.25, dailyCycle: 1.1 },
    },
  },
});

export const BOILER_FEED = defineSystem({
  id: 'S-104',
  orgId,
  name: 'Boiler feed',
  serialNumber: 'DS-2021-0293',
  systemType: 'Boiler water conditioning',
  installDate: '2021-08-30',
  customerName: 'Crown Laundry',
  addressText: 'Laundry, boiler house',
  lat: 52.3881,
  lng: -2.2497,
  chemical: 'sodiumHydroxide',
  components: [
    ['Oxygen scavenger pump', 'Pump', 'DP-2502', '48-04471'],
    ['Alkalinity pump', 'Pump', 'DP-2502', '48-04478'],
    ['Oxygen sensor', 'Sensor', 'OX-020', '95-00614'],
    ['Sample cooler', 'Heat exchanger', 'SC-100'],
  ],
  points: {
    ph: definePh('pH', [8.5, 8.8, 9.6, 10], { level: 9.21, noise: 0.02, sawtooth: [0.08, 2] }),
    oxygen: {
      name: 'Dissolved oxygen',
      unit: 'µg/L',
      decimalPlaces: 1,
      limits: [null, null, 20, 50],
      curve: { level: 9.5, noise: 1.2, dailyCycle: 2.5 },
      silentHours: 3,
    },
    temperature: {
      name: 'Temperature',
      unit: '°C',
      decimalPlaces: 1,
      limits: [90, 100, 107, 110],
      curve: { level: 103.4, noise: 0.3, dailyCycle: -0.9 },
    },
  },
});

export const CIP_STATION = defineSystem({
  id: 'S-105',
  orgId,
  name: 'CIP station',
  serialNumber: 'DS-2023-0126',
  systemType: 'Clean-in-place dosing',
  installDate: '2023-02-07',
  customerName: 'Old Mill Brewery',
  addressText: 'Brewery, bottling hall',
  lat: 52.0567,
  lng: -2.716,
  chemical: 'sodiumHydroxide',
  components: [
    ['Caustic metering pump', 'Pump', 'MP-0712', '61-00932'],
    ['Inductive conductivity sensor', 'Sensor', 'LF-520', '94-01408'],
    ['Back-pressure valve', 'Valve', 'VL-010'],
    ['Caustic tank 1,000 L', 'Tank', 'TK-1000'],
  ],
  points: {
    concentration: {
      name: 'Caustic',
      unit: '%',
      decimalPlaces: 2,
      limits: [1, 1.5, 2.5, 3],
      curve: { level: 1.95, noise: 0.02, sawtooth: [0.2, 6] },
    },
    temperature: {
      name: 'Temperature',
      unit: '°C',
      decimalPlaces: 1,
      limits: [60, 70, 85, 90],
      curve: { level: 78.5, noise: 0.4, sawtooth: [2.4, 1.5] },
    },
    tank: defineTankLevel('Caustic tank', 4),
  },
});

export const FERTIGATION = defineSystem({
  id: 'S-106',
  orgId,
  name: 'Greenhouse fertigation',
  serialNumber: 'DS-2024-0205',
  systemType: 'Irrigation nutrient dosing',
  installDate: '2024-04-09',
  customerName: 'Vale Nurseries',
  addressText: 'Nursery, glasshouse 4',
  chemical: 'sulfuricAcid',
  silentHours: 5,
  components: [
    ['Nutrient pump A', 'Pump', 'DP-0232', '48-23690'],
    ['Nutrient pump B', 'Pump', 'DP-0232', '48-23691'],
    ['Mobile network gateway', 'Controller', 'GW-040', '19-00357'],
  ],
  points: {
    conductivity: {
      name: 'Conductivity',
      unit: 'mS/cm',
      decimalPlaces: 2,
      limits: [1, 1.8, 3.2, 4],
      curve: { level: 2.45, noise: 0.04, dailyCycle: -0.25 },
    },
    ph: definePh('pH', [5, 5.4, 6.4, 7], { level: 5.85, noise: 0.03, sawtooth: [-0.1, 3] }),
  },
});
