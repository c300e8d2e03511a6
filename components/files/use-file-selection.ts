import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useBackHandler } from '@/hooks/use-back-handler';
import { useRunAction } from '@/hooks/use-run-action';
import {
  isPathSelected,
  NO_SELECTED_FILES,
  selectFiles,
  toggleSelectedFile,
  type SelectedFiles,
} from '@/lib/browse/selected-files';
import type { ListedFile } from '@/lib/files/file-info';

export interface FileSelection {
  selectedFiles: ListedFile[];
  /** True while at least one file is selected. */
  isActive: boolean;
  isSelected(file: ListedFile): boolean;
  /** Keeps its identity between renders. */
  toggleFile(file: ListedFile): void;
  /** Reading a large list takes seconds. Any other change of the selection cancels it. */
  selectAll(): void;
  isSelectingAll: boolean;
  clearSelection(): void;
}

interface SelectionOptions {
  /** For a paged list: returns every matching file, loaded or not. */
  loadAllFiles?(): Promise<readonly ListedFile[]>;
  /** Identifies what the list shows. A change clears the selection. */
  listKey?: string;
}

interface SelectionState {
  listKey: string | undefined;
  selected: SelectedFiles;
  isSelectingAll?: boolean;
}

/** Holds a selection by path, so it survives a refresh of `files`. Back clears it. */
export function useFileSelection(
  files: readonly ListedFile[],
  { loadAllFiles, listKey }: SelectionOptions = {},
): FileSelection {
  const { t } = useTranslation('fileActions');
  const runAction = useRunAction();
  const [state, setState] = useState<SelectionState>({ listKey, selected: NO_SELECTED_FILES });
  if (state.listKey !== listKey) setState({ listKey, selected: NO_SELECTED_FILES });
  const { selected, isSelectingAll = false } = state;

  const isSelected = (file: ListedFile): boolean => isPathSelected(selected, file.path);
  // In a complete list, a selected file that is no longer listed has been removed.
  const selectedFiles = loadAllFiles || selected.files.length === 0 ? selected.files : files.filter(isSelected);
  const isActive = selectedFiles.length > 0;

  const toggleFile = useLatestCallback((file: ListedFile) => {
    if (!isActive) AccessibilityInfo.announceForAccessibility(t('selectionStarted'));
    setState({ listKey, selected: toggleSelectedFile(isActive ? selected : NO_SELECTED_FILES, file) });
  });

  async function selectAllFiles(): Promise<void> {
    const allSelected = await selectFiles(loadAllFiles ? await loadAllFiles() : files);
    // The header and the toolbar each loop over the files.
    startTransition(() =>
      setState((current) =>
        current.isSelectingAll && current.listKey === listKey ? { listKey, selected: allSelected } : current,
      ),
    );
  }

  function selectAll(): void {
    setState((current) => ({ ...current, isSelectingAll: true }));
    runAction(() =>
      selectAllFiles().catch((error: unknown) => {
        setState((current) => ({ ...current, isSelectingAll: false }));
        throw error;
      }),
    );
  }

  const clearSelection = (): void => setState({ listKey, selected: NO_SELECTED_FILES });
  useBackHandler(isActive, clearSelection);

  return {
    selectedFiles,
    isActive,
    isSelected,
    toggleFile,
    selectAll,
    isSelectingAll,
    clearSelection,
  };
}
