import { CONFIDENCE_THRESHOLD } from '@/constants/limits';
import { NEARBY_DESTINATION } from '@/lib/intent/intent';
import { includesConcept, isVerbFinal, mentionsConcept, type Sentence } from '@/lib/intent/sentence';
import { parseFileCommand, type FileCommand } from '@/lib/intent/slots/file-command';
import { countConditions } from '@/lib/intent/slots/file-description';

import { checkDestructiveCommand, isDestructive } from './destructive-guards';
import { CONFIDENCE, REJECTED, REJECTED_ACTION, UNSURE, type Reading, type Rule } from './rule';
import { rateDescription } from './search';
import { selectsWholeTypes, widensSelection } from './selection-guards';

/** "Send the bill" and "compress this video" mean one of the matches. In Hindi the plural has the same form. */
function meansOneMatch({ action, description }: FileCommand, sentence: Sentence): boolean {
  const { isSingular, terms, filters, extension } = description;
  const isOneFile = isSingular && !isVerbFinal(sentence) && !includesConcept(terms, 'and');
  return isOneFile && (action === 'share' || (selectsWholeTypes(filters) && extension === null));
}

export function createCommandReading(command: FileCommand, sentence: Sentence): Reading {
  const { action, targets, description } = command;
  // The other words of "free up some space, it is full" are not names.
  const hasNames = action !== 'free_space' || description.filters.types.length > 0;
  const filters = hasNames ? description.filters : { ...description.filters, text: null };
  const { order, extension, isWholeDirectory } = description;
  const fileLimit = description.fileLimit ?? (meansOneMatch(command, sentence) ? 1 : null);
  return { kind: 'file_action', action, filters, order, fileLimit, isWholeDirectory, extension, ...targets.fields };
}

/** Whether a destructive command names files. "Delete WhatsApp" does not, and "delete my files" names all of them. */
function hasDefiniteObject({ action, description }: FileCommand, sentence: Sentence): boolean {
  const { filters, hasFileNoun, terms } = description;
  const isRestricted = countConditions(filters) > 0 || filters.text !== null;
  // "Everything from today" may be appointments, but "everything on the SD card" is files.
  const namesContents = mentionsConcept(sentence, 'everything')
    ? filters.storageLocation !== null
    : filters.storageLocation === 'downloads';
  return (hasFileNoun || namesContents) && (isRestricted || action === 'move') && !includesConcept(terms, 'anaphor');
}

/** Whether the verb and its target make a complete request without a word for files. */
function isSelfEvident({ action, description, targets }: FileCommand, sentence: Sentence): boolean {
  const hasName = description.nameTerms.length > 0;
  if (action === 'extract' || action === 'zip') return hasName;
  if (action !== 'free_space') return targets.fields.destination === NEARBY_DESTINATION;
  return (
    !hasName || mentionsConcept(sentence, 'storage', 'device', 'junk', 'memory') || Boolean(targets.fields.targetBytes)
  );
}

/** Returns the confidence of a trash or move command, and the action to offer where it is too low. */
export function rateDestructiveCommand(command: FileCommand, sentence: Sentence, action: 'trash' | 'move'): Reading {
  const verdict = checkDestructiveCommand(command, sentence);
  if (verdict === 'certain') return { confidence: CONFIDENCE.certain };
  return verdict === 'offered' ? { ...REJECTED, unconfirmedAction: action } : REJECTED;
}

/** "These photos" points at files that a new request does not have. */
function hasUnresolvedReference(command: FileCommand, sentence: Sentence): boolean {
  const { terms, filters } = command.description;
  return selectsWholeTypes(filters) && includesConcept(terms, 'this', 'anaphor') && !meansOneMatch(command, sentence);
}

function rateCommand(command: FileCommand, sentence: Sentence): Reading {
  const { action, description } = command;
  if (description.hasFileNoun && (widensSelection(command) || hasUnresolvedReference(command, sentence)))
    return REJECTED_ACTION;
  if (isDestructive(action)) {
    return hasDefiniteObject(command, sentence) ? rateDestructiveCommand(command, sentence, action) : REJECTED;
  }
  if (!description.isRepresentable) return REJECTED;
  const confidence = isSelfEvident(command, sentence) ? CONFIDENCE.likely : rateDescription(sentence, description);
  // A model may drop the name words, which would leave every file of the type.
  const { filters } = description;
  const dependsOnNames =
    filters.text !== null && filters.types.length > 0 && selectsWholeTypes({ ...filters, text: null });
  return confidence < CONFIDENCE_THRESHOLD && dependsOnNames ? REJECTED_ACTION : { confidence };
}

/** Duplicates and junk go to the cleaner, which keeps one copy of each file. Trashing by filter would not. */
function readCleanUp({ action, description }: FileCommand, sentence: Sentence): Reading {
  const { filters, hasExactConditions, unexplainedTerms, isRepresentable } = description;
  const isRemoval = isRepresentable && (action === 'trash' || action === 'free_space');
  if (!mentionsConcept(sentence, 'duplicate')) {
    return isRemoval && countConditions(filters) === 0 ? { kind: 'file_action', action: 'free_space' } : REJECTED;
  }
  const isExact = hasExactConditions && unexplainedTerms.length === 0;
  return isRemoval && isExact ? { kind: 'search', action: 'duplicates', filters } : REJECTED;
}

export const readFileAction: Rule = (sentence) => {
  const command = parseFileCommand(sentence);
  if (!command) return null;
  if (command.hasSeveralSteps) {
    return { ...UNSURE, filters: command.description.filters, hasSeveralSteps: command.description.hasFileNoun };
  }
  const isJunkRemoval = command.action === 'trash' && mentionsConcept(sentence, 'junk');
  if (isJunkRemoval || mentionsConcept(sentence, 'duplicate')) return readCleanUp(command, sentence);
  return { ...createCommandReading(command, sentence), ...rateCommand(command, sentence) };
};
