import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';

import { matchSubtrees, matchVisibleDirectories } from './directory-rows';
import type { FileSearch } from './file-search';
import type { IndexContext } from './index-context';
import { parseSearchTerms, type SearchTerm } from './search-terms';
import { matchTerm, selectCandidates } from './text-conditions';

import { joinFragments, matchAll, matchAny, selectRow, sql, type SqlFragment } from '@/lib/database/sql-fragment';
import type { FileFilters } from '@/lib/files/file-filters';
import { getLocationDirectories } from '@/lib/files/storage-locations';
import type { Volume } from '@/lib/volumes/volume';

/** Above this many trigram matches, reading the table in order is quicker than looking each one up. */
const MAX_CANDIDATE_COUNT = 10_000;

export interface SearchCondition {
  /** A condition on the table `files`. */
  condition: SqlFragment;
  terms: SearchTerm[];
}

/** Returns the condition on `files` that holds where `search` looks. */
export function matchSearchedDirectories(
  search: Omit<FileSearch, 'filters'> & { filters?: FileFilters },
  volumes: readonly Volume[],
): SqlFragment {
  const location = search.filters?.storageLocation;
  const conditions = [matchVisibleDirectories(volumes)];
  if (location) conditions.push(matchSubtrees(getLocationDirectories(location, volumes)));
  if (search.directoryPaths) conditions.push(matchSubtrees(search.directoryPaths));
  if (search.excludedDirectoryPaths) conditions.push(sql`NOT ${matchSubtrees(search.excludedDirectoryPaths)}`);
  // The unary plus keeps SQLite from walking files_by_directory, which covers no filter.
  return location || search.directoryPaths
    ? sql`+files.directory_id IN (SELECT id FROM directories WHERE ${matchAll(conditions)})`
    : sql`files.directory_id NOT IN (SELECT id FROM directories WHERE NOT ${matchAll(conditions)})`;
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

function matchDates(filters: FileFilters): SqlFragment {
  const bounds: SqlFragment[] = [];
  if (filters.after) bounds.push(sql`files.modified_at >= ${parseISO(filters.after).getTime()}`);
  if (filters.before) bounds.push(sql`files.modified_at < ${parseISO(filters.before).getTime()}`);
  const period = filters.docKind || filters.text ? getCalendarPeriod(filters) : null;
  return period ? matchAny([matchAll(bounds), matchMentionedPeriod(period)]) : matchAll(bounds);
}

function matchAttributes({ filters, modifiedAfter }: FileSearch): SqlFragment[] {
  const conditions = [matchDates(filters)];
  if (filters.types.length > 0) {
    const categories = new Set(filters.types.includes('document') ? [...filters.types, 'pdf'] : filters.types);
    conditions.push(
      sql`files.category IN (${joinFragments(
        [...categories].map((category) => sql`${category}`),
        ', ',
      )})`,
    );
  }
  if (filters.minBytes !== null) conditions.push(sql`files.size_bytes > ${filters.minBytes}`);
  if (filters.maxBytes !== null) conditions.push(sql`files.size_bytes <= ${filters.maxBytes}`);
  if (filters.docKind) conditions.push(sql`files.doc_kind = ${filters.docKind}`);
  if (modifiedAfter !== undefined) conditions.push(sql`files.modified_at >= ${modifiedAfter}`);
  return conditions;
}

/** Returns the condition that narrows the search to the trigram matches of its rarest term, if they are few. */
async function matchCandidates({ database }: IndexContext, terms: readonly SearchTerm[]): Promise<SqlFragment> {
  let best = { condition: sql`TRUE`, candidateCount: MAX_CANDIDATE_COUNT };
  for (const candidates of terms.map(selectCandidates)) {
    if (!candidates) continue;
    const row = await selectRow<{ candidateCount: number }>(
      database,
      sql`SELECT count(*) AS candidateCount FROM (${candidates} LIMIT ${best.candidateCount})`,
    );
    if (row && row.candidateCount < best.candidateCount) best = { condition: sql`files.id IN (${candidates})`, ...row };
  }
  return best.condition;
}

export async function createSearchCondition(context: IndexContext, search: FileSearch): Promise<SearchCondition> {
  const text = search.filters.text?.trim() ?? '';
  const terms = parseSearchTerms(text);
  const conditions = matchAttributes(search);
  // Text of nothing but punctuation has no terms and matches no file.
  if (text !== '' && (search.matchesAnyWord || terms.length === 0)) conditions.push(matchAny(terms.map(matchTerm)));
  else conditions.push(await matchCandidates(context, terms), ...terms.map(matchTerm));
  return { condition: matchAll([...conditions, matchSearchedDirectories(search, context.getVolumes())]), terms };
}
