import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';

import { bindValues, matchAll, matchAny, selectRow, sql, type SqlFragment } from '@/lib/database/sql-fragment';
import type { FileFilters } from '@/lib/files/file-filters';
import { getLocationDirectories } from '@/lib/files/storage-locations';

import { matchSubtrees, matchVisibleDirectories } from './directory-rows';
import type { FileSearch, SearchSort } from './file-search';
import type { IndexContext } from './index-context';
import { matchAudioKinds, matchNamedSubtrees, matchScreenRecordings } from './scope-conditions';
import { parseSearchTerms } from './search-terms';
import {
  createSearchTerms,
  isDecidedByPattern,
  selectAllTermMatches,
  selectAnyTermMatches,
  selectIdCardMatches,
  selectMatchingTotals,
  type SearchTerm,
} from './text-conditions';

export interface SearchQuery {
  /** The FROM and WHERE clauses. The table is named `files`, and has a `text_score` column when there are terms. */
  clauses: SqlFragment;
  terms: SearchTerm[];
  /** Like `clauses`, on `file_totals`. Absent where that table cannot answer the search. */
  totalsClauses?: SqlFragment;
  /** Like `clauses`, for a subset that holds the `rowCount` best matches. Absent where it would be no quicker. */
  getBestMatchClauses?(rowCount: number): SqlFragment;
}

/** Returns the condition on `files` that holds where `search` looks. */
async function matchSearchedDirectories(
  { database, getVolumes }: IndexContext,
  search: FileSearch,
): Promise<SqlFragment> {
  const { storageLocation, directoryName } = search.filters;
  const conditions = [matchVisibleDirectories(getVolumes())];
  if (storageLocation) conditions.push(matchSubtrees(getLocationDirectories(storageLocation, getVolumes())));
  if (directoryName) conditions.push(matchNamedSubtrees(directoryName));
  if (search.directoryPaths) conditions.push(matchSubtrees(search.directoryPaths));
  if (search.excludedDirectoryPaths) conditions.push(sql`NOT ${matchSubtrees(search.excludedDirectoryPaths)}`);
  if (storageLocation || directoryName || search.directoryPaths) {
    // The unary plus keeps SQLite from walking files_by_directory, which covers no filter.
    return sql`+files.directory_id IN (SELECT id FROM directories WHERE ${matchAll(conditions)})`;
  }
  const otherDirectories = sql`SELECT id FROM directories WHERE NOT ${matchAll(conditions)}`;
  // Even against an empty set, the test would double the time of a count.
  const hasOtherDirectories = await selectRow(database, sql`${otherDirectories} LIMIT 1`);
  return hasOtherDirectories ? sql`files.directory_id NOT IN (${otherDirectories})` : sql`TRUE`;
}

/** Returns `YYYY` or `YYYY-MM` when the date filters span exactly that year or month. */
function getCalendarPeriod({ after, before }: FileFilters): string | null {
  if (!after?.endsWith('-01') || !before) return null;
  const endTime = parseISO(before).getTime();
  if (addMonths(parseISO(after), 1).getTime() === endTime) return after.slice(0, 7);
  return after.endsWith('-01-01') && addYears(parseISO(after), 1).getTime() === endTime ? after.slice(0, 4) : null;
}

/** A month that is named without a year is stored as `-MM` and matches that month of any year. */
function matchMentionedPeriod(period: string): SqlFragment {
  const tokens = period.includes('-') ? [period, period.slice(4)] : [period];
  const periods = sql`concat(files.name_periods, files.content_periods)`;
  return matchAny(tokens.map((token) => sql`instr(${periods}, ${` ${token} `})`));
}

function matchDates(filters: FileFilters): SqlFragment[] {
  const bounds: SqlFragment[] = [];
  if (filters.after) bounds.push(sql`files.modified_at >= ${parseISO(filters.after).getTime()}`);
  if (filters.before) bounds.push(sql`files.modified_at < ${parseISO(filters.before).getTime()}`);
  const period = filters.docKind || filters.text ? getCalendarPeriod(filters) : null;
  return period ? [matchAny([matchAll(bounds), matchMentionedPeriod(period)])] : bounds;
}

function matchTypes({ types }: FileFilters, sort?: SearchSort): SqlFragment {
  if (types.length === 0) return sql`TRUE`;
  const categories = new Set(types.includes('document') ? [...types, 'pdf'] : types);
  // With files_by_category, SQLite would sort every match for each page rather than read the sort index in order.
  const column = sort?.field === 'name' || sort?.field === 'size' ? sql`+files.category` : sql`files.category`;
  return sql`${column} IN (${bindValues([...categories])})`;
}

/** Returns the conditions that `file_totals` cannot answer. */
function matchFileAttributes({ filters, modifiedAfter }: FileSearch): SqlFragment[] {
  const conditions = matchDates(filters);
  if (filters.minBytes !== null) conditions.push(sql`files.size_bytes > ${filters.minBytes}`);
  if (filters.maxBytes !== null) conditions.push(sql`files.size_bytes <= ${filters.maxBytes}`);
  if (filters.docKind) conditions.push(sql`files.doc_kind = ${filters.docKind}`);
  if (filters.audioKinds.length > 0) conditions.push(matchAudioKinds(filters.audioKinds));
  if (filters.videoKind === 'screen_recording') conditions.push(matchScreenRecordings());
  if (modifiedAfter !== undefined) conditions.push(sql`files.modified_at >= ${modifiedAfter}`);
  return conditions;
}

/** The files of a pattern share their score, so only the newest `rowCount` that meet `condition` can be among the best. */
function matchNewestOfPattern(condition: SqlFragment, rowCount: number): SqlFragment {
  return sql`files.modified_at >= coalesce((SELECT modified_at FROM files INDEXED BY files_by_pattern
    WHERE pattern_id = patterns.id AND ${condition} ORDER BY modified_at DESC LIMIT 1 OFFSET ${rowCount - 1}),
    ${Number.MIN_SAFE_INTEGER})`;
}

export async function createSearchQuery(
  context: IndexContext,
  search: FileSearch,
  sort?: SearchSort,
): Promise<SearchQuery> {
  const words = parseSearchTerms(search.filters.text ?? '', { includesSynonyms: search.filters.docKind !== null });
  const terms = await createSearchTerms(context.database, words);
  const fileConditions = matchFileAttributes(search);
  const condition = matchAll([
    ...fileConditions,
    matchTypes(search.filters, sort),
    await matchSearchedDirectories(context, search),
  ]);
  const getClauses = (table: SqlFragment): SqlFragment => sql`FROM ${table} AS files WHERE ${condition}`;
  const createQuery = (table: SqlFragment): SearchQuery => ({ clauses: getClauses(table), terms });

  if (!search.filters.text?.trim()) {
    const query = createQuery(sql`files`);
    return fileConditions.length > 0 ? query : { ...query, totalsClauses: getClauses(sql`file_totals`) };
  }
  // Text of nothing but punctuation has no terms, and no file matches any of none.
  if (search.matchesAnyWord || terms.length === 0) return createQuery(sql`(${selectAnyTermMatches(terms)})`);
  if (search.filters.docKind === 'id_card') return createQuery(sql`(${selectIdCardMatches(terms)})`);
  const query = createQuery(sql`(${selectAllTermMatches(terms, sql`TRUE`)})`);
  if (fileConditions.length > 0 || !isDecidedByPattern(terms)) return query;
  return {
    ...query,
    totalsClauses: getClauses(sql`(${selectMatchingTotals(terms)})`),
    getBestMatchClauses: (rowCount) =>
      getClauses(sql`(${selectAllTermMatches(terms, matchNewestOfPattern(condition, rowCount))})`),
  };
}
