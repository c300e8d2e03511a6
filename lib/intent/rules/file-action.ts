import { CONFIDENCE, REJECTED, UNSURE, type Reading, type Rule } from './rule';
import { rateDescription } from './search';

import { NEARBY_DESTINATION, type FileAction } from '@/lib/intent/intent';
import {
  consumeSpans,
  createSpan,
  findConceptIndexes,
  hasConcept,
  includesConcept,
  mentionsConcept,
  type Sentence,
  type Span,
  type Term,
} from '@/lib/intent/sentence';
import { isFromDevice, parseDestination } from '@/lib/intent/slots/destinations';
import { countConditions, parseFileDescription, type FileDescription } from '@/lib/intent/slots/file-description';
import { parseFileVerbs } from '@/lib/intent/slots/file-verbs';
import { parseRecipient } from '@/lib/intent/slots/recipients';
import { findAmounts } from '@/lib/intent/slots/sizes';

export interface FileCommand {
  action: FileAction;
  hasSeveralSteps: boolean;
  /** Destination, recipient and amount. */
  targets: Reading;
  description: FileDescription;
  /** The wording leaves no doubt about which files and which destination are meant. */
  isExact: boolean;
}

interface Targets {
  fields: Reading;
  spans: Span[];
  isExact?: boolean;
}

const DIRECTED_ACTIONS: FileAction[] = ['move', 'copy', 'extract', 'zip'];
const VOLUMES = ['sd_card', 'usb', 'internal'];

export function isDestructive(action: string | null | undefined): boolean {
  return action === 'trash' || action === 'move';
}

function parseShareTargets(sentence: Sentence, terms: Term[]): Targets {
  const nearbySpans = findConceptIndexes(terms, 'nearby').map(createSpan);
  if (nearbySpans.length > 0) return { fields: { destination: NEARBY_DESTINATION }, spans: nearbySpans };
  const slot = parseDestination(sentence, terms);
  // Sending files to a drive leaves the originals in place.
  if (slot && VOLUMES.includes(slot.destination))
    return { fields: { action: 'copy', destination: slot.destination }, spans: [slot] };
  const { contactQuery, chatApp, spans } = parseRecipient(sentence);
  return { fields: { contactQuery, chatApp, channel: chatApp && 'chat' }, spans };
}

function parseTargets(sentence: Sentence, terms: Term[], action: FileAction): Targets {
  if (action === 'share') return parseShareTargets(sentence, terms);
  if (action === 'free_space') {
    const amounts = findAmounts(terms);
    return {
      fields: { targetBytes: amounts[0]?.bytes ?? null },
      spans: [...amounts, ...findConceptIndexes(terms, 'junk').map(createSpan)],
    };
  }
  const slot = DIRECTED_ACTIONS.includes(action) ? parseDestination(sentence, terms) : null;
  return slot
    ? { fields: { destination: slot.destination }, spans: [slot], isExact: slot.isExact }
    : { fields: {}, spans: [] };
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
  if (targets.fields.destination && isFromDevice(objectTerms)) description.filters.storageLocation ??= 'internal';
  // A search verb beside the action makes "show me what to delete" or "delete the search results".
  const hasSearchVerb = objectTerms.some((term) => hasConcept(term, 'find', 'show') && !hasConcept(term, 'filler'));
  return {
    action,
    hasSeveralSteps: actions.length > 1,
    targets: targets.fields,
    description,
    isExact:
      description.isExact && targets.isExact !== false && !hasSearchVerb && !mentionsConcept(sentence, 'negation'),
  };
}

export function createCommandReading({ action, targets, description }: FileCommand, confidence: number): Reading {
  return { kind: 'file_action', action, filters: description.filters, confidence, ...targets };
}

/** Whether a destructive command names files. "Delete WhatsApp" does not, and "delete my files" names all of them. */
function hasDefiniteObject(sentence: Sentence, { action, description }: FileCommand): boolean {
  const { filters, hasFileNoun } = description;
  const isRestricted = countConditions(filters) > 0 || filters.text !== null;
  const namesContents = mentionsConcept(sentence, 'everything') || filters.storageLocation === 'downloads';
  const namesFiles = hasFileNoun || namesContents || includesConcept(description.nameTerms, 'paperwork');
  return namesFiles && (isRestricted || action === 'move') && !mentionsConcept(sentence, 'anaphor');
}

function rateCommand(sentence: Sentence, command: FileCommand): number {
  const { action, description, targets } = command;
  if (isDestructive(action))
    return command.isExact && hasDefiniteObject(sentence, command) ? CONFIDENCE.certain : CONFIDENCE.rejected;
  if (!description.isRepresentable) return CONFIDENCE.rejected;
  const isFreeingSpace =
    action === 'free_space' &&
    (mentionsConcept(sentence, 'storage', 'device', 'junk', 'memory') || targets.targetBytes);
  const isBareCommand =
    description.nameTerms.length === 0 && (action === 'free_space' || targets.destination === NEARBY_DESTINATION);
  if (isFreeingSpace || isBareCommand) return CONFIDENCE.certain;
  const hasNamedObject = (action === 'extract' || action === 'zip') && description.nameTerms.length > 0;
  return Math.max(rateDescription(sentence, description), hasNamedObject ? CONFIDENCE.likely : 0);
}

export const readFileAction: Rule = (sentence) => {
  const command = parseFileCommand(sentence);
  if (!command) return null;
  const { action, description } = command;
  if (command.hasSeveralSteps) return { ...UNSURE, hasSeveralSteps: description.hasFileNoun };
  if (mentionsConcept(sentence, 'duplicate')) {
    // The Duplicates screen keeps one copy of each file, which trashing by filter would not.
    const isCleanUp = (action === 'trash' || action === 'free_space') && description.isExact;
    return isCleanUp ? { kind: 'search', action: 'duplicates', filters: description.filters } : REJECTED;
  }
  const isJunkRemoval =
    action === 'trash' && mentionsConcept(sentence, 'junk') && !mentionsConcept(sentence, 'negation');
  if (isJunkRemoval && countConditions(description.filters) === 0) return { kind: 'file_action', action: 'free_space' };
  const reading = createCommandReading(command, rateCommand(sentence, command));
  return action === 'free_space' ? { ...reading, filters: { ...description.filters, text: null } } : reading;
};
