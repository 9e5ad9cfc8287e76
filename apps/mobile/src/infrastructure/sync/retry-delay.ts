const INITIAL_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 300_000;

/** Doubles with each failure. The jitter keeps devices from all returning at once after an outage. */
export function calculateRetryDelay(failureCount: number, retryAfterMs = 0): number {
  const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const jitteredMs = backoffMs * (0.75 + Math.random() / 4);
  return Math.max(jitteredMs, Math.min(retryAfterMs, MAX_RETRY_DELAY_MS));
}
