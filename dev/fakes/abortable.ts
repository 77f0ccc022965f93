export function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** Settles like `promise`, or rejects as soon as `signal` aborts. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('the connection was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

export async function waitForDuration(durationMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const elapsed = new Promise<void>(resolve => {
    timer = setTimeout(resolve, durationMs);
  });
  await rejectOnAbort(elapsed, signal).finally(() => clearTimeout(timer));
}
