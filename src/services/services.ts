import { createPreferenceStore } from './preferences';
import { createSessionManager, type SessionManagerOptions } from './session/sessionManager';

export type ServiceOptions = Omit<SessionManagerOptions, 'preferences'>;

export type Services = ReturnType<typeof createServices>;

/** The entry point calls this once, for the UI and the background tasks alike. */
export function createServices(options: ServiceOptions) {
  const { device } = options;
  const preferences = createPreferenceStore(device.keyValueStore);
  const sessionManager = createSessionManager({ ...options, preferences });

  preferences.subscribe(({ theme }, previous) => {
    if (theme !== previous.theme) device.appearance.setOverride(theme === 'system' ? null : theme);
  });

  async function runBackgroundTask(): Promise<void> {
    await sessionManager.restoreSession();
    await sessionManager.getSession()?.runBackgroundTask();
    // The OS may suspend the process next, so an expiry that the task detected must finish first.
    await sessionManager.waitForTransition();
  }

  return { device, preferences, sessionManager, runBackgroundTask };
}
