import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StatusTone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from '../Icon';
import { ThemedText } from '../ThemedText';
import { getTileColors } from './tileColors';
import { ValueWithUnit } from './ValueWithUnit';

export const COMPACT_TILE_HEIGHT = 57;

interface CompactTileProps {
  name: string;
  valueText: string;
  unit?: string;
  tone?: StatusTone;
  icon?: IconName;
}

/** One of up to three values in a row inside a card. */
export const CompactTile = memo(function CompactTile({
  name,
  valueText,
  unit = '',
  tone = 'ok',
  icon,
}: CompactTileProps) {
  const { colors } = useTheme();
  const tileColors = getTileColors(tone, 'surfaceVariant');
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors[tileColors.background] }]}>
      <ThemedText variant="caption" color={tileColors.label} numberOfLines={1}>
        {name}
      </ThemedText>
      <ValueWithUnit
        valueText={valueText}
        unit={unit}
        variant="heading"
        color={tileColors.value}
        trailing={icon && <Icon name={icon} size={12} color={tone} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: COMPACT_TILE_HEIGHT,
    padding: SPACING.sm,
    paddingLeft: 10,
    borderRadius: RADIUS.tile,
  },
});
