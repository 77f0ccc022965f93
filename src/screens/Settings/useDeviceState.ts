import { useQuery } from '@tanstack/react-query';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';

/** Reads a state that the user can change in the device settings, and again on each return. */
export function useDeviceState<State>(name: string, readState: () => Promise<State>) {
  return useQuery({ queryKey: ['device', name], queryFn: readState, enabled: useIsScreenActive() });
}
