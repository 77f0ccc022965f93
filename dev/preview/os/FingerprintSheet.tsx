import type { FingerRequest, Phone } from '../../fakes/phone';
import { Glyph } from '../Glyph';
import { SystemSheet } from './SystemSheet';

export function FingerprintSheet({ phone, request }: { phone: Phone; request: FingerRequest }) {
  const { respond } = phone.prompts.finger;
  const { message, rejectedAttemptCount } = request;

  return (
    <SystemSheet title={message} onClose={() => respond('cancel')}>
      <div className="fingerprint">
        <button onClick={() => respond('match')}>
          <Glyph name="fingerprint" />
          Touch the sensor
        </button>
        <p role="alert">
          {rejectedAttemptCount > 0 && `Not recognised (attempt ${rejectedAttemptCount})`}
        </p>
        <button className="button" onClick={() => respond('mismatch')}>
          Use a wrong finger
        </button>
      </div>
    </SystemSheet>
  );
}
