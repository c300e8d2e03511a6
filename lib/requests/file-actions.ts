import { memoizeFunction } from '@/lib/collections';
import type { FileFilters } from '@/lib/files/file-filters';
import { getPaths, type FileInfo } from '@/lib/files/file-info';
import type { FileType } from '@/lib/files/file-types';
import { getBaseName, getParentPath, getPathKey, isSameOrDescendant } from '@/lib/files/paths';
import { isInLocation } from '@/lib/files/storage-locations';
import { FILE_ACTIONS, type FileAction, type Intent } from '@/lib/intent/intent';
import { VOLUME_LOCATIONS } from '@/lib/intent/slots/destinations';
import { countConditions } from '@/lib/intent/slots/file-description';
import type { TransferRequest } from '@/lib/operations/operation-request';
import { filterInSlices } from '@/lib/time-slices';
import type { Volume } from '@/lib/volumes/volume';

/** The file actions that apply to the files that a request's filters match. */
export type ListAction = Exclude<FileAction, 'free_space'>;

const CHAT_LOCATIONS = ['whatsapp', 'telegram'] as const;
export type ChatLocation = (typeof CHAT_LOCATIONS)[number];

/** The types that an action implies when the request names none. */
const IMPLIED_TYPES: Partial<Record<ListAction, FileType[]>> = { extract: ['archive'], play: ['video', 'audio'] };

export function getListAction({ kind, action }: Intent): ListAction | null {
  const fileAction = FILE_ACTIONS.find((other) => other === action);
  return kind === 'file_action' && fileAction && fileAction !== 'free_space' ? fileAction : null;
}

/** Adds what the request implies to the filters that it states. An extension is matched as a word of the name. */
export function getRequestedFilters(intent: Intent): FileFilters {
  const { filters, extension } = intent;
  const action = getListAction(intent);
  const impliedTypes = (action && IMPLIED_TYPES[action]) ?? [];
  return {
    ...filters,
    types: filters.types.length > 0 ? filters.types : impliedTypes,
    text: [filters.text, extension].filter(Boolean).join(' ') || null,
  };
}

export function matchesEveryFile(filters: FileFilters): boolean {
  return filters.text === null && countConditions(filters) === 0;
}

/** Whether the action takes the named directory as one item, as it does in Browse, rather than the files in it. */
export function actsOnDirectory({ action, filters, isWholeDirectory }: Intent): boolean {
  const takesDirectory = action === 'move' || action === 'copy' || action === 'trash';
  // A volume holds all of a directory or none of it.
  const storageLocation = VOLUME_LOCATIONS.some((other) => other === filters.storageLocation)
    ? null
    : filters.storageLocation;
  return isWholeDirectory && takesDirectory && matchesEveryFile({ ...filters, storageLocation, directoryName: null });
}

/** A `free_space` request that names files lists them, because the plan for internal storage would ignore its filters. */
export function isFilteredCleanUp({ action, filters }: Intent): boolean {
  const storageLocation = filters.storageLocation === 'internal' ? null : filters.storageLocation;
  return action === 'free_space' && !matchesEveryFile({ ...filters, storageLocation });
}

/** Returns the action that a result offers with a button, where the request is too unclear to open its Confirm sheet. */
export function getOfferedAction(intent: Intent): ListAction | null {
  // "Clean up the SD card" and "free 2 GB of videos" mean only some of the files that match.
  const namesFiles =
    intent.targetBytes === null && !matchesEveryFile({ ...intent.filters, storageLocation: null, directoryName: null });
  return isFilteredCleanUp(intent) && namesFiles ? 'trash' : intent.unconfirmedAction;
}

export interface SourceGroup {
  /** The chat app that holds the file, or `null`. */
  chatLocation: ChatLocation | null;
  directoryName: string;
  isSelected: boolean;
}

/** Moving a chat app's file breaks it in the chat, so it starts deselected unless the request names that app. */
export function createSourceGrouper(action: ListAction, filters: FileFilters): (file: FileInfo) => SourceGroup {
  const getDirectoryGroup = memoizeFunction((directoryPath: string) => {
    const chatLocation = CHAT_LOCATIONS.find((location) => isInLocation(directoryPath, location)) ?? null;
    return {
      chatLocation,
      directoryName: getBaseName(directoryPath),
      isSelected: action !== 'move' || chatLocation === null || chatLocation === filters.storageLocation,
    };
  });
  return (file) => getDirectoryGroup(getParentPath(file.path));
}

/** Leaves out the files that are already there. To a volume's root, files keep their directories, like DCIM/Camera. */
export async function createTransferRequest(
  kind: TransferRequest['kind'],
  files: readonly FileInfo[],
  destinationDirectory: string,
  volumes: readonly Volume[],
): Promise<TransferRequest> {
  const isVolumeRoot = volumes.some((volume) => volume.rootPath === destinationDirectory);
  const isAtDestination = (path: string): boolean =>
    isVolumeRoot
      ? isSameOrDescendant(path, destinationDirectory)
      : getPathKey(getParentPath(path)) === getPathKey(destinationDirectory);
  const sourcePaths = await filterInSlices(getPaths(files), (path) => !isAtDestination(path));
  return { kind, sourcePaths, destinationDirectory, keepsRelativePaths: isVolumeRoot };
}
