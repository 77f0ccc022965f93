/** Runs `steps` in order, and continues past any that fails. */
export async function runCleanupSteps(steps: (() => Promise<unknown>)[]): Promise<void> {
  for (const runStep of steps) await runStep().catch(console.warn);
}
