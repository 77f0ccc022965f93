import type { CustomTableLayout } from 'pdfmake';
import { COLORS } from './theme.js';

export const CELL_PADDING = 7;
export const PANEL_PADDING = 14;
const LINE_WIDTH = 0.5;
const DASHED_LINE_STYLE = { dash: { length: 4, space: 3 } };

function createLayout(horizontalPadding: number, verticalPadding: number): CustomTableLayout {
  return {
    hLineWidth: () => 0,
    vLineWidth: () => 0,
    paddingLeft: () => horizontalPadding,
    paddingRight: () => horizontalPadding,
    paddingTop: () => verticalPadding,
    paddingBottom: () => verticalPadding - 2,
  };
}

/** A table's `layout` property is one of these names. */
export const TABLE_LAYOUTS: Record<string, CustomTableLayout> = {
  panel: createLayout(PANEL_PADDING, 12),
  rowDividers: {
    ...createLayout(CELL_PADDING, 6),
    hLineWidth: lineIndex => (lineIndex > 1 ? LINE_WIDTH : 0),
    hLineColor: () => COLORS.outline,
  },
  dashedBorder: {
    hLineStyle: () => DASHED_LINE_STYLE,
    vLineStyle: () => DASHED_LINE_STYLE,
    hLineWidth: () => LINE_WIDTH,
    vLineWidth: () => LINE_WIDTH,
  },
};
