export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const RADIUS = { tile: 14, card: 20, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const MOTION_DURATION_MS = 200;

/** The font scale limit for text in a slot that cannot grow, such as a tab or a chart axis. */
export const COMPACT_FONT_SCALE = 1.3;

// One family per weight: Android substitutes the system font when `fontWeight` is set as well.
const REGULAR = 'Poppins-Regular';
const MEDIUM = 'Poppins-Medium';
const SEMI_BOLD = 'Poppins-SemiBold';

export const TYPOGRAPHY = {
  display: { fontFamily: SEMI_BOLD, fontSize: 44, lineHeight: 56, letterSpacing: -0.5 },
  title: { fontFamily: SEMI_BOLD, fontSize: 28, lineHeight: 38, letterSpacing: -0.4 },
  headline: { fontFamily: SEMI_BOLD, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  subtitle: { fontFamily: SEMI_BOLD, fontSize: 18, lineHeight: 26 },
  heading: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  bodyMedium: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 17 },
  captionMedium: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 17 },
  footnote: { fontFamily: MEDIUM, fontSize: 11, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const DOUBLE_TAP_TIMEOUT_MS = 300;
