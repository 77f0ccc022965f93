/** Returns a function that defers a callback. The callbacks that are waiting run in one timer task. */
export function createBatchScheduler(): (callback: () => void) => void {
  const pendingCallbacks: (() => void)[] = [];

  function runPendingCallbacks() {
    for (const callback of pendingCallbacks.splice(0)) callback();
  }

  return callback => {
    if (pendingCallbacks.length === 0) setTimeout(runPendingCallbacks, 0);
    pendingCallbacks.push(callback);
  };
}
