import { useMemo } from 'react';
import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** `createStyles` must be declared at module scope, or the styles are rebuilt on every render. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
