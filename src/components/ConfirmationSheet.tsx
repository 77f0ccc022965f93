import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/scales';
import { BottomSheet, useCloseSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { ThemedText } from './ThemedText';

interface ConfirmationButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has fully closed; `onClose` is called first, as for a cancellation. */
  onConfirm: () => void;
}

interface ConfirmationSheetProps
  extends ConfirmationButtonsProps, Pick<BottomSheetProps, 'isVisible' | 'onClose' | 'title'> {
  message: string;
  children?: ReactNode;
}

export function ConfirmationSheet({
  isVisible,
  onClose,
  title,
  message,
  children,
  ...buttonProps
}: ConfirmationSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title={title}>
      <ThemedText color="onSurfaceVariant">{message}</ThemedText>
      {children}
      <ConfirmationButtons {...buttonProps} />
    </BottomSheet>
  );
}

function ConfirmationButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
}: ConfirmationButtonsProps) {
  const closeSheet = useCloseSheet();
  return (
    <View style={styles.buttons}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => closeSheet(onConfirm)}
      />
      <Button label={cancelLabel} variant="neutral" onPress={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
