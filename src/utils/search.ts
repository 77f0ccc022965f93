const NON_ASCII_PATTERN = /[^ -~]/g;

/** Characters that Unicode normalization does not reduce to the ASCII that people type. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '–': '-',
};

/** Removes case, accents and surrounding spaces, for comparison with `includes` and `<`. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase().trim();
  // On Hermes `normalize` calls into the platform, so ASCII text skips it.
  if (lowerCaseText.search(NON_ASCII_PATTERN) === -1) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(NON_ASCII_PATTERN, character => ASCII_EQUIVALENTS[character] ?? character);
}

/** A key that orders "tower 2" before "tower 10" without `Intl.Collator`, which is slow on Hermes. */
export function getNaturalSortKey(normalizedText: string): string {
  return normalizedText.replace(/\d+/g, digits => digits.padStart(12, '0'));
}
