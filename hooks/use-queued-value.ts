import { startTransition, useEffect, useEffectEvent, useState } from 'react';

import { yieldToEventLoop } from '@/lib/time-slices';

/** One row of a grid. */
const UPDATES_PER_TASK = 3;

const pendingUpdates = new Set<() => void>();
let isQueueRunning = false;

async function runQueue(): Promise<void> {
  isQueueRunning = true;
  while (pendingUpdates.size > 0) {
    // React's renders have the higher priority, so the previous updates have been committed when this resumes.
    await yieldToEventLoop();
    for (const applyUpdate of [...pendingUpdates].slice(0, UPDATES_PER_TASK)) {
      pendingUpdates.delete(applyUpdate);
      startTransition(applyUpdate);
    }
  }
  isQueueRunning = false;
}

/** Returns the function that cancels the update. */
function enqueueUpdate(applyUpdate: () => void): () => void {
  pendingUpdates.add(applyUpdate);
  if (!isQueueRunning) void runQueue();
  return () => pendingUpdates.delete(applyUpdate);
}

interface QueueOptions<Value> {
  areEqual(left: Value, right: Value): boolean;
  /** Returns whether `next` replaces `previous`, the value of the last render, without waiting. */
  isUrgent(previous: Value, next: Value): boolean;
}

/**
 * Follows `value`, starting from `undefined`. All callers share one queue, so only a few of them render in one task.
 * useDeferredValue would commit them all together, and React cannot split a commit.
 */
export function useQueuedValue<Value>(value: Value, { areEqual, isUrgent }: QueueOptions<Value>): Value | undefined {
  const [previousValue, setPreviousValue] = useState(value);
  const [shownValue, setShownValue] = useState<Value>();
  if (value !== previousValue) {
    setPreviousValue(value);
    if (shownValue !== undefined && isUrgent(previousValue, value)) setShownValue(value);
  }
  const isCurrent = shownValue !== undefined && areEqual(shownValue, value);
  // A value that keeps changing also keeps its position in the queue.
  const showLatestValue = useEffectEvent(() => setShownValue(value));
  useEffect(() => (isCurrent ? undefined : enqueueUpdate(() => showLatestValue())), [isCurrent, shownValue]);
  return shownValue;
}
