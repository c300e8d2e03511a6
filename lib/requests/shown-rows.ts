import type { SortOrder } from '@/lib/browse/sort-files';
import { AppError } from '@/lib/errors';
import type { FileIndex } from '@/lib/file-index/file-index';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import type { ListedFile } from '@/lib/files/file-info';
import type { Intent } from '@/lib/intent/intent';
import { parseFollowUp } from '@/lib/intent/parse-follow-up';
import type { ParseOptions } from '@/lib/intent/parse-request';

import { getSearchSort } from './default-presentation';
import { getRequestedFilters, matchesEveryFile } from './file-actions';

/** Whether `text` means nothing without a result on screen: "open the last one", "send the second photo". */
export function requiresShownResult(text: string, options: ParseOptions): boolean {
  const followUp = parseFollowUp(text, EMPTY_FILTERS, options);
  if (!followUp || followUp.rowIndex === null) return false;
  return matchesEveryFile(followUp.filters) || (followUp.kind === 'file_action' && followUp.rowIndex !== 0);
}

/** Returns the rows that `intent` names in a result sorted by `sortOrder`, or `undefined` when it names none. */
export async function findShownRows(
  fileIndex: FileIndex,
  intent: Intent,
  sortOrder: SortOrder | null,
): Promise<ListedFile[] | undefined> {
  const { rowIndex, fileLimit } = intent;
  if (rowIndex === null || fileLimit === null) return undefined;
  // The types that an action implies would change the numbering.
  const filters = getRequestedFilters({ ...intent, action: null });
  const sort = getSearchSort(sortOrder);
  const files =
    rowIndex < 0
      ? await fileIndex.listMatches({ filters }, sort)
      : (await fileIndex.searchFiles({ filters }, { sort, limit: rowIndex + fileLimit })).files;
  if (files.length === 0) throw new AppError('no_matching_files');
  const start = rowIndex < 0 ? files.length + rowIndex : rowIndex;
  if (start < 0 || start + fileLimit > files.length) throw new AppError('row_out_of_range', { rowCount: files.length });
  return files.slice(start, start + fileLimit);
}
