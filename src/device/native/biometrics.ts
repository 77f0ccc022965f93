import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../biometrics';

// iOS errors arrive as the description of an LAError: -5 passcodeNotSet, -7 biometryNotEnrolled,
// -4 systemCancel.
const NOT_ENROLLED_PATTERN = /BIOMETRIC_ERROR_NONE_ENROLLED|Code=-[57]\b/;
const SYSTEM_CANCEL_PATTERN = /Code=-4\b/;

/** On Android, the library's patch in patches/ ends the prompt after three rejected attempts. */
export function createBiometrics(): Biometrics {
  const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

  return {
    async getSensorState() {
      const { available, biometryType, error = '' } = await sensor.isSensorAvailable();
      if (available) {
        return { status: 'available', type: biometryType === 'FaceID' ? 'faceId' : 'fingerprint' };
      }
      return { status: NOT_ENROLLED_PATTERN.test(error) ? 'notEnrolled' : 'unavailable' };
    },
    async showPrompt(promptMessage) {
      try {
        const { success } = await sensor.simplePrompt({ promptMessage });
        return success ? 'passed' : 'cancelled';
      } catch (error) {
        return SYSTEM_CANCEL_PATTERN.test(String(error)) ? 'cancelled' : 'failed';
      }
    },
  };
}
