import { expect, it } from 'vitest';
import { describeViolation } from './text.js';

it.each([
  [9, 8.5, 'pH 9.0 is above 8.5'],
  [9.4, 8.5, 'pH 9.4 is above 8.5'],
  [9.456, 8.5, 'pH 9.46 is above 8.5'],
  [9.001, 8.5, 'pH 9.0 is above 8.5'],
  [10, 9, 'pH 10 is above 9'],
  [9, 8.125, 'pH 9.000 is above 8.125'],
  [8.5004, 8.5, 'pH 8.5004 is above 8.5'],
  [6.4991, 6.5, 'pH 6.499 is below 6.5'],
  [-0.001, 6.5, 'pH 0.0 is below 6.5'],
  [-0.001, 0, 'pH -0.001 is below 0'],
  [2e-7, 1e-7, 'pH 0.0000002 is above 0.0000001'],
])('describes %d against %d as "%s"', (value, limitValue, expectedText) => {
  const point = { name: 'pH', unit: 'pH', decimalPlaces: 2 };
  const direction = value > limitValue ? 'above' : 'below';

  expect(describeViolation(point, value, { direction, limitValue })).toBe(expectedText);
});

it.each([
  ['mV', 'Redox 612 is below 650 mV'],
  ['', 'Redox 612 is below 650'],
])('ends with the unit "%s"', (unit, expectedText) => {
  const point = { name: 'Redox', unit, decimalPlaces: 0 };

  expect(describeViolation(point, 612.3, { direction: 'below', limitValue: 650 })).toBe(
    expectedText,
  );
});
