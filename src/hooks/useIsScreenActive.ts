import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Whether the calling screen is uncovered and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = useServices().device;
  const isInForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isInForeground);
  return useIsFocused() && isInForeground;
}
