import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connectivity } from '../../device/connectivity';
import { ConnectionError } from '../../networking/errors';
import { getBackoffDelayMs } from '../../utils/backoff';
import { createSingleFlight } from '../../utils/singleFlight';

const MIN_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 30_000;

/** Whether the server is reachable. A connected network without a route to it counts as offline. */
export interface Connection {
  store: StoreApi<{ isOnline: boolean }>;
  isOnline: () => boolean;
  /** Call after a failed request. Asks `/health`, and repeats that with backoff until it answers. */
  probeServer: () => Promise<boolean>;
  recordResponse: () => void;
  /** The subscription lasts as long as the session. */
  subscribeToReconnect: (onReconnect: () => void) => void;
}

/** Fails at once while offline, where a request for `subject` could take until its timeout. */
export function assertOnline(connection: Connection, subject: string): void {
  if (!connection.isOnline()) throw new ConnectionError(`cannot load ${subject} while offline`);
}

export function createConnection(
  connectivity: Connectivity,
  checkHealth: () => Promise<boolean>,
  signal: AbortSignal,
): Connection {
  const store = createStore(() => ({ isOnline: true }));
  let hasNetwork = true;
  let responseCount = 0;
  let retryIndex = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function setOnline(isOnline: boolean) {
    if (signal.aborted) return;
    clearTimeout(probeTimer);
    if (isOnline || !hasNetwork) {
      retryIndex = 0;
    } else {
      const delayMs = getBackoffDelayMs(retryIndex, MIN_PROBE_DELAY_MS, MAX_PROBE_DELAY_MS);
      probeTimer = setTimeout(() => void probeServer(), delayMs);
      retryIndex += 1;
    }
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  }

  const probeServer = createSingleFlight(async () => {
    const initialResponseCount = responseCount;
    const isHealthy = await checkHealth();
    // A response that arrived while the probe was timing out is newer than the probe's result.
    if (responseCount === initialResponseCount) setOnline(isHealthy);
    return isHealthy;
  });

  const unsubscribe = connectivity.subscribe(isConnected => {
    hasNetwork = isConnected;
    if (!isConnected) setOnline(false);
    else if (!store.getState().isOnline) void probeServer();
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(probeTimer);
  });

  return {
    store,
    probeServer,
    isOnline: () => store.getState().isOnline,
    recordResponse: () => {
      responseCount += 1;
      setOnline(true);
    },
    subscribeToReconnect: onReconnect =>
      store.subscribe(({ isOnline }) => isOnline && onReconnect()),
  };
}
