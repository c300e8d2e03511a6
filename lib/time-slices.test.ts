import { filterInSlices, forEachInSlices, mapInSlices } from './time-slices';

const ITEM_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceClock(): void {
  jest.setSystemTime(Date.now() + ITEM_MS);
}

test('a quick loop ends without a timer', async () => {
  expect(await filterInSlices([1, 2, 3], (number) => number !== 2)).toEqual([1, 3]);
});

test('a slow loop waits for a timer before its next item', () => {
  const visitItem = jest.fn(advanceClock);

  void forEachInSlices([1, 2, 3], visitItem);

  expect(visitItem).toHaveBeenCalledTimes(1);
});

test('a slow loop visits each item once, in order', async () => {
  const results = mapInSlices([1, 2, 3], (number) => {
    advanceClock();
    return number * 2;
  });

  await jest.runAllTimersAsync();

  expect(await results).toEqual([2, 4, 6]);
});
