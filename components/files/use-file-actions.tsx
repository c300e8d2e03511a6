import { useOpenSheet } from '@/contexts/sheets';
import { useFavourites } from '@/hooks/use-favourites';
import { useOpenFile } from '@/hooks/use-open-file';
import { useRunAction } from '@/hooks/use-run-action';
import { useGetVolumes } from '@/hooks/use-storage';
import { listFileCommands, type CommandOption, type FileCommand } from '@/lib/browse/file-commands';
import type { ListedFile } from '@/lib/files/file-info';
import { getEntryCategory, type EntryCategory } from '@/lib/files/file-types';
import { getPathKey } from '@/lib/files/paths';
import { collectInSlices } from '@/lib/time-slices';

import { CommandMenu } from './command-menu';
import { useCommandHandlers } from './use-command-handlers';

export interface FileActions {
  /** Opens Browse, Archive or Preview. Preview can swipe to the `siblings` of the same kind. */
  openFile(file: ListedFile, siblings?: readonly ListedFile[]): void;
  showFileMenu(file: ListedFile): void;
  /** Shows the commands that do not fit in the selection toolbar. */
  showSelectionMenu(files: readonly ListedFile[], onAccepted: () => void): void;
  /** Leaves out the commands that depend on the files' categories, which only the menus offer. */
  listCommands(files: readonly ListedFile[]): CommandOption[];
  /** `onAccepted` is called unless the user backs out or the command fails. A failure appears in the snackbar. */
  runCommand(command: FileCommand, files: readonly ListedFile[], onAccepted?: () => void): void;
}

export interface FileActionOptions {
  /** False where the files' directory is already on screen. */
  canShowInDirectory?: boolean;
  /** Replaces the default Trash command. */
  onTrash?(files: readonly ListedFile[]): void;
}

export function useFileActions({ canShowInDirectory = true, onTrash }: FileActionOptions = {}): FileActions {
  const openFile = useOpenFile();
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const getVolumes = useGetVolumes();
  const favourites = useFavourites();
  const handlers = useCommandHandlers();

  function listCommands(files: readonly ListedFile[], categories?: ReadonlySet<EntryCategory>): CommandOption[] {
    const favouriteKeys = new Set(favourites.map(({ path }) => getPathKey(path)));
    const areAllFavourites = files.every(({ path }) => favouriteKeys.has(getPathKey(path)));
    return listFileCommands(files, { volumes: getVolumes(), canShowInDirectory, areAllFavourites, categories });
  }

  function runCommand(command: FileCommand, files: readonly ListedFile[], onAccepted?: () => void): void {
    if (command === 'trash' && onTrash) onTrash(files);
    else runAction(() => handlers[command](files, () => onAccepted?.()));
  }

  async function showMenu(files: readonly ListedFile[], hasCommandBar: boolean, onAccepted?: () => void) {
    const options = listCommands(files, await collectInSlices(files, getEntryCategory));
    const command = await openSheet<FileCommand>((closeSheet) => (
      <CommandMenu files={files} options={options} hasCommandBar={hasCommandBar} closeSheet={closeSheet} />
    ));
    if (command) runCommand(command, files, onAccepted);
  }

  return {
    openFile,
    showFileMenu: (file) => void showMenu([file], true),
    showSelectionMenu: (files, onAccepted) => void showMenu(files, false, onAccepted),
    listCommands,
    runCommand,
  };
}
