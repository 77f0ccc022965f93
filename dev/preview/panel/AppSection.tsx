import { useStore } from 'zustand';
import { PERMISSION_LABELS } from '../permissionLabels';
import type { Preview } from '../preview';
import { ChoiceRow, PanelSection } from './controls';

export function AppSection({ preview: { phone, store, relaunchApp } }: { preview: Preview }) {
  const { isInForeground, permissions } = useStore(phone);
  const runBackgroundTask = useStore(store, state => state.runBackgroundTask);

  function reinstallApp(): void {
    phone.reinstallApp();
    relaunchApp();
  }

  return (
    <PanelSection title="App" icon="sliders">
      <ChoiceRow
        label="State"
        value={isInForeground}
        options={[
          [true, 'Foreground'],
          [false, 'Background'],
        ]}
        onChange={value => phone.setState({ isInForeground: value })}
      />
      {PERMISSION_LABELS.map(([name, label]) => (
        <ChoiceRow
          key={name}
          label={label}
          value={permissions[name]}
          options={[
            ['denied', 'Ask'],
            ['granted', 'Granted'],
            ['blocked', 'Blocked'],
          ]}
          onChange={status => phone.setPermission(name, status)}
        />
      ))}
      <div className="button-grid">
        <button className="button" onClick={relaunchApp}>
          Relaunch
        </button>
        <button className="button" onClick={reinstallApp}>
          Reinstall
        </button>
        <button className="button" onClick={phone.disk.clearCacheDirectory}>
          Clear cache
        </button>
        <button className="button" onClick={() => void runBackgroundTask?.()}>
          Run background task
        </button>
      </div>
    </PanelSection>
  );
}
