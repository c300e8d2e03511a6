import {
  createSpan,
  extendSpan,
  findSlots,
  getConcept,
  hasConcept,
  isNumeral,
  isUnknown,
  mentionsConcept,
  trimTerms,
  type Sentence,
  type Span,
  type Term,
  type TermConcept,
} from '@/lib/intent/sentence';

import { FILE_NOUNS } from './file-description';
import { getNumberValue } from './numbers';

export interface RowPositionSlot extends Span {
  /** As in Intent. */
  rowIndex: number;
  rowCount: number;
}

interface Ordinal extends Span {
  /** From 1, or from -1 for the last. */
  value: number;
  /** The 3 of "the first 3". */
  count?: number | null;
}

/** Beside one of these, an ordinal belongs to a date or a duration: "last week", "2 din pehle". */
// prettier-ignore
const TIME_CONCEPTS: TermConcept[] = [
  'second', 'minute', 'hour', 'day', 'week', 'weekend', 'month', 'year', 'monthName', 'weekdayName', 'night',
];
/** "After the second one" and "from the 2nd" name a range or a day. */
const RANGE_CONCEPTS: TermConcept[] = ['from', 'since', 'before', 'after', 'until', 'between', 'than', 'in'];

/** Reads "second", "2nd" or the "2." of German "das 2.". */
function readOrdinal({ terms, text }: Sentence, start: number): Ordinal | null {
  const { value, end } = terms[start];
  if (value === null || value === 0 || !Number.isInteger(value)) return null;
  if (hasConcept(terms[start], 'ordinal')) return { ...createSpan(start), value };
  if (!isNumeral(terms[start])) return null;
  // The Hindi suffix is the word for a date.
  const hasSuffix = hasConcept(terms[start + 1], 'ordinalSuffix') && !terms[start + 1].isPostposition;
  if (hasSuffix) return { start, end: start + 2, value };
  return text[end] === '.' && hasConcept(terms[start - 1], 'article') ? { ...createSpan(start), value } : null;
}

function isCount(term: Term | undefined): boolean {
  const value = getNumberValue(term) ?? 0;
  return Number.isInteger(value) && value > 0 && !hasConcept(term, 'article', 'ordinal');
}

function isInTimeOrRange(terms: Term[], { start, end }: Span): boolean {
  const previousTerm = trimTerms(terms.slice(0, start), [], ['article']).pop();
  const [nextTerm] = trimTerms(terms.slice(end), ['of'], []);
  const isAfterPreposition = getConcept(previousTerm, RANGE_CONCEPTS) !== undefined && !previousTerm?.isPostposition;
  return isAfterPreposition || [previousTerm, nextTerm].some((term) => getConcept(term, TIME_CONCEPTS));
}

/** Whether the word after an ordinal gives it another meaning. */
function hasOtherMeaning({ terms }: Sentence, { end, value, count }: Ordinal): boolean {
  const nextTerm = terms[end];
  // "First birthday" is a name.
  if (isUnknown(nextTerm) || hasConcept(nextTerm, 'topic', 'directory')) return true;
  // "My last photo" is the newest, and "doosri photos" are the other photos.
  return hasConcept(nextTerm, ...FILE_NOUNS) && (value === -1 || (!count && !hasConcept(nextTerm, 'singular')));
}

/** "Zip them first" and "pehle delete karo". */
function isAdverb(sentence: Sentence, { start, end, count }: Ordinal): boolean {
  const { terms } = sentence;
  const isNounPhrase = hasConcept(terms[start - 1], 'article') || hasConcept(terms[end], 'fileFiller', ...FILE_NOUNS);
  return !count && !isNounPhrase && (mentionsConcept(sentence, 'anaphor') || hasConcept(terms[start], 'ago'));
}

function readCountedOrdinal(sentence: Sentence, start: number): Ordinal | null {
  const { terms } = sentence;
  const ordinal = readOrdinal(sentence, start);
  if (!ordinal) return null;
  const countIndex = [ordinal.end, start - 1].find((termIndex) => isCount(terms[termIndex])) ?? -1;
  const span = extendSpan(ordinal, countIndex);
  return isInTimeOrRange(terms, span) ? null : { ...ordinal, ...span, count: getNumberValue(terms[countIndex]) };
}

/** Finds the one position in "the second one", "the last 3" or "les deux premières photos". */
export function parseRowPosition(sentence: Sentence): RowPositionSlot | null {
  const ordinals = findSlots(sentence.terms, (start) => readCountedOrdinal(sentence, start));
  const [ordinal] = ordinals;
  if (ordinals.length !== 1 || hasOtherMeaning(sentence, ordinal) || isAdverb(sentence, ordinal)) return null;
  const { start, end, value, count } = ordinal;
  const rowCount = count ?? 1;
  if (rowCount > 1 && Math.abs(value) > 1) return null;
  return { start, end, rowIndex: value > 0 ? value - 1 : value - rowCount + 1, rowCount };
}
