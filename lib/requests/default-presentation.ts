import type { SortOrder } from '@/lib/browse/sort-files';
import { RELEVANCE_SORT, type SearchSort } from '@/lib/file-index/file-search';
import type { FileFilters } from '@/lib/files/file-filters';
import type { Intent, ResultOrder } from '@/lib/intent/intent';
import type { Settings } from '@/lib/settings/settings';

const SORT_ORDERS: Record<ResultOrder, SortOrder> = {
  largest: { sortBy: 'size', sortDesc: true },
  smallest: { sortBy: 'size', sortDesc: false },
  newest: { sortBy: 'date', sortDesc: true },
  oldest: { sortBy: 'date', sortDesc: false },
  name: { sortBy: 'name', sortDesc: false },
  type: { sortBy: 'type', sortDesc: false },
};

/** Returns the order that suits a request. `null` is best match first. */
export function getDefaultSortOrder({ filters, order, action }: Intent): SortOrder | null {
  if (order) return SORT_ORDERS[order];
  if (action === 'free_space') return SORT_ORDERS.largest;
  if (filters.text !== null || filters.docKind !== null) return null;
  return filters.minBytes === null ? SORT_ORDERS.newest : SORT_ORDERS.largest;
}

export function getSearchSort(sortOrder: SortOrder | null): SearchSort {
  return sortOrder ? { field: sortOrder.sortBy, isDescending: sortOrder.sortDesc } : RELEVANCE_SORT;
}

/** Photos and videos are recognised by their thumbnails; other files, and matches of words, by their names. */
export function getDefaultViewMode({ types, text }: FileFilters): Settings['viewMode'] {
  const isOnlyMedia = types.length > 0 && types.every((type) => type === 'image' || type === 'video');
  return isOnlyMedia && text === null ? 'grid' : 'list';
}
