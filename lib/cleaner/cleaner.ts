import { createStore, type StoreApi } from 'zustand/vanilla';

import { LARGE_FILE_BYTES } from '@/constants/limits';
import { createDuplicateFinder, type DuplicateFinder } from '@/lib/duplicates/duplicate-finder';
import type { Favourites } from '@/lib/favourites/favourites';
import type { FileIndex } from '@/lib/file-index/file-index';
import type { FileSearch, SearchSort } from '@/lib/file-index/file-search';
import { EMPTY_FILTERS, type FileFilters } from '@/lib/files/file-filters';
import { getPaths, type ListedFile } from '@/lib/files/file-info';
import { isSameOrDescendant } from '@/lib/files/paths';
import type { RemovalRequest } from '@/lib/operations/operation-request';
import { PathSet } from '@/lib/operations/path-set';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import { filterInSlices, mapInSlices } from '@/lib/time-slices';
import type { Trash } from '@/lib/trash/trash';
import type { Volume } from '@/lib/volumes/volume';

import { createChatSearches, type ChatDirection } from './chat-media';
import {
  DEFAULT_CHOICES,
  reviewGroup,
  type DuplicateChoices,
  type Removal,
  type ReviewedGroup,
} from './duplicate-review';
import { addExclusion, listExclusions, moveExclusions, removeExclusion } from './exclusions';
import { createInstalledPackageFilter } from './installed-packages';
import { listKeptCopies } from './kept-copies';
import { findFileProtection, type Protection, type ProtectionContext } from './protection';
import type { Suggestions } from './suggestions';
import { createTrashRequest } from './trash-request';

export const LARGEST_FIRST: SearchSort = { field: 'size', isDescending: true };
export const CARD_THUMBNAIL_COUNT = 5;

export type FindProtection = (removal: Removal) => Protection | null;

export interface DuplicateScope {
  rootPath?: string;
  filters?: FileFilters;
}

/** Suggests what to free. It changes no file: the operation engine runs the requests that it creates. */
export interface Cleaner {
  /** `revision` changes whenever the suggestions may have; `exclusionRevision`, when the excluded directories do. */
  store: StoreApi<{ revision: number; exclusionRevision: number }>;
  duplicateFinder: DuplicateFinder;
  getSuggestions(volume: Volume): Promise<Suggestions>;
  getChatSearches(volume: Volume): Promise<Record<ChatDirection, FileSearch>>;
  /** Returns the duplicate groups that have a file in `scope`, the largest first. */
  reviewDuplicates(choices: DuplicateChoices, scope: DuplicateScope): Promise<ReviewedGroup[]>;
  createProtectionFinder(): Promise<FindProtection>;
  /** At execution, a duplicate is skipped unless its kept copy stays and still has the same hash. */
  createTrashRequest(removals: readonly Removal[]): RemovalRequest;
  listExcludedDirectories(): Promise<string[]>;
  setDirectoryExcluded(path: string, isExcluded: boolean): Promise<void>;
}

export function createCleaner(
  dependencies: CoreRuntime & { fileIndex: FileIndex; favourites: Favourites; trash: Trash },
): Cleaner {
  const { database, services, lifecycle, storageMonitor, fileIndex, favourites, trash } = dependencies;
  const store = createStore(() => ({ revision: 0, exclusionRevision: 0 }));
  const listExcludedDirectories = (): Promise<string[]> => listExclusions(database);
  const duplicateFinder = createDuplicateFinder({ ...dependencies, listExcludedDirectories });
  const filterInstalledPackages = createInstalledPackageFilter(services);

  const incrementRevision = (): void => store.setState(({ revision }) => ({ revision: revision + 1 }));
  favourites.store.subscribe(incrementRevision);
  trash.store.subscribe(incrementRevision);
  fileIndex.store.subscribe((state, previous) => state.fileRevision !== previous.fileRevision && incrementRevision());
  duplicateFinder.store.subscribe((state, previous) => state.revision !== previous.revision && incrementRevision());
  fileIndex.subscribeToChanges((changes) => lifecycle.runInBackground(() => moveExclusions(database, changes)));

  function getProtectionContext(): ProtectionContext {
    const favouritePaths = new PathSet(favourites.store.getState().favourites.map(({ path }) => path));
    return { volumes: storageMonitor.store.getState().volumes, favouritePaths };
  }

  async function createProtectionFinder(): Promise<FindProtection> {
    const context = getProtectionContext();
    const keptCopyPaths = new Set(await listKeptCopies(database));
    // A kept copy that has a duplicate again may go, because that one stays in its place.
    return ({ file, keptPath }) =>
      !keptPath && keptCopyPaths.has(file.path) ? 'kept_copy' : findFileProtection(file, context);
  }

  async function reviewDuplicates(
    choices: DuplicateChoices,
    { rootPath, filters }: DuplicateScope,
  ): Promise<ReviewedGroup[]> {
    const matchingPaths = filters && new Set(getPaths(await fileIndex.listMatches({ filters })));
    const isInScope = ({ path }: ListedFile): boolean =>
      (!rootPath || isSameOrDescendant(path, rootPath)) && (matchingPaths?.has(path) ?? true);
    const groups = await filterInSlices(await duplicateFinder.listGroups(), (group) => group.files.some(isInScope));
    const context = getProtectionContext();
    return mapInSlices(groups, (group) => reviewGroup(group, choices, context, isInScope));
  }

  async function getChatSearches(volume: Volume): Promise<Record<ChatDirection, FileSearch>> {
    return createChatSearches(database, volume, await listExcludedDirectories());
  }

  async function getSuggestions(volume: Volume): Promise<Suggestions> {
    const scope = { directoryPaths: [volume.rootPath], excludedDirectoryPaths: await listExcludedDirectories() };
    const listFiles = (filters: Partial<FileFilters>, sort?: SearchSort) =>
      fileIndex.listMatches({ ...scope, filters: { ...EMPTY_FILTERS, ...filters } }, sort);
    const isOnVolume = (path: string): boolean => isSameOrDescendant(path, volume.rootPath);
    const chatSearch = (await getChatSearches(volume)).all;
    const [groups, installedPackages, largeFiles, chatTotals, chatPage, trashSummary] = await Promise.all([
      reviewDuplicates(DEFAULT_CHOICES, { rootPath: volume.rootPath }),
      // In order of size, the index would read every file to find the few packages.
      listFiles({ types: ['app'] }).then(filterInstalledPackages),
      listFiles({ minBytes: LARGE_FILE_BYTES }, LARGEST_FIRST),
      fileIndex.countFiles(chatSearch),
      fileIndex.searchFiles(chatSearch, { sort: LARGEST_FIRST, limit: CARD_THUMBNAIL_COUNT }),
      trash.getSummary(volume),
    ]);

    const copies = groups.flatMap((group) => group.copies);
    const findProtection = await createProtectionFinder();
    const safePackages = installedPackages.filter((file) => findProtection({ file }) === null);
    const packagePaths = new Set(getPaths(safePackages));
    const duplicates = copies
      .filter((copy) => copy.isSelected && !packagePaths.has(copy.file.path))
      .sort((left, right) => right.file.sizeBytes - left.file.sizeBytes);
    const keptPaths = new Set(duplicates.map((copy) => copy.keptPath));
    const packages = safePackages.filter((file) => !keptPaths.has(file.path)).map((file) => ({ file }));
    return {
      protectedCopies: await filterInSlices(copies, ({ file, protection }) => protection && isOnVolume(file.path)),
      installedPackages,
      largeFiles,
      chatMedia: { ...chatTotals, largestFiles: chatPage.files },
      trash: { fileCount: trashSummary.itemCount, totalBytes: trashSummary.sizeBytes },
      safeRemovals: { duplicates, packages },
    };
  }

  return {
    store,
    duplicateFinder,
    getSuggestions,
    getChatSearches,
    reviewDuplicates,
    createProtectionFinder,
    createTrashRequest: (removals) => createTrashRequest(database, duplicateFinder, removals),
    listExcludedDirectories,
    async setDirectoryExcluded(path, isExcluded) {
      await (isExcluded ? addExclusion : removeExclusion)(database, path);
      store.setState((state) => ({ revision: state.revision + 1, exclusionRevision: state.exclusionRevision + 1 }));
    },
  };
}
