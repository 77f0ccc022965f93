import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/scales';

/** The `contentContainerStyle` of a screen's list: its margins, and room for the home indicator. */
export function useScrollContentStyle() {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (isAboveTabBar ? 0 : insets.bottom);
  return useMemo(() => ({ paddingHorizontal: SPACING.lg, paddingBottom }), [paddingBottom]);
}
