import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { GradientCard } from '../../components/GradientCard';
import { Icon } from '../../components/Icon';
import { STATUS_APPEARANCE } from '../../components/statusAppearance';
import { describeLastSeen } from '../../components/systems/systemText';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import { useAlarms } from '../../hooks/useAlarms';
import { useLivePoints } from '../../hooks/useLivePoints';
import type { System } from '../../networking/generated/api';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { getSystemHeadline } from './systemHeadline';

interface SystemSummaryCardProps {
  system: System;
  isOutdated: boolean;
}

export function SystemSummaryCard({ system, isOutdated }: SystemSummaryCardProps) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { pointsQuery, pointContext } = useLivePoints({ system, isOutdated });
  const { nowMs } = pointContext;
  const alarmList = useAlarms(system.id).data;
  const { title, detail, pointId } = getSystemHeadline({
    system,
    isOutdated,
    points: pointContext.isOutdated ? [] : (pointsQuery.data ?? []),
    alarms: alarmList?.items ?? [],
    hasMoreAlarms: alarmList?.hasMore ?? false,
    nowMs,
  });
  const { label, icon, tone } = STATUS_APPEARANCE[system.status];

  function openValues() {
    if (pointId) {
      navigation.navigate('PointChart', { systemId: system.id, pointId });
    } else {
      navigation.navigate('SystemDetail', { systemId: system.id, tab: 'live' });
    }
  }

  return (
    <GradientCard tone={isOutdated ? 'neutral' : tone} style={styles.card}>
      <View style={styles.statusRow}>
        <Badge label={label} icon={icon} tone="onGradient" />
        <ThemedText variant="caption" color="onGradient">
          {describeLastSeen(system, nowMs)}
        </ThemedText>
      </View>
      <ThemedText role="heading" variant="headline" color="onGradient">
        {system.name}
      </ThemedText>
      <TouchTarget onPress={openValues} style={styles.headline}>
        <View style={styles.headlineText}>
          <ThemedText variant="bodyMedium" color="onGradient">
            {title}
          </ThemedText>
          <ThemedText variant="caption" color="onGradient">
            {detail}
          </ThemedText>
        </View>
        <Icon name="chevron-right" size={14} color="onGradient" />
      </TouchTarget>
    </GradientCard>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    card: { gap: 10, marginBottom: spacing.md },
    statusRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    headline: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: radius.tile,
      backgroundColor: colors.gradientInset,
    },
    headlineText: { flex: 1 },
  });
