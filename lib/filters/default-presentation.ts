import type { SortOrder } from '@/lib/browse/sort-files';
import type { FileFilters } from '@/lib/files/file-filters';
import type { Settings } from '@/lib/settings/settings';

/** Returns the order that suits a request. `null` is best match first. */
export function getDefaultSortOrder({ text, docKind, minBytes }: FileFilters): SortOrder | null {
  if (text !== null || docKind !== null) return null;
  return { sortBy: minBytes === null ? 'date' : 'size', sortDesc: true };
}

/** Photos and videos are recognised by their thumbnails; other files, and matches of words, by their names. */
export function getDefaultViewMode({ types, text }: FileFilters): Settings['viewMode'] {
  const isOnlyMedia = types.length > 0 && types.every((type) => type === 'image' || type === 'video');
  return isOnlyMedia && text === null ? 'grid' : 'list';
}
