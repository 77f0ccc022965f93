import './frame.css';
import { useStore } from 'zustand';
import { selectColorScheme } from '../../fakes/fakeSystemServices';
import type { Preview } from '../preview';
import { NotificationLayer } from './NotificationLayer';
import { SystemBars } from './SystemBars';
import { SystemOverlay } from './SystemOverlay';

export function PhoneFrame({ preview }: { preview: Preview }) {
  const { phone } = preview;
  const launchCount = useStore(preview.store, state => state.launchCount);
  const colorScheme = useStore(phone, selectColorScheme);

  return (
    <main className="phone-column">
      <div className="phone-body">
        <section className="phone-screen" aria-label="Phone" style={{ colorScheme }}>
          <iframe key={launchCount} title="Doseline" src="/app.html" />
          <SystemOverlay phone={phone} />
          <NotificationLayer phone={phone} />
          <SystemBars phone={phone} />
        </section>
      </div>
    </main>
  );
}
