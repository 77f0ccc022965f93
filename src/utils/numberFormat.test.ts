import { formatCount, formatFileSize, formatLimit, formatMeasurement } from './numberFormat';

/** `expected` in the test machine's locale, with the same number of decimal places. */
function localizeNumber(expected) {
  const minimumFractionDigits = expected.split('.')[1]?.length ?? 0;
  return Number(expected).toLocaleString(undefined, { minimumFractionDigits });
}

describe('formatMeasurement', () => {
  const point = { decimalPlaces: 2, alarmLow: 6.5, warnLow: 6.8, warnHigh: 7.8, alarmHigh: 8.5 };

  it.each([
    [7.2, '7.20'],
    [8.5, '8.50'],
    [8.499, '8.50'],
    [12500, '12500.00'],
    [-0, '0.00'],
  ])("shows %p with the point's decimal places", (value, expected) => {
    expect(formatMeasurement(value, point)).toBe(localizeNumber(expected));
  });

  it.each(['8.501', '7.8004', '6.799', '6.4999'])('shows that %s has crossed a limit', text => {
    expect(formatMeasurement(Number(text), point)).toBe(localizeNumber(text));
  });

  it('does not round a value that is within its limit across that limit', () => {
    expect(formatMeasurement(0.46, { decimalPlaces: 1, alarmHigh: 0.47 })).toBe(
      localizeNumber('0.46'),
    );
  });

  it.each(['0.004', '-0.0003'])('does not show %s as zero', text => {
    expect(formatMeasurement(Number(text), { decimalPlaces: 2 })).toBe(localizeNumber(text));
  });

  it('shows a comparison when the excess is too small to print', () => {
    expect(formatMeasurement(8.500000000000002, point)).toBe(`>${localizeNumber('8.5')}`);
  });

  it("abbreviates a faulty sensor's huge value", () => {
    expect(formatMeasurement(3.4e38, point)).toBe('3.4e+38');
  });
});

it.each(['8.5', '0.004', '2500'])('formats the limit %s without trailing zeros', text => {
  expect(formatLimit(Number(text))).toBe(localizeNumber(text));
});

it.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [2, '2 photos'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'photo')).toBe(expected);
});

it.each([
  [999, '999', 'B'],
  [310_400, '310', 'kB'],
  [999_600, '1.0', 'MB'],
  [4_200_000, '4.2', 'MB'],
  [100_000_000, '100', 'MB'],
])('formats %i bytes as %s %s', (sizeBytes, size, unit) => {
  expect(formatFileSize(sizeBytes)).toBe(`${localizeNumber(size)}\u00A0${unit}`);
});
