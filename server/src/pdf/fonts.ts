import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';

/** pdfmake lays out only left to right, so these scripts' words would be in the wrong order. */
const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Invisible characters, and the frame of a keycap emoji, which would cover the next character. */
const OMITTED_PATTERN = /\p{Default_Ignorable_Code_Point}|\u20e3/gu;
const EXCESS_SPACE_PATTERN = /([ \t]{40})[ \t]+/g;
/** 100 characters without a space between words. pdfmake's time is quadratic in a word's length. */
const LONG_WORD_PATTERN = /(?:(?![\p{L}\p{N}.,;:] [\p{L}\p{N}]).){100}/gu;
const ZERO_WIDTH_SPACE = '\u200b';

export const CODE_POINT_STYLE = 'codePoint';

interface TextRun {
  text: string;
  font?: string;
  style?: typeof CODE_POINT_STYLE;
}

function normalizeText(text: string): string {
  return text
    .normalize()
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(OMITTED_PATTERN, '')
    .replace(EXCESS_SPACE_PATTERN, '$1')
    .replace(LONG_WORD_PATTERN, `$&${ZERO_WIDTH_SPACE}`);
}

function loadFontFamily(name: string, normalPath: string, boldPath: string) {
  const { resolve } = createRequire(import.meta.url);
  const files = { normal: resolve(normalPath), bold: resolve(boldPath) };
  const faces = Object.values(files).map(path => openSync(path) as Font);
  const hasGlyph = (codePoint: number) => faces.every(face => face.hasGlyphForCodePoint(codePoint));
  return { name, files, hasGlyph };
}

/** Roboto is the text font. DejaVu Sans supplies the symbols that it lacks, then Noto Emoji. */
export function loadFonts() {
  const families = [
    loadFontFamily(
      'Roboto',
      'pdfmake/fonts/Roboto/Roboto-Regular.ttf',
      'pdfmake/fonts/Roboto/Roboto-Medium.ttf',
    ),
    loadFontFamily(
      'DejaVuSans',
      'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
      'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
    ),
    loadFontFamily(
      'NotoEmoji',
      '@fontsource/noto-emoji/files/noto-emoji-emoji-400-normal.woff',
      '@fontsource/noto-emoji/files/noto-emoji-emoji-500-normal.woff',
    ),
  ];

  function createRun(character: string): TextRun {
    if (character === '\n' || character === '\t') return { text: character, font: 'Roboto' };
    const codePoint = character.codePointAt(0) ?? 0;
    const family = families.find(({ hasGlyph }) => hasGlyph(codePoint));
    if (family && !RIGHT_TO_LEFT_PATTERN.test(character))
      return { text: character, font: family.name };
    const digits = codePoint.toString(16).toUpperCase().padStart(4, '0');
    return { text: `[U+${digits}]`, style: CODE_POINT_STYLE };
  }

  function splitIntoRuns(text: string): TextRun[] {
    const runs: TextRun[] = [];
    for (const character of normalizeText(text)) {
      const run = createRun(character);
      const previousRun = runs.at(-1);
      if (previousRun && previousRun.font === run.font) previousRun.text += run.text;
      else runs.push(run);
    }
    return runs;
  }

  /**
   * Replaces each `text` string under `node` with runs in a font that has their glyphs. Any other
   * character becomes its code point, such as `[U+6C34]`; the result is true if there was one.
   */
  function assignFonts(node: unknown): boolean {
    if (typeof node !== 'object' || node === null) return false;
    if (!('text' in node) || typeof node.text !== 'string') {
      return Object.values(node).map(assignFonts).includes(true);
    }
    const runs = splitIntoRuns(node.text);
    node.text = runs;
    return runs.some(run => run.style === CODE_POINT_STYLE);
  }

  return {
    filesByFamily: Object.fromEntries(families.map(({ name, files }) => [name, files])),
    assignFonts,
  };
}
