import type { PermissionName } from '../../../src/device/permissions';
import type { Phone } from '../../fakes/phone';
import { Glyph } from '../Glyph';

const PURPOSES = { camera: 'take pictures', notifications: 'send you notifications' };

export function PermissionDialog({ phone, name }: { phone: Phone; name: PermissionName }) {
  const { submitAnswers, requests } = phone.prompts.permission;
  // Android stops asking after the second refusal.
  const isRepeated = requests.filter(request => request === name).length > 1;

  return (
    <div className="scrim">
      <div className="permission-dialog" role="alertdialog" aria-label="Permission request">
        <Glyph name={name === 'camera' ? 'camera' : 'bell'} />
        <p>
          Allow <strong>Doseline</strong> to {PURPOSES[name]}?
        </p>
        <button className="button" onClick={() => submitAnswers('granted')}>
          Allow
        </button>
        <button className="button" onClick={() => submitAnswers(isRepeated ? 'blocked' : 'denied')}>
          Don’t allow
        </button>
      </div>
    </div>
  );
}
