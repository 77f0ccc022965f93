import { getBackoffDelayMs } from '../../utils/backoff';
import { waitForDelay } from '../../utils/delay';
import { listEnabledCategories } from '../preferences';
import type { SessionContext } from '../session/sessionContext';

const WAIT_SECONDS = 45;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** Limits the request rate while events arrive continuously. */
const MIN_POLL_INTERVAL_MS = 250;

/** Resolves with whether the read succeeded. Never rejects. */
type FeedReader = (waitSeconds: number, signal: AbortSignal) => Promise<boolean>;

/** Half of the delay is random, so that phones do not all return at once after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const limitMs = getBackoffDelayMs(failureCount, MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
  return (limitMs * (1 + Math.random())) / 2;
}

/**
 * Long-polls in the foreground, and under Android's foreground service. `onResumed` follows the
 * first read after each start, and the first successful one after a failure.
 */
export function startPolling(context: SessionContext, readFeed: FeedReader, onResumed: () => void) {
  const { device, preferences, connection } = context;
  let controller: AbortController | null = null;

  async function runLoop(signal: AbortSignal) {
    let failureCount = 0;
    let waitSeconds = 0;
    while (!signal.aborted) {
      // Started before the request: a timer that follows it does not run while the phone sleeps.
      const minInterval = waitSeconds > 0 ? waitForDelay(MIN_POLL_INTERVAL_MS, signal) : null;
      const isRead = await readFeed(waitSeconds, signal);
      if (signal.aborted) return;
      if (waitSeconds === 0 && (isRead || failureCount === 0)) onResumed();
      failureCount = isRead ? 0 : failureCount + 1;
      await (isRead ? minInterval : waitForDelay(getRetryDelayMs(failureCount), signal));
      waitSeconds = isRead ? WAIT_SECONDS : 0;
    }
  }

  function shouldPoll(): boolean {
    const hasForegroundService =
      device.appInfo.platform === 'android' &&
      listEnabledCategories(preferences.getState()).length > 0;
    return !context.signal.aborted && (device.lifecycle.isInForeground() || hasForegroundService);
  }

  function restartLoop() {
    controller?.abort();
    controller = shouldPoll() ? new AbortController() : null;
    if (controller) void runLoop(controller.signal);
  }

  const subscriptions = [
    // Each read first sends changed categories, so a failed registration is retried with backoff.
    preferences.subscribe((current, previous) => {
      if (listEnabledCategories(current).join() !== listEnabledCategories(previous).join())
        restartLoop();
    }),
    // A suspension or a change of network can leave the waiting request on a dead socket.
    device.lifecycle.subscribe(restartLoop),
    device.connectivity.subscribe(restartLoop),
  ];
  connection.subscribeToReconnect(restartLoop);
  context.signal.addEventListener('abort', () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    controller?.abort();
  });
  restartLoop();
}
