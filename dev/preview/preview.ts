import { createStore } from 'zustand/vanilla';
import { createPhone } from '../fakes/phone';
import { createCanvasImaging } from './canvasImaging';
import { openPhoneStorage } from './phoneStorage';

export type Preview = Awaited<ReturnType<typeof createPreview>>;

declare global {
  interface Window {
    /** How the app's frame and the end-to-end tests reach the phone. */
    preview: Preview;
  }
}

interface PreviewState {
  /** The key of the app's frame. */
  launchCount: number;
  /** The drawing in front of the camera. */
  sceneIndex: number;
  /** Set by the app's frame once it has started. */
  runBackgroundTask: (() => Promise<unknown>) | null;
}

export async function createPreview() {
  const storage = await openPhoneStorage();
  const store = createStore<PreviewState>(() => ({
    launchCount: 1,
    sceneIndex: 0,
    runBackgroundTask: null,
  }));
  const phone = createPhone({
    transport: request => fetch(request),
    imaging: createCanvasImaging(() => store.getState().sceneIndex),
    redirectUri: `${location.origin}/callback.html`,
    state: { ...storage.savedState, isInForeground: true, qrPayload: null },
  });
  phone.subscribe(() => void storage.saveState(phone.getState()));

  function relaunchApp(): void {
    phone.terminateApp();
    phone.setState({ isInForeground: true });
    store.setState(({ launchCount }) => ({
      launchCount: launchCount + 1,
      runBackgroundTask: null,
    }));
  }

  return { phone, store, relaunchApp };
}
