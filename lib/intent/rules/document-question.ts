import { DOC_KINDS } from '@/lib/files/file-types';
import {
  consumeSpans,
  createSpan,
  findConceptIndexes,
  hasConcept,
  isUnknown,
  mentionsConcept,
  type Sentence,
} from '@/lib/intent/sentence';
import { parseFileDescription, type FileDescription } from '@/lib/intent/slots/file-description';

import { REJECTED, type Rule } from './rule';

/** Describes the files that a summary or a question is about. */
export function describeDocuments(sentence: Sentence): FileDescription {
  const questionSpans = findConceptIndexes(sentence.terms, 'summarise', 'factQuestion', 'tell', 'create', 'write');
  return parseFileDescription(sentence, consumeSpans(sentence.terms, questionSpans.map(createSpan)));
}

function namesDocument(sentence: Sentence): boolean {
  const { terms } = sentence;
  // "The Umsätze file" is one document; "my files" are not.
  const namesFile = findConceptIndexes(terms, 'file').some((termIndex) => isUnknown(terms[termIndex - 1]));
  return namesFile || mentionsConcept(sentence, ...DOC_KINDS, 'paperwork', 'pdf', 'document');
}

/** "What is this PDF about?" */
function asksForSubject(sentence: Sentence): boolean {
  const { terms } = sentence;
  return hasConcept(terms[0], 'question') && hasConcept(terms[terms.length - 1], 'about') && namesDocument(sentence);
}

export const readSummary: Rule = (sentence) => {
  if (!mentionsConcept(sentence, 'summarise') && !asksForSubject(sentence)) return null;
  if (mentionsConcept(sentence, 'share', 'trash', 'move', 'copy', 'zip')) return { ...REJECTED, hasSeveralSteps: true };
  const { filters, hasFileNoun } = describeDocuments(sentence);
  const isAboutSomethingElse =
    mentionsConcept(sentence, 'unserved') && !hasFileNoun && !mentionsConcept(sentence, 'paperwork');
  return isAboutSomethingElse || mentionsConcept(sentence, 'negation') ? REJECTED : { kind: 'summarise', filters };
};

/** Reads a question about what a document states: "when does my passport expire". */
export const readDocumentQuestion: Rule = (sentence) => {
  const isAboutFiles = mentionsConcept(sentence, 'find', 'storage', 'trash', 'move', 'share', 'destructiveMention');
  if (!namesDocument(sentence) || isAboutFiles || !mentionsConcept(sentence, 'factQuestion')) return null;
  return { kind: 'answer', filters: describeDocuments(sentence).filters };
};
