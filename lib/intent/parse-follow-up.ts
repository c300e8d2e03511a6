import { CONFIDENCE_THRESHOLD, MAX_REQUEST_LENGTH } from '@/constants/limits';
import type { FileFilters } from '@/lib/files/file-filters';

import { intersectFilters, mergeFilters } from './combine-filters';
import type { Intent } from './intent';
import { completeReading, parseRequest, type ParseOptions } from './parse-request';
import { isDestructive } from './rules/destructive-guards';
import { describeDocuments } from './rules/document-question';
import { createCommandReading, rateDestructiveCommand } from './rules/file-action';
import { REJECTED, REJECTED_ACTION, UNSURE, type Reading } from './rules/rule';
import { describeSearch } from './rules/search';
import { widensSelection } from './rules/selection-guards';
import { hasConcept, includesConcept, mentionsConcept, type Sentence, type Term } from './sentence';
import { parseFileCommand, type FileCommand } from './slots/file-command';
import { countConditions, type FileDescription } from './slots/file-description';
import { parseRowPosition } from './slots/row-position';
import { tagSentence } from './tagging/tag-sentence';

const FOLLOW_UP_KINDS = ['search', 'file_action', 'summarise'];
/** "Play the first one" names no song, and "open the first one" no app. */
const ROW_KINDS = ['search', 'file_action', 'music', 'open_app'];
const MAX_UNEXPLAINED_TERMS = 2;

/** "Them", "only" and "the first" refer to the previous result, and so does a request that names no files of its own. */
function refersToResult(description: FileDescription): boolean {
  const { terms, hasFileNoun, nameTerms, unexplainedTerms, order, fileLimit } = description;
  if (includesConcept(nameTerms, 'unserved', 'manage') || unexplainedTerms.length > MAX_UNEXPLAINED_TERMS) return false;
  const namesOwnFiles = hasFileNoun || (nameTerms.length > 0 && !includesConcept(terms, 'named'));
  const isPosition = order === null && fileLimit !== null && nameTerms.length === 0;
  return isPosition || includesConcept(terms, 'anaphor', 'only') || !namesOwnFiles;
}

function readAction(sentence: Sentence, command: FileCommand, previousFilters: FileFilters): Reading | null {
  const { action, description } = command;
  if (action === 'free_space' || !refersToResult(description)) return null;
  // "Delete WhatsApp" and "wipe my phone" are about what they name, not about the result.
  const namesLocation =
    description.filters.storageLocation !== null || includesConcept(description.terms, 'device', 'storage');
  if (namesLocation && !includesConcept(description.terms, 'anaphor', 'only')) return null;
  const filters = intersectFilters(previousFilters, description.filters);
  if (command.hasSeveralSteps) return { ...UNSURE, filters: filters ?? previousFilters, hasSeveralSteps: true };
  const rating = isDestructive(action) ? rateDestructiveCommand(command, sentence, action) : {};
  if (!filters || widensSelection(command) || rating === REJECTED || mentionsConcept(sentence, 'duplicate')) {
    return { ...REJECTED_ACTION, filters: previousFilters };
  }
  return { ...createCommandReading(command, sentence), ...rating, filters };
}

function readRefinement(sentence: Sentence, previousFilters: FileFilters): Reading | null {
  const isSummary = mentionsConcept(sentence, 'summarise');
  const description = isSummary ? describeDocuments(sentence) : describeSearch(sentence);
  if (!refersToResult(description)) return null;
  const filters = mergeFilters(previousFilters, description.filters);
  if (isSummary) return { kind: 'summarise', filters };
  if (!description.isRepresentable) return { ...REJECTED, filters: previousFilters };
  const isDuplicates = mentionsConcept(sentence, 'duplicate');
  const { order, extension } = description;
  const hasCondition =
    isDuplicates || order !== null || countConditions(description.filters) > 0 || description.filters.text !== null;
  const isBareName =
    sentence.terms.length === 1 &&
    order === null &&
    !hasConcept(sentence.terms[0], 'large', 'monthName', 'number', 'today', 'yesterday');
  return hasCondition && !isBareName
    ? { kind: 'search', action: isDuplicates ? 'duplicates' : null, filters, order, extension }
    : null;
}

/** "Open the second one", or just "the second one". A bare "10th" may be a name word. */
function readOpenRow(sentence: Sentence, previousFilters: FileFilters): Reading | null {
  if (!mentionsConcept(sentence, 'open', 'show', 'article', 'fileFiller')) return null;
  const description = describeSearch(sentence);
  const filters = intersectFilters(previousFilters, description.filters);
  const isPlain = description.hasExactConditions && description.nameTerms.length === 0;
  return filters && isPlain && !mentionsConcept(sentence, 'duplicate') ? { kind: 'search', filters } : null;
}

/** Reads the request with an anaphor in place of its position, so that the rules for a whole result apply. */
function readRows(sentence: Sentence, previousFilters: FileFilters): Reading | null {
  const position = parseRowPosition(sentence);
  if (!position) return null;
  const { start, end, rowIndex, rowCount } = position;
  const terms = sentence.terms.map((term, termIndex): Term => {
    if (termIndex >= start && termIndex < end) return { ...term, concepts: ['anaphor'] };
    // With a position, "the second photo" leaves no doubt about which one.
    return { ...term, concepts: term.concepts.filter((concept) => concept !== 'singular') };
  });
  const rowSentence = { ...sentence, terms, concepts: new Set(terms.flatMap((term) => term.concepts)) };
  const command = parseFileCommand(rowSentence);
  if (!command) {
    const reading = rowCount === 1 ? readOpenRow(rowSentence, previousFilters) : null;
    return reading && { ...reading, rowIndex, fileLimit: 1 };
  }
  if (command.description.nameTerms.length > 0 || command.description.order !== null) return null;
  const reading = readAction(rowSentence, command, previousFilters);
  // The button of an offered action would take the whole result.
  return reading && { ...reading, unconfirmedAction: null, rowIndex, fileLimit: rowCount };
}

/**
 * Returns the Intent that refines or acts on the result of `previousFilters`, or `null` when `text` is a new request.
 * An action never selects a file outside that result.
 */
export function parseFollowUp(text: string, previousFilters: FileFilters, options: ParseOptions): Intent | null {
  if (text.length > MAX_REQUEST_LENGTH) return null;
  const { kind, confidence } = parseRequest(text, options);
  const sentence = tagSentence(text, options.now, options.language);
  const rowReading = ROW_KINDS.includes(kind) ? readRows(sentence, previousFilters) : null;
  if (rowReading) return completeReading(sentence, rowReading);
  if (confidence >= CONFIDENCE_THRESHOLD && !FOLLOW_UP_KINDS.includes(kind)) return null;
  const command = parseFileCommand(sentence);
  const reading = command ? readAction(sentence, command, previousFilters) : readRefinement(sentence, previousFilters);
  return reading && completeReading(sentence, reading);
}
