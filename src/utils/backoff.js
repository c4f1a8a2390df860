const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns the delay after `failureCount` consecutive failures: doubling, capped, and up to half shorter at random. */
export const getBackoffDelayMs = failureCount =>
  Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) *
  (1 - Math.random() / 2);
