import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import type { ChatDirection } from '@/lib/cleaner/chat-media';
import type { DuplicateScope, FindProtection } from '@/lib/cleaner/cleaner';
import type { DuplicateChoices, ReviewedGroup } from '@/lib/cleaner/duplicate-review';
import { createFreeSpacePlan, type FreeSpacePlan } from '@/lib/cleaner/free-space-plan';
import { listStorageSegments, type StorageSegment } from '@/lib/cleaner/storage-breakdown';
import type { Suggestions } from '@/lib/cleaner/suggestions';
import { getAppBytes, type InstalledApp } from '@/lib/device/phone-status';
import type { DuplicateScanState } from '@/lib/duplicates/duplicate-finder';
import { hasErrorCode } from '@/lib/errors';
import type { FileSearch } from '@/lib/file-index/file-search';
import type { TrashItem } from '@/lib/trash/trash-item';
import type { Volume } from '@/lib/volumes/volume';

import { useAppsBySize, useUnusedApps } from './use-phone-status';

/**
 * Reads again when the suggestions change, but only while the screen is focused: the tabs stay mounted. A read ends
 * before the next one starts, because during a scan or a move the changes can arrive faster than a read takes.
 */
function useCleanerQuery<Data>(name: string, argument: unknown, readData: () => Promise<Data>): UseQueryResult<Data> {
  const latestRevision = useStore(useRuntime().cleaner.store, (state) => state.revision);
  const [revision, setRevision] = useState(latestRevision);
  const query = useQuery({
    queryKey: ['cleaner', name, argument, revision],
    queryFn: readData,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    // Comparing thousands of groups with the previous result would block the thread.
    structuralSharing: false,
    gcTime: 0,
  });
  const isFirstReadRunning = query.isFetching && !query.isFetched;
  if (revision !== latestRevision && !isFirstReadRunning) setRevision(latestRevision);
  return query;
}

function isScanRunning(status: DuplicateScanState['status']): boolean {
  return status === 'unscanned' || status === 'scanning';
}

interface DuplicateScan extends DuplicateScanState {
  isRunning: boolean;
  pauseScan(): void;
  resumeScan(): void;
}

/** Keeps the duplicate scan up with the index while the screen is focused, unless the user has paused it. */
function useAutomaticDuplicateScan(): void {
  const { cleaner, fileIndex, lifecycle } = useRuntime();
  const { duplicateFinder } = cleaner;
  const fileRevision = useStore(fileIndex.store, (state) => state.fileRevision);
  const exclusionRevision = useStore(cleaner.store, (state) => state.exclusionRevision);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && duplicateFinder.store.getState().status !== 'paused')
      lifecycle.runInBackground(duplicateFinder.runScan);
  }, [duplicateFinder, lifecycle, isFocused, fileRevision, exclusionRevision]);
}

export function useDuplicateScanStatus(): DuplicateScanState['status'] {
  return useStore(useRuntime().cleaner.duplicateFinder.store, (state) => state.status);
}

export function useDuplicateScan(): DuplicateScan {
  const { cleaner, lifecycle } = useRuntime();
  const { store, pauseScan, runScan } = cleaner.duplicateFinder;
  const state = useStore(store);
  return {
    ...state,
    isRunning: isScanRunning(state.status),
    pauseScan,
    resumeScan: () => lifecycle.runInBackground(runScan),
  };
}

interface DuplicateReview {
  /** The choices under which `groups` were reviewed. */
  choices: DuplicateChoices;
  groups: ReviewedGroup[];
}

export function useDuplicateReview(choices: DuplicateChoices, scope: DuplicateScope): UseQueryResult<DuplicateReview> {
  const { cleaner } = useRuntime();
  useAutomaticDuplicateScan();
  return useCleanerQuery('duplicateReview', { choices, scope }, async () => ({
    choices,
    groups: await cleaner.reviewDuplicates(choices, scope),
  }));
}

export function useSuggestions(volume: Volume): UseQueryResult<Suggestions> {
  const { cleaner } = useRuntime();
  return useCleanerQuery('suggestions', volume.id, () => cleaner.getSuggestions(volume));
}

interface FreeSpaceState {
  suggestionsQuery: UseQueryResult<Suggestions>;
  /** `null` without usage access. Apps count on internal storage only. */
  unusedApps: InstalledApp[] | null;
  plan: FreeSpacePlan | undefined;
  /** False while a scan or a query may still add to the plan. */
  isSettled: boolean;
}

export function useFreeSpacePlan(volume: Volume, targetBytes: number | null = null): FreeSpaceState {
  useAutomaticDuplicateScan();
  const suggestionsQuery = useSuggestions(volume);
  const scanStatus = useDuplicateScanStatus();
  const { data: apps = [], error, isPending } = useUnusedApps();
  const appsWithAccess = hasErrorCode(error, 'usage_access_denied') ? null : apps;
  const unusedApps = volume.kind === 'internal' ? appsWithAccess : [];
  const plan = suggestionsQuery.data && createFreeSpacePlan(suggestionsQuery.data, unusedApps ?? [], targetBytes);
  const isSettled = !isScanRunning(scanStatus) && !suggestionsQuery.isPlaceholderData && !isPending;
  return { suggestionsQuery, unusedApps, plan, isSettled };
}

/** Returns `undefined` until the index has been read. */
export function useStorageSegments(volume: Volume): StorageSegment[] | undefined {
  const { fileIndex } = useRuntime();
  const { data: totals } = useCleanerQuery('categoryTotals', volume.id, () => fileIndex.getCategoryTotals(volume.id));
  const appsQuery = useAppsBySize();
  const apps = volume.kind === 'internal' && appsQuery.isSuccess ? appsQuery.data : [];
  return totals && listStorageSegments(volume, totals, getAppBytes(apps));
}

export function useChatSearches(volume: Volume): UseQueryResult<Record<ChatDirection, FileSearch>> {
  const { cleaner } = useRuntime();
  return useCleanerQuery('chatSearches', volume.id, () => cleaner.getChatSearches(volume));
}

export function useProtectionFinder(): FindProtection | undefined {
  return useCleanerQuery('protectionFinder', null, useRuntime().cleaner.createProtectionFinder).data;
}

export function useExcludedDirectories(): UseQueryResult<string[]> {
  return useCleanerQuery('excludedDirectories', null, useRuntime().cleaner.listExcludedDirectories);
}

/** Returns what is still in the trash of the files that one operation put there. */
export function useTrashedBatch(operationId: string): UseQueryResult<TrashItem[]> {
  const { trash } = useRuntime();
  return useCleanerQuery('trashedBatch', operationId, () => trash.listItems(operationId));
}
