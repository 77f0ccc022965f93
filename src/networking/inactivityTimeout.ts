export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Runs `sendRequest` with a signal that aborts after `timeoutMs` without a call of `restartTimer`, or
 * when one of `parentSignals` aborts.
 */
export async function runWithInactivityTimeout<Result>(
  timeoutMs: number,
  parentSignals: (AbortSignal | undefined)[],
  sendRequest: (signal: AbortSignal, restartTimer: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  }

  for (const signal of parentSignals) {
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
  }
  try {
    return await sendRequest(controller.signal, restartTimer);
  } finally {
    clearTimeout(timer);
    for (const signal of parentSignals) signal?.removeEventListener('abort', abortRequest);
  }
}
