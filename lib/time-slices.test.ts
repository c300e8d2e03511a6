import { filterInSlices, forEachInSlices, mapInSlices } from './time-slices';

const ITEM_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceClock(): void {
  jest.setSystemTime(Date.now() + ITEM_MS);
}

test('a filter keeps the matching items', async () => {
  expect(await filterInSlices([1, 2, 3], (number) => number !== 2)).toEqual([1, 3]);
});

test('a loop that follows a slow one waits for the next task', async () => {
  const visitItem = jest.fn();
  await forEachInSlices([1], advanceClock);

  const completion = forEachInSlices([1], visitItem);

  expect(visitItem).not.toHaveBeenCalled();
  await completion;
});

test('a slow loop visits each item once and in order while timers are paused', async () => {
  const results = mapInSlices([1, 2, 3], (number) => {
    advanceClock();
    return number * 2;
  });

  expect(await results).toEqual([2, 4, 6]);
});
