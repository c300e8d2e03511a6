import { getLetters } from './name-keys';
import type { SearchTerm } from './search-terms';

import { joinFragments, matchAny, sql, type SqlFragment } from '@/lib/database/sql-fragment';

/** Recognised text matches a longer spelling by prefix and a shorter one as a whole word, so "cat" misses "catalog". */
const MIN_PREFIX_LENGTH = 5;
/** The characters that content_search drops. A spelling with one of them can match only a name. */
const ASCII_SYMBOL = /[!-/:-@[-`{-~]/;

/** Quoting makes FTS5 operators plain text. */
function quoteFtsString(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

function getTrigrams(spelling: string): string[] {
  return getLetters(spelling)
    .split(' ')
    .flatMap((letters) => {
      const characters = [...letters];
      return characters.slice(2).map((_, index) => characters.slice(index, index + 3).join(''));
    });
}

/** Selects the ids of the files whose recognised text or labels hold `term`. */
export function selectContentMatches(term: SearchTerm): SqlFragment {
  const queries = term
    .filter((spelling) => !ASCII_SYMBOL.test(spelling))
    .map((spelling) => {
      const phrase = quoteFtsString(spelling);
      return spelling.length >= MIN_PREFIX_LENGTH ? `labels : ${phrase} OR folded_text : ${phrase} *` : phrase;
    });
  return sql`SELECT rowid FROM content_search WHERE content_search MATCH ${queries.join(' OR ') || '""'}`;
}

/** Selects a superset of the ids of the files that match `term`, or returns `null` when it is too short for trigrams. */
export function selectCandidates(term: SearchTerm): SqlFragment | null {
  const trigramLists = term.map(getTrigrams);
  if (trigramLists.some((trigrams) => trigrams.length === 0)) return null;
  const query = trigramLists.map((trigrams) => `(${trigrams.map(quoteFtsString).join(' AND ')})`).join(' OR ');
  return sql`SELECT rowid FROM name_search WHERE name_search MATCH ${query} UNION ALL ${selectContentMatches(term)}`;
}

function matchName(term: SearchTerm, prefix = '', suffix = ''): SqlFragment {
  return matchAny(term.map((spelling) => sql`instr(files.folded_name, ${prefix + spelling + suffix})`));
}

export function matchTerm(term: SearchTerm): SqlFragment {
  return sql`(${matchName(term)} OR +files.id IN (${selectContentMatches(term)}))`;
}

/** Scores a file: for each term a whole word of the name, the start of a word, a part of a word, or only its content. */
export function scoreTerms(terms: readonly SearchTerm[]): SqlFragment {
  const termScores = terms.map(
    (term) => sql`CASE WHEN ${matchName(term, ' ', ' ')} THEN 8 WHEN ${matchName(term, ' ')} THEN 6
      WHEN ${matchName(term)} THEN 4 WHEN +files.id IN (${selectContentMatches(term)}) THEN 3 ELSE 0 END`,
  );
  const phrase = ` ${terms.map(([spelling]) => spelling).join(' ')} `;
  // An extension and its separator take at most 5 characters.
  const exactNameScore = sql`(instr(files.folded_name, ${phrase}) = 1 AND length(files.folded_name) <= ${phrase.length + 5})`;
  return joinFragments([...termScores, exactNameScore], ' + ');
}
