import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { StatusTone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeProvider';

interface GradientCardProps extends ViewProps {
  tone?: StatusTone;
}

/** Text on it takes the color `onGradient`. */
export function GradientCard({ tone = 'ok', style, children, ...viewProps }: GradientCardProps) {
  const [startColor, endColor] = useTheme().gradients[tone];
  const gradientId = useId();
  return (
    <View style={[styles.card, { backgroundColor: endColor }, style]} {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: SPACING.xl, borderRadius: RADIUS.sheet },
});
