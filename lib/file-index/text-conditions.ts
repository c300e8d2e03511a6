import type { SqlExecutor } from '@/lib/database/database';
import {
  joinFragments,
  matchAll,
  matchAny,
  listValues,
  selectJsonRows,
  selectRow,
  sql,
  type SqlFragment,
} from '@/lib/database/sql-fragment';

import { getNamePattern } from './name-keys';

/** Recognised text matches a longer spelling by prefix and a shorter one as a whole word, so "cat" misses "catalog". */
const MIN_PREFIX_LENGTH = 5;
/** The characters that content_search drops. A spelling with one of them can match only a name. */
const ASCII_SYMBOL = /[!-/:-@[-`{-~]/;
const MAX_LISTED_MATCH_COUNT = 5000;

const FOLDED_NAME = sql`files.folded_name`;
const PATTERN = sql`pattern`;

/** One word of a request. */
export interface SearchTerm {
  spellings: string[];
  /** A name pattern has no digits of the name, so it cannot match such a term. */
  hasDigits: boolean;
  /** Whether the recognised content of any file holds it. If not, the query leaves the content out. */
  isInContent: boolean;
  /** The ids of all files that match, where createSearchTerms has listed them. */
  fileIds?: number[];
}

/** Quoting makes FTS5 operators plain text. */
function quoteFtsString(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/** Returns trigrams that cover `spelling` with the least overlap, or none when it is shorter than one. */
function getTrigrams(spelling: string): string[] {
  const characters = [...spelling];
  const lastOffset = characters.length - 3;
  return characters
    .map((_, offset) => offset)
    .filter((offset) => offset <= lastOffset && (offset % 3 === 0 || offset === lastOffset))
    .map((offset) => characters.slice(offset, offset + 3).join(''));
}

/** Selects the ids of the files whose recognised text or labels hold one of `spellings`. */
function selectContentMatches(spellings: readonly string[]): SqlFragment {
  const queries = spellings
    .map((spelling) => spelling.trim())
    .filter((spelling) => !ASCII_SYMBOL.test(spelling))
    .map((spelling) => {
      const phrase = quoteFtsString(spelling);
      return spelling.length >= MIN_PREFIX_LENGTH ? `labels : ${phrase} OR folded_text : ${phrase} *` : phrase;
    });
  return sql`SELECT rowid FROM content_search WHERE content_search MATCH ${queries.join(' OR ') || '""'}`;
}

async function createSearchTerm(executor: SqlExecutor, spellings: string[]): Promise<SearchTerm> {
  const firstMatch = await selectRow(executor, sql`${selectContentMatches(spellings)} LIMIT 1`);
  return { spellings, hasDigits: /\d/.test(spellings[0]), isInContent: firstMatch !== undefined };
}

/** Returns a condition on `name_patterns` that holds for at least those that contain `term`. */
function matchTrigrams(term: SearchTerm): SqlFragment {
  const trigramLists = term.spellings.map(getTrigrams);
  if (trigramLists.some((trigrams) => trigrams.length === 0)) return sql`TRUE`;
  const query = trigramLists.map((trigrams) => `(${trigrams.map(quoteFtsString).join(' AND ')})`).join(' OR ');
  return sql`id IN (SELECT rowid FROM pattern_search WHERE pattern_search MATCH ${query})`;
}

function matchName(nameColumn: SqlFragment, term: SearchTerm, prefix = '', suffix = ''): SqlFragment {
  return matchAny(term.spellings.map((spelling) => sql`instr(${nameColumn}, ${prefix + spelling + suffix})`));
}

function matchContent(term: SearchTerm): SqlFragment {
  return term.isInContent ? sql`+files.id IN (${selectContentMatches(term.spellings)})` : sql`FALSE`;
}

function matchTerm(term: SearchTerm): SqlFragment {
  if (term.fileIds) return sql`files.id IN ${listValues(term.fileIds)}`;
  return matchAny([matchName(FOLDED_NAME, term), matchContent(term)]);
}

/**
 * Returns a term for each list of spellings. Terms that all have digits need a read of every name, so the matches of
 * the longest are listed here, once for all statements that use the terms.
 */
export async function createSearchTerms(executor: SqlExecutor, words: string[][]): Promise<SearchTerm[]> {
  const terms = await Promise.all(words.map((spellings) => createSearchTerm(executor, spellings)));
  if (terms.length === 0 || !terms.every((term) => term.hasDigits)) return terms;
  const [longestTerm] = [...terms].sort((left, right) => right.spellings[0].length - left.spellings[0].length);
  // The index holds the names in fewer bytes than the table.
  const fileIds = await selectJsonRows<number>(
    executor,
    sql`SELECT id AS row FROM files INDEXED BY files_by_pattern
      WHERE ${matchTerm(longestTerm)} LIMIT ${MAX_LISTED_MATCH_COUNT + 1}`,
  );
  if (fileIds.length > MAX_LISTED_MATCH_COUNT) return terms;
  return terms.map((term) => (term === longestTerm ? { ...term, fileIds } : term));
}

/** Scores a whole word of the name above the start of a word, and that above a part of one. */
function scoreName(nameColumn: SqlFragment, term: SearchTerm, otherScore = sql`0`): SqlFragment {
  return sql`CASE WHEN ${matchName(nameColumn, term, ' ', ' ')} THEN 8 WHEN ${matchName(nameColumn, term, ' ')} THEN 6
    WHEN ${matchName(nameColumn, term)} THEN 4 ELSE ${otherScore} END`;
}

function scoreFile(term: SearchTerm): SqlFragment {
  return scoreName(FOLDED_NAME, term, sql`3 * (${matchContent(term)})`);
}

/** Scores 1 for a name that is just the terms and an extension of up to four characters. */
function scoreExactPattern(terms: readonly SearchTerm[]): SqlFragment {
  const phrase = getNamePattern(` ${terms.map(({ spellings }) => spellings[0]).join(' ')} `);
  return sql`(instr(pattern, ${phrase}) = 1 AND length(pattern) <= ${phrase.length + 5})`;
}

function addScores(scores: readonly SqlFragment[]): SqlFragment {
  return joinFragments([sql`0`, ...scores], ' + ');
}

function selectScoredFiles(terms: readonly SearchTerm[], condition: SqlFragment): SqlFragment {
  return sql`SELECT files.*, ${addScores(terms.map(scoreFile))} AS text_score FROM files WHERE ${condition}`;
}

/** Selects the columns of `files` and a `text_score` for the files that match at least one of `terms`. */
export function selectAnyTermMatches(terms: readonly SearchTerm[]): SqlFragment {
  return selectScoredFiles(terms, matchAny(terms.map(matchTerm)));
}

/** Selects the id and the score of the patterns that hold every term without digits. */
function selectPatterns(terms: readonly SearchTerm[]): SqlFragment {
  const wordTerms = terms.filter((term) => !term.hasDigits);
  const score = addScores([...wordTerms.map((term) => scoreName(PATTERN, term)), scoreExactPattern(terms)]);
  const condition = matchAll(wordTerms.flatMap((term) => [matchTrigrams(term), matchName(PATTERN, term)]));
  return sql`SELECT id, ${score} AS score FROM name_patterns WHERE ${condition}`;
}

/** Returns whether the pattern of a file's name decides how it matches `terms`. */
export function isDecidedByPattern(terms: readonly SearchTerm[]): boolean {
  return terms.every((term) => !term.hasDigits && !term.isInContent);
}

/** Selects the rows of `file_totals` that match all of `terms`, for which isDecidedByPattern must hold. */
export function selectMatchingTotals(terms: readonly SearchTerm[]): SqlFragment {
  return sql`SELECT file_totals.* FROM (${selectPatterns(terms)}) CROSS JOIN file_totals ON pattern_id = id`;
}

/**
 * Like selectAnyTermMatches, for the files that match all of `terms`. Terms without digits are matched and scored once
 * per name pattern rather than once per file; the second SELECT adds the files that need their content to match.
 * `patternCondition` narrows the files of each pattern, whose id is `patterns.id`.
 */
export function selectAllTermMatches(terms: readonly SearchTerm[], patternCondition: SqlFragment): SqlFragment {
  const numberTerms = terms.filter((term) => term.hasDigits);
  const wordTerms = terms.filter((term) => !term.hasDigits);
  if (wordTerms.length === 0) return selectScoredFiles(terms, matchAll(terms.map(matchTerm)));

  const nameMatches = sql`
    WITH patterns AS MATERIALIZED (${selectPatterns(terms)})
    SELECT files.*, patterns.score + ${addScores(numberTerms.map(scoreFile))} AS text_score
      FROM patterns CROSS JOIN files INDEXED BY files_by_pattern ON files.pattern_id = patterns.id
      WHERE ${matchAll([patternCondition, ...numberTerms.map(matchTerm)])}`;
  if (!wordTerms.some((term) => term.isInContent)) return nameMatches;
  const contentCondition = matchAll([
    sql`files.id IN (${selectContentMatches(wordTerms.flatMap((term) => term.spellings))})`,
    sql`files.pattern_id NOT IN (SELECT id FROM patterns)`,
    ...terms.map(matchTerm),
  ]);
  return sql`${nameMatches} UNION ALL ${selectScoredFiles(terms, contentCondition)}`;
}

/**
 * Like selectAllTermMatches, for ID cards. The user's mark does not say which card a file is, so one that only the mark
 * identifies also matches "Aadhaar" or "PAN", below the files that hold the word.
 */
export function selectIdCardMatches(terms: readonly SearchTerm[]): SqlFragment {
  const isOnlyMarked = sql`(files.marked_doc_kind IS NOT NULL AND coalesce(files.name_doc_kind, files.content_doc_kind) IS NULL)`;
  return selectScoredFiles(terms, matchAny([matchAll(terms.map(matchTerm)), isOnlyMarked]));
}
