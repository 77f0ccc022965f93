import type { Device } from '../../src/device/device';
import { createFeedPushService } from '../../src/services/push/feedPushService';
import { createServices, type ServiceOptions } from '../../src/services/services';
import { createFakeDevice } from './fakeDevice';
import { createFakeHttpAdapter } from './fakeHttpAdapter';
import { startLaunch, type Launch } from './launch';
import type { Phone } from './phone';

export interface LaunchOptions {
  serverUrl: string;
  createDevice?: (launch: Launch) => Device;
  createPushService?: ServiceOptions['createPushService'];
}

/** Does on `phone` what index.js does on a real one. The previous launch is terminated. */
export function launchServices(phone: Phone, options: LaunchOptions) {
  const {
    serverUrl,
    createDevice = createFakeDevice,
    createPushService = createFeedPushService,
  } = options;
  const launch = startLaunch(phone);
  const httpAdapter = createFakeHttpAdapter(launch);
  const services = createServices({
    device: createDevice(launch),
    serverUrl,
    httpAdapter,
    createPushService,
  });

  // The timers of a killed process stop too.
  launch.signal.addEventListener('abort', () => services.sessionManager.getSession()?.abortWork());
  return services;
}
