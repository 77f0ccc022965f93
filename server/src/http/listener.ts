import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { MINUTE_MS } from '../durations.js';

/** Longer than the 60 s for which a proxy keeps an idle upstream connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
/** Time without a byte in either direction. Longer than a 50 s long poll. */
const INACTIVITY_TIMEOUT_MS = 120_000;
/** Time to receive a whole request. Fits an 8 MB photo at 40 kbit/s. */
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;
/** Shorter than the 30 s after which a process manager commonly sends SIGKILL. */
const DRAIN_TIMEOUT_MS = 25_000;
const DRAIN_POLL_INTERVAL_MS = 50;

export async function openListener(host: string, port: number): Promise<Server> {
  const listener = createServer({
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
  }).setTimeout(INACTIVITY_TIMEOUT_MS);
  await once(listener.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `port ${port} on ${host} is in use: stop the other process, or set PORT`
        : `cannot listen on ${host}:${port} (${error.code}): check HOST and PORT`,
    );
  });
  return listener;
}

/** Stops accepting connections and waits for active requests, for at most `DRAIN_TIMEOUT_MS`. */
export async function drainListener(listener: Server): Promise<void> {
  // `close` ends only the connections that are idle now, not those that become idle later.
  const pollTimer = setInterval(() => listener.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => listener.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(listener.close(), 'close');
  clearInterval(pollTimer);
  clearTimeout(timeoutTimer);
}
