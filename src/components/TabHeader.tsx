import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, SPACING } from '../theme/scales';
import { ThemedText } from './ThemedText';

interface TabHeaderProps {
  title: string;
  /** An empty string reserves the line, so that the layout does not shift after loading. */
  subtitle?: ReactNode;
  action?: ReactNode;
}

export function TabHeader({ title, subtitle, action }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <ThemedText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="caption" color="onSurfaceVariant">
            {subtitle || '\u00A0'}
          </ThemedText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1, paddingLeft: SPACING.xs },
});
