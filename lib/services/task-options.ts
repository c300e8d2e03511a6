/** Options of a long service call. An aborted call rejects with the `cancelled` error code. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the running total of this call, a few times a second. */
  onProgress?: (doneBytes: number) => void;
}
