import { RefreshControl, type ViewProps } from 'react-native';
import { useScreenRefresh } from '../hooks/useScreenRefresh';
import { useTheme } from '../theme/ThemeProvider';

/** A list's `refreshControl`. On Android the list passes itself and its style in `listProps`. */
export function PullToRefresh(listProps: ViewProps) {
  const { colors } = useTheme();
  const { refreshScreen, isRefreshing } = useScreenRefresh();
  return (
    <RefreshControl
      {...listProps}
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
