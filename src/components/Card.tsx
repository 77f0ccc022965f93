import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { TouchTarget } from './TouchTarget';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, named by `aria-label`. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles(createStyles);
  if (onPress) {
    return <TouchTarget onPress={onPress} style={[styles.card, style]} {...viewProps} />;
  }
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = ({ colors, spacing, radius, cardShadow }: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
  });
