import { FUNCTION_CONCEPTS } from '@/data/lexicons/lexicon';
import { STORAGE_LOCATIONS } from '@/lib/files/file-filters';
import { FILE_TYPES } from '@/lib/files/file-types';
import {
  getConcept,
  getTypedText,
  hasConcept,
  isCapitalised,
  isUnknown,
  type Sentence,
  type Span,
  type Term,
  type TermConcept,
} from '@/lib/intent/sentence';

export interface DirectoryNameSlot extends Span {
  name: string;
  /** False when the name may include words that are not part of it. */
  isExact: boolean;
}

const MAX_DIRECTORY_NAME_TERMS = 3;
// prettier-ignore
const NAME_BOUNDARIES: TermConcept[] = [
  ...FUNCTION_CONCEPTS, ...STORAGE_LOCATIONS, 'consumed', 'directory', 'negation', 'qualifier', 'file', 'polite', 'now',
  'find', 'show', 'create', 'manage', 'question', 'this', 'anaphor', 'only', 'everything', 'superlative', 'duplicate',
];

/** In mid-sentence, a capital letter makes a name of a filler: "the Scans folder", "the Old Stuff folder". */
function isCommonWordAsName(sentence: Sentence, term: Term | undefined): boolean {
  if (term === undefined || !hasConcept(term, 'fileFiller', 'older')) return false;
  // German capitalises every noun.
  return sentence.language !== 'de' && term.start > 0 && isCapitalised(sentence, term);
}

/** Reads name words from `termIndex` outwards. Only the first may be a word of the lexicon, such as "Photos". */
export function readDirectoryName(
  sentence: Sentence,
  terms: Term[],
  termIndex: number,
  direction: 1 | -1,
): DirectoryNameSlot | null {
  if (termIndex < 0 || termIndex >= terms.length) return null;
  if (getConcept(terms[termIndex], NAME_BOUNDARIES) && !isCommonWordAsName(sentence, terms[termIndex])) return null;
  const continuesName = (term: Term | undefined): boolean =>
    isUnknown(term) ||
    isCommonWordAsName(sentence, term) ||
    (hasConcept(term, 'topic', 'paperwork', 'number') && !hasConcept(term, 'article', 'imprecise')) ||
    (direction === 1 && hasConcept(term, ...FILE_TYPES, 'bill'));
  let lastIndex = termIndex;
  while (
    Math.abs(lastIndex - termIndex) + 1 < MAX_DIRECTORY_NAME_TERMS &&
    continuesName(terms[lastIndex + direction])
  ) {
    lastIndex += direction;
  }
  const span = { start: Math.min(termIndex, lastIndex), end: Math.max(termIndex, lastIndex) + 1 };
  const nameTerms = terms.slice(span.start, span.end);
  const isLabelled =
    hasConcept(terms[span.end], 'directory') || hasConcept(terms[span.start - 1], 'directory', 'named');
  const isDelimited = direction === 1 && hasConcept(terms[span.end], 'directory');
  const isNameLike = (term: Term): boolean =>
    isCapitalised(sentence, term) || term.isLiteral || hasConcept(term, 'topic', 'number');
  const isExact = isDelimited || nameTerms.every(isNameLike) || (isLabelled && nameTerms.length === 1);
  return { ...span, name: getTypedText(sentence, nameTerms) ?? '', isExact };
}
