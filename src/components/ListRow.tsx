import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '../theme/colors';
import { SPACING } from '../theme/scales';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

type ForwardedProps =
  'onPress' | 'onLongPress' | 'disabled' | 'role' | 'aria-label' | 'aria-checked' | 'style';

interface ListRowProps extends Pick<TouchTargetProps, ForwardedProps> {
  title: string;
  titleColor?: ColorName;
  /** Text, which may contain nested `ThemedText`. */
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** A decoration inside the row's touch target, such as a chevron or a badge. */
  trailing?: ReactNode;
  /** A separate control beside the row's touch target. */
  action?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  trailing,
  action,
  style,
  ...targetProps
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <ThemedText variant="bodyMedium" color={titleColor}>
          {title}
        </ThemedText>
        {Boolean(subtitle) && (
          <ThemedText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {targetProps.onPress ? (
        <TouchTarget style={[styles.content, style]} {...targetProps}>
          {content}
        </TouchTarget>
      ) : (
        <View accessible aria-label={targetProps['aria-label']} style={[styles.content, style]}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 14,
  },
  text: { flex: 1 },
});
