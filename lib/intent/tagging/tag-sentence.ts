import type { RequestLanguage } from '@/constants/languages';
import { LEXICONS } from '@/data/lexicons';
import type { Concept } from '@/data/lexicons/lexicon';
import { DOC_KINDS } from '@/lib/files/file-types';
import { hasConcept, type Sentence, type Term } from '@/lib/intent/sentence';
import { tokenizeText, type Token } from '@/lib/text/tokenize';

import { detectLanguage } from './detect-language';
import { expandPhrases, type LexiconEntry } from './lexicon-entries';
import { findEntries, findTypoEntries, getLexiconIndexes, type LexiconIndex } from './lexicon-index';

/** Concepts that are recognised in any language of the script, whatever the language of the request. */
const BORROWED_CONCEPTS = new Set<string>([...DOC_KINDS, 'image', 'document', 'negation']);
const MIN_BORROWED_NOUN_LENGTH = 5;
const NUMERAL = /^\d+(?:[.,]\d+)*$/;
const GROUPED_NUMERAL = /^[1-9]\d{0,2}(?:[.,]\d{3})+$/;

/** Returns the languages whose words a request in `language` may use, in order of precedence. */
function getVocabularyLanguages(language: RequestLanguage): RequestLanguage[] {
  return language === 'hi' ? ['hi', 'hi-Latn', 'en'] : [language, 'en'];
}

/** Longer phrases rank higher, then whole words, then the earlier language, then longer stems. */
function rankEntry({ words, language }: LexiconEntry, languages: RequestLanguage[]): number {
  const phrase = words.join('');
  return words.length * 10_000 + (phrase.includes('*') ? 0 : 1000) - languages.indexOf(language) * 100 + phrase.length;
}

function selectEntry(entries: LexiconEntry[], languages: RequestLanguage[]): LexiconEntry | undefined {
  const candidates = entries.filter(({ language }) => languages.includes(language));
  return candidates.sort((left, right) => rankEntry(right, languages) - rankEntry(left, languages))[0];
}

function selectBorrowedEntry(entries: LexiconEntry[]): LexiconEntry | undefined {
  return entries.find(({ words, concepts }) =>
    words[0].length >= MIN_BORROWED_NOUN_LENGTH ? concepts.some((concept) => BORROWED_CONCEPTS.has(concept)) : false,
  );
}

function createTerm(token: Token, entry?: LexiconEntry): Term {
  return {
    folded: token.folded,
    start: token.start,
    end: token.end,
    startsClause: token.startsClause,
    isLiteral: token.isLiteral,
    concepts: entry?.concepts ?? [],
    value: entry?.value ?? null,
    isPostposition: entry !== undefined && LEXICONS[entry.language].wordOrder === 'verb-final',
  };
}

function createUnlistedTerm(token: Token): Term {
  if (token.isLiteral || !NUMERAL.test(token.folded)) return createTerm(token);
  const digits = token.folded.replace(/[.,]/g, GROUPED_NUMERAL.test(token.folded) ? '' : '.');
  const value = Number(digits);
  return Number.isFinite(value) ? { ...createTerm(token), concepts: ['number'], value } : createTerm(token);
}

function createCorrectedTerm(token: Token, entry: LexiconEntry | undefined): Term {
  return entry ? { ...createTerm(token, entry), correction: entry.words[0] } : createUnlistedTerm(token);
}

/** "Na" negates the verb that it precedes. After the last verb it means "will you". */
function resolveTagQuestion(term: Term, termIndex: number, terms: Term[]): Term {
  const isTag =
    hasConcept(term, 'tagQuestion') && terms.slice(termIndex + 1).every((next) => hasConcept(next, 'polite'));
  return isTag ? { ...term, concepts: ['filler', 'tagQuestion'] } : term;
}

/** Returns the terms of the modifier and the head: "Urlaubsfotos" gives "Urlaub" and "fotos". */
function splitCompound(token: Token, headEntry: LexiconEntry, indexes: LexiconIndex[]): Term[] {
  const headLength = headEntry.words[0].length - 1;
  const createModifier = (trimmedLength: number): Term => {
    const modifier = { ...token, folded: token.folded.slice(0, -trimmedLength), end: token.end - trimmedLength };
    const entries = findEntries(indexes, [modifier], 0).filter(({ words }) => !words[0].startsWith('*'));
    return createTerm(modifier, selectEntry(entries, getVocabularyLanguages(headEntry.language)));
  };
  const modifier = createModifier(headLength);
  const hasLinkingLetter = modifier.concepts.length === 0 && modifier.folded.endsWith('s');
  const head = { ...token, folded: token.folded.slice(-headLength), start: modifier.end, startsClause: false };
  return [hasLinkingLetter ? createModifier(headLength + 1) : modifier, createTerm(head, headEntry)];
}

/** Returns a zero-width term for the case ending that follows the stem of `entry`, if it has one. */
function createEndingTerms(token: Token, entry: LexiconEntry): Term[] {
  const lastWord = entry.words[entry.words.length - 1];
  if (!lastWord.endsWith('*')) return [];
  const remainder = token.folded.slice(lastWord.length - 1);
  const concepts = Object.entries(LEXICONS[entry.language].endings ?? {})
    .filter(([, phraseList]) => expandPhrases(phraseList).some((ending) => remainder.endsWith(ending)))
    .map(([concept]) => concept as Concept);
  if (concepts.length === 0) return [];
  return [{ ...createTerm(token, entry), start: token.end, startsClause: false, concepts, value: null }];
}

function createPhraseTerms(phraseTokens: Token[], entry: LexiconEntry, indexes: LexiconIndex[]): Term[] {
  if (entry.words[0].startsWith('*')) return splitCompound(phraseTokens[0], entry, indexes);
  const lastToken = phraseTokens[phraseTokens.length - 1];
  const folded = phraseTokens.map((token) => token.folded).join(' ');
  return [
    createTerm({ ...phraseTokens[0], folded, end: lastToken.end }, entry),
    ...createEndingTerms(lastToken, entry),
  ];
}

/** Detects the language of `text` and labels its longest phrases with their concepts. */
export function tagSentence(text: string, now: Date, preferredLanguage: RequestLanguage = 'en'): Sentence {
  const tokens = tokenizeText(text);
  const indexes = getLexiconIndexes(text);
  const entriesByToken = tokens.map((_, tokenIndex) => findEntries(indexes, tokens, tokenIndex));
  const language = detectLanguage(text, entriesByToken, preferredLanguage);
  const languages = getVocabularyLanguages(language);

  const taggedTerms: Term[] = [];
  for (let tokenIndex = 0; tokenIndex < tokens.length;) {
    const token = tokens[tokenIndex];
    const entry = selectEntry(entriesByToken[tokenIndex], languages) ?? selectBorrowedEntry(entriesByToken[tokenIndex]);
    const phraseTokens = tokens.slice(tokenIndex, tokenIndex + (entry?.words.length ?? 1));
    if (entry) taggedTerms.push(...createPhraseTerms(phraseTokens, entry, indexes));
    else taggedTerms.push(createCorrectedTerm(token, selectEntry(findTypoEntries(indexes, token), languages)));
    tokenIndex += phraseTokens.length;
  }
  const terms = taggedTerms.map(resolveTagQuestion);
  return { text, now, language, terms, concepts: new Set(terms.flatMap((term) => term.concepts)) };
}
