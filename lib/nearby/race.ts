import type { StoreApi } from 'zustand/vanilla';

import { AppError } from '@/lib/errors';

/** Rejects with `cancelled` when `signal` aborts first. */
export function raceWithSignal<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new AppError('cancelled'));
    if (signal.aborted) rejectAsCancelled();
    signal.addEventListener('abort', rejectAsCancelled);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', rejectAsCancelled));
  });
}

/** Rejects with `error` when `timeoutMs` passes first. */
export function raceWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number, error: unknown): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(error), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resolves to the first truthy value that `select` gives. Rejects with `nearby_no_answer` after `timeoutMs`. */
export async function waitForState<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value | null | undefined | false,
  { timeoutMs, signal }: { timeoutMs: number; signal: AbortSignal },
): Promise<Value> {
  let unsubscribe: (() => void) | undefined;
  const selection = new Promise<Value>((resolve) => {
    function checkState(state: State): void {
      const value = select(state);
      if (value) resolve(value);
    }
    unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
  return raceWithTimeout(raceWithSignal(selection, signal), timeoutMs, new AppError('nearby_no_answer')).finally(
    unsubscribe,
  );
}
