import { formatNumber } from '../../../utils/numberFormat';

const MAX_INPUT_LENGTH = 15;

/** Each pattern captures the integer digits, with any group separators, and the fraction digits. */
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
];

const getDecimalSeparator = () => formatNumber(0.5, 1).charAt(1);

/**
 * Lists the numbers that `input` can mean: none when it is invalid, and two for "1,840", which is
 * 1840 or 1.84. Such an input has one meaning when it uses the locale's `decimalSeparator`.
 */
export function parseDecimalInput(
  input: string,
  decimalSeparator = getDecimalSeparator(),
): number[] {
  const text = input.trim();
  if (text.length > MAX_INPUT_LENGTH || !/\d/.test(text)) return [];
  const sign = /^[-−–]/.test(text) ? -1 : 1;
  const digits = text.replace(/^[-−–+]\s*/, '');
  const isLocalDecimal = UNGROUPED_PATTERN.test(digits) && digits.includes(decimalSeparator);
  return [...(isLocalDecimal ? [] : GROUPED_PATTERNS), UNGROUPED_PATTERN].flatMap(pattern => {
    const match = pattern.exec(digits);
    if (!match) return [];
    const [, integerPart = '', fractionPart = ''] = match;
    return sign * Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  });
}

/** The phones' decimal keypads have no minus key. */
export function toggleSign(input: string): string {
  return input.startsWith('-') ? input.slice(1) : `-${input}`;
}

/** Text that `parseDecimalInput` reads back as exactly `value`. */
export function formatDecimalInput(value: number): string {
  return String(value).replace('.', getDecimalSeparator());
}
