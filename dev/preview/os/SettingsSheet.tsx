import { useStore } from 'zustand';
import type { Phone } from '../../fakes/phone';
import { PERMISSION_LABELS } from '../permissionLabels';
import { SystemSheet } from './SystemSheet';

export function SettingsSheet({ phone }: { phone: Phone }) {
  const permissions = useStore(phone, state => state.permissions);

  return (
    <SystemSheet
      title="Device settings"
      isFullHeight
      onClose={() => phone.prompts.settings.submitAnswers('close')}>
      {PERMISSION_LABELS.map(([name, label]) => (
        <label key={name} className="sheet-row">
          <span>{label}</span>
          <input
            type="checkbox"
            checked={permissions[name] === 'granted'}
            onChange={event =>
              phone.setPermission(name, event.target.checked ? 'granted' : 'blocked')
            }
          />
        </label>
      ))}
      <div className="sheet-row">
        <span>Battery</span>
        <small>Unrestricted</small>
      </div>
    </SystemSheet>
  );
}
