/** Returns a function whose concurrent callers share one run of `runTask`. */
export function createSingleFlight<Result>(runTask: () => Promise<Result>): () => Promise<Result> {
  let pendingResult: Promise<Result> | null = null;
  return () => {
    pendingResult ??= runTask().finally(() => {
      pendingResult = null;
    });
    return pendingResult;
  };
}
