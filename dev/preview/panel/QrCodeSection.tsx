import { useState } from 'react';
import { useStore } from 'zustand';
import type { Phone } from '../../fakes/phone';
import { ChoiceRow, PanelSection } from './controls';

const MAX_PAYLOAD_LENGTH = 500;

export function QrCodeSection({ phone }: { phone: Phone }) {
  const qrPayload = useStore(phone, state => state.qrPayload);
  const [customPayload, setCustomPayload] = useState('');
  const showCode = (payload: string | null) => phone.setState({ qrPayload: payload });

  return (
    <PanelSection title="QR code in front of the scanner" icon="qrcode">
      <ChoiceRow
        label="Label"
        value={qrPayload}
        options={[
          [null, 'None'],
          ['sys:S-100', 'S-100'],
          ['sys:S-200', 'S-200'],
          ['WIFI:S:Plant room;;', 'Wi-Fi'],
        ]}
        onChange={showCode}
      />
      <form className="field-row" action={() => showCode(customPayload)}>
        <input
          aria-label="QR code content"
          placeholder="sys:S-100, or any other text"
          required
          maxLength={MAX_PAYLOAD_LENGTH}
          value={customPayload}
          onChange={event => setCustomPayload(event.target.value)}
        />
        <button className="button">Show</button>
      </form>
    </PanelSection>
  );
}
