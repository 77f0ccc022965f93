const MAX_EXTRA_DECIMAL_PLACES = 6;
/** A faulty sensor can report a value such as 3.4e38, whose digits fit no tile. */
const MIN_EXPONENTIAL_MAGNITUDE = 1e12;
const FILE_SIZE_UNITS = ['B', 'kB', 'MB', 'GB'];

// Constructing an Intl formatter on Hermes is far slower than using one.
const formattersByDecimalPlaces: Record<number, Intl.NumberFormat> = {};

export function formatNumber(value: number, decimalPlaces = 0): string {
  const formatter = (formattersByDecimalPlaces[decimalPlaces] ??= new Intl.NumberFormat(undefined, {
    minimumFractionDigits: decimalPlaces,
    maximumFractionDigits: decimalPlaces,
  }));
  return formatter.format(roundNumber(value, decimalPlaces));
}

/** Adding 0 turns -0 into 0. */
function roundNumber(value: number, decimalPlaces: number): number {
  return Number(value.toFixed(decimalPlaces)) + 0;
}

/** The fewest decimal places, from `minimum` on, whose rounding of `value` is accepted. */
function findDecimalPlaces(
  value: number,
  minimum: number,
  isAccepted: (rounded: number) => boolean,
): number | null {
  for (let count = minimum; count <= minimum + MAX_EXTRA_DECIMAL_PLACES; count++) {
    if (isAccepted(roundNumber(value, count))) {
      return count;
    }
  }
  return null;
}

interface MeasurementFormat {
  decimalPlaces: number;
  warnLow?: number | null;
  warnHigh?: number | null;
  alarmLow?: number | null;
  alarmHigh?: number | null;
}

/** Adds decimal places where rounding would move `value` across a limit or show it as zero. */
export function formatMeasurement(value: number, format: MeasurementFormat): string {
  if (Math.abs(value) >= MIN_EXPONENTIAL_MAGNITUDE) {
    return value.toExponential(1);
  }
  const lowLimits = [format.warnLow ?? -Infinity, format.alarmLow ?? -Infinity, 0];
  const highLimits = [format.warnHigh ?? Infinity, format.alarmHigh ?? Infinity, 0];
  const decimalPlaces = findDecimalPlaces(
    value,
    format.decimalPlaces,
    rounded =>
      lowLimits.every(limit => rounded < limit === value < limit) &&
      highLimits.every(limit => rounded > limit === value > limit),
  );
  if (decimalPlaces !== null) {
    return formatNumber(value, decimalPlaces);
  }
  const nearestLimit = roundNumber(value, format.decimalPlaces + MAX_EXTRA_DECIMAL_PLACES);
  return `${value > nearestLimit ? '>' : '<'}${formatLimit(nearestLimit)}`;
}

/** A configured number, without trailing zeros: "8.5". */
export function formatLimit(limit: number): string {
  const decimalPlaces = findDecimalPlaces(limit, 0, rounded => rounded === limit);
  return formatNumber(limit, decimalPlaces ?? MAX_EXTRA_DECIMAL_PLACES);
}

/** Joins with a no-break space. `unit` is empty for a dimensionless point. */
export function appendUnit(valueText: string, unit: string): string {
  return unit === '' ? valueText : `${valueText}\u00A0${unit}`;
}

/** "1 photo", "1,200 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Decimal units, as the phones' file managers use: "310 kB", "4.2 MB". */
export function formatFileSize(sizeBytes: number): string {
  let size = sizeBytes;
  let unitIndex = 0;
  while (Math.round(size) >= 1000 && unitIndex < FILE_SIZE_UNITS.length - 1) {
    size /= 1000;
    unitIndex++;
  }
  const decimalPlaces = unitIndex >= 2 && size < 10 ? 1 : 0;
  return `${formatNumber(size, decimalPlaces)}\u00A0${FILE_SIZE_UNITS[unitIndex]}`;
}
