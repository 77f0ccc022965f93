import { DEMO_ORGANIZATIONS } from '../logins';
import { definePh, defineSystem, defineTankLevel } from './definition';

const orgId = DEMO_ORGANIZATIONS.main.id;

export const WELL_CHLORINATION = defineSystem({
  id: 'S-102',
  orgId,
  name: 'Well chlorination',
  serialNumber: 'DS-2022-0864',
  systemType: 'Drinking water disinfection',
  installDate: '2022-10-05',
  customerName: 'Teme Valley Water',
  addressText: 'Waterworks, hall B',
  lat: 52.3104,
  lng: -2.5942,
  chemical: 'sodiumHypochlorite',
  components: [
    ['Duty dosing pump', 'Pump', 'DP-1602', '48-09315'],
    ['Standby dosing pump', 'Pump', 'DP-1602', '48-09316'],
    ['Chlorine sensor', 'Sensor', 'CL-305', '91-08420'],
    ['Turbidity meter', 'Sensor', 'TU-010', '93-00218'],
    ['Hypochlorite tank 250 L', 'Tank', 'TK-250'],
  ],
  points: {
    chlorine: {
      name: 'Chlorine',
      unit: 'mg/L',
      decimalPlaces: 2,
      limits: [0.08, 0.1, 0.3, 0.5],
      curve: {
        level: 0.17,
        noise: 0.01,
        dailyCycle: 0.01,
        keyframes: [
          [110, 0.17],
          [101, 0.12],
          [100, 0.05],
          [98.5, 0.05],
          [98, 0.17],
        ],
      },
    },
    ph: definePh('pH', [6.5, 7, 9, 9.5], { level: 8.37, noise: 0.02, dailyCycle: 0.03 }),
    turbidity: {
      name: 'Turbidity',
      unit: 'NTU',
      decimalPlaces: 2,
      limits: [null, null, 0.3, 1],
      curve: { level: 0.06, noise: 0.01, sawtooth: [-0.03, 36] },
    },
    flow: {
      name: 'Flow',
      unit: 'm³/h',
      decimalPlaces: 0,
      limits: [null, null, null, null],
      curve: { level: 142, noise: 7, dailyCycle: 46 },
    },
  },
});

export const NEUTRALIZATION = defineSystem({
  id: 'S-103',
  orgId,
  name: 'Neutralisation',
  serialNumber: 'DS-2024-0342',
  systemType: 'Wastewater neutralisation',
  installDate: '2024-06-18',
  customerName: 'Hartley Plating',
  addressText: 'Plating shop, effluent pit',
  lat: 52.4862,
  lng: -1.9107,
  chemical: 'sulfuricAcid',
  components: [
    ['Acid metering pump', 'Pump', 'MP-0450', '61-01877'],
    ['Outlet pH electrode', 'Sensor', 'PH-140', '90-35019'],
    ['Reaction tank mixer', 'Mixer', 'MX-075', '70-00264'],
    ['Outlet shut-off valve', 'Valve', 'VL-050'],
    ['Acid tank 500 L', 'Tank', 'TK-500'],
  ],
  points: {
    ph: definePh('Outlet pH', [6, 6.5, 9, 9.5], {
      level: 9.84,
      noise: 0.05,
      sawtooth: [-0.12, 1.7],
      keyframes: [
        [4, 7.6],
        [1.2, 9.1],
        [0.6, 9.84],
      ],
    }),
    flow: {
      name: 'Effluent flow',
      unit: 'm³/h',
      decimalPlaces: 1,
      limits: [null, null, 12, 15],
      curve: { level: 6.4, noise: 0.6, dailyCycle: 2.8 },
    },
    temperature: {
      name: 'Temperature',
      unit: '°C',
      decimalPlaces: 1,
      limits: [null, null, 32, 35],
      curve: { level: 23.6, noise: 0.3, dailyCycle: 2.1 },
    },
    tank: defineTankLevel('Acid tank', 5),
  },
});

export const REVERSE_OSMOSIS = defineSystem({
  id: 'S-107',
  orgId,
  name: 'Reverse osmosis',
  serialNumber: 'DS-2023-0719',
  systemType: 'Membrane pretreatment',
  installDate: '2023-11-21',
  customerName: 'St Oswald’s Hospital',
  addressText: 'Sterile services, basement',
  lat: 52.1915,
  lng: -2.1803,
  chemical: 'sodiumHydroxide',
  components: [
    ['Antiscalant pump', 'Pump', 'DP-1601', '48-18052'],
    ['Permeate conductivity cell', 'Sensor', 'LF-001', '94-02291'],
    ['Cartridge filter 5 µm', 'Filter', 'FL-005'],
  ],
  points: {
    conductivity: {
      name: 'Permeate',
      unit: 'µS/cm',
      decimalPlaces: 1,
      limits: [null, null, 15, 25],
      curve: { level: 8.4, noise: 0.3, dailyCycle: 0.9 },
    },
    pressure: {
      name: 'Feed pressure',
      unit: 'bar',
      decimalPlaces: 1,
      limits: [8, 10, 14, 16],
      curve: { level: 12.2, noise: 0.1, sawtooth: [-0.6, 12] },
    },
    tank: defineTankLevel('Antiscalant', 11),
  },
});
