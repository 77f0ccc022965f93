import { useRef, useState } from 'react';
import { DEMO_LOGINS } from '../../demo/logins';
import type { Phone } from '../../fakes/phone';
import type { Credentials } from '../../fakes/scriptedPhone';
import { Glyph } from '../Glyph';
import { SystemSheet } from './SystemSheet';

/** The system browser on the server's hosted page, with the test logins as saved passwords. */
export function BrowserSheet({ phone, url }: { phone: Phone; url: string }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const { submitAnswers } = phone.prompts.browser;

  function handleLoad(): void {
    const currentUrl = frameRef.current?.contentDocument?.URL;
    if (currentUrl?.startsWith(phone.redirectUri)) submitAnswers(currentUrl);
    setIsLoaded(true);
  }

  function submitCredentials(credentials: Credentials): void {
    const form = frameRef.current?.contentDocument?.forms[0];
    for (const name of ['email', 'password'] as const) {
      const input = form?.querySelector<HTMLInputElement>(`input[name=${name}]`);
      if (input) input.value = credentials[name];
    }
    form?.requestSubmit();
  }

  return (
    <SystemSheet title={new URL(url).host} isFullHeight onClose={() => submitAnswers(null)}>
      {phone.network.isServerReachable() ? (
        <iframe ref={frameRef} title="Sign-in page" src={url} onLoad={handleLoad} />
      ) : (
        <p className="browser-error">This site can’t be reached</p>
      )}
      <div className="autofill" role="group" aria-label="Saved passwords">
        <small>
          <Glyph name="key" /> Test logins
        </small>
        {Object.values(DEMO_LOGINS).map(login => (
          <button
            key={login.email}
            className="button"
            disabled={!isLoaded}
            onClick={() => submitCredentials(login)}>
            {login.email.split('@')[0]}
          </button>
        ))}
      </div>
    </SystemSheet>
  );
}
