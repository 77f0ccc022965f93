import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/scales';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back', variant: 'raised' },
  close: { icon: 'xmark', label: 'Close', variant: 'overlay' },
} as const;

interface NavigationHeaderProps {
  title?: string;
  subtitle?: string;
  /** `close` is for a camera screen in the dark theme. */
  leadingButton?: keyof typeof LEADING_BUTTONS;
  actions?: ReactNode;
}

export function NavigationHeader({
  title,
  subtitle,
  leadingButton = 'back',
  actions,
}: NavigationHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton {...LEADING_BUTTONS[leadingButton]} onPress={() => navigation.goBack()} />
      <View style={styles.text}>
        {Boolean(title) && (
          <ThemedText role="heading" variant="heading" isCentered numberOfLines={2}>
            {title}
          </ThemedText>
        )}
        {Boolean(subtitle) && (
          <ThemedText variant="caption" color="onSurfaceVariant" isCentered numberOfLines={1}>
            {subtitle}
          </ThemedText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: SPACING.sm },
});
