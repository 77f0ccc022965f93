import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '../theme/scales';
import { useTheme } from '../theme/ThemeProvider';

const PULSE_DURATION_MS = 900;

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the `Skeleton` blocks inside it, and presents them as one "Loading" element. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, style, opacityStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  flex?: number;
  borderRadius?: number;
}

export function Skeleton({ borderRadius = RADIUS.full, ...size }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ ...size, borderRadius, backgroundColor: colors.neutralContainer }} />;
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, overflow: 'hidden' },
});
