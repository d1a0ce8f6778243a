import { getBackoffDelay } from './backoff';

it('doubles the retry delay up to 30 s', () => {
  const delays = [0, 1, 2, 10].map((failureCount) =>
    getBackoffDelay(failureCount, 1),
  );

  expect(delays).toEqual([1000, 2000, 4000, 30_000]);
});
