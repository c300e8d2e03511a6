import { FUNCTION_CONCEPTS } from '@/data/lexicons/lexicon';
import {
  findConceptIndex,
  getTypedText,
  hasConcept,
  includesConcept,
  isVerbFinal,
  mentionsConcept,
  trimTerms,
  type Sentence,
  type TermConcept,
} from '@/lib/intent/sentence';

import { UNSURE, type Rule } from './rule';

// prettier-ignore
const EDGE_CONCEPTS: TermConcept[] = [
  ...FUNCTION_CONCEPTS, 'directions', 'show', 'find', 'tell', 'share', 'polite', 'question',
  'until', 'now', 'imprecise',
];

function parseAddress(sentence: Sentence): string | null {
  const { terms } = sentence;
  const triggerIndex = findConceptIndex(terms, 'directions');
  const followingTerms = trimTerms(terms.slice(triggerIndex + 1), EDGE_CONCEPTS, EDGE_CONCEPTS);
  const precedingTerms = trimTerms(terms.slice(0, triggerIndex), EDGE_CONCEPTS, EDGE_CONCEPTS);
  const isAddressFirst = isVerbFinal(sentence) ? precedingTerms.length > 0 : followingTerms.length === 0;
  const addressTerms = isAddressFirst ? precedingTerms : followingTerms;
  return getTypedText(
    sentence,
    addressTerms.filter((term) => !hasConcept(term, 'directions')),
  );
}

export const readDirections: Rule = (sentence) => {
  const triggerIndex = findConceptIndex(sentence.terms, 'directions');
  if (triggerIndex < 0 || mentionsConcept(sentence, 'image', 'video', 'pdf', 'file', 'play')) return null;
  const isAboutConditions =
    mentionsConcept(sentence, 'roadConditions') || includesConcept(sentence.terms.slice(0, triggerIndex), 'manage');
  return isAboutConditions ? UNSURE : { kind: 'directions', address: parseAddress(sentence) };
};
