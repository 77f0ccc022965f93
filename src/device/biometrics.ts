export type SensorType = 'fingerprint' | 'faceId';

export type SensorState =
  { status: 'available'; type: SensorType } | { status: 'notEnrolled' } | { status: 'unavailable' };

/** `failed` ends the prompt: three rejected attempts, a lockout or a sensor error. */
type BiometricResult = 'passed' | 'cancelled' | 'failed';

export interface Biometrics {
  getSensorState: () => Promise<SensorState>;
  /** Call in the foreground only. Otherwise it never settles on Android, and fails on iOS. */
  showPrompt: (message: string) => Promise<BiometricResult>;
}
