import { timeoutManager } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { Device } from '../../src/device/device';
import { createFakeCameraViews } from '../fakes/fakeCameraViews';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakePdfView } from '../fakes/fakePdfView';
import type { Launch } from '../fakes/launch';
import { startServices, type TestOptions } from './startServices';
import { addTestCleanup } from './testCleanup';
import { WAIT_TIMEOUT_MS } from './waitUntil';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// A screen that unmounts after its session has ended starts a 5-minute cache timer, which must not
// keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    // The global's type is the browser's, but under Jest the timer is Node's.
    (timer as unknown as NodeJS.Timeout).unref();
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

function createDevice(launch: Launch): Device {
  return {
    ...createFakeDevice(launch),
    ...createFakeCameraViews(launch),
    PdfView: createFakePdfView(launch),
  };
}

function setActEnvironment(isActEnvironment: boolean): void {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: isActEnvironment });
}

/** Renders the whole app on a new phone and the in-memory server. */
export async function renderApp(options: TestOptions = {}) {
  const app = await startServices({ createDevice, ...options });
  // The services update React on their own schedule, so tests wait for results instead of `act`.
  setActEnvironment(false);
  let view = render(<App services={app.services} />);
  addTestCleanup(() => {
    view.unmount();
    setActEnvironment(true);
  });

  /** `whileTerminated` runs between the two launches. */
  async function relaunchApp(whileTerminated?: () => unknown) {
    app.phone.terminateApp();
    view.unmount();
    await whileTerminated?.();
    const launch = await app.relaunchApp();
    view = render(<App services={launch.services} />);
    return launch;
  }

  return { ...app, relaunchApp };
}
