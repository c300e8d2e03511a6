// Loops for lists that can be too long for one JavaScript task.

import { unstable_LowPriority as LowPriority, unstable_scheduleCallback as scheduleCallback } from 'scheduler';

const SLICE_MS = 12;
/** The visits of a list this long are cheap, and reading the clock before each would cost more than they do. */
const LONG_LIST_LENGTH = 10_000;
const LONG_LIST_CLOCK_INTERVAL = 16;

/**
 * Resolves in a later task, after pending touches and rendering. React's scheduler is used because on Android a timer
 * waits for the next frame, and does not fire while the app is in the background.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => scheduleCallback(LowPriority, () => resolve()));
}

/** Shared by all loops, so that several in a row cannot add up to one long task. */
let sliceStartMs = 0;

function isSliceOver(): boolean {
  // The absolute value covers a clock that is set back.
  return Math.abs(Date.now() - sliceStartMs) >= SLICE_MS;
}

/** Calls `visitItem` for each item, and yields after every SLICE_MS. */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  const clockInterval = items.length < LONG_LIST_LENGTH ? 1 : LONG_LIST_CLOCK_INTERVAL;
  let index = 0;

  function runSlice(): void {
    for (; index < items.length; index += 1) {
      if (index % clockInterval === 0 && isSliceOver()) return;
      visitItem(items[index], index);
    }
  }

  runSlice();
  while (index < items.length) {
    await yieldToEventLoop();
    sliceStartMs = Date.now();
    runSlice();
  }
}

export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSlices(items, (item, index) => results.push(mapItem(item, index)));
  return results;
}

export async function filterInSlices<Item>(items: readonly Item[], isKept: (item: Item) => unknown): Promise<Item[]> {
  const keptItems: Item[] = [];
  await forEachInSlices(items, (item) => isKept(item) && keptItems.push(item));
  return keptItems;
}

/** Returns the distinct values of `getValue`, in the order of their first items. */
export async function collectInSlices<Item, Value>(
  items: readonly Item[],
  getValue: (item: Item) => Value,
): Promise<Set<Value>> {
  const values = new Set<Value>();
  await forEachInSlices(items, (item) => values.add(getValue(item)));
  return values;
}
