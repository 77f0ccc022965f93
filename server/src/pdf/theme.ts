export const COLORS = {
  primary: '#0F766E',
  primaryContainer: '#DDF3F0',
  text: '#0F1C22',
  secondaryText: '#4D5E66',
  panel: '#F4F7F7',
  outline: '#DDE4E6',
  ok: '#047857',
  warning: '#92400E',
  alarm: '#B91C1C',
  alarmContainer: '#FDE5E5',
};

/** All lengths are in points. */
export const PAGE_MARGIN = 48;
const A4_WIDTH = 595.28;
export const CONTENT_WIDTH = A4_WIDTH - 2 * PAGE_MARGIN;
