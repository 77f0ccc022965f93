import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { useStyles } from '../theme/useStyles';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `overlay` is translucent, for use over a camera preview or a photo in the dark theme. */
  variant?: 'raised' | 'outlined' | 'plain' | 'overlay';
  color?: ColorName;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = variant === 'plain' ? 'onSurfaceVariant' : 'onSurface',
  isBusy = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </TouchTarget>
  );
}

const createStyles = ({ colors, radius, cardShadow }: Theme) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
    raised: { backgroundColor: colors.surface, boxShadow: cardShadow },
    outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
    overlay: { backgroundColor: colors.scrim },
  });
