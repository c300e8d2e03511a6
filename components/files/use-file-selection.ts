import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useBackHandler } from '@/hooks/use-back-handler';
import { useRunAction } from '@/hooks/use-run-action';
import type { ListedFile } from '@/lib/files/file-info';

export interface FileSelection {
  selectedFiles: ListedFile[];
  /** True while at least one file is selected. */
  isActive: boolean;
  isSelected(file: ListedFile): boolean;
  toggleFile(file: ListedFile): void;
  selectAll(): void;
  clearSelection(): void;
}

interface SelectionOptions {
  /** For a paged list: returns every matching file, loaded or not. */
  loadAllFiles?(): Promise<readonly ListedFile[]>;
  /** Identifies what the list shows. A change clears the selection. */
  listKey?: string;
}

type FilesByPath = ReadonlyMap<string, ListedFile>;

const NO_FILES: FilesByPath = new Map();

/** Holds a selection by path, so it survives a refresh of `files`. Back clears it. */
export function useFileSelection(
  files: readonly ListedFile[],
  { loadAllFiles, listKey }: SelectionOptions = {},
): FileSelection {
  const { t } = useTranslation('fileActions');
  const runAction = useRunAction();
  const [state, setState] = useState({ listKey, filesByPath: NO_FILES });
  if (state.listKey !== listKey) setState({ listKey, filesByPath: NO_FILES });
  const { filesByPath } = state;

  // In a complete list, a selected file that is no longer listed has been removed.
  const selectedFiles =
    loadAllFiles || filesByPath.size === 0
      ? [...filesByPath.values()]
      : files.filter((file) => filesByPath.has(file.path));
  const isActive = selectedFiles.length > 0;

  function selectFiles(nextFiles: readonly ListedFile[]): void {
    setState({ listKey, filesByPath: new Map(nextFiles.map((file) => [file.path, file])) });
  }

  function toggleFile(file: ListedFile): void {
    if (!isActive) AccessibilityInfo.announceForAccessibility(t('selectionStarted'));
    const otherFiles = selectedFiles.filter(({ path }) => path !== file.path);
    selectFiles(filesByPath.has(file.path) ? otherFiles : [...otherFiles, file]);
  }

  const clearSelection = (): void => selectFiles([]);
  useBackHandler(isActive, clearSelection);

  return {
    selectedFiles,
    isActive,
    isSelected: (file) => filesByPath.has(file.path),
    toggleFile,
    selectAll: () => runAction(async () => selectFiles(loadAllFiles ? await loadAllFiles() : files)),
    clearSelection,
  };
}
