import { NEARBY_DESTINATION, type Intent } from '@/lib/intent/intent';
import { includesConcept, mentionsConcept, type Sentence } from '@/lib/intent/sentence';
import { parseFileCommand, type FileCommand } from '@/lib/intent/slots/file-command';
import { countConditions } from '@/lib/intent/slots/file-description';

import { isDestructive, isUnambiguous } from './destructive-guards';
import { CONFIDENCE, REJECTED, UNSURE, type Reading, type Rule } from './rule';
import { rateDescription } from './search';

export function createCommandReading({ action, targets, description }: FileCommand): Reading {
  // The other words of "free up some space, it is full" are not names.
  const hasNames = action !== 'free_space' || description.filters.types.length > 0;
  const filters = hasNames ? description.filters : { ...description.filters, text: null };
  return { kind: 'file_action', action, filters, order: description.order, ...targets.fields };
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

function isSafe(command: FileCommand, sentence: Sentence): boolean {
  return isUnambiguous(command, sentence) && hasDefiniteObject(command, sentence);
}

/** "Delete Goa photos" would be safe if "Goa" were known to be a name. The user can tell from the result. */
function findUnconfirmedAction(command: FileCommand, sentence: Sentence): Intent['unconfirmedAction'] {
  const { action, description } = command;
  if (!isDestructive(action) || description.isExact) return null;
  const namingCommand = { ...command, description: { ...description, isExact: description.hasExactConditions } };
  return isSafe(namingCommand, sentence) ? action : null;
}

function rateCommand(command: FileCommand, sentence: Sentence): number {
  if (isDestructive(command.action)) return isSafe(command, sentence) ? CONFIDENCE.certain : CONFIDENCE.rejected;
  if (!command.description.isRepresentable) return CONFIDENCE.rejected;
  return isSelfEvident(command, sentence) ? CONFIDENCE.likely : rateDescription(sentence, command.description);
}

/** Duplicates and junk go to the cleaner, which keeps one copy of each file. Trashing by filter would not. */
function readCleanUp({ action, description }: FileCommand, sentence: Sentence): Reading {
  const { filters, isExact, isRepresentable } = description;
  const isRemoval = isRepresentable && (action === 'trash' || action === 'free_space');
  if (!mentionsConcept(sentence, 'duplicate')) {
    return isRemoval && countConditions(filters) === 0 ? { kind: 'file_action', action: 'free_space' } : REJECTED;
  }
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
  return {
    ...createCommandReading(command),
    confidence: rateCommand(command, sentence),
    unconfirmedAction: findUnconfirmedAction(command, sentence),
  };
};
