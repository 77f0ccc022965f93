import { useStore } from 'zustand';
import type { SensorState } from '../../../src/device/biometrics';
import { DEFAULT_CAPACITY_BYTES, type PhoneState } from '../../fakes/phoneState';
import type { Preview } from '../preview';
import { ChoiceRow, PanelSection } from './controls';

export function PhoneSection({ preview: { phone, relaunchApp } }: { preview: Preview }) {
  const state = useStore(phone);

  function setSensorStatus(status: SensorState['status']): void {
    const type = phone.getState().platform === 'ios' ? 'faceId' : 'fingerprint';
    phone.setState({ sensorState: status === 'available' ? { status, type } : { status } });
  }

  function setPlatform(platform: PhoneState['platform']): void {
    phone.setState({ platform });
    setSensorStatus(state.sensorState.status);
    relaunchApp();
  }

  function setStorageFull(isFull: boolean): void {
    if (isFull) phone.disk.setFreeBytes(0);
    else phone.setState({ capacityBytes: DEFAULT_CAPACITY_BYTES });
  }

  return (
    <PanelSection title="Device" icon="mobile-screen">
      <ChoiceRow
        label="Network"
        value={state.networkMode}
        options={[
          ['online', 'Online'],
          ['slow', 'Slow'],
          ['noRoute', 'No route'],
          ['offline', 'Offline'],
        ]}
        onChange={networkMode => phone.setState({ networkMode })}
      />
      <ChoiceRow
        label="Theme"
        value={state.colorScheme}
        options={[
          ['light', 'Light'],
          ['dark', 'Dark'],
        ]}
        onChange={colorScheme => phone.setState({ colorScheme })}
      />
      <ChoiceRow
        label="Behaves like"
        value={state.platform}
        options={[
          ['android', 'Android'],
          ['ios', 'iOS'],
        ]}
        onChange={setPlatform}
      />
      <ChoiceRow
        label="Fingerprint"
        value={state.sensorState.status}
        options={[
          ['available', 'Enrolled'],
          ['notEnrolled', 'Removed'],
          ['unavailable', 'No sensor'],
        ]}
        onChange={setSensorStatus}
      />
      <ChoiceRow
        label="Back camera"
        value={state.hasCamera}
        options={[
          [true, 'Working'],
          [false, 'Missing'],
        ]}
        onChange={hasCamera => phone.setState({ hasCamera })}
      />
      <ChoiceRow
        label="Storage"
        value={state.capacityBytes < DEFAULT_CAPACITY_BYTES}
        options={[
          [false, 'Free'],
          [true, 'Full'],
        ]}
        onChange={setStorageFull}
      />
    </PanelSection>
  );
}
