import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, progress, style }: ProgressBarProps) {
  const styles = useStyles(createStyles);
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    track: {
      height: 6,
      overflow: 'hidden',
      borderRadius: radius.full,
      backgroundColor: colors.neutralContainer,
    },
    fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.primary },
  });
