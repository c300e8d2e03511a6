import { SENTENCE_LANGUAGES } from '@/constants/languages';
import { FUNCTION_CONCEPTS } from '@/data/lexicons/lexicon';
import {
  AUDIO_KINDS,
  STORAGE_LOCATIONS,
  type AudioKind,
  type FileFilters,
  type StorageLocation,
} from '@/lib/files/file-filters';
import { DOC_KINDS, FILE_TYPES, type FileType } from '@/lib/files/file-types';
import type { ResultOrder } from '@/lib/intent/intent';
import {
  consumeSpans,
  createSpan,
  findAdpositionIndex,
  findConceptIndex,
  findConceptIndexes,
  getConcept,
  getTypedText,
  hasConcept,
  includesConcept,
  isFileName,
  isUnknown,
  mentionsConcept,
  type Sentence,
  type Span,
  type Term,
  type TermConcept,
} from '@/lib/intent/sentence';

import { parseDateRange } from './date-ranges';
import { parseOrder } from './order';
import { statesInterval } from './recurrence';
import { parseSizes } from './sizes';
import { parseSourceDirectory } from './source-directory';

/** The files that a request describes, and how completely the filters express that description. */
export interface FileDescription {
  filters: FileFilters;
  order: ResultOrder | null;
  fileLimit: number | null;
  extension: string | null;
  /** The request's terms, with its directory, sizes and dates consumed. */
  terms: Term[];
  /** The request has a word for files: a type, a document kind, a file name, a directory, or "files". */
  hasFileNoun: boolean;
  /** The last word for files is in the singular: "the photo". */
  isSingular: boolean;
  /** The request names the directory `filters.directoryName` itself, not files in it. */
  isWholeDirectory: boolean;
  /** The words of `filters.text`. */
  nameTerms: Term[];
  /** The name words that may be an unknown condition instead of a name. */
  unexplainedTerms: Term[];
  /** False when the request has a negation or a condition that the filters do not represent. */
  isRepresentable: boolean;
  /** False when the filters may select more files than the request means, even if `unexplainedTerms` are names. */
  hasExactConditions: boolean;
}

export const FILE_NOUNS: TermConcept[] = [...FILE_TYPES, ...DOC_KINDS, 'file'];
// prettier-ignore
const NEUTRAL_CONCEPTS: TermConcept[] = [
  ...FUNCTION_CONCEPTS, ...FILE_TYPES, ...DOC_KINDS, ...STORAGE_LOCATIONS,
  'consumed', 'file', 'directory', 'everything', 'duplicate', 'named', 'device', 'storage', 'only', 'polite', 'now',
  'anaphor', 'find', 'show',
];
const INEXACT_CONCEPTS: TermConcept[] = ['imprecise', 'question', 'this', 'last', 'past', 'newer', 'more', 'off'];
// prettier-ignore
const UNREPRESENTABLE_CONCEPTS: TermConcept[] = [
  'negation', 'qualifier', 'recurring', 'destructiveMention', 'trashBin',
  'small', 'less', 'older', 'before', 'after', 'until', 'ago',
];
const NON_NAME_CONCEPTS = [...NEUTRAL_CONCEPTS, ...INEXACT_CONCEPTS, ...UNREPRESENTABLE_CONCEPTS];
const MAX_INTRODUCED_NAME_TERMS = 3;
const FORMATS = ['word', 'excel', 'powerpoint', 'zipFormat', 'jpeg', 'plainText'] as const;
// prettier-ignore
const FORMAT_EXTENSIONS = {
  word: 'docx', excel: 'xls', powerpoint: 'ppt', zipFormat: 'zip', jpeg: 'jpg', plainText: 'txt',
} as const;
export const FORMAT_CONCEPTS: TermConcept[] = ['extension', ...FORMATS];

/** A request with a second type word, such as "PNG and JPG", has no single extension. */
function parseExtension(terms: Term[]): string | null {
  const typeTerms = terms.filter((term) => hasConcept(term, ...FILE_TYPES));
  if (typeTerms.length > 1 && includesConcept(terms, 'and')) return null;
  const term = typeTerms.find((typeTerm) => getConcept(typeTerm, FORMAT_CONCEPTS));
  const format = getConcept(term, FORMATS);
  return format ? FORMAT_EXTENSIONS[format] : (term?.folded.replace(/(...)s$/, '$1') ?? null);
}

/** "documents" is the directory in "in documents" and "documents folder", and the file type elsewhere. */
function isLocation(terms: Term[], termIndex: number): boolean {
  if (!hasConcept(terms[termIndex], 'document')) return true;
  const isBesideDirectory =
    hasConcept(terms[termIndex - 1], 'directory') || hasConcept(terms[termIndex + 1], 'directory');
  // French "des documents" is "of the documents".
  const adposition = terms[findAdpositionIndex(terms, createSpan(termIndex), 'in', 'from', 'to')];
  return isBesideDirectory || (adposition !== undefined && !hasConcept(adposition, 'of'));
}

function parseLocations(terms: Term[]): { locations: StorageLocation[]; typeSpans: Span[] } {
  const indexes = findConceptIndexes(terms, ...STORAGE_LOCATIONS).filter((index) => isLocation(terms, index));
  // In "downloaded from WhatsApp" the participle names no directory.
  const nounIndexes = indexes.filter((index) => !hasConcept(terms[index], 'fileFiller'));
  const locations = (nounIndexes.length > 0 ? nounIndexes : indexes).flatMap(
    (index) => getConcept(terms[index], STORAGE_LOCATIONS) ?? [],
  );
  const typeSpans = indexes.filter((index) => hasConcept(terms[index], 'document')).map(createSpan);
  return { locations: [...new Set(locations)], typeSpans };
}

function parseTypes(terms: Term[]): { types: FileType[]; isExact: boolean } {
  const indexes = findConceptIndexes(terms, ...FILE_TYPES);
  const types = [...new Set(indexes.flatMap((index) => getConcept(terms[index], FILE_TYPES) ?? []))];
  const isList = indexes.slice(1).every((index) => terms[index].startsClause || hasAdjacentAnd(terms, index));
  const isPdfDocuments = !isList && types.length === 2 && types.includes('pdf') && types.includes('document');
  if (isPdfDocuments) return { types: ['pdf'], isExact: true };
  // "The audio from the videos" is not a list of two types.
  return { types, isExact: types.length <= 1 || isList };
}

function parseAudioKinds(terms: Term[]): AudioKind[] {
  return AUDIO_KINDS.filter((kind) => terms.some((term) => hasConcept(term, kind) && hasConcept(term, 'audio')));
}

function hasAdjacentAnd(terms: Term[], termIndex: number): boolean {
  return hasConcept(terms[termIndex - (hasConcept(terms[termIndex - 1], 'article') ? 2 : 1)], 'and');
}

/** Returns the unknown words that "named" or "containing" introduces. */
function findIntroducedNames(terms: Term[]): Term[] {
  const namedIndex = findConceptIndex(terms, 'named');
  if (namedIndex < 0) return [];
  const direction = terms[namedIndex].isPostposition ? -1 : 1;
  const names: Term[] = [];
  for (let index = namedIndex + direction; isUnknown(terms[index]); index += direction) names.push(terms[index]);
  return names.length <= MAX_INTRODUCED_NAME_TERMS ? names : [];
}

function isInexact(terms: Term[], termIndex: number): boolean {
  const term = terms[termIndex];
  const isDemonstrative =
    hasConcept(term, 'that') &&
    !term.isPostposition &&
    hasConcept(terms[termIndex + 1], 'file', 'directory', ...FILE_TYPES);
  // German "aus" is also "from", and "diese" also refers to the previous result.
  const hasExactMeaning = hasConcept(term, 'from', 'to', 'anaphor');
  return isDemonstrative || (getConcept(term, INEXACT_CONCEPTS) !== undefined && !hasExactMeaning);
}

function hasSingularNoun(sentence: Sentence, terms: Term[]): boolean {
  const lastNoun = terms[findConceptIndexes(terms, ...FILE_NOUNS).pop() ?? -1];
  const hasFullGrammar = SENTENCE_LANGUAGES.some((language) => language === sentence.language);
  return hasFullGrammar && hasConcept(lastNoun, 'singular') && !mentionsConcept(sentence, 'all');
}

/** "PAN card" keeps "PAN" as a name word beside its document kind. */
function getNameWord(term: Term): Term {
  return hasConcept(term, ...DOC_KINDS) ? { ...term, end: term.start + term.folded.split(' ')[0].length } : term;
}

function getNameText(sentence: Sentence, nameTerms: Term[]): string | null {
  const nameWords = nameTerms.map(getNameWord);
  if (!nameWords.some((term) => term.correction)) return getTypedText(sentence, nameWords);
  return nameWords.map((term) => term.correction ?? getTypedText(sentence, [term])).join(' ');
}

/** Finds what a negation or an exception covers. As filters, those words would select the files to leave out. */
function findNegatedSpans(terms: Term[]): Span[] {
  const negationIndexes = findConceptIndexes(terms, 'negation');
  const coversPrecedingWords = (termIndex: number): boolean =>
    termIndex === terms.length - 1 || (terms[termIndex].isPostposition && !hasConcept(terms[termIndex], 'and'));
  const forwardIndex = negationIndexes.find((termIndex) => !coversPrecedingWords(termIndex)) ?? terms.length;
  const backwardIndex = negationIndexes.filter((termIndex) => termIndex < forwardIndex).pop() ?? 0;
  return [
    { start: 0, end: backwardIndex },
    { start: forwardIndex + 1, end: terms.length },
  ];
}

/** `requestTerms` are the terms of `sentence` with its verb, destination and recipient consumed. */
export function parseFileDescription(sentence: Sentence, requestTerms: Term[]): FileDescription {
  const affirmedTerms = consumeSpans(requestTerms, findNegatedSpans(requestTerms));
  const directory = parseSourceDirectory(sentence, affirmedTerms);
  const termsWithoutDirectory = consumeSpans(affirmedTerms, directory.spans);
  const sizes = parseSizes(termsWithoutDirectory);
  const termsWithoutSizes = consumeSpans(termsWithoutDirectory, sizes.spans);
  const dates = parseDateRange(termsWithoutSizes, sentence.now);
  // In "old videos from before 2024" the date says how old.
  const ageSpans =
    dates.before !== null && dates.after === null ? findConceptIndexes(termsWithoutSizes, 'older').map(createSpan) : [];
  const termsWithoutDates = consumeSpans(termsWithoutSizes, [...dates.spans, ...ageSpans]);
  const { locations, typeSpans } = parseLocations(termsWithoutDates);
  const { order, fileLimit, spans: orderSpans } = parseOrder(termsWithoutDates);
  const terms = consumeSpans(termsWithoutDates, [...typeSpans, ...orderSpans]);
  const { types, isExact: areTypesExact } = parseTypes(terms);
  const docKinds = [...new Set(terms.flatMap((term) => getConcept(term, DOC_KINDS) ?? []))];

  const nameTerms = terms.filter((term) => hasConcept(term, 'topic', 'selfie') || !getConcept(term, NON_NAME_CONCEPTS));
  const introducedNames = findIntroducedNames(terms);
  const unexplainedTerms = nameTerms.filter(
    (term) => !term.isLiteral && !hasConcept(term, 'topic', 'paperwork') && !introducedNames.includes(term),
  );
  const isScreenshotsAndOtherType = locations[0] === 'screenshots' && types.length > 1;
  const isRepresentable =
    dates.isRepresentable &&
    directory.isRepresentable &&
    locations.length <= 1 &&
    docKinds.length <= 1 &&
    !isScreenshotsAndOtherType &&
    !statesInterval(requestTerms) &&
    !includesConcept(terms, ...UNREPRESENTABLE_CONCEPTS);
  const hasExactConditions =
    isRepresentable &&
    sizes.isExact &&
    areTypesExact &&
    orderSpans.length === 0 &&
    !terms.some((_, termIndex) => isInexact(terms, termIndex));
  return {
    filters: {
      types,
      audioKinds: parseAudioKinds(terms),
      videoKind: includesConcept(terms, 'screen_recording') ? 'screen_recording' : null,
      minBytes: sizes.minBytes,
      maxBytes: sizes.maxBytes,
      after: dates.after,
      before: dates.before,
      storageLocation: locations[0] ?? null,
      directoryName: directory.directoryName,
      text: getNameText(sentence, nameTerms),
      docKind: docKinds[0] ?? null,
    },
    order,
    fileLimit,
    extension: parseExtension(terms),
    terms,
    hasFileNoun: directory.directoryName !== null || terms.some(isFileName) || includesConcept(terms, ...FILE_NOUNS),
    isSingular: hasSingularNoun(sentence, terms),
    isWholeDirectory: directory.isObject && !includesConcept(terms, ...FILE_NOUNS, 'everything'),
    nameTerms,
    unexplainedTerms,
    isRepresentable,
    hasExactConditions,
  };
}

/** The number of filters other than `text` that are set. `audioKinds` counts as part of `types`. */
export function countConditions({ types, audioKinds: _audioKinds, text: _text, ...filters }: FileFilters): number {
  return Object.values(filters).filter((value) => value !== null).length + Math.min(types.length, 1);
}
