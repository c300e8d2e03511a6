import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { QUEUED_LIST_OVERRIDES, QueuedCell } from '@/components/ui/queued-cell';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRow, SkeletonTile } from '@/components/ui/skeleton';
import { BORDER_WIDTH, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useRunAction } from '@/hooks/use-run-action';
import { insertDateSections, type DateSection } from '@/lib/browse/date-sections';
import type { ListedFile } from '@/lib/files/file-info';
import type { Settings } from '@/lib/settings/settings';

import { FileRow } from './file-row';
import { FileTile, TILE_PADDING } from './file-tile';
import { useFileActions } from './use-file-actions';
import type { FileSelection } from './use-file-selection';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_WIDTH = 160;
const GRID_INSET = SPACING.md - TILE_PADDING;

const STICKY_ITEM = 'stickyHeader';
const STICKY_INDEXES = [0];

type ListItem = ListedFile | DateSection | typeof STICKY_ITEM;

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : item.path;
}

interface FileListProps {
  files: readonly ListedFile[];
  selection: FileSelection;
  viewMode?: Settings['viewMode'];
  /** Identifies what the list shows. Each key has its own scroll offset. */
  listKey?: string;
  /** Adds "Today", "Earlier this week" and so on. `files` must be sorted by date. */
  hasDateSections?: boolean;
  /** False where every file is in the directory on screen. */
  showsDirectory?: boolean;
  /** Its words are highlighted. */
  searchText?: string;
  /** The list marks this file, and scrolls to it once for each new object. */
  revealedFile?: { path: string };
  /** Scrolls with the list, at full width. */
  header?: ReactElement;
  /** Follows `header`, and stays at the top edge once it gets there. */
  stickyHeader?: ReactElement;
  footer?: ReactElement;
  /** Replaces `footer` while `files` is empty. */
  empty?: ReactElement;
  /** Its label replaces the document kind. */
  getBadgeLabel?(file: ListedFile): string | undefined;
  /** Replaces the Trash command in the menu of a file. */
  onTrashFile?(file: ListedFile): void;
  onEndReached?(): void;
  /** Enables pull-to-refresh. The spinner stays until the promise settles. */
  onRefresh?(): Promise<unknown>;
}

/** A list or grid whose files open, select and show their menu. */
export function FileList({
  files,
  selection,
  viewMode = 'list',
  listKey = '',
  hasDateSections,
  showsDirectory = true,
  searchText,
  revealedFile,
  header,
  stickyHeader,
  footer,
  empty,
  getBadgeLabel,
  onTrashFile,
  onEndReached,
  onRefresh,
}: FileListProps): ReactElement {
  const { t } = useTranslation('fileActions');
  const styles = useStyles();
  const isFileSelected = selection.isActive ? selection.isSelected : undefined;
  const { toggleFile } = selection;
  const runAction = useRunAction();
  const { openFile, showFileMenu } = useFileActions({
    canShowInDirectory: showsDirectory,
    onTrash: onTrashFile && (([file]) => onTrashFile(file)),
  });
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const scrollOffsets = useRef(new Map<string, number>());
  const scrolledToFile = useRef<FileListProps['revealedFile']>(undefined);
  const hasStickyHeader = stickyHeader !== undefined;
  const items = useMemo((): readonly ListItem[] => {
    const fileItems = hasDateSections ? insertDateSections(files) : files;
    return hasStickyHeader ? [STICKY_ITEM, ...fileItems] : fileItems;
  }, [files, hasDateSections, hasStickyHeader]);
  const isGrid = viewMode === 'grid';
  const gridColumnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(useWindowDimensions().width / MAX_TILE_WIDTH));
  const columnCount = isGrid ? gridColumnCount : 1;
  const fullWidthStyle = isGrid ? styles.outsideGridInset : undefined;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: scrollOffsets.current.get(listKey) ?? 0, animated: false });
  }, [listKey]);

  useEffect(() => {
    if (!revealedFile || revealedFile === scrolledToFile.current) return;
    const index = items.findIndex((item) => getItemKey(item) === revealedFile.path);
    if (index < 0) return;
    scrolledToFile.current = revealedFile;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [revealedFile, items]);

  function refreshFiles(): void {
    setIsRefreshing(true);
    runAction(async () => onRefresh?.().finally(() => setIsRefreshing(false)));
  }

  const onOpen = useLatestCallback((file: ListedFile) => openFile(file, files));
  const onShowMenu = useLatestCallback(showFileMenu);

  function renderItem({ item, target }: ListRenderItemInfo<ListItem>): ReactElement {
    if (item === STICKY_ITEM) {
      return <View style={target === 'StickyHeader' ? styles.stuckHeader : fullWidthStyle}>{stickyHeader}</View>;
    }
    if (typeof item === 'string') {
      return (
        <View style={fullWidthStyle}>
          <SectionHeader isInList title={t(`section_${item}`)} />
        </View>
      );
    }
    const isSelected = isFileSelected?.(item);
    const itemProps = {
      file: item,
      isSelected,
      isHighlighted: isSelected ?? item.path === revealedFile?.path,
      badgeLabel: getBadgeLabel?.(item),
      onOpen,
      onShowMenu,
      onToggle: toggleFile,
    };
    return (
      <QueuedCell items={files} itemKey={item.path} placeholder={isGrid ? <SkeletonTile /> : <SkeletonRow />}>
        {isGrid ? (
          <FileTile {...itemProps} />
        ) : (
          <FileRow {...itemProps} showsDirectory={showsDirectory} searchText={searchText} />
        )}
      </QueuedCell>
    );
  }

  return (
    <FlashList<ListItem>
      key={columnCount}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={(item) => (item === STICKY_ITEM ? item : typeof item)}
      stickyHeaderIndices={stickyHeader && STICKY_INDEXES}
      numColumns={columnCount}
      overrideProps={QUEUED_LIST_OVERRIDES}
      overrideItemLayout={(layout, item) => {
        layout.span = typeof item === 'string' ? columnCount : 1;
      }}
      // The default follows the first visible file to its new index when the sort order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={isGrid ? styles.gridContent : styles.listContent}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={fullWidthStyle}
      ListFooterComponent={files.length === 0 && empty ? empty : footer}
      ListFooterComponentStyle={fullWidthStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={isRefreshing}
      onRefresh={onRefresh && refreshFiles}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      onScroll={({ nativeEvent }) => void scrollOffsets.current.set(listKey, nativeEvent.contentOffset.y)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stuckHeader: {
    borderBottomWidth: BORDER_WIDTH.control,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  listContent: { paddingBottom: SPACING.md },
  gridContent: { paddingBottom: SPACING.md, paddingHorizontal: GRID_INSET },
  outsideGridInset: { marginHorizontal: -GRID_INSET },
}));
