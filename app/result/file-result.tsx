import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccessGate } from '@/components/access-gate';
import { ContentSearchNotice } from '@/components/ai/content-search-notice';
import { ModelParsedNotice } from '@/components/ai/model-parsed-notice';
import { Composer } from '@/components/ask/composer';
import { FileList } from '@/components/files/file-list';
import { SelectionHeader } from '@/components/files/selection-header';
import { SelectionToolbar } from '@/components/files/selection-toolbar';
import { SortButton, ViewModeButton } from '@/components/files/sort-menu';
import { useFileSelection } from '@/components/files/use-file-selection';
import { useEditFilters } from '@/components/filters/filter-sheet';
import { Chip } from '@/components/ui/chip';
import { ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useFileSearch } from '@/hooks/use-file-search';
import { useFilterChips } from '@/hooks/use-filter-labels';
import { useSaveFileCount } from '@/hooks/use-history';
import { useRunAction } from '@/hooks/use-run-action';
import type { Query } from '@/lib/history/query';
import { getDefaultSortOrder, getDefaultViewMode, getSearchSort } from '@/lib/requests/default-presentation';
import { getRequestedFilters } from '@/lib/requests/file-actions';

import { ActionCard } from './action-card';
import { MatchingDirectories, useMatchingDirectories } from './matching-directories';
import { NextStep } from './next-step';
import { NoMatch } from './no-match';
import { ReportButton } from './report-button';
import { RequestBox } from './request-box';
import { ResultNotices } from './result-notices';
import { ResultTotals } from './result-totals';
import { useRequestedAction } from './use-requested-action';
import { useResultComposer } from './use-result-composer';

/** Keeps the history entry of `query` up to date with the number of files that it finds. */
function useRecordFileCount(query: Query, fileCount: number | undefined): void {
  const saveFileCount = useSaveFileCount();
  const runAction = useRunAction();
  const recordFileCount = useEffectEvent((count: number) => runAction(() => saveFileCount(query.id, count)));
  useEffect(() => {
    if (fileCount !== undefined) recordFileCount(fileCount);
  }, [fileCount]);
}

/** The files that a search finds, or that a file action would apply to. */
export function FileResult({ query }: { query: Query }): ReactElement {
  const { intent, sortOrder: initialSortOrder = getDefaultSortOrder(intent) } = query;
  const { t } = useTranslation(['result', 'filters', 'common']);
  const [requestedFilters] = useState(() => getRequestedFilters(intent));
  const [filters, setFilters] = useState(requestedFilters);
  const [sortOrder, setSortOrder] = useState(initialSortOrder);
  const [viewMode, setViewMode] = useState(getDefaultViewMode(filters));
  const sort = getSearchSort(sortOrder);
  const { files, totals, isLoading, isStale, error, retry, loadNextPage, listAllFiles } = useFileSearch(
    { filters },
    sort,
  );
  const listKey = JSON.stringify(filters);
  const selection = useFileSelection(files, { loadAllFiles: listAllFiles, listKey });
  const { composerProps, editRequest } = useResultComposer(query, { filters, sortOrder });
  const { directories, missingDirectoryName } = useMatchingDirectories(filters);
  const editFilters = useEditFilters();
  const chips = useFilterChips(filters);
  const requestedAction = useRequestedAction(query, filters, sort);
  const isAsRequested = filters === requestedFilters;
  useRecordFileCount(query, isAsRequested && intent.kind === 'search' ? totals?.fileCount : undefined);

  const showFilterSheet = (): void => void editFilters(filters).then(setFilters);
  const replyText = [...chips.map((chip) => chip.label), t('common:fileCount', { count: totals?.fileCount ?? 0 })];

  const header = (
    <Header
      title={t('title')}
      controls={
        <>
          <ReportButton query={query} replyText={replyText.join(' · ')} />
          <IconButton icon="filter-list" label={t('filters:addFilter')} onPress={showFilterSheet} />
          <ViewModeButton viewMode={viewMode} onChange={setViewMode} />
        </>
      }
    />
  );

  const listHeader = (
    <Column gap="ms" style={styles.listHeader}>
      <RequestBox text={query.text} onEdit={editRequest} />
      <ModelParsedNotice query={query} />
      {chips.length > 0 && (
        <Row gap="sm" wraps>
          {chips.map(({ label, remainingFilters }) => (
            <Chip key={label} isRemovable label={label} onPress={() => setFilters(remainingFilters)} />
          ))}
        </Row>
      )}
      {!requestedAction.isDone && (
        <NextStep intent={intent} filters={filters} hasFiles={files.length > 0} onChangeFilters={setFilters} />
      )}
      <ResultNotices filters={filters} missingDirectoryName={requestedAction.isDone ? null : missingDirectoryName} />
      <ActionCard {...requestedAction} hasFiles={files.length > 0} />
      <MatchingDirectories directories={directories} searchText={filters.directoryName ?? filters.text ?? undefined} />
      {totals?.fileCount === 0 && <ContentSearchNotice filters={filters} />}
      {totals && totals.fileCount > 0 && (
        <ResultTotals
          totals={totals}
          control={
            <SortButton
              hasLabel
              sortOrder={sortOrder}
              onChange={setSortOrder}
              onChooseRelevance={() => setSortOrder(null)}
            />
          }
        />
      )}
    </Column>
  );

  // The files come first. Without any, the header has this notice, because it may explain why.
  const listFooter = totals?.fileCount ? (
    <View style={styles.listFooter}>
      <ContentSearchNotice filters={filters} />
    </View>
  ) : undefined;

  function renderEmptyState(): ReactElement | undefined {
    if (requestedAction.isDone) return undefined;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (isLoading || isStale) return <SkeletonRows />;
    if (directories.length > 0) return undefined;
    return <NoMatch chips={chips} onChangeFilters={setFilters} onEditFilters={showFilterSheet} />;
  }

  return (
    <Screen
      header={selection.isActive ? <SelectionHeader selection={selection} /> : header}
      footer={
        selection.isActive ? (
          <SelectionToolbar selection={selection} />
        ) : (
          <Composer {...composerProps} placeholder={t('followUpPlaceholder')} />
        )
      }
    >
      <AccessGate>
        <FileList
          files={files}
          selection={selection}
          viewMode={viewMode}
          listKey={listKey}
          hasDateSections={sortOrder?.sortBy === 'date' && !isStale}
          searchText={filters.text ?? undefined}
          header={listHeader}
          empty={renderEmptyState()}
          footer={listFooter}
          onEndReached={loadNextPage}
        />
      </AccessGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  listFooter: { padding: SPACING.md },
});
