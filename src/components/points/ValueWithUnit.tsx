import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { COMPACT_FONT_SCALE, TYPOGRAPHY } from '../../theme/scales';
import { ThemedText } from '../ThemedText';

const UNIT_VARIANTS = {
  display: 'heading',
  title: 'label',
  headline: 'label',
  heading: 'footnote',
} as const;

interface ValueWithUnitProps {
  valueText: string;
  unit: string;
  variant: keyof typeof UNIT_VARIANTS;
  color: ColorName;
  /** Aligned to the end of the last line. */
  trailing?: ReactNode;
}

/** The longest value that fits a tile at full size on a 320 pt screen. */
const FULL_SIZE_LENGTH = 6;
/** The natural line height of Poppins. A row keeps its height when a long value shrinks. */
const LINE_HEIGHT_RATIO = 1.5;

/** A number is never truncated: a long one shrinks, and the unit wraps below it. */
export function ValueWithUnit({ valueText, unit, variant, color, trailing }: ValueWithUnitProps) {
  const scale = Math.min(1, (FULL_SIZE_LENGTH + 1) / (valueText.length + 1));
  const fullFontSize = TYPOGRAPHY[variant].fontSize;
  const fontSize = Math.max(fullFontSize * scale, TYPOGRAPHY.footnote.fontSize);
  return (
    <View style={[styles.row, { minHeight: fullFontSize * LINE_HEIGHT_RATIO }]}>
      <ThemedText
        variant={variant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ fontSize }}>
        {valueText}
      </ThemedText>
      {unit !== '' && (
        <ThemedText
          variant={UNIT_VARIANTS[variant]}
          color={color === 'onSurface' ? 'onSurfaceVariant' : color}
          numberOfLines={1}>
          {unit}
        </ThemedText>
      )}
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'baseline',
    columnGap: 3,
  },
  trailing: { marginLeft: 'auto', alignSelf: 'center' },
});
