import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

type ButtonVariant = 'primary' | 'tonal' | 'destructive' | 'neutral';

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'alarmContainer', foreground: 'alarm' },
  neutral: { background: 'neutralContainer', foreground: 'onSurface' },
};

interface ButtonProps extends Pick<TouchTargetProps, 'style' | 'aria-label'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  'aria-label': accessibleName = label,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <TouchTarget
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.large,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={15} color={foreground} />}
      <ThemedText
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={foreground}
        isCentered
        style={styles.label}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  large: { minHeight: 52 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
