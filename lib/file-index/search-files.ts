import { hasSameStat, updateFileStat } from './file-rows';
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

import { splitIntoChunks } from '@/lib/collections';
import { bindValues, joinFragments, selectRows, sql, type SqlFragment } from '@/lib/database/sql-fragment';
import type { ListedFile } from '@/lib/files/file-info';

const DEFAULT_PAGE_SIZE = 100;
const BULK_PAGE_SIZE = 2000;

type IndexedFile = ListedFile & { id: number };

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

/** Returns the sort keys of the matching rows, in order. The last key is the id. */
async function selectKeys(
  { database }: IndexContext,
  search: FileSearch,
  query: SearchQuery,
  { sort = RELEVANCE_SORT, cursor, limit }: PageOptions,
): Promise<PageCursor[]> {
  const keys = getSortKeys(search, query, sort);
  const isDescending = sort.isDescending || sort.field === 'relevance';
  const columns = keys.map(({ text, parameters }, index) => ({ text: `${text} AS key${index}`, parameters }));
  const order = keys.map((_, index) => `key${index} ${isDescending ? 'DESC' : 'ASC'}`).join(', ');
  const isAfterCursor = cursor
    ? sql`(${joinFragments(keys, ', ')}) ${isDescending ? sql`<` : sql`>`} (${bindValues(cursor)})`
    : sql`TRUE`;
  const rows = await selectRows<Record<string, string | number>>(
    database,
    sql`SELECT ${joinFragments(columns, ', ')} ${query.clauses} AND ${isAfterCursor}
      ORDER BY ${{ text: order, parameters: [] }} LIMIT ${limit ?? -1}`,
  );
  return rows.map((row) => keys.map((_, index) => row[`key${index}`]));
}

function getIds(keyRows: readonly PageCursor[]): number[] {
  return keyRows.map((keys) => Number(keys.at(-1)));
}

/** Returns the files with these ids, in the same order. */
export async function readFiles(
  { database }: Pick<IndexContext, 'database'>,
  ids: readonly number[],
): Promise<IndexedFile[]> {
  const rows = await selectRows<Omit<IndexedFile, 'isDirectory'>>(
    database,
    sql`SELECT file_entries.id, file_entries.path, name, size_bytes AS sizeBytes, modified_at AS modifiedAt, doc_kind AS docKind
      FROM json_each(${JSON.stringify(ids)}) AS ids JOIN file_entries ON file_entries.id = ids.value ORDER BY ids.key`,
  );
  return rows.map((row) => ({ ...row, isDirectory: false }));
}

function omitId({ id: _id, ...file }: IndexedFile): ListedFile {
  return file;
}

export async function searchFiles(
  context: IndexContext,
  search: FileSearch,
  options: PageOptions = {},
): Promise<FilePage> {
  const limit = options.limit ?? DEFAULT_PAGE_SIZE;
  const query = await createSearchQuery(context, search, options.sort);
  const keyRows = await selectKeys(context, search, query, { ...options, limit: limit + 1 });
  const ids = getIds(keyRows.slice(0, limit));
  const files = await readFiles(context, ids);
  const snippets = await readSnippets(context, files, query.terms);
  return {
    files: files.map((file) => ({ ...omitId(file), snippet: snippets.get(file.id) ?? null })),
    nextCursor: keyRows.length > limit ? keyRows[limit - 1] : null,
  };
}

export async function countFiles(context: IndexContext, search: FileSearch): Promise<FileTotals> {
  const { clauses } = await createSearchQuery(context, search);
  const [totals] = await selectRows<FileTotals>(
    context.database,
    sql`SELECT count(*) AS fileCount, coalesce(sum(size_bytes), 0) AS totalBytes ${clauses}`,
  );
  return totals;
}

export async function countFilesByMonth(context: IndexContext, search: FileSearch): Promise<MonthTotals[]> {
  const { clauses } = await createSearchQuery(context, search);
  return selectRows(
    context.database,
    sql`SELECT strftime('%Y-%m-01', modified_at / 1000, 'unixepoch', 'localtime') AS firstDay,
      count(*) AS fileCount, sum(size_bytes) AS totalBytes ${clauses} GROUP BY firstDay ORDER BY firstDay DESC`,
  );
}

async function listIndexedMatches(
  context: IndexContext,
  search: FileSearch,
  sort?: SearchSort,
): Promise<IndexedFile[]> {
  const keyRows = await selectKeys(context, search, await createSearchQuery(context, search, sort), { sort });
  const files: IndexedFile[] = [];
  for (const ids of splitIntoChunks(getIds(keyRows), BULK_PAGE_SIZE)) files.push(...(await readFiles(context, ids)));
  return files;
}

export async function listMatches(context: IndexContext, search: FileSearch, sort?: SearchSort): Promise<ListedFile[]> {
  return (await listIndexedMatches(context, search, sort)).map(omitId);
}

/** Reads the stat of every match from storage, and returns those that still exist and still match. */
export async function listVerifiedMatches(
  context: IndexContext,
  search: FileSearch,
  sort?: SearchSort,
): Promise<ListedFile[]> {
  const existingIds = new Set<number>();
  for (const files of splitIntoChunks(await listIndexedMatches(context, search, sort), BULK_PAGE_SIZE)) {
    const stats = await context.services.directoryScanner.readStats(files.map((file) => file.path));
    await context.database.runTransaction(async (transaction) => {
      for (const [index, file] of files.entries()) {
        const stat = stats[index];
        if (!stat || stat.isDirectory) continue;
        existingIds.add(file.id);
        if (!hasSameStat(file, stat)) await updateFileStat(transaction, file.id, stat);
      }
    });
  }
  return (await listIndexedMatches(context, search, sort)).filter((file) => existingIds.has(file.id)).map(omitId);
}
