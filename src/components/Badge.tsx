import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface BadgeProps {
  label: string;
  tone?: Tone | 'onGradient';
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  const { colors } = useTheme();
  const backgroundColor = tone === 'onGradient' ? colors.gradientInset : colors[`${tone}Container`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={11} color={tone} />}
      <ThemedText variant="captionStrong" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
