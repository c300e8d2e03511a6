import { DOCUMENT_SYNONYMS } from '@/data/document-synonyms';
import { foldText } from '@/lib/text/fold-text';

import { splitIntoWords } from './name-keys';

const MAX_TERM_COUNT = 12;
/** A shorter word, shortened again, would match unrelated names: "blue" as "blu", "news" as "new". */
const MIN_SHORTENED_LENGTH = 5;
const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

const SYNONYMS_BY_WORD = new Map(
  DOCUMENT_SYNONYMS.map((words) => foldText(words).split(' ')).flatMap((words) => words.map((word) => [word, words])),
);

/** Returns the folded spellings that count as `word`, the one that was typed first. */
function listSpellings(word: string, includesSynonyms: boolean): string[] {
  const foldedWord = foldText(word);
  const spellings = [foldedWord, foldText(word.replace(/[äöü]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut]))];
  if (foldedWord.length >= MIN_SHORTENED_LENGTH) {
    spellings.push(foldedWord.replace(/([aou])e/g, '$1'), foldedWord.replace(/([^s])s$/, '$1'));
  }
  if (foldedWord === 'jpg') spellings.push('jpeg');
  // The space makes a synonym match only at the start of a word, so that "eau" misses "bureau".
  if (includesSynonyms) spellings.push(...(SYNONYMS_BY_WORD.get(foldedWord) ?? []).map((synonym) => ` ${synonym}`));
  return [...new Set(spellings)].filter((spelling) => spelling !== '');
}

/** Returns the spellings of each word of `text`. */
export function parseSearchTerms(text: string, { includesSynonyms }: { includesSynonyms: boolean }): string[][] {
  const words = new Set(splitIntoWords(text.normalize('NFC').toLowerCase()));
  return [...words]
    .slice(0, MAX_TERM_COUNT)
    .map((word) => listSpellings(word, includesSynonyms))
    .filter((spellings) => spellings.length > 0);
}
