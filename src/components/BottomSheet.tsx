import { NavigationContext } from '@react-navigation/native';
import { createContext, memo, useContext, useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/scales';
import { SheetPanel } from './SheetPanel';
import { ThemedText } from './ThemedText';

type CloseSheet = (onClosed?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

export interface BottomSheetProps {
  isVisible: boolean;
  /** Must set `isVisible` to false. Called for the scrim, a swipe down and Android's back. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function BottomSheet(props: BottomSheetProps) {
  const { isVisible, onClose } = props;
  // A notification can navigate away. The Modal would then cover the new screen on iOS, and Android
  // would dismiss it without calling `onRequestClose`.
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isVisible, navigation, onClose],
  );

  // A field behind an Android Modal would stay focused, because each window has its own focus.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  // Outlasts `isVisible` by the duration of the closing animation.
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) {
    setIsPresented(true);
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isPresented}
      onRequestClose={onClose}>
      <SheetPanel isVisible={isVisible} onClose={onClose} onHidden={() => setIsPresented(false)}>
        <RetainedSheetContent {...props} />
      </SheetPanel>
    </Modal>
  );
}

/**
 * For a component inside a sheet. `closeSheet(onClosed)` runs `onClosed` once the sheet has fully
 * closed: iOS cannot present a picker, a share sheet or another sheet while a Modal is closing.
 */
export function useCloseSheet(): CloseSheet {
  const closeSheet = useContext(CloseSheetContext);
  if (!closeSheet) {
    throw new Error('useCloseSheet was called outside BottomSheet');
  }
  return closeSheet;
}

function SheetContent({ title, subtitle, onClose, children }: BottomSheetProps) {
  const onClosedRef = useRef<() => void>(undefined);

  // Modal unmounts its content after the native dismissal; its `onDismiss` is iOS-only.
  useEffect(() => () => onClosedRef.current?.(), []);

  const closeSheet: CloseSheet = onClosed => {
    onClosedRef.current = onClosed;
    onClose();
  };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <View>
        <ThemedText role="heading" variant="subtitle">
          {title}
        </ThemedText>
        {Boolean(subtitle) && (
          <ThemedText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </ThemedText>
        )}
      </View>
      <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
    </ScrollView>
  );
}

/** Keeps its last content while closing, when the caller has already cleared its selection. */
const RetainedSheetContent = memo(SheetContent, (_previous, next) => !next.isVisible);

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
});
