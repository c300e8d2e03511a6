import { createStore, type StoreApi } from 'zustand/vanilla';

import { sql, type SqlFragment } from '@/lib/database/sql-fragment';
import { getErrorDetails, type ErrorDetails } from '@/lib/errors';
import { matchSubtrees, matchVisibleDirectories } from '@/lib/file-index/directory-rows';
import type { FileIndex } from '@/lib/file-index/file-index';
import { getReadableVolumes } from '@/lib/file-index/index-context';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

import type { DuplicateGroup } from './duplicate-group';
import { hashCandidates } from './hash-candidates';
import { listGroups } from './list-groups';
import { verifyCopies, type CopyPair } from './verify-copies';

/** During a scan, `revision` changes at most this often. */
const REVISION_INTERVAL_MS = 2000;

export interface DuplicateScanState {
  /** `paused` lasts until the next call of runScan. */
  status: 'unscanned' | 'scanning' | 'paused' | 'failed' | 'done';
  doneBytes: number;
  totalBytes: number;
  error: ErrorDetails | null;
  /** The progress of verifyCopies, from 0 to 1; `null` while it is not running. */
  verifiedRatio: number | null;
  /** Changes when listGroups has new hashes to read. */
  revision: number;
}

export interface DuplicateFinder {
  store: StoreApi<DuplicateScanState>;
  /** Hashes what is not cached yet, after the index has finished its own scan. A failure is reported in `store`. */
  runScan(): Promise<void>;
  pauseScan(): void;
  /** Returns the groups found so far, the largest first. */
  listGroups(): Promise<DuplicateGroup[]>;
  /** Returns the `path` of each pair whose two files are still equal on storage. */
  verifyCopies(pairs: readonly CopyPair[], signal: AbortSignal): Promise<string[]>;
}

interface Dependencies extends CoreRuntime {
  fileIndex: FileIndex;
  /** Files below these directories are neither removed nor relied on as the copy that stays. */
  listExcludedDirectories(): Promise<string[]>;
}

export function createDuplicateFinder(dependencies: Dependencies): DuplicateFinder {
  const { database, services, lifecycle, storageMonitor, fileIndex } = dependencies;
  const store = createStore<DuplicateScanState>(() => ({
    status: 'unscanned',
    doneBytes: 0,
    totalBytes: 0,
    error: null,
    verifiedRatio: null,
    revision: 0,
  }));
  let abortController = new AbortController();
  let lastScan = Promise.resolve();
  let isScanQueued = false;
  lifecycle.stopSignal.addEventListener('abort', () => abortController.abort());

  const incrementRevision = (): void => store.setState((state) => ({ revision: state.revision + 1 }));

  async function selectSkippedDirectories(): Promise<SqlFragment> {
    const isVisible = matchVisibleDirectories(getReadableVolumes(storageMonitor.store.getState()));
    return sql`SELECT id FROM directories WHERE NOT ${isVisible} OR ${matchSubtrees(await dependencies.listExcludedDirectories())}`;
  }

  async function scanOnce(): Promise<void> {
    isScanQueued = false;
    const { signal } = abortController;
    if (signal.aborted) return;
    let error: ErrorDetails | null = null;
    let publishedAt = 0;
    let hasUnpublishedHashes = false;
    store.setState({ status: 'scanning', doneBytes: 0, totalBytes: 0, error: null });
    try {
      await fileIndex.waitForScan();
      await hashCandidates({
        database,
        services,
        signal,
        skippedDirectories: await selectSkippedDirectories(),
        onProgress: (doneBytes, totalBytes) => store.setState({ doneBytes, totalBytes }),
        onHashesStored() {
          hasUnpublishedHashes = Date.now() - publishedAt < REVISION_INTERVAL_MS;
          if (hasUnpublishedHashes) return;
          publishedAt = Date.now();
          incrementRevision();
        },
      });
    } catch (cause) {
      error = getErrorDetails(cause);
    }
    // Before the status, so that no screen takes the groups that it has for the final ones.
    if (hasUnpublishedHashes) incrementRevision();
    if (!signal.aborted && !isScanQueued) store.setState({ status: error ? 'failed' : 'done', error });
  }

  return {
    store,
    runScan() {
      if (abortController.signal.aborted && !lifecycle.stopSignal.aborted) abortController = new AbortController();
      if (!isScanQueued) lastScan = lastScan.then(scanOnce);
      isScanQueued = true;
      return lastScan;
    },
    pauseScan() {
      abortController.abort();
      store.setState({ status: 'paused' });
    },
    listGroups: async () => listGroups(database, await selectSkippedDirectories()),
    async verifyCopies(pairs, signal) {
      const setRatio = (verifiedRatio: number | null): void => store.setState({ verifiedRatio });
      const verifiedPaths = await verifyCopies({ database, services }, pairs, signal, setRatio).finally(() =>
        setRatio(null),
      );
      if (verifiedPaths.length < pairs.length) incrementRevision();
      return verifiedPaths;
    },
  };
}
