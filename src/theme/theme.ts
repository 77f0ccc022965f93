import type { ColorScheme } from '../device/appearance';
import { DARK_COLORS, DARK_GRADIENTS, LIGHT_COLORS, LIGHT_GRADIENTS } from './colors';
import type { Colors, Gradients } from './colors';
import { RADIUS, SPACING } from './scales';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  gradients: Gradients;
  /** A value for the `boxShadow` style. */
  cardShadow: string | undefined;
  spacing: typeof SPACING;
  radius: typeof RADIUS;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: LIGHT_COLORS,
    gradients: LIGHT_GRADIENTS,
    cardShadow: '0 2px 10px rgba(15, 28, 34, 0.06)',
    spacing: SPACING,
    radius: RADIUS,
  },
  dark: {
    colorScheme: 'dark',
    colors: DARK_COLORS,
    gradients: DARK_GRADIENTS,
    cardShadow: undefined,
    spacing: SPACING,
    radius: RADIUS,
  },
};
