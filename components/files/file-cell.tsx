import { useDeferredValue, useState, type ReactElement } from 'react';

import { DeferredMount } from '@/components/ui/deferred-mount';
import { SkeletonRow, SkeletonTile } from '@/components/ui/skeleton';
import type { ListedFile } from '@/lib/files/file-info';

import { FileRow, type FileRowProps } from './file-row';
import { FileTile } from './file-tile';

interface FileCellProps extends Omit<FileRowProps, 'isSelected' | 'isHighlighted'> {
  /** The whole list. Only its identity is used. */
  files: readonly ListedFile[];
  isGrid: boolean;
  isRevealed: boolean;
  /** Defined while a selection is active. */
  isFileSelected: ((file: ListedFile) => boolean) | undefined;
}

/** Counts the changes of `files` that gave a cell another `path`. Scrolling changes only the path. */
function useReplacementCount(files: readonly ListedFile[], path: string): number {
  const [shown, setShown] = useState({ files, path, replacementCount: 0 });
  const [hasNewFiles, hasNewPath] = [shown.files !== files, shown.path !== path];
  if (hasNewFiles || hasNewPath) {
    setShown({ files, path, replacementCount: shown.replacementCount + (hasNewFiles && hasNewPath ? 1 : 0) });
  }
  return shown.replacementCount;
}

/**
 * A row or tile of FileList. FlashList renders synchronously, so the changes that reach every cell at once are
 * deferred here: a new list, a new search text, and the start or end of a selection.
 */
export function FileCell({
  files,
  isGrid,
  isRevealed,
  isFileSelected,
  searchText: latestSearchText,
  showsDirectory,
  ...itemProps
}: FileCellProps): ReactElement {
  const replacementCount = useReplacementCount(files, itemProps.file.path);
  const searchText = useDeferredValue(latestSearchText);
  const isSelected = useDeferredValue(isFileSelected)?.(itemProps.file);
  const props = { ...itemProps, isSelected, isHighlighted: isSelected ?? isRevealed };
  return (
    <DeferredMount key={replacementCount} placeholder={isGrid ? <SkeletonTile /> : <SkeletonRow />}>
      {isGrid ? (
        <FileTile {...props} />
      ) : (
        <FileRow {...props} showsDirectory={showsDirectory} searchText={searchText} />
      )}
    </DeferredMount>
  );
}
