const MAX_DECIMAL_COUNT = 20;

export function roundValue(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function findDecimalCount(
  minCount: number,
  isSufficient: (decimalCount: number) => boolean,
): number {
  let decimalCount = minCount;
  while (decimalCount < MAX_DECIMAL_COUNT && !isSufficient(decimalCount)) decimalCount += 1;
  return decimalCount;
}
