import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Logo } from '../../components/Logo';
import { ThemedText } from '../../components/ThemedText';
import { BRAND_COLORS } from '../../theme/brand';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeProvider';

/** Radii are multiples of the logo's size. */
const RINGS = [
  { scale: 1, opacity: 0.2 },
  { scale: 1.55, opacity: 0.14 },
  { scale: 2.15, opacity: 0.08 },
];
const RING_CANVAS_SCALE = 4.4;

export function SignInArtwork({ isCompact }: { isCompact: boolean }) {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const logoSize = isCompact ? 72 : 112;
  const canvasSize = logoSize * RING_CANVAS_SCALE;
  return (
    <View style={[styles.artwork, { paddingTop }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="signInBackground" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={BRAND_COLORS.background} />
              <Stop offset="1" stopColor={BRAND_COLORS.backgroundEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#signInBackground)" />
        </Svg>
      </View>
      <View aria-hidden style={styles.logo}>
        <View style={[styles.rings, { width: canvasSize, height: canvasSize }]}>
          <Svg width={canvasSize} height={canvasSize}>
            {RINGS.map(({ scale, opacity }) => (
              <Circle
                key={scale}
                cx="50%"
                cy="50%"
                r={logoSize * scale}
                fill="none"
                stroke={colors.logo}
                strokeOpacity={opacity}
              />
            ))}
          </Svg>
        </View>
        <Logo size={logoSize} />
      </View>
      <ThemedText
        role="heading"
        variant="title"
        color="onGradient"
        allowFontScaling={false}
        style={!isCompact && styles.largeName}>
        Doseline
      </ThemedText>
      <ThemedText isCentered style={styles.tagline}>
        Your dosing systems, wherever you are
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACING.lg,
    // The gradient continues behind the panel's rounded corners.
    marginBottom: -RADIUS.sheet,
    paddingBottom: RADIUS.sheet + SPACING.lg,
  },
  logo: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.xs },
  rings: { position: 'absolute' },
  largeName: { fontSize: 36, lineHeight: 50 },
  tagline: { color: BRAND_COLORS.secondaryText },
});
