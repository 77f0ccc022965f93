import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, SPACING } from '../theme/scales';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface TabHeaderProps {
  title: string;
  /** An empty string reserves the line, so that the layout does not shift after loading. */
  subtitle?: string;
  hasLiveIndicator?: boolean;
  action?: ReactNode;
}

export function TabHeader({ title, subtitle, hasLiveIndicator, action }: TabHeaderProps) {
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
          <View style={styles.subtitleRow}>
            {hasLiveIndicator && <Icon name="circle" size={8} color="ok" />}
            <ThemedText variant="caption" color="onSurfaceVariant" style={styles.subtitle}>
              {subtitle || '\u00A0'}
            </ThemedText>
          </View>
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
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  subtitle: { flex: 1 },
});
