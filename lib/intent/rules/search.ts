import { DOC_KINDS } from '@/lib/files/file-types';
import {
  consumeSpans,
  createSpan,
  findConceptIndexes,
  hasConcept,
  includesConcept,
  mentionsConcept,
  type Sentence,
} from '@/lib/intent/sentence';
import { countConditions, parseFileDescription, type FileDescription } from '@/lib/intent/slots/file-description';

import { CONFIDENCE, type Reading } from './rule';

const UNEXPLAINED_WORD_PENALTY = 0.08;

/** Whether the request is about something else, which only a noun such as "photo" or "PDF" would make a name. */
function isUnserved({ filters, nameTerms }: FileDescription): boolean {
  if (includesConcept(nameTerms, 'manage', 'create', 'add', 'start')) return true;
  const namesFiles = filters.docKind !== null || filters.types.some((type) => type !== 'audio');
  return !namesFiles && nameTerms.some((term) => hasConcept(term, 'unserved') && !hasConcept(term, 'paperwork'));
}

function getEvidenceConfidence(sentence: Sentence, { filters, hasFileNoun, nameTerms }: FileDescription): number {
  if (hasFileNoun || mentionsConcept(sentence, 'duplicate')) return CONFIDENCE.certain;
  const hasNamedSubject =
    nameTerms.some((term) => term.isLiteral || hasConcept(term, 'paperwork')) ||
    (mentionsConcept(sentence, 'find') && nameTerms.length > 0);
  const hasFileCondition = filters.storageLocation !== null || filters.minBytes !== null || filters.maxBytes !== null;
  if (hasNamedSubject || (hasFileCondition && nameTerms.length <= 1)) return CONFIDENCE.likely;
  const isKnownSubject =
    nameTerms.length > 0 ? nameTerms.every((term) => hasConcept(term, 'topic')) : countConditions(filters) > 0;
  return isKnownSubject && !mentionsConcept(sentence, 'question') ? CONFIDENCE.likely : CONFIDENCE.unsure;
}

/** Rates a description by the evidence that it is about files, less the words that nothing explains. */
export function rateDescription(sentence: Sentence, description: FileDescription): number {
  if (!description.isRepresentable || isUnserved(description)) return CONFIDENCE.rejected;
  const penalty = UNEXPLAINED_WORD_PENALTY * description.unexplainedTerms.length;
  return Math.max(CONFIDENCE.rejected, getEvidenceConfidence(sentence, description) - penalty);
}

export function describeSearch(sentence: Sentence): FileDescription {
  const { terms } = sentence;
  const verbSpans = findConceptIndexes(terms, 'open', 'tell').map(createSpan);
  // The "copy" of "passport copy" is no name word.
  const copySpans = findConceptIndexes(terms, 'copy')
    .filter((termIndex) => hasConcept(terms[termIndex - 1], ...DOC_KINDS))
    .map(createSpan);
  // "Ich finde meinen Pass nicht" negates the finding, not a condition.
  const isNotFound = mentionsConcept(sentence, 'find') && hasConcept(terms[terms.length - 1], 'negation');
  const negationSpans = isNotFound ? [createSpan(terms.length - 1)] : [];
  return parseFileDescription(sentence, consumeSpans(terms, [...verbSpans, ...copySpans, ...negationSpans]));
}

export function readSearch(sentence: Sentence): Reading {
  const description = describeSearch(sentence);
  return {
    kind: 'search',
    action: mentionsConcept(sentence, 'duplicate') ? 'duplicates' : null,
    filters: description.filters,
    order: description.order,
    isWholeDirectory: description.isWholeDirectory,
    extension: description.extension,
    confidence: rateDescription(sentence, description),
  };
}
