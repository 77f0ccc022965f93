import type { SensorType } from '../device/biometrics';
import type { IconName } from './Icon';

interface SensorLabels {
  /** As it appears inside a sentence. */
  name: string;
  settingTitle: string;
  icon: IconName;
}

export const SENSOR_LABELS: Record<SensorType, SensorLabels> = {
  fingerprint: { name: 'fingerprint', settingTitle: 'Fingerprint sign-in', icon: 'fingerprint' },
  faceId: { name: 'Face ID', settingTitle: 'Face ID sign-in', icon: 'face-smile' },
};
