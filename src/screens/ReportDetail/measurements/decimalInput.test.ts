import { formatDecimalInput, parseDecimalInput } from './decimalInput';

describe.each(['.', ','])('with the decimal separator "%s"', separator => {
  it.each([
    ['7,25', 7.25],
    ['7.25', 7.25],
    [' 762 ', 762],
    [',5', 0.5],
    ['7.', 7],
    ['0,125', 0.125],
    ['-120', -120],
    ['−0,5', -0.5],
    ['1,840.5', 1840.5],
    ['1.840,5', 1840.5],
    ['1\u202F840', 1840],
    ['1,234,567', 1_234_567],
  ])('reads "%s" as %d', (input, expectedValue) => {
    expect(parseDecimalInput(input, separator)).toEqual([expectedValue]);
  });

  it.each(['7,2,5', '7.2,5', '7 25', '', '-', '.', '1e3', '0x10', '7 pH', '--7', '9'.repeat(16)])(
    'refuses "%s"',
    input => {
      expect(parseDecimalInput(input, separator)).toEqual([]);
    },
  );
});

it.each([
  ['1,840', '.', [1840, 1.84]],
  ['1.840', ',', [1840, 1.84]],
  ['1.840', '.', [1.84]],
  ['1,840', ',', [1.84]],
])(
  'reads "%s" with the decimal separator "%s" as one of %j',
  (input, separator, expectedValues) => {
    expect(parseDecimalInput(input, separator)).toEqual(expectedValues);
  },
);

it.each([1840, 1.845, -0.5])('reads back the formatted value %d', value => {
  expect(parseDecimalInput(formatDecimalInput(value))).toEqual([value]);
});
