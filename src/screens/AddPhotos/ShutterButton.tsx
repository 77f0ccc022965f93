import { StyleSheet, View } from 'react-native';
import { TouchTarget } from '../../components/TouchTarget';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';

const HOLD_DELAY_MS = 400;

interface ShutterButtonProps {
  isDisabled: boolean;
  isCapturing: boolean;
  onPress: () => void;
  onHoldStart: () => void;
  onRelease: () => void;
}

export function ShutterButton(props: ShutterButtonProps) {
  const { isDisabled, isCapturing, onPress, onHoldStart, onRelease } = props;
  const styles = useStyles(createStyles);
  return (
    <TouchTarget
      aria-label="Take photo"
      aria-busy={isCapturing}
      disabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={onPress}
      onLongPress={onHoldStart}
      onPressOut={onRelease}
      style={[styles.ring, isDisabled && styles.disabled]}>
      <View style={[styles.disc, isCapturing && styles.capturingDisc]} />
    </TouchTarget>
  );
}

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    ring: {
      width: 78,
      height: 78,
      padding: 4,
      borderWidth: 4,
      borderRadius: radius.full,
      borderColor: colors.onSurface,
    },
    disabled: { opacity: 0.35 },
    disc: { flex: 1, borderRadius: radius.full, backgroundColor: colors.onSurface },
    capturingDisc: { backgroundColor: colors.primary, transform: [{ scale: 0.85 }] },
  });
