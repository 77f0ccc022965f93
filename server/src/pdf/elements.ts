import type { Content } from 'pdfmake';
import { CELL_PADDING, PANEL_PADDING } from './tableLayouts.js';
import { COLORS, CONTENT_WIDTH } from './theme.js';

const COLUMN_GAP = 14;
const PANEL_CONTENT_WIDTH = CONTENT_WIDTH - 2 * PANEL_PADDING;

interface Grid {
  columnCount: number;
  totalWidth: number;
  rowGap: number;
}

/** An absent or empty value is shown as a dash. */
export function createText(text: string | null | undefined) {
  return { text: text || '–' };
}

export function createCaption(text: string) {
  return { text, fontSize: 8, color: COLORS.secondaryText };
}

export function createNote(text: string): Content {
  return { ...createCaption(text), marginTop: 6 };
}

export function createHeading(text: string) {
  return { text, fontSize: 13, bold: true, color: COLORS.primary, marginTop: 18, marginBottom: 6 };
}

export function createSection(heading: string, ...content: Content[]): Content[] {
  return [{ ...createHeading(heading), headlineLevel: 1 }, ...content];
}

export function createPanel(content: Content[], fillColor = COLORS.panel) {
  return {
    table: {
      widths: [PANEL_CONTENT_WIDTH],
      dontBreakRows: true,
      body: [[{ stack: content, fillColor }]],
    },
    layout: 'panel',
  };
}

/** Widths are fixed, because pdfmake widens a flexible column past the page to fit a long word. */
export function getColumnWidth({ columnCount, totalWidth }: Grid): number {
  return (totalWidth - (columnCount - 1) * COLUMN_GAP) / columnCount;
}

export function createGridRows(cells: Content[], grid: Grid): Content[] {
  const { columnCount, rowGap } = grid;
  const width = getColumnWidth(grid);
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => ({
    columns: cells
      .slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
      .map(cell => ({ width, stack: [cell] })),
    columnGap: COLUMN_GAP,
    marginTop: rowIndex === 0 ? 0 : rowGap,
    unbreakable: true,
  }));
}

/** Shows each label above its value, three in a row. */
export function createFieldPanel(valuesByLabel: Record<string, string | null>): Content {
  const cells = Object.entries(valuesByLabel).map(([label, value]) => [
    createCaption(label),
    createText(value),
  ]);
  return createPanel(
    createGridRows(cells, { columnCount: 3, totalWidth: PANEL_CONTENT_WIDTH, rowGap: 9 }),
  );
}

/** `columns` maps each header to its fraction of the page's width. The header repeats on each page. */
export function createTable(columns: Record<string, number>, rows: Content[][]): Content {
  const headerRow = Object.keys(columns).map(text => ({
    text,
    fontSize: 9,
    bold: true,
    color: COLORS.primary,
    fillColor: COLORS.primaryContainer,
  }));
  return {
    table: {
      widths: Object.values(columns).map(fraction => fraction * CONTENT_WIDTH - 2 * CELL_PADDING),
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [headerRow, ...rows],
    },
    layout: 'rowDividers',
  };
}
