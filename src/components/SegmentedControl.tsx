import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { COMPACT_FONT_SCALE, MOTION_DURATION_MS } from '../theme/scales';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

/** `tab` switches the content below the control; `radio` chooses a setting. */
type SegmentRole = 'tab' | 'radio';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  segmentRole?: SegmentRole;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  segmentRole = 'radio',
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View
      role={segmentRole === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}>
      {options.map(option => (
        <Segment
          key={option.label}
          role={segmentRole}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

interface SegmentProps {
  role: SegmentRole;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Segment({ role, label, isSelected, onPress }: SegmentProps) {
  const styles = useStyles(createStyles);
  const indicatorOpacity = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  const state = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <TouchTarget role={role} {...state} onPress={onPress} style={styles.segment}>
      <Animated.View style={[styles.indicator, indicatorOpacity]} />
      <ThemedText
        variant="label"
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const createStyles = ({ colors, spacing, radius, cardShadow }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.neutralContainer,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
    },
    indicator: {
      position: 'absolute',
      top: spacing.xs,
      bottom: spacing.xs,
      left: 0,
      right: 0,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
  });
