import { FUNCTION_CONCEPTS } from '@/data/lexicons/lexicon';
import { STORAGE_LOCATIONS } from '@/lib/files/file-filters';
import { FILE_TYPES } from '@/lib/files/file-types';
import {
  createSpan,
  findConceptIndexes,
  findNearbyIndex,
  getConcept,
  getTypedText,
  hasAdposition,
  hasConcept,
  isCapitalised,
  isUnknown,
  mentionsConcept,
  type Sentence,
  type Span,
  type Term,
  type TermConcept,
} from '@/lib/intent/sentence';

export interface DestinationSlot extends Span {
  /** A StorageLocation, or a directory name as typed. */
  destination: string;
  /** False when the name may include words that are not part of it. */
  isExact: boolean;
  isLocation: boolean;
}

export const VOLUME_LOCATIONS = ['sd_card', 'usb', 'internal'] as const;
const SOURCE_LOCATIONS = ['downloads', 'camera', 'screenshots', 'whatsapp', 'telegram', 'bluetooth'];
const MAX_DIRECTORY_NAME_TERMS = 3;
// prettier-ignore
const NAME_BOUNDARIES: TermConcept[] = [
  ...FUNCTION_CONCEPTS, ...STORAGE_LOCATIONS, 'consumed', 'directory', 'negation', 'qualifier', 'file', 'polite', 'now',
];

/** Reads name words from `termIndex` outwards. Only the first may be a word of the lexicon, such as "Photos". */
function readDirectoryName(
  sentence: Sentence,
  terms: Term[],
  termIndex: number,
  direction: 1 | -1,
): DestinationSlot | null {
  if (termIndex < 0 || termIndex >= terms.length || getConcept(terms[termIndex], NAME_BOUNDARIES)) return null;
  const continuesName = (term: Term | undefined): boolean =>
    isUnknown(term) ||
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
  return { ...span, destination: getTypedText(sentence, nameTerms) ?? '', isExact, isLocation: false };
}

function readDestinationAt(sentence: Sentence, terms: Term[], adpositionIndex: number): DestinationSlot | null {
  const direction = terms[adpositionIndex].isPostposition ? -1 : 1;
  const skipped: TermConcept[] = ['article', 'directory', 'named', 'newer'];
  const target: TermConcept[] = [...STORAGE_LOCATIONS, 'device'];
  const locationIndex = findNearbyIndex(terms, adpositionIndex + direction, direction, { target, skipped });
  if (locationIndex >= 0) {
    const destination = getConcept(terms[locationIndex], STORAGE_LOCATIONS) ?? 'internal';
    return { ...createSpan(locationIndex), destination, isExact: true, isLocation: true };
  }
  let nameIndex = adpositionIndex + direction;
  while (getConcept(terms[nameIndex], skipped)) nameIndex += direction;
  return readDirectoryName(sentence, terms, nameIndex, direction);
}

function isTimeOrSize(term: Term | undefined): boolean {
  return hasConcept(term, 'monthName', 'number', 'last', 'past', 'this', 'today', 'yesterday', 'now', 'weekdayName');
}

/** "Make a copy of the PDFs in Downloads" names their source, and "on the SD card" their destination. */
function isSourceOfCopy(sentence: Sentence, adposition: Term, { destination }: DestinationSlot): boolean {
  return mentionsConcept(sentence, 'copy') && !hasConcept(adposition, 'to') && SOURCE_LOCATIONS.includes(destination);
}

/** Finds the last place that "to" marks. The span includes the adposition. */
export function parseDestination(sentence: Sentence, terms: Term[]): DestinationSlot | null {
  const markers: TermConcept[] = mentionsConcept(sentence, 'put') ? ['to', 'in'] : ['to'];
  for (const adpositionIndex of findConceptIndexes(terms, ...markers).reverse()) {
    const slot = readDestinationAt(sentence, terms, adpositionIndex);
    if (!slot || isSourceOfCopy(sentence, terms[adpositionIndex], slot)) continue;
    const isDirectory =
      hasConcept(terms[slot.end], 'directory') || hasConcept(terms[slot.start - 1], 'directory', 'named');
    if (isTimeOrSize(terms[slot.start]) && !isDirectory) continue;
    return { ...slot, start: Math.min(slot.start, adpositionIndex), end: Math.max(slot.end, adpositionIndex + 1) };
  }
  return null;
}

/** In "from my phone to the SD card" the phone is the internal storage. */
export function isFromDevice(terms: Term[]): boolean {
  return findConceptIndexes(terms, 'device').some((termIndex) => hasAdposition(terms, createSpan(termIndex), 'from'));
}
