import type { StoreApi } from 'zustand/vanilla';

import { getErrorDetails, type ErrorDetails } from '@/lib/errors';

import type { IndexContext } from './index-context';
import { scanVolume } from './scan-volume';

/** During a scan, `revision` changes at most this often, since each change makes every open list query again. */
const REVISION_INTERVAL_MS = 1500;

export interface FileIndexState {
  isScanning: boolean;
  /** True until the first scan of some mounted volume has finished: results are incomplete. */
  isFirstScan: boolean;
  /** The files that the running scan has visited. */
  scannedFileCount: number;
  /** Why the last scan stopped early. */
  scanError: ErrorDetails | null;
  /** Changes when the result of a query may have changed. */
  revision: number;
  /** Like `revision`, but not changed by recognised content, which can arrive for hours. */
  fileRevision: number;
}

export interface ScanScheduler {
  /** Resolves when a scan that started after this call has ended. The volumes in `fullVolumeIds` are listed in full. */
  requestScan(fullVolumeIds?: readonly string[]): Promise<void>;
  /** Resolves when no scan is running or requested, and one has run. */
  waitForScan(): Promise<void>;
}

export function incrementRevision(store: StoreApi<FileIndexState>): void {
  store.setState((state) => ({ revision: state.revision + 1, fileRevision: state.fileRevision + 1 }));
}

/** Runs one scan at a time. The requests that arrive during a scan are served together by the next. */
export function createScanScheduler(context: IndexContext, store: StoreApi<FileIndexState>): ScanScheduler {
  const requestedFullVolumeIds = new Set<string>();
  let lastScan: Promise<void> | null = null;
  let isScanQueued = false;

  async function hasUnscannedVolume(): Promise<boolean> {
    const rows = await context.database.queryRows<{ id: string }>(
      `SELECT id FROM indexed_volumes WHERE NOT EXISTS
        (SELECT 1 FROM directories WHERE needs_listing AND modified_at = 0 AND volume_id = indexed_volumes.id)`,
    );
    return context.getVolumes().some((volume) => !rows.some((row) => row.id === volume.id));
  }

  async function runScan(): Promise<void> {
    isScanQueued = false;
    let hasUnpublishedChanges = false;
    let publishedAt = 0;

    function onPagesApplied(fileCount: number, hasChangedRows: boolean): void {
      store.setState((state) => ({ scannedFileCount: state.scannedFileCount + fileCount }));
      hasUnpublishedChanges ||= hasChangedRows;
      if (!hasUnpublishedChanges || Date.now() - publishedAt < REVISION_INTERVAL_MS) return;
      hasUnpublishedChanges = false;
      publishedAt = Date.now();
      incrementRevision(store);
    }

    try {
      store.setState({
        isScanning: true,
        scannedFileCount: 0,
        scanError: null,
        isFirstScan: await hasUnscannedVolume(),
      });
      for (const volume of context.getVolumes()) {
        await scanVolume(context, volume, requestedFullVolumeIds.delete(volume.id), onPagesApplied);
      }
    } catch (error) {
      if (!context.stopSignal.aborted) store.setState({ scanError: getErrorDetails(error) });
    }
    if (hasUnpublishedChanges) incrementRevision(store);
    store.setState({ isScanning: false, isFirstScan: false });
  }

  function requestScan(fullVolumeIds: readonly string[] = []): Promise<void> {
    fullVolumeIds.forEach((volumeId) => requestedFullVolumeIds.add(volumeId));
    if (lastScan && isScanQueued) return lastScan;
    isScanQueued = true;
    lastScan = (lastScan ?? Promise.resolve()).then(runScan);
    return lastScan;
  }

  return { requestScan, waitForScan: () => lastScan ?? requestScan() };
}
