import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeProvider';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { STATUS_APPEARANCE } from '../statusAppearance';
import { ThemedText } from '../ThemedText';
import { LimitGauge } from './LimitGauge';
import type { PointDisplay } from './pointDisplay';
import { getTileColors } from './tileColors';
import { ValueWithUnit } from './ValueWithUnit';

export const POINT_TILE_HEIGHT = 100;

export const PointTile = memo(function PointTile(point: PointDisplay) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const tileColors = getTileColors(point.tone, 'surface');
  const statusIcon = point.status && (
    <Icon name={STATUS_APPEARANCE[point.status].icon} size={14} color={point.tone} />
  );
  return (
    <Card
      aria-label={point.accessibleName}
      onPress={() =>
        navigation.navigate('PointChart', { systemId: point.systemId, pointId: point.id })
      }
      style={[styles.tile, { backgroundColor: colors[tileColors.background] }]}>
      <View style={styles.nameRow}>
        <ThemedText variant="captionMedium" color={tileColors.label} style={styles.expanded}>
          {point.name}
        </ThemedText>
        {/* Beside the icon, a narrow tile would break a name such as "Temperature". */}
        {!isNarrowWindow && statusIcon}
      </View>
      <ValueWithUnit
        valueText={point.valueText}
        unit={point.unit}
        variant={isNarrowWindow ? 'headline' : 'title'}
        color={tileColors.value}
      />
      <View style={styles.footer}>
        <View style={styles.expanded}>
          {point.note === null ? (
            <LimitGauge point={point} />
          ) : (
            <ThemedText variant="caption" color={tileColors.label}>
              {point.note}
            </ThemedText>
          )}
        </View>
        {isNarrowWindow && statusIcon}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: POINT_TILE_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  nameRow: { flexGrow: 1, flexDirection: 'row', gap: SPACING.xs },
  expanded: { flex: 1 },
  footer: { minHeight: 17, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
