/** Returns a function whose concurrent callers share one run of `task`. */
export function createSingleFlight<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let pendingResult: Promise<Result> | null = null;
  return () => {
    pendingResult ??= task().finally(() => {
      pendingResult = null;
    });
    return pendingResult;
  };
}
