import { addEventListener, configure, NetInfoStateType } from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL to compute `isInternetReachable`.
  configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is also false for the type `unknown`, which must not suspend requests.
    subscribe: onChange => addEventListener(({ type }) => onChange(type !== NetInfoStateType.none)),
  };
}
