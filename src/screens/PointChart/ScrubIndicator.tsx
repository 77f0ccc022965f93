import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import type { MeasuringPoint } from '../../networking/generated/api';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { formatDateTime } from '../../utils/timeFormat';
import { PLOT_HEIGHT, type ChartSample } from './chartGeometry';
import { formatStatistics } from './seriesAnalysis';

const DOT_SIZE = 12;
/** Keeps the tooltip clear of the finger. */
const TOOLTIP_OFFSET = 76;

interface ScrubIndicatorProps {
  sample: ChartSample;
  point: MeasuringPoint;
  chartWidth: number;
  nowMs: number;
}

export function ScrubIndicator({
  sample: { x, y, bucket },
  point,
  chartWidth,
  nowMs,
}: ScrubIndicatorProps) {
  const styles = useStyles(createStyles);
  const { minimum, average, maximum } = formatStatistics([bucket], point);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.rule, { left: x }]} />
      <View style={[styles.dot, { left: x, top: y }]} />
      {/* The proportional spacers keep the tooltip over the rule and inside the chart. */}
      <View style={[styles.tooltipRow, { top: y - TOOLTIP_OFFSET }]}>
        <View style={{ flex: x }} />
        <View style={styles.tooltip}>
          <ThemedText variant="captionStrong" color="onInverseSurface">
            {average} · {formatDateTime(bucket.ts, nowMs)}
          </ThemedText>
          {minimum !== maximum && (
            <ThemedText variant="footnote" color="onInverseSurface">
              {minimum} to {maximum}
            </ThemedText>
          )}
        </View>
        <View style={{ flex: chartWidth - x }} />
      </View>
    </View>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    overlay: { pointerEvents: 'none' },
    rule: {
      position: 'absolute',
      width: 1,
      height: PLOT_HEIGHT,
      marginLeft: -0.5,
      backgroundColor: colors.neutral,
    },
    dot: {
      position: 'absolute',
      width: DOT_SIZE,
      height: DOT_SIZE,
      margin: -DOT_SIZE / 2,
      borderWidth: 2,
      borderRadius: radius.full,
      borderColor: colors.surface,
      backgroundColor: colors.primary,
    },
    tooltipRow: { flexDirection: 'row' },
    tooltip: {
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      borderRadius: radius.tile,
      backgroundColor: colors.inverseSurface,
    },
  });
