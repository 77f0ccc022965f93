import glyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import { Platform, StyleSheet, Text } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 16, color = 'onSurface' }: IconProps) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] }]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    // Android resolves a font by its file name, iOS by its PostScript name.
    fontFamily: Platform.select({
      android: 'FontAwesome6_Solid',
      default: 'FontAwesome6Free-Solid',
    }),
    includeFontPadding: false,
    textAlign: 'center',
    userSelect: 'none',
  },
});
