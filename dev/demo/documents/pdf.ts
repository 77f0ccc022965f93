import {
  PageSizes,
  PDFDocument,
  rgb,
  StandardFonts,
  breakTextIntoLines,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib';

export type Block =
  | { heading: string }
  | { paragraph: string }
  /** The first row is the header. Cells hold one line. */
  | { table: string[][] }
  | { drawing: Drawing };

/** SVG path data and labels, in points from the top left corner of the drawing. */
export interface Drawing {
  height: number;
  paths: string[];
  labels: [text: string, x: number, y: number][];
}

interface PdfContent {
  title: string;
  subtitle: string;
  pages: Block[][];
}

interface PageContext {
  page: PDFPage;
  regularFont: PDFFont;
  boldFont: PDFFont;
}

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 50;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const BODY_SIZE = 11;
const LINE_HEIGHT = 16;
const ROW_HEIGHT = 18;
const ACCENT_COLOR = rgb(0.06, 0.46, 0.43);
const TEXT_COLOR = rgb(0.08, 0.13, 0.15);
const STRIPE_COLOR = rgb(0.93, 0.96, 0.96);
const WHITE = rgb(1, 1, 1);

function drawTable(
  { page, regularFont, boldFont }: PageContext,
  rows: string[][],
  top: number,
): number {
  rows.forEach((cells, rowIndex) => {
    const y = top - (rowIndex + 1) * ROW_HEIGHT;
    if (rowIndex % 2 === 0) {
      page.drawRectangle({
        x: MARGIN,
        y,
        width: CONTENT_WIDTH,
        height: ROW_HEIGHT,
        color: STRIPE_COLOR,
      });
    }
    cells.forEach((cell, columnIndex) => {
      const x = MARGIN + 6 + (columnIndex * CONTENT_WIDTH) / cells.length;
      page.drawText(cell, {
        x,
        y: y + 5.5,
        size: 9.5,
        font: rowIndex === 0 ? boldFont : regularFont,
      });
    });
  });
  return rows.length * ROW_HEIGHT + 12;
}

/** Draws `block` below the y coordinate `top`, and returns its height. */
function drawBlock(context: PageContext, block: Block, top: number): number {
  const { page, regularFont, boldFont } = context;
  if ('heading' in block) {
    page.drawText(block.heading, {
      x: MARGIN,
      y: top - 22,
      size: 13,
      font: boldFont,
      color: ACCENT_COLOR,
    });
    return 32;
  }
  if ('paragraph' in block) {
    const lines = breakTextIntoLines(block.paragraph, [' '], CONTENT_WIDTH, text =>
      regularFont.widthOfTextAtSize(text, BODY_SIZE),
    );
    page.drawText(lines.join('\n'), {
      x: MARGIN,
      y: top - BODY_SIZE,
      size: BODY_SIZE,
      lineHeight: LINE_HEIGHT,
    });
    return lines.length * LINE_HEIGHT + 8;
  }
  if ('table' in block) return drawTable(context, block.table, top);
  const { paths, labels, height } = block.drawing;
  page.drawSvgPath(paths.join(' '), {
    x: MARGIN,
    y: top,
    borderColor: TEXT_COLOR,
    borderWidth: 0.9,
  });
  for (const [text, x, y] of labels) page.drawText(text, { x: MARGIN + x, y: top - y, size: 8.5 });
  return height;
}

function drawPageHeader({ page, boldFont }: PageContext, { title, subtitle }: PdfContent): void {
  page.drawRectangle({
    x: 0,
    y: PAGE_HEIGHT - 96,
    width: PAGE_WIDTH,
    height: 96,
    color: ACCENT_COLOR,
  });
  page.drawText(title, { x: MARGIN, y: PAGE_HEIGHT - 52, size: 22, font: boldFont, color: WHITE });
  page.drawText(subtitle, { x: MARGIN, y: PAGE_HEIGHT - 73, size: BODY_SIZE, color: WHITE });
}

/** The standard PDF fonts have only Windows-1252, and pdf-lib throws on any other character. */
function replaceUnsupportedCharacters(content: PdfContent, font: PDFFont): PdfContent {
  const supportedCharacters = new Set(String.fromCodePoint(...font.getCharacterSet()));
  const json = JSON.stringify(content).replace(/\P{ASCII}/gu, character =>
    supportedCharacters.has(character) ? character : '?',
  );
  return JSON.parse(json) as PdfContent;
}

export async function renderPdf(input: PdfContent): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(input.title);
  const regularFont = pdf.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const content = replaceUnsupportedCharacters(input, regularFont);
  content.pages.forEach((blocks, pageIndex) => {
    const page = pdf.addPage(PageSizes.A4);
    const context = { page, regularFont, boldFont };
    page.setFont(regularFont);
    page.setFontColor(TEXT_COLOR);
    drawPageHeader(context, content);
    let top = PAGE_HEIGHT - 108;
    for (const block of blocks) top -= drawBlock(context, block, top);
    page.drawText(
      'SAMPLE for demonstration. Do not use it to operate a plant or handle chemicals.',
      { x: MARGIN, y: 30, size: 8.5 },
    );
    page.drawText(`Page ${pageIndex + 1} of ${content.pages.length}`, {
      x: PAGE_WIDTH - MARGIN - 44,
      y: 30,
      size: 8.5,
    });
  });
  // A finite `objectsPerTick` yields through setTimeout, which never fires under fake timers.
  return pdf.save({ objectsPerTick: Infinity });
}
