import { getRetryDelayMs } from './retry-schedule';

/**
 * Returns a function that requests a run of `processQueue`. Runs never overlap, and requests
 * during a run cause one more. `processQueue` resolves with the delay in milliseconds until it
 * must run again, or null if the queue is empty.
 */
export function createQueueRunner(
  processQueue: (isRerunRequested: () => boolean) => Promise<number | null>,
  signal: AbortSignal,
): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timeout));

  async function runWhileRequested(): Promise<void> {
    let delayMs: number | null;
    do {
      isRunRequested = false;
      // It rejects only if the database fails, for example on a full disk.
      delayMs = await processQueue(() => isRunRequested).catch(() => getRetryDelayMs(Infinity));
    } while (isRunRequested && !signal.aborted);
    activeRun = null;
    if (delayMs !== null && !signal.aborted) timeout = setTimeout(() => void requestRun(), delayMs);
  }

  function requestRun(): Promise<void> {
    clearTimeout(timeout);
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  return requestRun;
}
