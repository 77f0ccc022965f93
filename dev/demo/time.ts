export function formatTimestamp(timeMs: number = Date.now()): string {
  return new Date(timeMs).toISOString();
}

/** The multiples of `intervalMs` after `startMs`, up to and including `endMs`. */
export function listSampleTimes(startMs: number, endMs: number, intervalMs: number): number[] {
  const firstIndex = Math.floor(startMs / intervalMs) + 1;
  const length = Math.floor(endMs / intervalMs) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * intervalMs);
}
