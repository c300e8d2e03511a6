import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonRow, SkeletonTile } from '@/components/ui/skeleton';
import { useQueuedValue } from '@/hooks/use-queued-value';
import type { ListedFile } from '@/lib/files/file-info';

import { FileRow, type FileRowProps } from './file-row';
import { FileTile } from './file-tile';
import { areItemPropsEqual } from './file-touchable';

interface FileCellProps {
  /** The whole list. Only its identity is used. */
  files: readonly ListedFile[];
  isGrid: boolean;
  itemProps: FileRowProps;
}

function areCellsEqual(left: FileCellProps, right: FileCellProps): boolean {
  return areItemPropsEqual(left.itemProps, right.itemProps);
}

/** Scrolling gives a cell another file of the same list. */
function isRecycled(previous: FileCellProps, next: FileCellProps): boolean {
  return previous.files === next.files && previous.itemProps.file !== next.itemProps.file;
}

/**
 * A row or tile of FileList. FlashList renders synchronously, and a new list, a new search text or a selection changes
 * every cell, so the cells follow a few at a time.
 */
export function FileCell(props: FileCellProps): ReactElement {
  const itemProps = useQueuedValue(props, { areEqual: areCellsEqual, isUrgent: isRecycled })?.itemProps;
  if (!itemProps) return props.isGrid ? <SkeletonTile /> : <SkeletonRow />;
  const hasPreviousFile = itemProps.file.path !== props.itemProps.file.path;
  return (
    <View aria-hidden={hasPreviousFile} style={hasPreviousFile && styles.hidden}>
      {props.isGrid ? <FileTile {...itemProps} /> : <FileRow {...itemProps} />}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
