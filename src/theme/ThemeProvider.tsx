import { createContext, useContext, type ReactNode } from 'react';
import type { ColorScheme } from '../device/appearance';
import { THEMES, type Theme } from './theme';

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** The nearest provider wins, so a camera screen can force the dark theme. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
