import type { Intent } from './intent';
import { completeReading, parseRequest, type ParseOptions } from './parse-request';
import { isDestructive, isUnambiguous } from './rules/destructive-guards';
import { describeDocuments } from './rules/document-question';
import { createCommandReading } from './rules/file-action';
import { CONFIDENCE, UNSURE, type Reading } from './rules/rule';
import { describeSearch } from './rules/search';
import { hasConcept, includesConcept, mentionsConcept, type Sentence } from './sentence';
import { parseFileCommand, type FileCommand } from './slots/file-command';
import { countConditions, type FileDescription } from './slots/file-description';
import { tagSentence } from './tagging/tag-sentence';

import { CONFIDENCE_THRESHOLD, MAX_REQUEST_LENGTH } from '@/constants/limits';
import type { FileFilters } from '@/lib/files/file-filters';

const FOLLOW_UP_KINDS = ['search', 'file_action', 'summarise'];
const MAX_UNEXPLAINED_TERMS = 2;

/** A stated filter replaces the previous one of its kind, the two dates counting as one. Name words add up. */
function mergeFilters(previous: FileFilters, stated: FileFilters): FileFilters {
  const dates = stated.after !== null || stated.before !== null ? stated : previous;
  const minBytes = stated.minBytes ?? previous.minBytes;
  const maxBytes = stated.maxBytes ?? previous.maxBytes;
  const sizes = minBytes !== null && maxBytes !== null && minBytes >= maxBytes ? stated : { minBytes, maxBytes };
  return {
    types: stated.types.length > 0 ? stated.types : previous.types,
    minBytes: sizes.minBytes,
    maxBytes: sizes.maxBytes,
    after: dates.after,
    before: dates.before,
    storageLocation: stated.storageLocation ?? previous.storageLocation,
    text: [previous.text, stated.text].filter(Boolean).join(' ') || null,
    docKind: stated.docKind ?? previous.docKind,
  };
}

function selectBound<Bound extends number | string>(
  left: Bound | null,
  right: Bound | null,
  side: 'lower' | 'upper',
): Bound | null {
  if (left === null || right === null) return left ?? right;
  return left > right === (side === 'lower') ? left : right;
}

/** Returns the filters of the files that match both, or `null` when no filters express that. */
function intersectFilters(previous: FileFilters, stated: FileFilters): FileFilters | null {
  const merged = mergeFilters(previous, stated);
  const isWithinPrevious =
    (previous.types.length === 0 ||
      merged.types.every((type) =>
        previous.types.includes(type === 'pdf' && !previous.types.includes(type) ? 'document' : type),
      )) &&
    merged.storageLocation === (previous.storageLocation ?? merged.storageLocation) &&
    merged.docKind === (previous.docKind ?? merged.docKind);
  if (!isWithinPrevious) return null;
  return {
    ...merged,
    minBytes: selectBound(previous.minBytes, stated.minBytes, 'lower'),
    maxBytes: selectBound(previous.maxBytes, stated.maxBytes, 'upper'),
    after: selectBound(previous.after, stated.after, 'lower'),
    before: selectBound(previous.before, stated.before, 'upper'),
  };
}

/** "Them" and "only" refer to the previous result, and so does a request that names no files of its own. */
function refersToResult({ terms, hasFileNoun, nameTerms, unexplainedTerms }: FileDescription): boolean {
  if (includesConcept(nameTerms, 'unserved', 'manage') || unexplainedTerms.length > MAX_UNEXPLAINED_TERMS) return false;
  return includesConcept(terms, 'anaphor', 'only') || (!hasFileNoun && nameTerms.length === 0);
}

function readAction(sentence: Sentence, command: FileCommand, previousFilters: FileFilters): Reading | null {
  const { action, description } = command;
  if (action === 'free_space' || !refersToResult(description)) return null;
  // "Delete WhatsApp" and "delete everything in Downloads" are about their location, not about the result.
  if (description.filters.storageLocation && !includesConcept(description.terms, 'anaphor', 'only')) return null;
  const filters = intersectFilters(previousFilters, description.filters);
  if (command.hasSeveralSteps) return { ...UNSURE, filters: filters ?? previousFilters, hasSeveralSteps: true };
  const isUnderstood = isDestructive(action) ? isUnambiguous(command, sentence) : description.isRepresentable;
  if (!filters || !isUnderstood || mentionsConcept(sentence, 'duplicate'))
    return { confidence: CONFIDENCE.rejected, filters: previousFilters };
  return { ...createCommandReading(command), filters };
}

function readRefinement(sentence: Sentence, previousFilters: FileFilters): Reading | null {
  const isSummary = mentionsConcept(sentence, 'summarise');
  const description = isSummary ? describeDocuments(sentence) : describeSearch(sentence);
  if (!refersToResult(description)) return null;
  const filters = mergeFilters(previousFilters, description.filters);
  if (isSummary) return { kind: 'summarise', filters };
  if (!description.isRepresentable) return { confidence: CONFIDENCE.rejected, filters: previousFilters };
  const isDuplicates = mentionsConcept(sentence, 'duplicate');
  const hasCondition = isDuplicates || countConditions(description.filters) > 0 || description.filters.text !== null;
  const isBareLocation =
    sentence.terms.length === 1 && !hasConcept(sentence.terms[0], 'large', 'monthName', 'number', 'today', 'yesterday');
  return hasCondition && !isBareLocation
    ? { kind: 'search', action: isDuplicates ? 'duplicates' : null, filters }
    : null;
}

/**
 * Returns the Intent that refines or acts on the result of `previousFilters`, or `null` when `text` is a new request.
 * An action never selects a file outside that result.
 */
export function parseFollowUp(text: string, previousFilters: FileFilters, options: ParseOptions): Intent | null {
  if (text.length > MAX_REQUEST_LENGTH) return null;
  const { kind, confidence } = parseRequest(text, options);
  if (confidence >= CONFIDENCE_THRESHOLD && !FOLLOW_UP_KINDS.includes(kind)) return null;
  const sentence = tagSentence(text, options.now, options.language);
  const command = parseFileCommand(sentence);
  const reading = command ? readAction(sentence, command, previousFilters) : readRefinement(sentence, previousFilters);
  return reading && completeReading(sentence, reading);
}
