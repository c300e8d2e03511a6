import { throttleRefresh } from './throttle-refresh';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Requests a refresh every 10 ms for 10 s and returns the number of runs. */
async function countRuns(refreshDurationMs: number): Promise<number> {
  const refresh = jest.fn(() => new Promise((resolve) => setTimeout(resolve, refreshDurationMs)));
  const { requestRefresh } = throttleRefresh(refresh);
  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 10) {
    requestRefresh();
    await jest.advanceTimersByTimeAsync(10);
  }
  return refresh.mock.calls.length;
}

test('a file that is written continuously causes two refreshes a second', async () => {
  expect(await countRuns(1)).toBe(20);
});

test('a slow listing takes a fifth of the time', async () => {
  expect(await countRuns(600)).toBe(4);
});

test('a change during the pause is refreshed after it', async () => {
  const refresh = jest.fn(async () => undefined);
  const { requestRefresh } = throttleRefresh(refresh);
  requestRefresh();
  requestRefresh();
  await jest.runAllTimersAsync();
  expect(refresh).toHaveBeenCalledTimes(2);
});

test('cancelling drops a pending refresh', async () => {
  const refresh = jest.fn(async () => undefined);
  const { requestRefresh, cancelRefresh } = throttleRefresh(refresh);
  requestRefresh();
  requestRefresh();
  cancelRefresh();
  await jest.runAllTimersAsync();
  expect(refresh).toHaveBeenCalledTimes(1);
});
