import { memoizeFunction } from '@/lib/collections';
import { AppError } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { getBaseName, getParentPath, getPathKey, getRelativePath, joinPath } from '@/lib/files/paths';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import { filterInSlices, forEachInSlices, mapInSlices } from '@/lib/time-slices';
import { getTrashDirectory } from '@/lib/trash/trash-item';

import { findExistingTargets, findRootPath, statFiles, type Disk } from './disk';
import { findNameError, makeNameValid } from './names';
import { createConflict, type Conflict, type OperationPlan, type PlanItem } from './operation-plan';
import type {
  ImportRequest,
  OperationRequest,
  RemovalRequest,
  RenameRequest,
  RestoreRequest,
  TaskRequest,
  TransferRequest,
} from './operation-request';
import { PathSet } from './path-set';
import { createPlanItems } from './plan-items';
import { requireVolume } from './require-volume';
import { isDocumentUri } from './step';

type PlanContent = Pick<OperationPlan, 'items'> & Partial<OperationPlan>;

interface DirectoryRoute {
  targetDirectory: string;
  isCopied: boolean;
}

function getSourcePaths(request: OperationRequest): readonly string[] {
  if (request.kind === 'rename') return [request.sourcePath];
  if (request.kind === 'restore') return request.items.map((item) => item.trashPath);
  return request.kind === 'import' ? [] : request.sourcePaths;
}

/** Stats `paths`, leaving out repeats and those inside another of them. Rejects when none exists. */
async function readSources(disk: Disk, paths: readonly string[]): Promise<[FileInfo[], missingPaths: string[]]> {
  const pathsByKey = new Map<string, string>();
  await forEachInSlices(paths, (path) => pathsByKey.set(getPathKey(path), path));
  const protectedPath = disk.rootPaths
    .flatMap((rootPath) => [rootPath, getTrashDirectory(rootPath)])
    .map((path) => pathsByKey.get(getPathKey(path)))
    .find((path) => path !== undefined);
  if (protectedPath) throw new AppError('permission_denied', { path: protectedPath });

  const isCovered: (path: string) => boolean = memoizeFunction(
    (path) => path !== '' && (pathsByKey.has(getPathKey(path)) || isCovered(getParentPath(path))),
  );
  const outerPaths = await filterInSlices([...pathsByKey.values()], (path) => !isCovered(getParentPath(path)));
  const stats = await statFiles(disk, outerPaths);
  const sources: FileInfo[] = [];
  const missingPaths: string[] = [];
  await forEachInSlices(stats, (stat, pathIndex) =>
    stat ? sources.push(stat) : missingPaths.push(outerPaths[pathIndex]),
  );
  if (sources.length === 0 && missingPaths.length > 0) throw new AppError('not_found', { path: missingPaths[0] });
  return [sources, missingPaths];
}

/** An item whose target is its own source, or the target of an earlier item, is no conflict: it keeps both. */
async function findConflicts(
  disk: Disk,
  items: readonly Pick<PlanItem, 'source' | 'targetPath'>[],
): Promise<Conflict[]> {
  const existingFiles = await findExistingTargets(disk, await mapInSlices(items, (item) => item.targetPath));
  if (existingFiles.size === 0) return [];
  const conflictsByKey = new Map<string, Conflict>();
  await forEachInSlices(items, ({ source, targetPath }) => {
    const existing = existingFiles.get(targetPath);
    if (!existing) return;
    const key = getPathKey(targetPath);
    const isConflict = key !== getPathKey(source.path) && !conflictsByKey.has(key);
    if (isConflict) conflictsByKey.set(key, createConflict(source, existing));
  });
  return [...conflictsByKey.values()];
}

/** Returns what `request` does with the sources in `sourceDirectory`. */
function routeDirectory(disk: Disk, request: TransferRequest, sourceDirectory: string): DirectoryRoute {
  const { kind, destinationDirectory, keepsRelativePaths } = request;
  const sourceRoot = findRootPath(disk, sourceDirectory);
  const changesVolume = sourceRoot !== findRootPath(disk, destinationDirectory);
  const keptPath = keepsRelativePaths && changesVolume && sourceRoot && getRelativePath(sourceDirectory, sourceRoot);
  return {
    targetDirectory: joinPath(destinationDirectory, ...(keptPath ? keptPath.split('/').map(makeNameValid) : [])),
    isCopied: kind === 'copy' || changesVolume,
  };
}

async function planTransfer(disk: Disk, request: TransferRequest): Promise<PlanContent> {
  const { kind, destinationDirectory } = request;
  const [allSources, missingPaths] = await readSources(disk, request.sourcePaths);
  const destination = new PathSet([destinationDirectory]);
  const [container] = await filterInSlices(
    allSources,
    ({ path }) => path.length <= destinationDirectory.length && destination.hasMemberWithin(path),
  );
  if (container) {
    throw new AppError(container.isDirectory ? 'destination_inside_source' : 'not_a_directory', {
      path: container.path,
    });
  }
  const destinationKey = getPathKey(destinationDirectory);
  const isAtDestination = ({ path, name }: FileInfo): boolean =>
    path.length === destinationDirectory.length + 1 + name.length && getPathKey(getParentPath(path)) === destinationKey;
  const sources = kind === 'copy' ? allSources : await filterInSlices(allSources, (source) => !isAtDestination(source));
  if (sources.length === 0 && allSources.length > 0) throw new AppError('already_in_destination');
  const getRoute = memoizeFunction((sourceDirectory: string) => routeDirectory(disk, request, sourceDirectory));
  const items = await createPlanItems(disk, sources, ({ path, name }) => {
    const { targetDirectory, isCopied } = getRoute(getParentPath(path));
    return { targetPath: `${targetDirectory}/${makeNameValid(name)}`, isCopied };
  });
  return { items, missingPaths, conflicts: await findConflicts(disk, items) };
}

async function planRemoval(disk: Disk, request: RemovalRequest): Promise<PlanContent> {
  const { verifySources, keptPaths } = request;
  const [sources, missingPaths] = await readSources(disk, request.sourcePaths);
  const items = await createPlanItems(disk, sources, ({ path }) => ({ targetPath: path }));
  return { items, missingPaths, verifySources, keptPaths };
}

async function planRename(disk: Disk, { sourcePath, newName }: RenameRequest): Promise<PlanContent> {
  const nameError = findNameError(newName);
  if (nameError) throw new AppError(nameError.code, nameError.parameters);
  const [[source]] = await readSources(disk, [sourcePath]);
  const item = { source, descendants: [], fileCount: 1, targetPath: joinPath(getParentPath(sourcePath), newName) };
  const [conflict] = await findConflicts(disk, [item]);
  if (conflict) throw new AppError('already_exists', { path: item.targetPath });
  return { items: [item] };
}

async function planRestore(disk: Disk, request: RestoreRequest): Promise<PlanContent> {
  const originalPaths = new Map<string, string>();
  await forEachInSlices(request.items, (item) => originalPaths.set(item.trashPath, item.originalPath));
  const [entries, missingPaths] = await readSources(disk, [...originalPaths.keys()]);
  const getOriginalPath = (entry: FileInfo): string => originalPaths.get(entry.path) as string;
  const sources = await mapInSlices(entries, (entry) => ({ ...entry, name: getBaseName(getOriginalPath(entry)) }));
  // A directory returns before the items that were trashed out of it.
  const directories = sources.filter((source) => source.isDirectory);
  directories.sort((left, right) => getOriginalPath(left).length - getOriginalPath(right).length);
  const orderedSources = directories.concat(sources.filter((source) => !source.isDirectory));
  const items = await createPlanItems(disk, orderedSources, (source) => ({ targetPath: getOriginalPath(source) }));
  return { items, missingPaths, conflicts: await findConflicts(disk, items) };
}

async function planImport(disk: Disk, { documents, destinationDirectory }: ImportRequest): Promise<PlanContent> {
  const items = documents.map((source) => {
    const targetPath = joinPath(destinationDirectory, makeNameValid(source.name));
    return { source, descendants: [], fileCount: 1, targetPath, isCopied: true };
  });
  return { items, conflicts: await findConflicts(disk, items) };
}

async function planTask(disk: Disk, task: TaskRequest): Promise<PlanContent> {
  const outputs = (task.outputs ?? []).map((output) => ({
    source: { ...output, path: '' },
    targetPath: joinPath(task.destinationDirectory ?? '', output.name),
  }));
  return { items: [], task, conflicts: await findConflicts(disk, outputs) };
}

async function planContent(disk: Disk, request: OperationRequest): Promise<PlanContent> {
  switch (request.kind) {
    case 'copy':
    case 'move':
      return planTransfer(disk, request);
    case 'trash':
    case 'delete':
      return planRemoval(disk, request);
    case 'rename':
      return planRename(disk, request);
    case 'restore':
      return planRestore(disk, request);
    case 'import':
      return planImport(disk, request);
    default:
      return planTask(disk, request);
  }
}

/** Reads the disk and returns what `request` would do. Rejects a request that cannot succeed. */
export async function planOperation(
  { services, storageMonitor }: CoreRuntime,
  request: OperationRequest,
): Promise<OperationPlan> {
  const { volumes } = await storageMonitor.refreshState();
  const { dataPath, cachePath } = await services.fileSystem.getAppDirectories();
  const kind = request.kind === 'import' ? 'copy' : request.kind;
  const destinationDirectory = 'destinationDirectory' in request ? request.destinationDirectory : null;
  const changesSources = kind !== 'copy' && !('subject' in request);
  const appDirectories = new PathSet(kind === 'trash' ? [] : [dataPath, cachePath]);
  const disk = { fileWriter: services.fileWriter, rootPaths: [] as string[] };
  const { rootPaths } = disk;
  function addVolume(path: string, isWritten: boolean): void {
    if (findRootPath(disk, path) || isDocumentUri(path) || appDirectories.coversPath(path)) return;
    rootPaths.push(requireVolume(volumes, path, isWritten).rootPath);
  }
  if (destinationDirectory) addVolume(destinationDirectory, true);
  await forEachInSlices(getSourcePaths(request), (path) => addVolume(path, changesSources));
  // A file that is written into the trash would be purged with the item around it.
  if (destinationDirectory && new PathSet(rootPaths.map(getTrashDirectory)).coversPath(destinationDirectory)) {
    throw new AppError('permission_denied', { path: destinationDirectory });
  }
  const content = await planContent(disk, request);
  if (content.items.length === 0 && !content.task) throw new AppError('nothing_selected');
  return { kind, destinationDirectory, rootPaths, conflicts: [], missingPaths: [], ...content };
}
