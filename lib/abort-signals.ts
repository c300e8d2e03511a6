/** Returns a controller that `parentSignal` also aborts, until `unlink`. Hermes has no AbortSignal.any. */
export function linkAbortController(parentSignal: AbortSignal): { controller: AbortController; unlink(): void } {
  const controller = new AbortController();
  const propagateAbort = (): void => controller.abort();
  if (parentSignal.aborted) propagateAbort();
  parentSignal.addEventListener('abort', propagateAbort);
  return { controller, unlink: () => parentSignal.removeEventListener('abort', propagateAbort) };
}

/** Resolves when `signal` aborts, or at once when it already has. */
export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}
