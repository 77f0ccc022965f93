import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance, ColorScheme } from '../appearance';

export function createAppearance(): Appearance {
  const listeners = new Set<() => void>();
  let override: ColorScheme | null = null;

  const notifyListeners = () => listeners.forEach(listener => listener());
  SystemAppearance.addChangeListener(notifyListeners);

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
