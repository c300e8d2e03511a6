const MIN_PAUSE_MS = 500;
/** The pause after a refresh, as a multiple of its duration: a slow read is repeated less often. */
const PAUSE_TO_DURATION_RATIO = 4;

export interface ThrottledRefresh {
  requestRefresh(): void;
  cancelRefresh(): void;
}

/** Runs `refresh` at once, then merges the requests made during it and the following pause into one more run. */
export function throttleRefresh(refresh: () => Promise<unknown>): ThrottledRefresh {
  let isBusy = false;
  let isRequested = false;
  let isCancelled = false;
  let pauseTimeout: ReturnType<typeof setTimeout> | undefined;

  function endPause(): void {
    isBusy = false;
    if (isRequested) requestRefresh();
  }

  function requestRefresh(): void {
    isRequested = isBusy;
    if (isBusy || isCancelled) return;
    isBusy = true;
    const startedAt = Date.now();
    void refresh().finally(() => {
      const pauseMs = Math.max(MIN_PAUSE_MS, (Date.now() - startedAt) * PAUSE_TO_DURATION_RATIO);
      if (!isCancelled) pauseTimeout = setTimeout(endPause, pauseMs);
    });
  }

  return {
    requestRefresh,
    cancelRefresh() {
      isCancelled = true;
      clearTimeout(pauseTimeout);
    },
  };
}
