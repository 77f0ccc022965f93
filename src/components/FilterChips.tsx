import { ScrollView, StyleSheet, View } from 'react-native';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { formatNumber } from '../utils/numberFormat';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
  icon?: IconName;
}

interface FilterChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly FilterOption<Value>[];
  selectedValue: Value | undefined;
  /** Also called for the selected chip, so that a caller can clear the filter. */
  onSelect: (value: Value) => void;
}

/** A full-width row that includes the screen margin and scrolls when the chips overflow. */
export function FilterChips<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: FilterChipsProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}>
      <View role="radiogroup" aria-label={label} style={styles.rowContent}>
        {options.map(option => {
          const isSelected = option.value === selectedValue;
          const color = isSelected ? 'onPrimary' : 'onSurface';
          const countText = option.count === undefined ? null : formatNumber(option.count);
          return (
            <TouchTarget
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              aria-label={countText === null ? option.label : `${option.label}, ${countText}`}
              onPress={() => onSelect(option.value)}
              style={styles.target}>
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                {option.icon && <Icon name={option.icon} size={13} color={color} />}
                <ThemedText variant="label" color={color}>
                  {option.label}
                </ThemedText>
                {countText !== null && (
                  <ThemedText variant="label" color={isSelected ? color : 'onSurfaceVariant'}>
                    {countText}
                  </ThemedText>
                )}
              </View>
            </TouchTarget>
          );
        })}
      </View>
    </ScrollView>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0 },
    rowContent: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
    target: { justifyContent: 'center' },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 13,
      borderWidth: 1,
      borderRadius: radius.full,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
