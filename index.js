/* global process */

// Installs URL, TextDecoder, structuredClone and AbortSignal.any before any module reads them.
import 'expo';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import { name as componentName } from './app.json';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native/nativeDevice';
import { createFeedPushService } from './src/services/push/feedPushService';
import { createServices } from './src/services/services';

const device = createNativeDevice({
  onPeriodicTask: () => services.runBackgroundTask(),
  onForegroundServiceStart: () => services.sessionManager.restoreSession(),
});

const services = createServices({
  device,
  // Resolved by metro.config.js and inlined by Babel.
  serverUrl: process.env.DOSELINE_SERVER_URL,
  httpAdapter: axios.getAdapter('xhr'),
  createPushService: createFeedPushService,
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(componentName, () => Root);
