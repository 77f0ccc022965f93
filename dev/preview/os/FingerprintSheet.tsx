import type { FingerprintRequest, Phone } from '../../fakes/phone';
import { Glyph } from '../Glyph';
import { SystemSheet } from './SystemSheet';

export function FingerprintSheet({
  phone,
  request,
}: {
  phone: Phone;
  request: FingerprintRequest;
}) {
  const { submitAnswers } = phone.prompts.fingerprint;
  const { message, rejectedAttemptCount } = request;

  return (
    <SystemSheet title={message} onClose={() => submitAnswers('cancel')}>
      <div className="fingerprint">
        <button onClick={() => submitAnswers('match')}>
          <Glyph name="fingerprint" />
          Touch the sensor
        </button>
        <p role="alert">
          {rejectedAttemptCount > 0 && `Not recognised (attempt ${rejectedAttemptCount})`}
        </p>
        <button className="button" onClick={() => submitAnswers('mismatch')}>
          Use a wrong finger
        </button>
      </div>
    </SystemSheet>
  );
}
