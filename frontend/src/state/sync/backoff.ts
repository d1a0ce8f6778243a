const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns the delay after `failureCount` earlier failures. `random` in [0, 1) adds the jitter. */
export function getBackoffDelay(failureCount: number, random: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return (delayMs * (1 + random)) / 2;
}
