import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultTotals } from '@/app/result/result-totals';
import { SortButton, ViewModeButton } from '@/components/files/sort-menu';
import type { FileSelection } from '@/components/files/use-file-selection';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import type { FileSearchResult } from '@/hooks/use-file-search';
import { useStackNavigation } from '@/hooks/use-navigation';
import type { SortOrder } from '@/lib/browse/sort-files';
import type { FileFilters } from '@/lib/files/file-filters';
import type { Settings } from '@/lib/settings/settings';

import { MatchList } from './match-list';

export interface SearchRequest {
  filters: FileFilters;
  /** `null` is the order of relevance. */
  sortOrder: SortOrder | null;
}

interface ResultsPaneProps {
  /** What `result` holds the files of. */
  request: SearchRequest;
  result: FileSearchResult;
  selection: FileSelection;
  onSort(sortOrder: SortOrder | null): void;
  onClearTypes(): void;
}

function NoMatch({ filters, onClearTypes }: { filters: FileFilters; onClearTypes(): void }): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useStackNavigation();
  const hasTypes = filters.types.length > 0;
  const openAsk = (): void => navigation.popTo('Tabs', { screen: 'Ask', params: { text: filters.text ?? '' } });
  return (
    <EmptyState
      icon="search-off"
      accent="cyan"
      title={t('noMatchTitle')}
      message={t(hasTypes ? 'noMatchOfTypeMessage' : 'noMatchMessage')}
      action={
        hasTypes ? { label: t('searchAllTypes'), onPress: onClearTypes } : { label: t('askInstead'), onPress: openAsk }
      }
    />
  );
}

export function ResultsPane({
  request: { filters, sortOrder },
  result,
  selection,
  onSort,
  onClearTypes,
}: ResultsPaneProps): ReactElement {
  const [viewMode, setViewMode] = useState<Settings['viewMode']>('list');
  const { totals } = result;
  const controls = (
    <Row>
      <SortButton
        sortOrder={sortOrder}
        onChange={onSort}
        onChooseRelevance={filters.text ? () => onSort(null) : undefined}
      />
      <ViewModeButton viewMode={viewMode} onChange={setViewMode} />
    </Row>
  );
  const summary = totals?.fileCount ? (
    <View style={styles.summary}>
      <ResultTotals totals={totals} control={controls} />
    </View>
  ) : undefined;
  return (
    <MatchList
      result={result}
      selection={selection}
      viewMode={viewMode}
      listKey={JSON.stringify([filters, sortOrder])}
      hasDateSections={sortOrder?.sortBy === 'date'}
      searchText={filters.text ?? undefined}
      header={summary}
      empty={<NoMatch filters={filters} onClearTypes={onClearTypes} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
});
