/** Resolves once `isMet` returns true: at once, or after a change that `subscribe` reports. */
export function waitForCondition(
  subscribe: (onChange: () => void) => () => void,
  isMet: () => boolean,
): Promise<void> {
  if (isMet()) return Promise.resolve();
  return new Promise(resolve => {
    const unsubscribe = subscribe(() => {
      if (!isMet()) return;
      unsubscribe();
      resolve();
    });
  });
}
