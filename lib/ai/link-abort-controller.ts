/** Returns a controller that `parentSignal` also aborts, until `unlink`. Hermes has no AbortSignal.any. */
export function linkAbortController(parentSignal: AbortSignal): { controller: AbortController; unlink(): void } {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  if (parentSignal.aborted) abort();
  parentSignal.addEventListener('abort', abort);
  return { controller, unlink: () => parentSignal.removeEventListener('abort', abort) };
}
