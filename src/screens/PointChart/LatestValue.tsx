import { StyleSheet, View } from 'react-native';
import type { PointDisplay } from '../../components/points/pointDisplay';
import { ValueWithUnit } from '../../components/points/ValueWithUnit';
import { StatusBadge } from '../../components/StatusBadge';
import { ThemedText } from '../../components/ThemedText';
import type { Reading } from '../../networking/generated/api';
import { SPACING } from '../../theme/scales';
import { formatDateTime } from '../../utils/timeFormat';

interface LatestValueProps {
  display: PointDisplay;
  reading: Reading | null;
  nowMs: number;
}

export function LatestValue({ display, reading, nowMs }: LatestValueProps) {
  const { valueText, unit, status, tone } = display;
  return (
    <View accessible style={styles.row}>
      <View style={styles.value}>
        <ValueWithUnit
          valueText={valueText}
          unit={unit}
          variant="display"
          color={tone === 'ok' ? 'onSurface' : tone}
        />
        <ThemedText variant="caption" color="onSurfaceVariant">
          {reading ? `Measured ${formatDateTime(reading.ts, nowMs)}` : display.note}
        </ThemedText>
      </View>
      {status && <StatusBadge status={status} isOutdated={tone === 'neutral'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  value: { flex: 1 },
});
