const cleanups: (() => void)[] = [];

afterEach(() => {
  for (const cleanup of cleanups.splice(0).reverse()) cleanup();
});

/** Runs `cleanup` when the current Jest test ends, latest first. */
export function addTestCleanup(cleanup: () => void): void {
  cleanups.push(cleanup);
}
