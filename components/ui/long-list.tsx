import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';

import { QUEUED_LIST_OVERRIDES, QueuedCell } from './queued-cell';
import { SkeletonRow } from './skeleton';

/** FlashList computes a layout for each new item, on screen or not. */
export const PAGE_LENGTH = 500;

interface LongListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
}

/** A list of rows that takes `items` a page at a time and renders them through QueuedCell. */
export function LongList<Item>({
  items,
  getKey,
  renderItem,
  onEndReached,
  ...listProps
}: LongListProps<Item>): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_LENGTH);
  const shownItems = useMemo(() => items.slice(0, shownCount), [items, shownCount]);
  return (
    <FlashList
      {...listProps}
      data={shownItems}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <QueuedCell items={items} itemKey={getKey(item)} placeholder={<SkeletonRow />}>
          {renderItem(item)}
        </QueuedCell>
      )}
      overrideProps={QUEUED_LIST_OVERRIDES}
      onEndReached={() => (shownCount < items.length ? setShownCount(shownCount + PAGE_LENGTH) : onEndReached?.())}
      onEndReachedThreshold={2}
    />
  );
}
