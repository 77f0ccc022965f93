import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import type { FlashMode } from '../../device/cameraView';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';

const FLASH_MODES = {
  off: { label: 'Flash off', iconColor: 'onSurfaceVariant', nextMode: 'on' },
  on: { label: 'Flash on', iconColor: 'warning', nextMode: 'auto' },
  auto: { label: 'Flash auto', iconColor: 'warning', nextMode: 'off' },
} as const;

interface FlashButtonProps {
  mode: FlashMode;
  onChange: (mode: FlashMode) => void;
}

export function FlashButton({ mode, onChange }: FlashButtonProps) {
  const styles = useStyles(createStyles);
  const { label, iconColor, nextMode } = FLASH_MODES[mode];
  const isOn = mode === 'on';
  return (
    <TouchTarget
      aria-label={label}
      onPress={() => onChange(nextMode)}
      style={[styles.button, isOn && styles.activeButton]}>
      <Icon name="bolt" size={14} color={iconColor} />
      <ThemedText variant="bodyStrong" color={isOn ? 'warning' : 'onSurface'}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.full,
      backgroundColor: colors.scrim,
    },
    activeButton: { backgroundColor: colors.warningContainer },
  });
