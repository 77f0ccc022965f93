import { Appearance as SystemAppearance, AppState } from 'react-native';
import type { Appearance, ColorScheme } from '../appearance';

export function createAppearance(): Appearance {
  const listeners = new Set<() => void>();
  let override: ColorScheme | null = null;

  const notifyListeners = () => listeners.forEach(listener => listener());
  SystemAppearance.addChangeListener(notifyListeners);

  // iOS applies an override only to existing windows, and a background launch has none.
  AppState.addEventListener('change', state => {
    if (state === 'active' && override) SystemAppearance.setColorScheme(override);
  });

  return {
    getColorScheme: () =>
      override ?? (SystemAppearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
    setOverride(colorScheme) {
      override = colorScheme;
      SystemAppearance.setColorScheme(colorScheme ?? 'unspecified');
      // React Native emits its own event only after the native theme has changed.
      notifyListeners();
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
