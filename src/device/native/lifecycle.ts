import { AppState } from 'react-native';
import type { Lifecycle } from '../lifecycle';

/** iOS is `inactive` under the Face ID prompt and other system dialogs, with the app still visible. */
function isForegroundState(state: string): boolean {
  return state !== 'background';
}

export function createLifecycle(): Lifecycle {
  const isInForeground = () => isForegroundState(AppState.currentState);

  return {
    isInForeground,
    subscribe(onChange) {
      let lastValue = isInForeground();
      const subscription = AppState.addEventListener('change', state => {
        const value = isForegroundState(state);
        if (value === lastValue) return;
        lastValue = value;
        onChange(value);
      });
      return () => subscription.remove();
    },
  };
}
