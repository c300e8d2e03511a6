import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { AccessGate } from '@/components/access-gate';
import { SelectableTabScreen } from '@/components/files/selectable-tab-screen';
import { useFileSelection } from '@/components/files/use-file-selection';
import { RECENT_WINDOW_MS } from '@/constants/limits';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useResolvedFavourites } from '@/hooks/use-favourites';
import { useFileSearch } from '@/hooks/use-file-search';
import type { SortOrder } from '@/lib/browse/sort-files';
import { EMPTY_FILTERS, type FileFilters } from '@/lib/files/file-filters';
import type { FileType } from '@/lib/files/file-types';
import { getSearchSort } from '@/lib/requests/default-presentation';

import { FavouritesPane } from './favourites-pane';
import { RecentPane } from './recent-pane';
import { ResultsPane, type SearchRequest } from './results-pane';
import { SearchControls } from './search-controls';
import { SearchTabs, type SearchTabName } from './search-tabs';

const NEWEST_FIRST: SortOrder = { sortBy: 'date', sortDesc: true };
/** A new start is a new query, which drops the loaded pages, so a short absence keeps the old one. */
const MAX_RECENT_START_AGE_MS = 10 * 60 * 1000;

function useRecentStart(): number {
  const [readAt, setReadAt] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      if (Date.now() - readAt > MAX_RECENT_START_AGE_MS) setReadAt(Date.now());
    }, [readAt]),
  );
  return readAt - RECENT_WINDOW_MS;
}

/** Returns the last `request` whose result has arrived: a result keeps its rows while the next one loads. */
function useLoadedRequest(request: SearchRequest, isStale: boolean): SearchRequest {
  const [loadedRequest, setLoadedRequest] = useState(request);
  if (!isStale && JSON.stringify(request) !== JSON.stringify(loadedRequest)) setLoadedRequest(request);
  return loadedRequest;
}

function hasFilters({ text, types }: FileFilters): boolean {
  return text !== null || types.length > 0;
}

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [types, setTypes] = useState<FileType[]>([]);
  const [chosenOrder, setChosenOrder] = useState<SortOrder | null>(null);
  const [tabName, setTabName] = useState<SearchTabName>('Recent');
  const recentStart = useRecentStart();

  const filters = { ...EMPTY_FILTERS, types, text: text.trim() || null };
  const isSearching = hasFilters(filters);
  const defaultOrder = filters.text ? null : NEWEST_FIRST;
  const sortOrder = isSearching ? (chosenOrder ?? defaultOrder) : NEWEST_FIRST;
  const latestResult = useFileSearch(
    isSearching ? { filters } : { filters, modifiedAfter: recentStart },
    getSearchSort(sortOrder),
  );
  const loadedRequest = useLoadedRequest({ filters, sortOrder }, latestResult.isStale);
  // Recent files must not pass for matches, nor the reverse.
  const result =
    hasFilters(loadedRequest.filters) === isSearching ? latestResult : { ...latestResult, files: [], totals: null };
  const favourites = useResolvedFavourites();

  const showsFavourites = !isSearching && tabName === 'Favourites';
  const selection = useFileSelection(showsFavourites ? (favourites.data?.files ?? []) : result.files, {
    loadAllFiles: showsFavourites ? undefined : result.listAllFiles,
    listKey: isSearching ? JSON.stringify(filters) : tabName,
  });
  useBackHandler(isSearching && !selection.isActive, () => {
    setText('');
    setTypes([]);
  });

  return (
    <SelectableTabScreen selection={selection}>
      <AccessGate>
        <SearchControls text={text} types={types} onChangeText={setText} onChangeTypes={setTypes} />
        {isSearching ? (
          <ResultsPane
            request={loadedRequest}
            result={result}
            selection={selection}
            onSort={setChosenOrder}
            onClearTypes={() => setTypes([])}
          />
        ) : (
          <SearchTabs
            initialTab={tabName}
            onChange={setTabName}
            panes={{
              Recent: <RecentPane result={result} selection={selection} onFindPdfs={() => setTypes(['pdf'])} />,
              Favourites: <FavouritesPane query={favourites} selection={selection} />,
            }}
          />
        )}
      </AccessGate>
    </SelectableTabScreen>
  );
}
