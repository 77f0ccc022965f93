import { StyleSheet, View } from 'react-native';
import { GradientCard } from '../../components/GradientCard';
import { Icon } from '../../components/Icon';
import { STATUS_APPEARANCE, STATUSES_WORST_FIRST } from '../../components/statusAppearance';
import { countSystemsByStatus } from '../../components/systems/systemIndex';
import { ThemedText } from '../../components/ThemedText';
import type { SystemSummary } from '../../networking/generated/api';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { formatNumber } from '../../utils/numberFormat';

export const STATUS_SUMMARY_HEIGHT = 86;

const FITTED_TEXT = { color: 'onGradient', numberOfLines: 1, adjustsFontSizeToFit: true } as const;

interface StatusSummaryProps {
  systems: readonly SystemSummary[];
  isOutdated: boolean;
}

export function StatusSummary({ systems, isOutdated }: StatusSummaryProps) {
  const styles = useStyles(createStyles);
  const counts = countSystemsByStatus(systems);
  const cells = STATUSES_WORST_FIRST.map(status => ({
    ...STATUS_APPEARANCE[status],
    count: counts[status],
  }));
  return (
    <GradientCard
      tone={isOutdated ? 'neutral' : 'ok'}
      accessible
      role="summary"
      aria-label={`Systems${isOutdated ? ', last known' : ''}: ${cells.map(({ count, label }) => `${count} ${label}`).join(', ')}`}
      style={styles.card}>
      {cells.map(({ label, icon, tone, count }) => (
        <View
          key={label}
          style={[styles.cell, tone === 'alarm' && count > 0 && !isOutdated && styles.alarmCell]}>
          <ThemedText variant={systems.length < 1000 ? 'title' : 'subtitle'} {...FITTED_TEXT}>
            {formatNumber(count)}
          </ThemedText>
          <View style={styles.labelRow}>
            <Icon name={icon} size={11} color="onGradient" />
            <ThemedText variant="footnote" {...FITTED_TEXT} style={styles.label}>
              {label}
            </ThemedText>
          </View>
        </View>
      ))}
    </GradientCard>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    card: { minHeight: STATUS_SUMMARY_HEIGHT, flexDirection: 'row', padding: spacing.sm },
    cell: {
      minWidth: 56,
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingBottom: spacing.xs,
      borderRadius: radius.card,
    },
    alarmCell: { backgroundColor: colors.gradientAlarmInset },
    labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    label: { flexShrink: 1 },
  });
