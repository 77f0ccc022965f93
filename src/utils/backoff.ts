/** `minDelayMs` at `retryIndex` 0, doubled for each further retry up to `maxDelayMs`. */
export function getBackoffDelayMs(
  retryIndex: number,
  minDelayMs: number,
  maxDelayMs: number,
): number {
  return Math.min(minDelayMs * 2 ** retryIndex, maxDelayMs);
}
