import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

interface NoticeProps {
  icon: IconName;
  message: string;
  /** `warning` and `alarm` notices are announced by the screen reader. */
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({ icon, message, tone = 'neutral', action, style }: NoticeProps) {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  const isAlert = tone === 'warning' || tone === 'alarm';
  useAnnouncement(isAlert ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor }, style]}>
      <Icon name={icon} size={14} color={tone} />
      <ThemedText
        role={isAlert ? 'alert' : 'status'}
        variant="label"
        color={tone}
        style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <TouchTarget onPress={() => action.onPress()} style={styles.action}>
          <ThemedText variant="bodyStrong" color={tone === 'neutral' ? 'onSurface' : tone}>
            {action.label}
          </ThemedText>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
  },
  message: { flex: 1, paddingVertical: 11 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
