import { createEntries, type LexiconEntry } from './lexicon-entries';

import { REQUEST_LANGUAGES } from '@/constants/languages';
import { LEXICONS } from '@/data/lexicons';
import { LATIN_SCRIPT } from '@/data/lexicons/lexicon';
import { groupBy } from '@/lib/collections';
import { DOC_KINDS, FILE_TYPES } from '@/lib/files/file-types';
import { isTypoOf } from '@/lib/text/is-typo-of';
import type { Token } from '@/lib/text/tokenize';

export interface LexiconIndex {
  entriesByFirstWord: Map<string, LexiconEntry[]>;
  /** Entries that start with a stem, by its first KEY_LENGTH letters. */
  stemEntries: Map<string, LexiconEntry[]>;
  /** Compound heads, by their last KEY_LENGTH letters. */
  compoundEntries: Map<string, LexiconEntry[]>;
  /** Words whose typos are corrected, by their first letter. */
  typoEntries: Map<string, LexiconEntry[]>;
}

const KEY_LENGTH = 2;
const MIN_COMPOUND_MODIFIER_LENGTH = 3;
const MIN_CORRECTED_LENGTH = 6;
// No destructive verb is listed: a guess must not delete or move files.
// prettier-ignore
const CORRECTED_CONCEPTS = new Set<string>([
  ...FILE_TYPES, ...DOC_KINDS, 'downloads', 'camera', 'screenshots', 'whatsapp', 'telegram', 'bluetooth', 'duplicate',
  'monthName', 'yesterday', 'tomorrow', 'minute', 'extract', 'convert', 'compress', 'summarise', 'battery', 'storage',
  'reminder', 'message', 'directions',
]);
const LANGUAGES_BY_SCRIPT = [...groupBy(REQUEST_LANGUAGES, (language) => LEXICONS[language].script)];
const indexesByScript = new Map<RegExp, LexiconIndex>();

function isCorrected({ words, concepts }: LexiconEntry): boolean {
  return (
    words.length === 1 &&
    words[0].length >= MIN_CORRECTED_LENGTH &&
    concepts.some((concept) => CORRECTED_CONCEPTS.has(concept))
  );
}

function createIndex(entries: LexiconEntry[]): LexiconIndex {
  const wholeWordEntries = entries.filter(({ words }) => !words[0].includes('*'));
  const stemEntries = entries.filter(({ words }) => words[0].endsWith('*'));
  const compoundEntries = entries.filter(({ words }) => words[0].startsWith('*'));
  return {
    entriesByFirstWord: groupBy(wholeWordEntries, ({ words }) => words[0]),
    stemEntries: groupBy(stemEntries, ({ words }) => words[0].slice(0, KEY_LENGTH)),
    compoundEntries: groupBy(compoundEntries, ({ words }) => words[0].slice(-KEY_LENGTH)),
    typoEntries: groupBy(wholeWordEntries.filter(isCorrected), ({ words }) => words[0][0]),
  };
}

/** Returns the indexes of the Latin script and of the other scripts in `text`, each built on first use. */
export function getLexiconIndexes(text: string): LexiconIndex[] {
  const usedScripts = LANGUAGES_BY_SCRIPT.filter(([script]) => script === LATIN_SCRIPT || script.test(text));
  return usedScripts.map(([script, languages]) => {
    const index = indexesByScript.get(script) ?? createIndex(languages.flatMap(createEntries));
    indexesByScript.set(script, index);
    return index;
  });
}

function matchesWord(word: string, token: Token | undefined): boolean {
  if (token === undefined || token.isLiteral) return false;
  if (word === token.folded) return true;
  if (word[word.length - 1] === '*') return token.folded.startsWith(word.slice(0, -1));
  if (word[0] !== '*') return false;
  return token.folded.endsWith(word.slice(1)) && token.folded.length - word.length + 1 >= MIN_COMPOUND_MODIFIER_LENGTH;
}

function matchesPhrase(words: string[], tokens: Token[], tokenIndex: number): boolean {
  for (let offset = words.length - 1; offset >= 0; offset -= 1) {
    if (!matchesWord(words[offset], tokens[tokenIndex + offset])) return false;
  }
  return true;
}

/** Returns the entries, of any language, whose phrase starts at `tokenIndex`. */
export function findEntries(indexes: LexiconIndex[], tokens: Token[], tokenIndex: number): LexiconEntry[] {
  const { folded } = tokens[tokenIndex];
  return indexes
    .flatMap((index) => [
      ...(index.entriesByFirstWord.get(folded) ?? []),
      ...(index.stemEntries.get(folded.slice(0, KEY_LENGTH)) ?? []),
      ...(index.compoundEntries.get(folded.slice(-KEY_LENGTH)) ?? []),
    ])
    .filter(({ words }) => matchesPhrase(words, tokens, tokenIndex));
}

/** Returns the entries of which `token` is a misspelling. */
export function findTypoEntries(indexes: LexiconIndex[], { folded, isLiteral }: Token): LexiconEntry[] {
  if (isLiteral || folded.length < MIN_CORRECTED_LENGTH - 1) return [];
  return indexes.flatMap((index) =>
    (index.typoEntries.get(folded[0]) ?? []).filter(({ words }) => isTypoOf(folded, words[0])),
  );
}
