import { calculateRetryDelay, MAX_RETRY_DELAY_MS } from './retry-delay';

describe('calculateRetryDelay', () => {
  it.each([
    [1, 2000],
    [2, 4000],
    [5, 32_000],
    [2000, MAX_RETRY_DELAY_MS],
  ])('after %i failures is within a quarter below %i ms', (failureCount, maxDelayMs) => {
    const delayMs = calculateRetryDelay(failureCount);

    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
    expect(delayMs).toBeGreaterThanOrEqual(0.75 * maxDelayMs);
  });
});
