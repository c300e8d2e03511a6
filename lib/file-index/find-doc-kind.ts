import { DOCUMENT_SYNONYMS } from '@/data/document-synonyms';
import { DOC_KINDS, type DocKind } from '@/lib/files/file-types';
import { getDocKindTerms } from '@/lib/intent/vocabulary';
import { foldText } from '@/lib/text/fold-text';

import { splitIntoWords } from './name-keys';

const MAX_PHRASE_WORD_COUNT = 4;
/** A shorter term is part of too many other words, as "bill" is of "billion" and "बिल" of "बिल्ली". */
const MIN_COMPOUND_LENGTH = { latin: 7, other: 5 };
/** In a request these name a document. In a file name they often do not, as in "Boarding pass" and "Order ID". */
const AMBIGUOUS_TERMS = new Set(
  'id ids pass passe passes perso sim rg dowod paragon curriculum identification contade'.split(' '),
);
/** Beside only these words, an ambiguous term counts. */
const FILLER_WORDS = new Set('my mein mon scan copy kopie front back'.split(' '));
const FALSE_COMPOUND = /berechnung|berekening|manufactur|permiss/;
const SUBJECT_WORDS = new Set(foldText(DOCUMENT_SYNONYMS.join(' ')).split(' '));

let cachedKindsByTerm: Map<string, DocKind> | undefined;

/** Terms have no spaces here, so that "PAN card" and "PANcard" are one. Built on first use, not at start-up. */
function getKindsByTerm(): Map<string, DocKind> {
  cachedKindsByTerm ??= new Map(
    DOC_KINDS.flatMap((docKind) =>
      getDocKindTerms(docKind).map((term) => [term.replaceAll(' ', ''), docKind] as const),
    ),
  );
  return cachedKindsByTerm;
}

function listPhrases(words: readonly string[]): string[] {
  return words.flatMap((_, start) =>
    words
      .slice(start, start + MAX_PHRASE_WORD_COUNT)
      .map((_word, offset) => words.slice(start, start + offset + 1).join('')),
  );
}

/** Returns the starts and ends of `word` that may be terms: long ones, and those after a subject, as in "gasbill". */
function listCompoundParts(word: string): string[] {
  if (FALSE_COMPOUND.test(word)) return [];
  const minLength = /^[a-z]/.test(word) ? MIN_COMPOUND_LENGTH.latin : MIN_COMPOUND_LENGTH.other;
  const parts: string[] = [];
  for (let index = 1; index < word.length; index += 1) {
    const [start, end] = [word.slice(0, index), word.slice(index)];
    if (start.length >= minLength) parts.push(start);
    if (end.length >= minLength || SUBJECT_WORDS.has(start)) parts.push(end);
  }
  return parts;
}

/** Returns the kind that the pattern of a name with an extension states. Of two, the first in DOC_KINDS wins. */
export function findDocKind(namePattern: string): DocKind | null {
  const words = splitIntoWords(namePattern.replaceAll('0', ' ')).slice(0, -1);
  const isSingleWord = words.filter((word) => !FILLER_WORDS.has(word)).length === 1;
  const kinds = [...listPhrases(words), ...words.flatMap(listCompoundParts)]
    .filter((term) => isSingleWord || !AMBIGUOUS_TERMS.has(term))
    .map((term) => getKindsByTerm().get(term));
  return DOC_KINDS.find((docKind) => kinds.includes(docKind)) ?? null;
}
