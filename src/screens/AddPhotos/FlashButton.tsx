import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import type { FlashMode } from '../../device/cameraView';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';

const FLASH_MODES = {
  off: { label: 'Flash off', color: 'onSurface', nextMode: 'on' },
  on: { label: 'Flash on', color: 'warning', nextMode: 'auto' },
  auto: { label: 'Flash auto', color: 'primary', nextMode: 'off' },
} as const;

interface FlashButtonProps {
  mode: FlashMode;
  onChange: (mode: FlashMode) => void;
}

export function FlashButton({ mode, onChange }: FlashButtonProps) {
  const styles = useStyles(createStyles);
  const { label, color, nextMode } = FLASH_MODES[mode];
  return (
    <TouchTarget aria-label={label} onPress={() => onChange(nextMode)} style={styles.button}>
      <Icon name="bolt" size={14} color={color} />
      <ThemedText variant="bodyStrong" color={color}>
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
  });
