import './panel.css';
import { DEMO_LOGINS } from '../../demo/logins';
import { AppIcon } from '../AppIcon';
import type { Preview } from '../preview';
import { AppSection } from './AppSection';
import { PanelSection } from './controls';
import { PhoneSection } from './PhoneSection';
import { PlatformSection } from './PlatformSection';
import { QrCodeSection } from './QrCodeSection';

export function ControlPanel({ preview }: { preview: Preview }) {
  return (
    <aside id="controls" aria-label="Preview controls">
      <header>
        <AppIcon size={48} />
        <div>
          <h1>Doseline</h1>
          <small>The phone app, running on a simulated phone.</small>
        </div>
        <a className="button narrow-only" href="#">
          Close
        </a>
      </header>
      <div className="panel-column">
        <PanelSection title="Test logins" icon="key">
          <dl>
            {Object.values(DEMO_LOGINS).map(({ description, email }) => (
              <div key={email}>
                <dt>{description}</dt>
                <dd>{email}</dd>
              </div>
            ))}
            <div>
              <dt>Password</dt>
              <dd>{DEMO_LOGINS.technician.password}</dd>
            </div>
          </dl>
        </PanelSection>
        {import.meta.env.HAS_PLATFORM_ACCESS && <PlatformSection />}
        <QrCodeSection phone={preview.phone} />
      </div>
      <div className="panel-column">
        <PhoneSection preview={preview} />
        <AppSection preview={preview} />
      </div>
    </aside>
  );
}
