import { NEARBY_DESTINATION, type FileAction, type Intent } from '@/lib/intent/intent';
import {
  consumeSpans,
  createSpan,
  findConceptIndexes,
  includesConcept,
  type Sentence,
  type Span,
  type Term,
} from '@/lib/intent/sentence';

import { isFromDevice, parseDestination, VOLUME_LOCATIONS } from './destinations';
import { countConditions, parseFileDescription, type FileDescription } from './file-description';
import { parseFileVerbs } from './file-verbs';
import { parseRecipient } from './recipients';
import { findAmounts } from './sizes';

interface Targets {
  /** Destination, recipient and amount. */
  fields: Partial<Intent>;
  spans: Span[];
  /** The directory name may include words that are not part of it. */
  isUncertain?: boolean;
}

export interface FileCommand {
  action: FileAction;
  hasSeveralSteps: boolean;
  /** The index of the first verb. */
  verbIndex: number;
  targets: Targets;
  /** The terms of the sentence, with the verb and the targets consumed. */
  objectTerms: Term[];
  description: FileDescription;
}

const NO_TARGETS: Targets = { fields: {}, spans: [] };

function parseShareTargets(sentence: Sentence, terms: Term[]): Targets {
  const nearbySpans = findConceptIndexes(terms, 'nearby').map(createSpan);
  if (nearbySpans.length > 0) return { fields: { destination: NEARBY_DESTINATION }, spans: nearbySpans };
  const slot = parseDestination(sentence, terms);
  if (slot && VOLUME_LOCATIONS.some((location) => location === slot.destination)) {
    // Sending files to a drive leaves the originals in place.
    return { fields: { action: 'copy', destination: slot.destination }, spans: [slot] };
  }
  const { contactQuery, chatApp, spans } = parseRecipient(sentence);
  return { fields: { contactQuery, chatApp, channel: chatApp && 'chat' }, spans };
}

function parseSpaceTarget(terms: Term[]): Targets {
  const amounts = findAmounts(terms);
  const junkSpans = findConceptIndexes(terms, 'junk').map(createSpan);
  return { fields: { targetBytes: amounts[0]?.bytes ?? null }, spans: [...amounts, ...junkSpans] };
}

function parseDirectoryTarget(sentence: Sentence, terms: Term[], action: FileAction): Targets {
  const slot = parseDestination(sentence, terms);
  if (!slot) return NO_TARGETS;
  // Where one word means both "in" and "into", "extract the archive in Downloads" names the source.
  const canBeSource = action === 'zip' || (action === 'extract' && slot.isLocation);
  const isSource = canBeSource && includesConcept(terms.slice(slot.start, slot.end), 'in');
  return isSource
    ? NO_TARGETS
    : { fields: { destination: slot.destination }, spans: [slot], isUncertain: !slot.isExact };
}

function parseTargets(sentence: Sentence, terms: Term[], action: FileAction): Targets {
  switch (action) {
    case 'share':
      return parseShareTargets(sentence, terms);
    case 'free_space':
      return parseSpaceTarget(terms);
    case 'move':
    case 'copy':
    case 'zip':
    case 'extract':
      return parseDirectoryTarget(sentence, terms, action);
    default:
      return NO_TARGETS;
  }
}

/** Parses the verb of a file action with its arguments. Returns `null` when the sentence has no such verb. */
export function parseFileCommand(sentence: Sentence): FileCommand | null {
  const { actions, spans } = parseFileVerbs(sentence.terms);
  if (actions.length === 0) return null;
  const [action] = actions;
  const terms = consumeSpans(sentence.terms, spans);
  const targets = parseTargets(sentence, terms, action);
  const objectTerms = consumeSpans(terms, targets.spans);
  const description = parseFileDescription(sentence, objectTerms);
  // Alone, the location would turn "delete everything from my phone" into a filtered request.
  const isFilteredTrash = action === 'trash' && countConditions(description.filters) > 0;
  if ((targets.fields.destination || isFilteredTrash) && isFromDevice(objectTerms))
    description.filters.storageLocation ??= 'internal';
  return { action, hasSeveralSteps: actions.length > 1, verbIndex: spans[0].start, targets, objectTerms, description };
}
