import { getRetryDelayMs } from '../../src/sync/backoff';

test('the retry delay doubles from 1 s and stops at 60 s', () => {
  const delays = [1, 2, 3, 7, 5000].map((failureCount) => getRetryDelayMs(failureCount, 1));

  expect(delays).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

test('jitter shortens the retry delay by up to half', () => {
  expect(getRetryDelayMs(3, 0)).toBe(2000);
});
