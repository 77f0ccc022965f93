import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/scales';
import { ThemedText } from './ThemedText';

interface DetailSectionProps {
  title: string;
  /** Omitted when the section's rows follow as items of a virtualized list. */
  children?: ReactNode;
}

export function DetailSection({ title, children }: DetailSectionProps) {
  return (
    <View>
      <ThemedText
        role="heading"
        variant="captionStrong"
        color="onSurfaceVariant"
        style={styles.title}>
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
});
