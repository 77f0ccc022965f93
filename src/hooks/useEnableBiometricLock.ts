import { useSnackbar } from '../components/Snackbar';
import { enableBiometricLock } from '../services/biometrics/sensor';
import { useServices } from './useServices';

/** The returned function reports a failed check itself. */
export function useEnableBiometricLock(): () => Promise<void> {
  const services = useServices();
  const showSnackbar = useSnackbar();
  return async () => {
    if ((await enableBiometricLock(services)) === 'failed') {
      showSnackbar('You were not recognised, so the setting stays off');
    }
  };
}
