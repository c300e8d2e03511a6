import { sumBy } from '@/lib/collections';
import type { InstalledApp } from '@/lib/device/phone-status';
import type { ListedFile } from '@/lib/files/file-info';
import { isChatMedia, isChatBackup } from '@/lib/files/storage-locations';
import type { Volume } from '@/lib/volumes/volume';

import type { Removal } from './duplicate-review';
import type { Suggestions } from './suggestions';

export interface PlanStep {
  kind: 'trash' | 'duplicates' | 'packages' | 'unusedApps';
  itemCount: number;
  sizeBytes: number;
}

export interface FreeSpacePlan {
  /** Safest first. */
  steps: PlanStep[];
  /** The files of the `duplicates` and `packages` steps. */
  removals: Removal[];
  /** The sum of the steps. Without a target, this is the headline figure. */
  safeBytes: number;
  /** The part of the target that the steps do not reach. */
  shortfallBytes: number;
}

/** Returns the first of `items` that it takes to reach `targetBytes`, or all of them, and their size. */
function takeUntil<Item>(
  items: readonly Item[],
  getBytes: (item: Item) => number,
  targetBytes: number,
): { items: Item[]; sizeBytes: number } {
  let [itemCount, sizeBytes] = [0, 0];
  for (; itemCount < items.length && sizeBytes < targetBytes; itemCount += 1) sizeBytes += getBytes(items[itemCount]);
  return { items: items.slice(0, itemCount), sizeBytes };
}

/** Plans no more than `targetBytes` needs. With `null` it plans everything that is safe. `unusedApps` are largest first. */
export function createFreeSpacePlan(
  { trash, safeRemovals }: Suggestions,
  unusedApps: readonly InstalledApp[],
  targetBytes: number | null,
): FreeSpacePlan {
  const steps: PlanStep[] = [];
  const getPlannedBytes = (): number => sumBy(steps, (step) => step.sizeBytes);

  function addStep<Item>(
    kind: PlanStep['kind'],
    candidates: readonly Item[],
    getBytes: (item: Item) => number,
  ): Item[] {
    const { items, sizeBytes } = takeUntil(candidates, getBytes, (targetBytes ?? Infinity) - getPlannedBytes());
    if (items.length > 0) steps.push({ kind, itemCount: items.length, sizeBytes });
    return items;
  }

  if (trash.totalBytes > 0) steps.push({ kind: 'trash', itemCount: trash.fileCount, sizeBytes: trash.totalBytes });
  const removals = (['duplicates', 'packages'] as const).flatMap((kind) =>
    addStep(kind, safeRemovals[kind], ({ file }) => file.sizeBytes),
  );
  addStep('unusedApps', unusedApps, (app) => app.sizeBytes ?? 0);
  const safeBytes = getPlannedBytes();
  return { steps, removals, safeBytes, shortfallBytes: Math.max((targetBytes ?? 0) - safeBytes, 0) };
}

/** Returns the large files to offer for `sdCard`: those that fit, and that no chat app expects to find in place. */
export function chooseFilesToMove(
  largeFiles: readonly ListedFile[],
  sdCard: Volume,
  targetBytes: number | null,
): ListedFile[] {
  const fittingFiles: ListedFile[] = [];
  let freeBytes = sdCard.freeBytes;
  for (const file of largeFiles) {
    const isChatFile = isChatMedia(file.path) || isChatBackup(file.path);
    if (isChatFile || file.sizeBytes > Math.min(freeBytes, sdCard.maxFileBytes ?? Infinity)) continue;
    fittingFiles.push(file);
    freeBytes -= file.sizeBytes;
  }
  return takeUntil(fittingFiles, (file) => file.sizeBytes, targetBytes ?? Infinity).items;
}
