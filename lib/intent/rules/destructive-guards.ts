import { FILE_TYPES } from '@/lib/files/file-types';
import {
  createSpan,
  findAdpositionIndex,
  findConceptIndexes,
  findNearbyIndex,
  getConcept,
  hasAdposition,
  hasConcept,
  includesConcept,
  isVerbFinal,
  mentionsConcept,
  type Sentence,
  type TermConcept,
} from '@/lib/intent/sentence';
import { VOLUME_LOCATIONS } from '@/lib/intent/slots/destinations';
import type { FileCommand } from '@/lib/intent/slots/file-command';
import { countConditions } from '@/lib/intent/slots/file-description';

/** Returns true when the command may mean something other than its reading. */
type Guard = (command: FileCommand, sentence: Sentence) => boolean;

const BEFORE_LEADING_VERB: TermConcept[] = ['filler', 'polite', 'now', 'and', 'only', 'to'];

/** A word was not explained, or the filters select more than the words do. */
const hasInexactWording: Guard = ({ description, targets }, sentence) =>
  !description.isExact || targets.isUncertain === true || mentionsConcept(sentence, 'negation');

/** "Show me what to delete". */
const hasSearchVerb: Guard = ({ objectTerms }) => includesConcept(objectTerms, 'find', 'show');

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

/** "Remove the picture from the PDF" and "delete the photos folder" use a type as a container. */
const hasContainerType: Guard = ({ objectTerms }) =>
  findConceptIndexes(objectTerms, ...FILE_TYPES).some((termIndex) => {
    if (hasConcept(objectTerms[termIndex], 'screenshots', 'documents')) return false;
    const adposition = objectTerms[findAdpositionIndex(objectTerms, createSpan(termIndex), 'from')];
    const isSource = adposition !== undefined && !hasConcept(adposition, 'article');
    return isSource || hasConcept(objectTerms[termIndex + 1], 'directory');
  });

/** "Photos of me". */
const hasPronounCondition: Guard = ({ objectTerms }) =>
  findConceptIndexes(objectTerms, 'of', 'from', 'with', 'about').some(
    (termIndex) => !objectTerms[termIndex].isPostposition && hasConcept(objectTerms[termIndex + 1], 'filler'),
  );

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

const GUARDS = [
  hasContainerType,
  hasPronounCondition,
  hasUnexplainedConjunction,
  hasAmbiguousDay,
  hasUnservedDestination,
  hasInexactWording,
  hasSearchVerb,
  hasSubordinateVerb,
  hasUnclearDirection,
  hasDestinationOfTrash,
  isPlaybackControl,
];

export function isDestructive(action: string | null | undefined): action is 'trash' | 'move' {
  return action === 'trash' || action === 'move';
}

/** Whether a trash or move command leaves no doubt about its files and its destination. */
export function isUnambiguous(command: FileCommand, sentence: Sentence): boolean {
  return !GUARDS.some((guard) => guard(command, sentence));
}
