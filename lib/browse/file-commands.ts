import { getContentFormat } from '@/lib/ai/recognition/content-format';
import type { FileInfo } from '@/lib/files/file-info';
import type { EntryCategory } from '@/lib/files/file-types';
import { isSameOrDescendant } from '@/lib/files/paths';
import type { Volume } from '@/lib/volumes/volume';

export interface CommandContext {
  volumes: readonly Volume[];
  areAllFavourites: boolean;
  /** False where the files' directory is already on screen. */
  canShowInDirectory: boolean;
  /** The categories of the files. Without them, the commands for certain categories only are left out. */
  categories?: ReadonlySet<EntryCategory>;
}

interface CommandRule {
  appliesTo(files: readonly FileInfo[], context: CommandContext): boolean;
  /** The command changes the files or their directory, so a read-only volume blocks it. */
  needsWriteAccess?: boolean;
}

const isAnySelection = (): boolean => true;
const isSingleEntry = (files: readonly FileInfo[]): boolean => files.length === 1;
const hasNoDirectory = (files: readonly FileInfo[]): boolean => files.every((file) => !file.isDirectory);
const isSingleFile = (files: readonly FileInfo[]): boolean => isSingleEntry(files) && hasNoDirectory(files);

function createCategoryTest(...allowedCategories: EntryCategory[]): CommandRule['appliesTo'] {
  return (_files, { categories }) =>
    categories !== undefined && [...categories].every((category) => allowedCategories.includes(category));
}

/** In menu order. */
const COMMAND_RULES = {
  share: { appliesTo: hasNoDirectory },
  copy: { appliesTo: isAnySelection },
  move: { appliesTo: isAnySelection, needsWriteAccess: true },
  trash: { appliesTo: isAnySelection, needsWriteAccess: true },
  rename: { appliesTo: isSingleEntry, needsWriteAccess: true },
  openWith: { appliesTo: isSingleFile },
  extract: { appliesTo: createCategoryTest('archive') },
  addFavourite: { appliesTo: (_files, context) => !context.areAllFavourites },
  removeFavourite: { appliesTo: (_files, context) => context.areAllFavourites },
  showInDirectory: { appliesTo: (files, context) => isSingleEntry(files) && context.canShowInDirectory },
  sendNearby: { appliesTo: isAnySelection },
  zip: { appliesTo: isAnySelection },
  summarise: { appliesTo: (files) => isSingleFile(files) && getContentFormat(files[0].name) !== undefined },
  markAs: { appliesTo: createCategoryTest('image', 'pdf', 'document') },
  play: { appliesTo: createCategoryTest('video', 'audio') },
  convert: { appliesTo: createCategoryTest('image', 'video', 'audio', 'pdf', 'document') },
  compress: { appliesTo: createCategoryTest('image', 'video', 'audio', 'pdf') },
  copyPath: { appliesTo: isAnySelection },
  properties: { appliesTo: isAnySelection },
} satisfies Record<string, CommandRule>;

export type FileCommand = keyof typeof COMMAND_RULES;

export interface CommandOption {
  command: FileCommand;
  isBlockedByReadOnly: boolean;
}

/** Returns the commands that apply to every one of `files`. */
export function listFileCommands(files: readonly FileInfo[], context: CommandContext): CommandOption[] {
  if (files.length === 0) return [];
  const isOnReadOnlyVolume = context.volumes.some(
    (volume) => volume.readOnly && files.some((file) => isSameOrDescendant(file.path, volume.rootPath)),
  );
  return (Object.entries(COMMAND_RULES) as [FileCommand, CommandRule][])
    .filter(([, rule]) => rule.appliesTo(files, context))
    .map(([command, rule]) => ({ command, isBlockedByReadOnly: isOnReadOnlyVolume && rule.needsWriteAccess === true }));
}
