import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';

interface AlertCardProps {
  icon: IconName;
  tone: 'warning' | 'alarm';
  title: string;
  message: string;
  children: ReactNode;
}

/** A problem that waits for the user's decision. */
export function AlertCard({ icon, tone, title, message, children }: AlertCardProps) {
  const styles = useStyles(createStyles);
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card style={[styles.card, styles[tone]]}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.headerText}>
          <ThemedText role="heading" variant="bodyStrong">
            {title}
          </ThemedText>
          <ThemedText variant="caption" color="onSurfaceVariant">
            {message}
          </ThemedText>
        </View>
      </View>
      {children}
    </Card>
  );
}

export function QuotedText({ label, text }: { label: string; text: string }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.quote}>
      <ThemedText variant="captionMedium" color="onSurfaceVariant">
        {label}
      </ThemedText>
      <ThemedText selectable>{text.trim() || '(no text)'}</ThemedText>
    </View>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md, marginTop: spacing.md, borderWidth: 1 },
    warning: { borderColor: colors.warningFill },
    alarm: { borderColor: colors.alarmFill },
    header: { flexDirection: 'row', gap: spacing.md },
    headerText: { flex: 1 },
    quote: {
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radius.tile,
      backgroundColor: colors.surfaceVariant,
    },
  });
