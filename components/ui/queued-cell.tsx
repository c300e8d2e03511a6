import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useQueuedValue } from '@/hooks/use-queued-value';

/** FlashList's `overrideProps`. It fills the first screen in synchronous layout passes, by default of two rows each. */
export const QUEUED_LIST_OVERRIDES = { initialDrawBatchSize: 10 };

interface QueuedCellProps {
  /** The whole list. Only its identity is used. */
  items: readonly unknown[];
  itemKey: string;
  placeholder: ReactElement;
  children: ReactElement;
}

function areCellsEqual(left: QueuedCellProps, right: QueuedCellProps): boolean {
  return left.itemKey === right.itemKey && shallow(left.children.props, right.children.props);
}

/** Scrolling gives a cell another item of the same list. */
function isRecycled(previous: QueuedCellProps, next: QueuedCellProps): boolean {
  return previous.items === next.items && previous.itemKey !== next.itemKey;
}

/**
 * A cell of a FlashList, which would render all rows of a new list or selection in one task. Here they follow a few at a
 * time. A row can therefore be pressed before it is updated, so its handlers must not read state from their closure.
 */
export function QueuedCell(props: QueuedCellProps): ReactElement {
  const shown = useQueuedValue(props, { areEqual: areCellsEqual, isUrgent: isRecycled });
  if (!shown) return props.placeholder;
  const hasPreviousItem = shown.itemKey !== props.itemKey;
  return (
    <View aria-hidden={hasPreviousItem} style={hasPreviousItem && styles.hidden}>
      {shown.children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
