export type ColorScheme = 'light' | 'dark';

export interface Appearance {
  /** The override while one is set, otherwise the phone's own scheme. */
  getColorScheme: () => ColorScheme;
  /** Applies `colorScheme` to native dialogs and the keyboard. `null` follows the phone again. */
  setOverride: (colorScheme: ColorScheme | null) => void;
  subscribe: (onChange: () => void) => () => void;
}
