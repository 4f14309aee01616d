import { getBackoffDelayMs } from './backoff';

test.each([
  [1, 2_000],
  [4, 16_000],
  [50, 300_000],
])('the delay after %i failures is between half of %i ms and all of it', (failureCount, maxMs) => {
  const delayMs = getBackoffDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(maxMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
});
