import { LEXICONS } from '@/data/lexicons';
import type { Lexicon, PhraseList } from '@/data/lexicons/lexicon';
import type { DocKind } from '@/lib/files/file-types';

import { expandPhrases } from './tagging/lexicon-entries';

function collectPhrases(selectPhrases: (lexicon: Lexicon) => PhraseList | undefined): string[] {
  const phrases = Object.values(LEXICONS).flatMap((lexicon) => expandPhrases(selectPhrases(lexicon) ?? ''));
  return [...new Set(phrases.map((phrase) => phrase.replaceAll('*', '')))];
}

/** Returns the folded words and phrases that name `docKind`, in all request languages. */
export function getDocKindTerms(docKind: DocKind): string[] {
  return collectPhrases((lexicon) => lexicon.words[docKind]);
}

/** Returns the folded names and abbreviations of a month, in all request languages. January is 0. */
export function getMonthNames(monthIndex: number): string[] {
  return collectPhrases((lexicon) => lexicon.months.split(';')[monthIndex]);
}
