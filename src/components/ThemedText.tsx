import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { TYPOGRAPHY, type TextVariant } from '../theme/scales';
import { useTheme } from '../theme/ThemeProvider';

const MAX_FONT_SCALE = 2;

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: ThemedTextProps) {
  const { colors } = useTheme();
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        font,
        // iOS shrinks fitted text to 4 pt when its frame is rounded to less than a fixed line height.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
