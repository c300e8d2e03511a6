import { createStore, type StoreApi } from 'zustand/vanilla';

import { executeSql, sql } from '@/lib/database/sql-fragment';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { AppError } from '@/lib/errors';
import type { FileInfo, ListedFile } from '@/lib/files/file-info';
import type { DocKind } from '@/lib/files/file-types';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { StorageState } from '@/lib/volumes/storage-monitor';
import type { Volume } from '@/lib/volumes/volume';

import { applyChanges } from './apply-changes';
import {
  findDirectories,
  getCategoryTotals,
  listChildDocKinds,
  listDirectoryNames,
  listFirstChildFiles,
  listSubdirectories,
  type CategoryTotals,
  type ChildDocKind,
  type ChildSort,
} from './directory-queries';
import { findFile } from './file-rows';
import type { FilePage, FileSearch, FileTotals, MonthTotals, PageOptions, SearchSort } from './file-search';
import { getReadableVolumes, type IndexContext } from './index-context';
import type { PathChanges } from './path-changes';
import { eraseContents, readText, storeContent, type RecognizedContent } from './recognized-content';
import { refreshPaths } from './refresh-paths';
import { createScanScheduler, incrementRevision, type FileIndexState } from './scan-scheduler';
import {
  countFiles,
  countFilesByMonth,
  listMatches,
  listVerifiedMatches,
  readFiles,
  searchFiles,
} from './search-files';

/** While content is being recognised, `revision` changes at most this often. */
const CONTENT_REVISION_INTERVAL_MS = 5000;

/** A cache of the visible files of every volume. Queries answer for the volumes that are mounted now. */
export interface FileIndex {
  store: StoreApi<FileIndexState>;
  /** Resolves when the running and the queued scan have ended. Starts the first scan if none has run. */
  waitForScan(): Promise<void>;
  /** An `incremental` scan lists only the directories that changed. A failure is reported in `store`. */
  rescan(mode: 'full' | 'incremental'): Promise<void>;

  searchFiles(search: FileSearch, options?: PageOptions): Promise<FilePage>;
  countFiles(search: FileSearch): Promise<FileTotals>;
  /** Returns the months that have matches, the latest first. */
  countFilesByMonth(search: FileSearch): Promise<MonthTotals[]>;
  listMatches(search: FileSearch, sort?: SearchSort): Promise<ListedFile[]>;
  /** Like listMatches, with the filters applied again to stats read from storage. For a search that leads to a change. */
  listVerifiedMatches(search: FileSearch, sort?: SearchSort): Promise<ListedFile[]>;
  getFile(path: string): Promise<ListedFile | null>;
  /** Returns the first `limit` files directly in the directory. The name breaks ties. */
  listFirstChildFiles(directoryPath: string, sort: ChildSort, limit: number): Promise<ListedFile[]>;
  /** Returns the files directly in the directory that are a kind of document. */
  listChildDocKinds(directoryPath: string): Promise<ChildDocKind[]>;
  listSubdirectories(directoryPath: string): Promise<FileInfo[]>;
  /** Finds the directories whose name holds the words of `name`: equal names first, then the shallowest. */
  findDirectories(name: string): Promise<FileInfo[]>;
  /** Returns each name of a visible directory once. */
  listDirectoryNames(): Promise<string[]>;
  getCategoryTotals(volumeId: string): Promise<CategoryTotals[]>;

  /** Applies changes that this app has made to storage, and tells MediaStore and the subscribers. */
  recordChanges(changes: Partial<PathChanges>): Promise<void>;
  subscribeToChanges(listener: (changes: PathChanges) => void): Unsubscribe;

  /** Stores the user's word on what a file is, or removes it with `null`. It outranks the name and the content. */
  markDocKind(path: string, docKind: DocKind | null): Promise<void>;
  /** Makes the content searchable until the file is edited. Resolves to false when `path` is not indexed. */
  setRecognizedContent(path: string, content: RecognizedContent): Promise<boolean>;
  getRecognizedText(path: string): Promise<string | null>;
  clearRecognizedContent(): Promise<void>;
}

export function createFileIndex({ database, services, lifecycle, storageMonitor }: CoreRuntime): FileIndex {
  const store = createStore<FileIndexState>(() => ({
    isScanning: false,
    isFirstScan: false,
    scannedFileCount: 0,
    scanError: null,
    revision: 0,
    fileRevision: 0,
  }));
  const getVolumes = (): Volume[] => getReadableVolumes(storageMonitor.store.getState());
  const context: IndexContext = { database, services, stopSignal: lifecycle.stopSignal, getVolumes };
  const scheduler = createScanScheduler(context, store);
  const changeEmitter = createEmitter<PathChanges>();
  let contentPublishedAt = 0;

  function handleStorageChange(state: StorageState, previousState: StorageState): void {
    const [volumeIds, previousIds] = [state, previousState].map((each) => getReadableVolumes(each).map(({ id }) => id));
    if (volumeIds.join() === previousIds.join()) return;
    incrementRevision(store);
    // A computer can change a removable volume without changing the mtime of any directory.
    const newIds = volumeIds.filter((id) => !previousIds.includes(id));
    if (newIds.length > 0) lifecycle.runInBackground(() => scheduler.requestScan(newIds));
  }

  lifecycle.addStartupTask(() => {
    storageMonitor.store.subscribe(handleStorageChange);
    services.appEnvironment.subscribeToForegroundChanges((isInForeground) => {
      if (isInForeground) lifecycle.runInBackground(() => scheduler.requestScan());
    });
    return scheduler.requestScan();
  });

  return {
    store,
    waitForScan: scheduler.waitForScan,
    rescan: (mode) => scheduler.requestScan(mode === 'full' ? getVolumes().map(({ id }) => id) : []),
    searchFiles: (search, options) => searchFiles(context, search, options),
    countFiles: (search) => countFiles(context, search),
    countFilesByMonth: (search) => countFilesByMonth(context, search),
    listMatches: (search, sort) => listMatches(context, search, sort),
    listVerifiedMatches: (search, sort) => listVerifiedMatches(context, search, sort),
    async getFile(path) {
      const row = await findFile(database, path);
      return row ? ((await readFiles(context, [row.id]))[0]?.file ?? null) : null;
    },
    listFirstChildFiles: (directoryPath, sort, limit) => listFirstChildFiles(context, directoryPath, sort, limit),
    listChildDocKinds: (directoryPath) => listChildDocKinds(context, directoryPath),
    listSubdirectories: (directoryPath) => listSubdirectories(context, directoryPath),
    findDirectories: (name) => findDirectories(context, name),
    listDirectoryNames: () => listDirectoryNames(context),
    getCategoryTotals: (volumeId) => getCategoryTotals(context, volumeId),
    async recordChanges({ removedPaths = [], moves = [], addedPaths = [] }) {
      const changes = { removedPaths, moves, addedPaths };
      const movedPaths = moves.flatMap((move) => [move.fromPath, move.toPath]);
      await services.mediaStore.scanMediaPaths([...removedPaths, ...movedPaths, ...addedPaths]);
      try {
        await applyChanges(context, changes);
      } finally {
        changeEmitter.emit(changes);
        incrementRevision(store);
      }
    },
    subscribeToChanges: changeEmitter.subscribe,
    async markDocKind(path, docKind) {
      await refreshPaths(context, [path]);
      const file = await findFile(database, path);
      if (!file) throw new AppError('not_found', { path });
      await executeSql(database, sql`UPDATE files SET marked_doc_kind = ${docKind} WHERE id = ${file.id}`);
      incrementRevision(store);
    },
    async setRecognizedContent(path, content) {
      const isStored = await storeContent(context, path, content);
      if (isStored && Date.now() - contentPublishedAt >= CONTENT_REVISION_INTERVAL_MS) {
        contentPublishedAt = Date.now();
        store.setState((state) => ({ revision: state.revision + 1 }));
      }
      return isStored;
    },
    getRecognizedText: (path) => readText(context, path),
    async clearRecognizedContent() {
      await eraseContents(context);
      incrementRevision(store);
    },
  };
}
