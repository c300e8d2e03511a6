import { STORAGE_LOCATIONS } from '@/lib/files/file-filters';
import { FILE_TYPES } from '@/lib/files/file-types';
import {
  createSpan,
  extendSpan,
  findAdpositionIndex,
  findConceptIndex,
  findConceptIndexes,
  findNearbyIndex,
  getConcept,
  hasAdposition,
  hasConcept,
  includesConcept,
  isVerbFinal,
  mentionsConcept,
  trimTerms,
  type Sentence,
  type Term,
  type TermConcept,
} from '@/lib/intent/sentence';
import { VOLUME_LOCATIONS } from '@/lib/intent/slots/destinations';
import type { FileCommand } from '@/lib/intent/slots/file-command';
import { countConditions } from '@/lib/intent/slots/file-description';
import { containsEmoji } from '@/lib/text/tokenize';

/** Returns true when the command may mean something other than its reading. */
type Guard = (command: FileCommand, sentence: Sentence) => boolean;

const BEFORE_LEADING_VERB: TermConcept[] = ['filler', 'polite', 'now', 'and', 'only', 'to'];

/** The filters select more than the words do. */
const hasInexactWording: Guard = ({ description, targets }, sentence) =>
  !description.hasExactConditions || targets.isUncertain === true || mentionsConcept(sentence, 'negation');

/** "Show me what to delete" and "welche Fotos können weg". */
const asksForFiles: Guard = ({ objectTerms }) =>
  includesConcept(objectTerms, 'find', 'show') || hasConcept(objectTerms[0], 'which');

/** "Photos to delete" and "the videos I move" describe files. A command starts or ends with its verb. */
const hasSubordinateVerb: Guard = ({ verbIndex }, sentence) => {
  const { terms } = sentence;
  const isLeading = terms.slice(0, verbIndex).every((term) => getConcept(term, BEFORE_LEADING_VERB));
  if (isLeading || isVerbFinal(sentence)) return false;
  const isFinal = terms.slice(verbIndex + 1).every((term) => hasConcept(term, 'filler', 'polite'));
  const followsNoun = !hasConcept(terms[verbIndex - 1], 'to', 'for', 'filler', 'that');
  const isKeywordOrder = verbIndex === 1 && hasConcept(terms[0], ...FILE_TYPES);
  return !isKeywordOrder && !(isFinal && followsNoun);
};

/** In "move photos SD card" the drive may be the source or the destination, and "put the songs" has neither. */
const hasUnclearDirection: Guard = ({ action, verbIndex, targets, objectTerms }, { terms }) => {
  if (action !== 'move' || targets.fields.destination) return false;
  const volumeIndexes = findConceptIndexes(objectTerms, ...VOLUME_LOCATIONS);
  const hasUnmarkedVolume = volumeIndexes.some((index) => !hasAdposition(objectTerms, createSpan(index), 'from'));
  const hasUnreadDestination = objectTerms
    .slice(verbIndex)
    .some((term) => hasConcept(term, 'to') && !hasConcept(term, 'in'));
  return hasUnmarkedVolume || hasUnreadDestination || hasConcept(terms[verbIndex], 'put', 'create');
};

/** "Throw the photos onto the SD card" has a destination, so it does not mean deleting. */
const hasDestinationOfTrash: Guard = ({ action, objectTerms }) =>
  action === 'trash' &&
  findConceptIndexes(objectTerms, ...VOLUME_LOCATIONS, 'downloads', 'documents', 'device').some((termIndex) => {
    const adposition = objectTerms[findAdpositionIndex(objectTerms, createSpan(termIndex), 'to')];
    return adposition !== undefined && !hasConcept(adposition, 'in');
  });

/** "Remove the song" and "gaana hatao" also mean "stop playing it". */
const isPlaybackControl: Guard = ({ targets, description }, sentence) =>
  !targets.fields.destination && mentionsConcept(sentence, 'music') && countConditions(description.filters) === 1;

/** "Remove the picture from the PDF" uses a type as a container. */
const hasContainerType: Guard = ({ description: { terms } }) =>
  findConceptIndexes(terms, ...FILE_TYPES).some((termIndex) => {
    if (hasConcept(terms[termIndex], 'screenshots', 'documents')) return false;
    const adposition = terms[findAdpositionIndex(terms, createSpan(termIndex), 'from')];
    return adposition !== undefined && !hasConcept(adposition, 'article');
  });

/** Filters express a list of types and a pair of conditions, but not "photos and bills" or "SD card or USB". */
const hasUnexplainedConjunction: Guard = ({ description: { terms }, verbIndex }) =>
  findConceptIndexes(terms, 'and').some((termIndex) => {
    const options = {
      target: [...FILE_TYPES, 'consumed'] as const,
      skipped: ['article', 'fileFiller', 'from'] as const,
    };
    const left = terms[findNearbyIndex(terms, termIndex - 1, -1, options)];
    const right = terms[findNearbyIndex(terms, termIndex + 1, 1, options)];
    const startsRequest = termIndex === 0 && verbIndex > 0;
    return !startsRequest && !(left && right && hasConcept(left, 'consumed') === hasConcept(right, 'consumed'));
  });

/** "Kal" is yesterday in "kal ki photos", and may be tomorrow in "kal photos delete karna". */
const hasAmbiguousDay: Guard = (_command, { terms }) =>
  findConceptIndexes(terms, 'tomorrow', 'dayAfterTomorrow').some(
    (termIndex) => !hasConcept(terms[termIndex + 1], 'of', 'fileFiller', 'since'),
  );

/** "Move the photos to Google Drive" and "WhatsApp pe photo daalo" name no directory. */
const hasUnservedDestination: Guard = ({ action, targets }, { terms }) =>
  action === 'move' &&
  targets.spans.some(({ start, end }) =>
    includesConcept(terms.slice(start, end), 'unserved', 'manage', 'whatsapp', 'telegram', 'bluetooth'),
  );

/** The filters of "the photos that are also on the SD card" select the copies that are to be kept. */
const refersToCopies: Guard = ({ objectTerms }) =>
  findConceptIndexes(objectTerms, ...STORAGE_LOCATIONS).some((termIndex) => {
    const span = createSpan(termIndex);
    const { start, end } = extendSpan(span, findAdpositionIndex(objectTerms, span, 'in'));
    const previousIndex = findNearbyIndex(objectTerms, start - 1, -1, { target: ['also'], skipped: ['fileFiller'] });
    return end - start > 1 && (previousIndex >= 0 || hasConcept(objectTerms[end], 'also'));
  });

/** So do those of "delete the photos that are on the SD card from my phone". */
const namesDeviceAndDrive: Guard = ({ objectTerms }) =>
  includesConcept(objectTerms, 'device') && includesConcept(objectTerms, 'sd_card', 'usb');

const GUARDS = [
  refersToCopies,
  namesDeviceAndDrive,
  hasContainerType,
  hasUnexplainedConjunction,
  hasAmbiguousDay,
  hasUnservedDestination,
  hasInexactWording,
  asksForFiles,
  hasSubordinateVerb,
  hasUnclearDirection,
  hasDestinationOfTrash,
  isPlaybackControl,
];

/** "Delete Goa photos" is exact if "Goa" is a name. An emoji or a misspelt word may be one too. */
const hasUnknownWord: Guard = ({ description }, { text }) =>
  description.unexplainedTerms.length > 0 ||
  description.nameTerms.some((term) => term.correction) ||
  containsEmoji(text);

/** The "Work" of "the files in Work" may be a directory rather than a word of their names. */
const hasTopicAsContainer: Guard = ({ description: { terms } }) =>
  findConceptIndexes(terms, 'topic', 'paperwork').some((termIndex) =>
    hasAdposition(terms, createSpan(termIndex), 'in'),
  );

/** "We delete photos" and "delete the photos?" are no commands, unlike "can you delete the photos?". */
const isStatementOrQuestion: Guard = (_command, sentence) => {
  const { terms, text } = sentence;
  const leadingCount = terms.length - trimTerms(terms, BEFORE_LEADING_VERB, []).length;
  const hasSubject = includesConcept(terms.slice(0, leadingCount), 'subject');
  const isQuestion = text.includes('?') || mentionsConcept(sentence, 'tagQuestion');
  return (hasSubject || isQuestion) && !mentionsConcept(sentence, 'polite');
};

/** "Delete the photo" means one file, and filters select every match. */
const hasSingularObject: Guard = ({ action, description: { isSingular, filters } }, sentence) => {
  if (!isSingular) return false;
  // In Hindi the plural of these nouns has the same form, so only a bare one is in doubt: "bill hatao".
  return !isVerbFinal(sentence) || (action === 'trash' && countConditions(filters) === 1);
};

/** The filters of "delete the movies" select all videos, the camera's included. */
const hasSubtypeOnly: Guard = ({ description: { terms, filters } }) =>
  filters.text === null && filters.directoryName === null && includesConcept(terms, 'subtype');

/** The filters of "delete the photos I received today" also select those that were taken today. */
const hasOriginWithoutLocation: Guard = ({ description: { terms, filters } }) =>
  filters.storageLocation === null && filters.directoryName === null && includesConcept(terms, 'origin');

/** "Delete the Goa folder" removes whatever is in it, so its files are listed first. */
const deletesWholeDirectory: Guard = ({ action, description }) => action === 'trash' && description.isWholeDirectory;

/** In "large videos and photos from today" each condition may belong to the nearer type alone. */
const hasAmbiguousScope: Guard = ({ objectTerms, description: { filters, terms } }) => {
  if (filters.types.length < 2) return false;
  const isCondition = (term: Term, termIndex: number): boolean =>
    !hasConcept(objectTerms[termIndex], 'consumed') && hasConcept(term, 'consumed', 'topic', ...STORAGE_LOCATIONS);
  const conditionIndexes = terms.flatMap((term, termIndex) => (isCondition(term, termIndex) ? [termIndex] : []));
  const firstTypeIndex = findConceptIndex(terms, ...FILE_TYPES);
  return (
    conditionIndexes.some((termIndex) => termIndex < firstTypeIndex) &&
    conditionIndexes.some((termIndex) => termIndex > firstTypeIndex)
  );
};

/** Doubts that the user settles by looking at the listed files. */
const SOFT_GUARDS = [
  hasUnknownWord,
  hasTopicAsContainer,
  isStatementOrQuestion,
  hasSingularObject,
  hasSubtypeOnly,
  hasOriginWithoutLocation,
  deletesWholeDirectory,
  hasAmbiguousScope,
];

export function isDestructive(action: string | null | undefined): action is 'trash' | 'move' {
  return action === 'trash' || action === 'move';
}

/** Rates a trash or move command: `certain` opens the Confirm sheet, and `offered` a list with a button for it. */
export function checkDestructiveCommand(command: FileCommand, sentence: Sentence): 'certain' | 'offered' | 'rejected' {
  if (GUARDS.some((guard) => guard(command, sentence))) return 'rejected';
  return SOFT_GUARDS.some((guard) => guard(command, sentence)) ? 'offered' : 'certain';
}
