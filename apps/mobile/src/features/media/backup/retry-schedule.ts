import { millisecondsInMinute } from 'date-fns/constants';

const INITIAL_DELAYS_MS = [millisecondsInMinute, 5 * millisecondsInMinute];
const MAX_DELAY_MS = 30 * millisecondsInMinute;

interface RetryState {
  failureCount: number;
  lastFailedAt: string | null;
}

export function getRetryDelayMs(failureCount: number): number {
  return INITIAL_DELAYS_MS[failureCount - 1] ?? MAX_DELAY_MS;
}

/** Returns 0 if the transfer is due at `nowMs`. */
export function getRemainingDelayMs(
  { failureCount, lastFailedAt }: RetryState,
  nowMs: number,
): number {
  if (lastFailedAt === null) return 0;
  const elapsedMs = nowMs - Date.parse(lastFailedAt);
  // A negative value means that the device's clock was set back.
  return elapsedMs < 0 ? 0 : Math.max(getRetryDelayMs(failureCount) - elapsedMs, 0);
}
