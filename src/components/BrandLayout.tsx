import type { ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BRAND_COLORS } from '../theme/brand';
import { SPACING } from '../theme/scales';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/useStyles';

interface BrandLayoutProps {
  artwork: ReactNode;
  /** The content of the panel at the bottom. Without it there is no panel. */
  children?: ReactNode;
}

/** The layout of the screens that precede Home. */
export function BrandLayout({ artwork, children }: BrandLayoutProps) {
  const styles = useStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar barStyle="light-content" />
      {artwork}
      {Boolean(children) && <View style={[styles.panel, { paddingBottom }]}>{children}</View>}
    </ScrollView>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: BRAND_COLORS.background },
    content: { flexGrow: 1 },
    panel: {
      gap: spacing.md,
      padding: spacing.xl + spacing.xs,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
  });
