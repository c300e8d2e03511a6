import { sumBy } from '@/lib/collections';
import {
  bindValues,
  joinFragments,
  selectJsonRows,
  selectRows,
  sql,
  type SqlFragment,
} from '@/lib/database/sql-fragment';
import { type ListedFile } from '@/lib/files/file-info';
import { readInChunks } from '@/lib/read-in-chunks';
import { forEachInSlices, mapInSlices } from '@/lib/time-slices';

import { hasSameStat, LISTED_FILE_JSON, updateFileStat } from './file-rows';
import {
  RELEVANCE_SORT,
  type FilePage,
  type FileSearch,
  type FileTotals,
  type MonthTotals,
  type PageCursor,
  type PageOptions,
  type SearchSort,
} from './file-search';
import type { IndexContext } from './index-context';
import { readSnippets } from './recognized-content';
import { createSearchQuery, type SearchQuery } from './search-query';

const DEFAULT_PAGE_SIZE = 100;
const BULK_PAGE_SIZE = 2000;

interface IndexedFile {
  id: number;
  file: ListedFile;
}

/** Returns the sort keys, most significant first. The last is unique, so a page can start after any row. */
function getSortKeys(search: FileSearch, { terms }: SearchQuery, { field }: SearchSort): SqlFragment[] {
  const dateKeys = [sql`files.modified_at`, sql`files.id`];
  if (field === 'name') return [sql`files.sort_key`, sql`files.id`];
  if (field === 'size') return [sql`files.size_bytes`, sql`files.id`];
  if (field === 'type') return [sql`files.category`, ...dateKeys];
  if (field === 'date') return dateKeys;
  const docKindScore = sql`(2 * (files.marked_doc_kind IS NOT NULL) + (files.name_doc_kind IS files.doc_kind))`;
  return [
    ...(terms.length > 0 ? [sql`files.text_score`] : []),
    ...(search.filters.docKind ? [docKindScore] : []),
    ...dateKeys,
  ];
}

function orderByKeys(keys: readonly SqlFragment[], { field, isDescending }: SearchSort): SqlFragment {
  const direction = isDescending || field === 'relevance' ? sql`DESC` : sql`ASC`;
  return joinFragments(
    keys.map((key) => sql`${key} ${direction}`),
    ', ',
  );
}

/** Returns the sort keys of one page of matching rows, in order. The last key is the id. */
async function selectKeys(
  { database }: IndexContext,
  search: FileSearch,
  query: SearchQuery,
  { sort = RELEVANCE_SORT, cursor, limit }: PageOptions & { limit: number },
): Promise<PageCursor[]> {
  const keys = getSortKeys(search, query, sort);
  const isDescending = sort.isDescending || sort.field === 'relevance';
  const keyList = joinFragments(keys, ', ');
  const isAfterCursor = cursor
    ? sql`(${keyList}) ${isDescending ? sql`<` : sql`>`} (${bindValues(cursor)})`
    : sql`TRUE`;
  const isBestFirst = !cursor && sort.field === 'relevance';
  const clauses = (isBestFirst && query.getBestMatchClauses?.(limit)) || query.clauses;
  const columns = keys.map(({ text, parameters }, index) => ({ text: `${text} AS key${index}`, parameters }));
  const columnNames = { text: keys.map((_, index) => `key${index}`).join(', '), parameters: [] };
  return selectJsonRows(
    database,
    sql`SELECT json_array(${columnNames}) AS row FROM (SELECT ${joinFragments(columns, ', ')} ${clauses}
      AND ${isAfterCursor} ORDER BY ${orderByKeys(keys, sort)} LIMIT ${limit})`,
  );
}

/** Returns the ids of all matches, in order. */
async function selectIds(context: IndexContext, search: FileSearch, sort = RELEVANCE_SORT): Promise<number[]> {
  const query = await createSearchQuery(context, search, sort);
  const order = orderByKeys(getSortKeys(search, query, sort), sort);
  return selectJsonRows(context.database, sql`SELECT files.id AS row ${query.clauses} ORDER BY ${order}`);
}

/** Returns the files with these ids, in the same order, but not one that was trashed since its id was read. */
export function readFiles(
  { database }: Pick<IndexContext, 'database'>,
  ids: readonly number[],
): Promise<IndexedFile[]> {
  return selectJsonRows(
    database,
    sql`SELECT concat('{"id":', files.id, ',"file":', ${LISTED_FILE_JSON}, '}') AS row
      FROM json_each(${JSON.stringify(ids)}) AS ids CROSS JOIN file_entries AS files ON files.id = ids.value
      WHERE NOT is_hidden`,
  );
}

async function selectTotals({ database }: IndexContext, { clauses, totalsClauses }: SearchQuery): Promise<FileTotals> {
  const fileCount = totalsClauses ? sql`total(file_count)` : sql`count(*)`;
  const [totals] = await selectRows<FileTotals>(
    database,
    sql`SELECT ${fileCount} AS fileCount, total(size_bytes) AS totalBytes ${totalsClauses ?? clauses}`,
  );
  return totals;
}

export async function searchFiles(
  context: IndexContext,
  search: FileSearch,
  options: PageOptions = {},
): Promise<FilePage> {
  const limit = options.limit ?? DEFAULT_PAGE_SIZE;
  const query = await createSearchQuery(context, search, options.sort);
  const keyRows = await selectKeys(context, search, query, { ...options, limit: limit + 1 });
  const ids = keyRows.slice(0, limit).map((keys) => Number(keys.at(-1)));
  const rows = await readFiles(context, ids);
  const snippets = await readSnippets(context, rows, query.terms);
  const files = rows.map(({ id, file }) => ({ ...file, snippet: snippets.get(id) ?? null }));
  const nextCursor = keyRows.length > limit ? keyRows[limit - 1] : null;
  if (!options.includesTotals) return { files, nextCursor, totals: null };
  const hasAllMatches = !options.cursor && !nextCursor;
  const totals = hasAllMatches
    ? { fileCount: files.length, totalBytes: sumBy(files, (file) => file.sizeBytes) }
    : await selectTotals(context, query);
  return { files, nextCursor, totals };
}

export async function countFiles(context: IndexContext, search: FileSearch): Promise<FileTotals> {
  return selectTotals(context, await createSearchQuery(context, search));
}

export async function countFilesByMonth(context: IndexContext, search: FileSearch): Promise<MonthTotals[]> {
  const { clauses } = await createSearchQuery(context, search);
  return selectRows(
    context.database,
    sql`SELECT strftime('%Y-%m-01', modified_at / 1000, 'unixepoch', 'localtime') AS firstDay,
      count(*) AS fileCount, sum(size_bytes) AS totalBytes ${clauses} GROUP BY firstDay ORDER BY firstDay DESC`,
  );
}

export async function listMatches(context: IndexContext, search: FileSearch, sort?: SearchSort): Promise<ListedFile[]> {
  return readInChunks(await selectIds(context, search, sort), BULK_PAGE_SIZE, async (ids) =>
    (await readFiles(context, ids)).map(({ file }) => file),
  );
}

/** Stores the current stat of each file with one of these ids, and returns the files that still exist. */
async function refreshFiles(context: IndexContext, ids: readonly number[]): Promise<IndexedFile[]> {
  const files = await readFiles(context, ids);
  const stats = await context.services.directoryScanner.readStats(files.map(({ file }) => file.path));
  const existingFiles = files.filter((_, index) => stats[index]?.isDirectory === false);
  const changes = files.flatMap(({ id, file }, index) => {
    const stat = stats[index];
    return stat && !stat.isDirectory && !hasSameStat(file, stat) ? { id, stat } : [];
  });
  if (changes.length === 0) return existingFiles;
  await context.database.runTransaction(async (transaction) => {
    for (const { id, stat } of changes) await updateFileStat(transaction, id, stat);
  });
  return readFiles(
    context,
    existingFiles.map(({ id }) => id),
  );
}

/** Reads the stat of every match from storage, and returns those that still exist and still match. */
export async function listVerifiedMatches(
  context: IndexContext,
  search: FileSearch,
  sort?: SearchSort,
): Promise<ListedFile[]> {
  const rows = await readInChunks(await selectIds(context, search, sort), BULK_PAGE_SIZE, (ids) =>
    refreshFiles(context, ids),
  );
  const existingFiles = new Map<number, ListedFile>();
  await forEachInSlices(rows, ({ id, file }) => existingFiles.set(id, file));
  const files = await mapInSlices(await selectIds(context, search, sort), (id) => existingFiles.get(id));
  return files.filter((file) => file !== undefined);
}
