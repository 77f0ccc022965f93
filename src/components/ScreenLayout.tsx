import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { useStyles } from '../theme/useStyles';

interface ScreenLayoutProps {
  children: ReactNode;
  /** A row of buttons that stays above the home indicator and the keyboard. */
  actionBar?: ReactNode;
  /** Drawn edge to edge behind the content, such as a camera preview. */
  backdrop?: ReactNode;
}

/** The bottom inset is left to the scrolling body: see `useScrollContentStyle`. */
export function ScreenLayout({ children, actionBar, backdrop }: ScreenLayoutProps) {
  const { colorScheme, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const actionBarInset = actionBar ? Math.max(bottom - spacing.sm, 0) : 0;
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-actionBarInset}
      style={styles.screen}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {Boolean(backdrop) && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      <View style={[styles.body, { marginTop: top, marginLeft: left, marginRight: right }]}>
        {children}
      </View>
      {Boolean(actionBar) && (
        <View style={[styles.actionBar, { paddingBottom: spacing.md + actionBarInset }]}>
          {actionBar}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1, pointerEvents: 'box-none' },
    actionBar: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
