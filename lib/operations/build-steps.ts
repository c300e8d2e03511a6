import { addToGroup } from '@/lib/collections';
import type { FileInfo } from '@/lib/files/file-info';
import { getBaseName, getParentPath, getPathKey } from '@/lib/files/paths';
import { forEachInSlices, mapInSlices } from '@/lib/time-slices';

import { findAvailablePaths, findExistingTargets, findMissingAncestors, type Disk } from './disk';
import { makeNameValid } from './names';
import type { OperationPlan, PlanItem } from './operation-plan';
import { PathSet } from './path-set';
import { listDescendants } from './plan-items';
import { numberSteps, type Step, type StepAction, type StepDraft } from './step';

type FileAction = 'copy' | 'transfer' | 'rename';

/** A file or directory with the path that it should get. */
interface Placement {
  source: FileInfo;
  targetPath: string;
  action: FileAction;
  /** An existing file is replaced and an existing directory is merged into. */
  mayReplace: boolean;
  /** The parent of `targetPath` does not exist yet, so neither does the target. */
  isInNewDirectory: boolean;
  /** The stat that the conflict sheet showed. The content of a merged directory has none. */
  confirmedTarget?: FileInfo;
}

/** A directory whose children are placed one by one. */
interface OpenedDirectory {
  placement: Placement;
  isMerged: boolean;
}

interface BuildContext {
  disk: Disk;
  childrenByParent: Map<string, FileInfo[]>;
  /** The keys of the targets that earlier placements took. */
  reservedKeys: Set<string>;
  /** The directories that receive the items. A restored directory that holds one of them also receives other items, so it is created before any file moves. */
  targetDirectories: PathSet;
  drafts: StepDraft[];
}

/** `modifiedAt` is the mtime of the directory that is copied or moved, and 0 when there is none. */
export function createDirectoryDraft(action: StepAction, path: string, modifiedAt = 0): StepDraft {
  const source = { path, name: getBaseName(path), isDirectory: true, sizeBytes: 0, modifiedAt };
  return { action, source, targetPath: path, fileCount: 0 };
}

function measureTree(context: BuildContext, file: FileInfo, totals = { sizeBytes: 0, fileCount: 0 }): typeof totals {
  if (file.isDirectory) {
    for (const child of context.childrenByParent.get(file.path) ?? []) measureTree(context, child, totals);
  } else {
    totals.sizeBytes += file.sizeBytes;
    totals.fileCount += 1;
  }
  return totals;
}

/** Adds the steps of one placement. Returns whether its children need steps of their own. */
function addDrafts(context: BuildContext, placement: Placement, replacedFile?: FileInfo): boolean {
  const { source, targetPath, action } = placement;
  if (!source.isDirectory) {
    context.drafts.push({ action, source, targetPath, fileCount: 1, replacedFile });
    return false;
  }
  if (action === 'rename' && !replacedFile && !context.targetDirectories.hasMemberWithin(targetPath)) {
    const { sizeBytes, fileCount } = measureTree(context, source);
    context.drafts.push({ action, source: { ...source, sizeBytes }, targetPath, fileCount });
    return false;
  }
  if (!replacedFile) context.drafts.push(createDirectoryDraft('create_directory', targetPath, source.modifiedAt));
  if (action !== 'copy') {
    const removal = createDirectoryDraft('remove_directory', source.path, source.modifiedAt);
    context.drafts.push({ ...removal, movedToPath: targetPath });
  }
  return true;
}

async function placeChildren(context: BuildContext, parents: OpenedDirectory[]): Promise<Placement[]> {
  const children: FileInfo[] = [];
  const parentsByChildIndex: OpenedDirectory[] = [];
  await forEachInSlices(parents, (parent) => {
    for (const child of context.childrenByParent.get(parent.placement.source.path) ?? []) {
      children.push(child);
      parentsByChildIndex.push(parent);
    }
  });
  return mapInSlices(children, (child, childIndex) => {
    const { placement, isMerged } = parentsByChildIndex[childIndex];
    return {
      source: child,
      targetPath: `${placement.targetPath}/${makeNameValid(child.name)}`,
      action: placement.action,
      mayReplace: isMerged,
      isInNewDirectory: !isMerged,
    };
  });
}

/** Gives each placement its final path, adds its steps, and returns the next level of the tree. */
async function placeLevel(context: BuildContext, placements: Placement[]): Promise<Placement[]> {
  const { disk, reservedKeys } = context;
  const existingFiles = await findExistingTargets(
    disk,
    placements.filter((placement) => !placement.isInNewDirectory).map((placement) => placement.targetPath),
  );
  const parents: OpenedDirectory[] = [];
  const conflictingPlacements: Placement[] = [];

  function addPlacement(placement: Placement, replacedFile?: FileInfo): void {
    if (addDrafts(context, placement, replacedFile)) parents.push({ placement, isMerged: replacedFile !== undefined });
  }

  await forEachInSlices(placements, (placement) => {
    const key = getPathKey(placement.targetPath);
    const existing = existingFiles.get(placement.targetPath);
    const isReplacing = placement.mayReplace && existing?.isDirectory === placement.source.isDirectory;
    if (reservedKeys.has(key) || (existing && !isReplacing)) conflictingPlacements.push(placement);
    else addPlacement(placement, existing && (placement.confirmedTarget ?? existing));
    reservedKeys.add(key);
  });
  const entries = conflictingPlacements.map(({ source, targetPath }) => ({
    path: targetPath,
    isDirectory: source.isDirectory,
  }));
  await forEachInSlices(await findAvailablePaths(disk, entries, reservedKeys), (targetPath, placementIndex) =>
    addPlacement({ ...conflictingPlacements[placementIndex], targetPath }),
  );
  return placeChildren(context, parents);
}

/** Orders `drafts` so that directories are created first and removed last, and adds the missing ancestors. */
export async function completeSteps(disk: Disk, drafts: readonly StepDraft[]): Promise<Step[]> {
  const [creations, fileDrafts, removals]: StepDraft[][] = [[], [], []];
  const targetPaths: string[] = [];
  const directoryKeys = new Set<string>();
  await forEachInSlices(drafts, (draft) => {
    if (draft.action === 'remove_directory') return removals.push(draft);
    (draft.action === 'create_directory' ? creations : fileDrafts).push(draft);
    targetPaths.push(draft.targetPath);
    if (draft.source.isDirectory) directoryKeys.add(getPathKey(draft.targetPath));
  });
  for (const path of await findMissingAncestors(disk, targetPaths)) {
    if (!directoryKeys.has(getPathKey(path))) creations.push(createDirectoryDraft('create_directory', path));
  }
  const compareDepth = (left: StepDraft, right: StepDraft): number => left.targetPath.length - right.targetPath.length;
  return numberSteps(creations.sort(compareDepth).concat(fileDrafts, removals.sort(compareDepth).reverse()));
}

function getFileAction(kind: OperationPlan['kind'], item: PlanItem): FileAction {
  if (!item.isCopied) return 'rename';
  return kind === 'move' ? 'transfer' : 'copy';
}

async function createContext(disk: Disk, items: readonly PlanItem[]): Promise<BuildContext> {
  const childrenByParent = new Map<string, FileInfo[]>();
  await forEachInSlices(listDescendants(items), (file) => addToGroup(childrenByParent, getParentPath(file.path), file));
  const targetDirectories = new PathSet();
  if (items.some((item) => item.source.isDirectory)) {
    await forEachInSlices(items, (item) => targetDirectories.addPath(getParentPath(item.targetPath)));
  }
  return { disk, childrenByParent, targetDirectories, reservedKeys: new Set(), drafts: [] };
}

/** Expands `plan` into its steps. Every name is final here, unless a file appears before its step runs. */
export async function buildSteps(
  disk: Disk,
  plan: Pick<OperationPlan, 'kind' | 'items' | 'conflicts'>,
): Promise<Step[]> {
  const { kind, items, conflicts } = plan;
  if (kind === 'trash' || kind === 'delete' || kind === 'rename') {
    return numberSteps(
      await mapInSlices(items, ({ source, targetPath, fileCount }) => ({
        action: kind,
        source,
        targetPath,
        fileCount,
      })),
    );
  }
  const confirmedTargets = new Map<FileInfo, FileInfo>();
  await forEachInSlices(conflicts, ({ source, existing, canReplace, resolution }) => {
    if (canReplace && resolution === 'replace') confirmedTargets.set(source, existing);
  });
  const context = await createContext(disk, items);
  let placements = await mapInSlices<PlanItem, Placement>(items, (item) => {
    const { source, targetPath } = item;
    const confirmedTarget = confirmedTargets.get(source);
    const action = getFileAction(kind, item);
    return {
      source,
      targetPath,
      action,
      mayReplace: Boolean(confirmedTarget),
      isInNewDirectory: false,
      confirmedTarget,
    };
  });
  while (placements.length > 0) placements = await placeLevel(context, placements);
  return completeSteps(disk, context.drafts);
}
