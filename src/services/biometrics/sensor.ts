import type { SensorState } from '../../device/biometrics';
import type { Services } from '../services';

/** Also revokes the lock when the phone's fingerprints have been removed. */
export async function checkSensor({ device, preferences }: Services): Promise<SensorState> {
  const sensor = await device.biometrics
    .getSensorState()
    .catch((): SensorState => ({ status: 'unavailable' }));
  if (sensor.status === 'notEnrolled' && preferences.getState().biometricLock === 'on') {
    // Not `off`, which would open the session at the next launch without any check.
    preferences.setState({ biometricLock: 'revoked' });
  }
  return sensor;
}

/** Turns the lock on only after a passed check, which proves that this user can open it. */
export async function enableBiometricLock({ device, preferences }: Services) {
  const result = await device.biometrics.showPrompt('Confirm that it is you');
  if (result === 'passed') preferences.setState({ biometricLock: 'on' });
  return result;
}
