import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/scales';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ScreenScrollView } from './ScreenScrollView';
import { ThemedText } from './ThemedText';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  /** Further controls below the action. */
  children?: ReactNode;
}

/** Fills the screen's body when there is nothing to show: empty, no match, refused or failed. */
export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  useAnnouncement(title);
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone={tone} size={88} />
      <View style={styles.text}>
        <ThemedText role="heading" variant="subtitle" isCentered>
          {title}
        </ThemedText>
        {Boolean(message) && (
          <ThemedText color="onSurfaceVariant" isCentered>
            {message}
          </ThemedText>
        )}
      </View>
      <View style={styles.actions}>
        {action && <Button variant="tonal" isCompact {...action} />}
        {children}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  text: { width: '100%', maxWidth: 300, gap: SPACING.sm },
  actions: { minWidth: 140, gap: SPACING.sm },
});
