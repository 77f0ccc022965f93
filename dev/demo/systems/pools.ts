import { DEMO_ORGANIZATIONS } from '../logins';
import { definePh, defineSystem, defineTankLevel } from './definition';

export const MAIN_POOL = defineSystem({
  id: 'S-100',
  orgId: DEMO_ORGANIZATIONS.main.id,
  name: 'Main pool',
  serialNumber: 'DS-2024-0117',
  systemType: 'Pool dosing station',
  installDate: '2024-03-14',
  customerName: 'Riverside Leisure',
  addressText: 'Leisure centre, plant room 1',
  lat: 52.1936,
  lng: -2.2271,
  chemical: 'sulfuricAcid',
  components: [
    ['Acid dosing pump', 'Pump', 'DP-0704', '48-22107'],
    ['pH electrode', 'Sensor', 'PH-112', '90-31552'],
    ['Acid tank 60 L', 'Tank', 'TK-060'],
    ['Chlorine dosing pump', 'Pump', 'DP-0412', '48-22131'],
    ['Free chlorine sensor', 'Sensor', 'CL-302', '91-10876'],
    ['Pool controller', 'Controller', 'CT-400', '17-00482'],
  ],
  points: {
    ph: definePh('pH', [6.5, 6.8, 7.8, 8.5], {
      level: 7.2,
      noise: 0.02,
      dailyCycle: 0.05,
      sawtooth: [-0.04, 1.3],
      keyframes: [
        [127, 7.2],
        [124, 6.36],
        [122.5, 6.32],
        [121, 7.2],
      ],
    }),
    chlorine: {
      name: 'Free chlorine',
      unit: 'mg/L',
      decimalPlaces: 2,
      limits: [0.2, 0.3, 0.6, 1.2],
      curve: { level: 0.45, noise: 0.015, dailyCycle: -0.05, sawtooth: [0.03, 0.9] },
    },
    redox: {
      name: 'Redox',
      unit: 'mV',
      decimalPlaces: 0,
      limits: [650, 720, 820, 880],
      curve: { level: 762, noise: 4, dailyCycle: -11 },
    },
    temperature: {
      name: 'Water temperature',
      unit: '°C',
      decimalPlaces: 1,
      limits: [24, 26, 30, 32],
      curve: { level: 28.1, noise: 0.1, dailyCycle: 0.5 },
    },
  },
});

export const HOTEL_POOL = defineSystem({
  id: 'S-200',
  orgId: DEMO_ORGANIZATIONS.second.id,
  name: 'Hotel pool',
  serialNumber: 'DS-2025-0031',
  systemType: 'Pool dosing station',
  installDate: '2025-02-11',
  customerName: 'Harbour View Hotel',
  addressText: 'Hotel basement, pool plant room',
  lat: 50.1526,
  lng: -5.0663,
  chemical: 'sodiumHypochlorite',
  components: [
    ['Hypochlorite pump', 'Pump', 'DP-0412', '48-30418'],
    ['Compact controller', 'Controller', 'CT-200', '17-01150'],
    ['Sample flow cell', 'Sensor', 'FC-020', '92-00731'],
  ],
  points: {
    ph: definePh('pH', [6.5, 7, 7.6, 8.2], { level: 7.3, noise: 0.02, sawtooth: [-0.05, 2] }),
    chlorine: {
      name: 'Free chlorine',
      unit: 'mg/L',
      decimalPlaces: 2,
      limits: [0.5, 0.8, 2, 3],
      curve: { level: 1.35, noise: 0.04, dailyCycle: -0.18 },
    },
    tank: defineTankLevel('Chlorine tank', 6),
  },
});

export const SPA_POOL = defineSystem({
  id: 'S-201',
  orgId: DEMO_ORGANIZATIONS.second.id,
  name: 'Spa pool',
  serialNumber: 'DS-2025-0032',
  systemType: 'Pool dosing station',
  installDate: '2025-02-12',
  customerName: 'Harbour View Hotel',
  addressText: 'Roof terrace, service cupboard',
  chemical: 'sulfuricAcid',
  components: [
    ['Peristaltic acid pump', 'Pump', 'PP-0216', '52-07744'],
    ['Spa controller', 'Controller', 'CT-200', '17-01163'],
  ],
  points: {
    ph: definePh('pH', [6.5, 7, 7.6, 8.2], { level: 7.35, noise: 0.03, dailyCycle: 0.09 }),
    temperature: {
      name: 'Water temperature',
      unit: '°C',
      decimalPlaces: 1,
      limits: [null, 35, 39, 40],
      curve: { level: 37.2, noise: 0.1, sawtooth: [0.4, 1.5] },
    },
  },
});
