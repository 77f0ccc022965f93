import { StyleSheet, View } from 'react-native';
import type { PointStatus } from '../../networking/generated/api';
import type { ColorName } from '../../theme/colors';
import { RADIUS } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeProvider';
import { ThemedText } from '../ThemedText';
import { getLimitZones, getPositionInZone } from './limitZones';
import type { PointDisplay } from './pointDisplay';

// Fixed proportions keep a narrow zone visible, and make the gauges of all tiles comparable.
const ZONE_APPEARANCE: Record<PointStatus, { flex: number; color: ColorName; opacity: number }> = {
  alarm: { flex: 1, color: 'alarmFill', opacity: 0.45 },
  warning: { flex: 1.2, color: 'warningFill', opacity: 0.45 },
  ok: { flex: 4, color: 'neutral', opacity: 0.22 },
};

/** Shows where the value lies among the point's limits. */
export function LimitGauge({ point }: { point: PointDisplay }) {
  const { colors } = useTheme();
  const { value, status, tone } = point;
  const zones = getLimitZones(point);
  if (value === null || zones.length < 2) {
    return (
      <ThemedText variant="caption" color="onSurfaceVariant">
        No limits set
      </ThemedText>
    );
  }
  const isGrayed = tone === 'neutral';
  const markerColor = isGrayed ? colors.neutral : colors.onSurface;
  return (
    <View style={styles.gauge}>
      {zones.map((zone, index) => {
        const { color, opacity } = ZONE_APPEARANCE[isGrayed ? 'ok' : zone.status];
        const hasMarker = zone.status === status && zone.low <= value && value <= zone.high;
        return (
          <View key={index} style={[styles.zone, { flex: ZONE_APPEARANCE[zone.status].flex }]}>
            <View style={[styles.bar, { backgroundColor: colors[color], opacity }]} />
            {hasMarker && (
              <View
                style={[
                  styles.marker,
                  {
                    left: `${getPositionInZone(value, zone) * 100}%`,
                    backgroundColor: markerColor,
                  },
                ]}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', gap: 2 },
  zone: { height: 14, justifyContent: 'center' },
  bar: { height: 6, borderRadius: RADIUS.full },
  marker: {
    position: 'absolute',
    width: 4,
    height: '100%',
    marginLeft: -2,
    borderRadius: RADIUS.full,
  },
});
