import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/scales';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { ThemedText } from '../ThemedText';

interface TransferCardProps {
  title: string;
  titleColor?: ColorName;
  /** A line of text, or the progress from 0 to 1. */
  detail: string | number;
  /** The button. */
  children: ReactNode;
}

export function TransferCard({ title, titleColor, detail, children }: TransferCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <ThemedText variant="bodyMedium" color={titleColor}>
          {title}
        </ThemedText>
        {typeof detail === 'number' ? (
          <ProgressBar label={title} progress={detail} style={styles.progress} />
        ) : (
          <ThemedText variant="caption" color="onSurfaceVariant">
            {detail}
          </ThemedText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  text: { flex: 1 },
  progress: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
