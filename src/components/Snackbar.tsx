import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';
import { ThemedText } from './ThemedText';

const DISPLAY_DURATION_MS = 5000;
/** Clears the tab bar and a screen's action bar. */
const BOTTOM_OFFSET = 88;

type ShowSnackbar = (text: string) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // An object, so that repeating the same text restarts the timer.
  const [message, setMessage] = useState<{ text: string } | null>(null);

  const showSnackbar = useCallback((text: string) => {
    AccessibilityInfo.announceForAccessibility(text);
    setMessage({ text });
  }, []);

  useEffect(() => {
    if (!message) {
      return;
    }
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {message && (
        <View style={[styles.snackbar, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <ThemedText role="alert" variant="bodyMedium" color="onInverseSurface">
            {message.text}
          </ThemedText>
        </View>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar was called outside SnackbarProvider');
  }
  return showSnackbar;
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    snackbar: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      padding: spacing.lg,
      borderRadius: radius.tile,
      backgroundColor: colors.inverseSurface,
      pointerEvents: 'none',
    },
  });
