import { REQUEST_LANGUAGES, type RequestLanguage } from '@/constants/languages';
import { LEXICONS } from '@/data/lexicons';
import { LATIN_SCRIPT } from '@/data/lexicons/lexicon';
import { addToGroup, groupBy } from '@/lib/collections';
import { DOC_KINDS, FILE_TYPES } from '@/lib/files/file-types';
import { isTypoOf } from '@/lib/text/is-typo-of';
import type { Token } from '@/lib/text/tokenize';
import { forEachInSlices } from '@/lib/time-slices';

import { createEntries, type LexiconEntry } from './lexicon-entries';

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
/** A short name word has too many neighbours that are other names: Diwali, Dipali. */
const MIN_CORRECTED_NAME_LENGTH = 9;
const SCRIPTS = [...groupBy(REQUEST_LANGUAGES, (language) => LEXICONS[language].script)].map(([script, languages]) => ({
  script,
  languages,
  index: createEmptyIndex(),
}));
const indexedLanguages = new Set<RequestLanguage>();

function createEmptyIndex(): LexiconIndex {
  return { entriesByFirstWord: new Map(), stemEntries: new Map(), compoundEntries: new Map(), typoEntries: new Map() };
}

function isCorrected({ words, concepts }: LexiconEntry): boolean {
  if (words.length > 1 || words[0].length < MIN_CORRECTED_LENGTH) return false;
  const isNameWord = concepts.includes('topic') || concepts.includes('paperwork');
  return (
    concepts.some((concept) => CORRECTED_CONCEPTS.has(concept)) ||
    (isNameWord && words[0].length >= MIN_CORRECTED_NAME_LENGTH)
  );
}

function indexEntry(index: LexiconIndex, entry: LexiconEntry): void {
  const [word] = entry.words;
  if (word.endsWith('*')) addToGroup(index.stemEntries, word.slice(0, KEY_LENGTH), entry);
  if (word.startsWith('*')) addToGroup(index.compoundEntries, word.slice(-KEY_LENGTH), entry);
  if (word.includes('*')) return;
  addToGroup(index.entriesByFirstWord, word, entry);
  if (isCorrected(entry)) addToGroup(index.typoEntries, word[0], entry);
}

function indexLanguage(index: LexiconIndex, language: RequestLanguage): void {
  if (indexedLanguages.has(language)) return;
  indexedLanguages.add(language);
  for (const entry of createEntries(language)) indexEntry(index, entry);
}

/** Indexes every language in slices, so that the first request does not have to. */
export async function prepareLexiconIndexes(): Promise<void> {
  const lexicons = SCRIPTS.flatMap(({ index, languages }) => languages.map((language) => ({ index, language })));
  await forEachInSlices(lexicons, ({ index, language }) => indexLanguage(index, language));
}

/** Returns the indexes of the Latin script and of the other scripts in `text`, each completed on first use. */
export function getLexiconIndexes(text: string): LexiconIndex[] {
  return SCRIPTS.filter(({ script }) => script === LATIN_SCRIPT || script.test(text)).map(({ index, languages }) => {
    for (const language of languages) indexLanguage(index, language);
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
