import { ListCard } from '../../components/ListCard';
import { SENSOR_LABELS } from '../../components/sensorLabels';
import { SwitchRow } from '../../components/SwitchRow';
import { useEnableBiometricLock } from '../../hooks/useEnableBiometricLock';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { checkSensor } from '../../services/biometrics/sensor';
import { SENSOR_HINTS } from './settingsText';
import { useDeviceState } from './useDeviceState';

export function BiometricCard() {
  const services = useServices();
  const isOn = usePreferences(({ biometricLock }) => biometricLock === 'on');
  const enableLock = useEnableBiometricLock();
  const sensor = useDeviceState('sensor', () => checkSensor(services)).data;
  const isAvailable = sensor?.status === 'available';
  const defaultType = services.device.appInfo.platform === 'ios' ? 'faceId' : 'fingerprint';
  const { settingTitle, icon } = SENSOR_LABELS[isAvailable ? sensor.type : defaultType];

  function changeLock(shouldLock: boolean) {
    if (shouldLock) void enableLock();
    else services.preferences.setState({ biometricLock: 'off' });
  }

  return (
    <ListCard>
      <SwitchRow
        title={settingTitle}
        subtitle={sensor && SENSOR_HINTS[sensor.status]}
        icon={icon}
        isOn={isOn}
        isDisabled={!isOn && sensor !== undefined && !isAvailable}
        onChange={changeLock}
      />
    </ListCard>
  );
}
