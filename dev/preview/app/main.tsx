import './app.css';
import { App } from '../../../src/App';
import { launchServices } from '../../fakes/launchServices';
import { createScriptedPushService } from '../../fakes/scriptedPushService';
import { renderPage } from '../renderPage';
import { createPreviewDevice } from './previewDevice';

const { preview } = window.parent;
const services = launchServices(preview.phone, {
  serverUrl: location.origin,
  createDevice: launch => createPreviewDevice(launch, preview),
  createPushService: import.meta.env.MODE === 'standalone' ? createScriptedPushService : undefined,
});

await renderPage(<App services={services} />);
preview.store.setState({ runBackgroundTask: services.runBackgroundTask });
