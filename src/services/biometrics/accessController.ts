import { createStore } from 'zustand/vanilla';
import type { SensorState, SensorType } from '../../device/biometrics';
import { createSingleFlight } from '../../utils/singleFlight';
import { waitForCondition } from '../../utils/waitForCondition';
import type { Services } from '../services';
import type { SignInFailure } from '../session/signIn';
import { checkSensor } from './sensor';

interface AccessState {
  lockStatus: 'checking' | 'cancelled' | 'signInRequired' | 'unlocked';
  /** The sensor that can unlock the stored session. */
  sensorType: SensorType | null;
  isSigningIn: boolean;
  signInFailure: SignInFailure | null;
  /** Set while the one-time offer of biometric sign-in is open. */
  offeredSensorType: SensorType | null;
}

export type AccessController = ReturnType<typeof createAccessController>;

/**
 * Decides whether the UI may show the session. Each mounted app creates its own, because the
 * services outlive the activity under Android's foreground service.
 */
export function createAccessController(services: Services) {
  const { device, preferences, sessionManager } = services;
  const store = createStore<AccessState>(() => ({
    lockStatus: 'checking',
    sensorType: null,
    isSigningIn: false,
    signInFailure: null,
    offeredSensorType: null,
  }));

  function offerBiometricLock(sensor: SensorState) {
    const { hasSeenBiometricOffer, biometricLock } = preferences.getState();
    if (hasSeenBiometricOffer || biometricLock === 'on' || sensor.status !== 'available') return;
    preferences.setState({ hasSeenBiometricOffer: true });
    store.setState({ offeredSensorType: sensor.type });
  }

  const signIn = createSingleFlight(async () => {
    store.setState({ lockStatus: 'signInRequired', isSigningIn: true, signInFailure: null });
    const result = await sessionManager.signIn();
    if (result !== 'signedIn') {
      store.setState({ isSigningIn: false, signInFailure: result === 'cancelled' ? null : result });
      return;
    }
    const sensor = await checkSensor(services);
    if (preferences.getState().biometricLock === 'revoked') {
      preferences.setState({ biometricLock: 'off' });
    }
    store.setState({ lockStatus: 'unlocked', isSigningIn: false });
    offerBiometricLock(sensor);
  });

  async function findUnlockingSensor(): Promise<SensorType | null> {
    const sensor = await checkSensor(services);
    const isLockOn = preferences.getState().biometricLock === 'on';
    return isLockOn && sensor.status === 'available' ? sensor.type : null;
  }

  const unlockSession = createSingleFlight(async () => {
    await waitForCondition(device.lifecycle.subscribe, device.lifecycle.isInForeground);
    const sensorType = await findUnlockingSensor();
    store.setState({ lockStatus: 'checking', sensorType, signInFailure: null });
    const result = sensorType ? await device.biometrics.showPrompt('Unlock Doseline') : 'failed';
    if (result === 'failed') await signIn();
    else store.setState({ lockStatus: result === 'passed' ? 'unlocked' : 'cancelled' });
  });

  async function checkAccess() {
    await sessionManager.restoreSession();
    if (preferences.persist.hasHydrated() && preferences.getState().biometricLock === 'off') {
      store.setState({ lockStatus: 'unlocked' });
    } else if (sessionManager.getSession()) {
      await unlockSession();
    } else {
      store.setState({ lockStatus: 'signInRequired' });
    }
  }

  return {
    store,
    checkAccess,
    unlockSession,
    signIn,
    closeOffer: () => store.setState({ offeredSensorType: null }),
  };
}
