import ReactNativeBiometrics from 'react-native-biometrics';
import { createBiometrics } from './biometrics';

jest.mock('react-native-biometrics');

const { isSensorAvailable, simplePrompt } = ReactNativeBiometrics.prototype;
const formatIosError = code => `Error Domain=com.apple.LocalAuthentication Code=${code} "Failed."`;

it.each([
  ['Biometrics', 'fingerprint'],
  ['TouchID', 'fingerprint'],
  ['FaceID', 'faceId'],
])('reports the sensor %s as %s', async (biometryType, type) => {
  isSensorAvailable.mockResolvedValue({ available: true, biometryType });

  expect(await createBiometrics().getSensorState()).toEqual({ status: 'available', type });
});

it.each([
  ['BIOMETRIC_ERROR_NONE_ENROLLED', 'notEnrolled'],
  [formatIosError(-7), 'notEnrolled'],
  [formatIosError(-5), 'notEnrolled'],
  [formatIosError(-8), 'unavailable'],
  ['BIOMETRIC_ERROR_NO_HARDWARE', 'unavailable'],
  [undefined, 'unavailable'],
])('reports the sensor error %s as %s', async (error, status) => {
  isSensorAvailable.mockResolvedValue({ available: false, error });

  expect(await createBiometrics().getSensorState()).toEqual({ status });
});

it.each([
  [true, 'passed'],
  [false, 'cancelled'],
])('reports a prompt with success %s as %s', async (success, expected) => {
  simplePrompt.mockResolvedValue({ success });

  expect(await createBiometrics().showPrompt('Sign in')).toBe(expected);
});

it.each([
  ['Authentication failed 3 times', 'failed'],
  [formatIosError(-1), 'failed'],
  [formatIosError(-4), 'cancelled'],
])('reports the prompt error %s as %s', async (message, expected) => {
  simplePrompt.mockRejectedValue(new Error(message));

  expect(await createBiometrics().showPrompt('Sign in')).toBe(expected);
});
