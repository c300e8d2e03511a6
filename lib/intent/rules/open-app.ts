import { FUNCTION_CONCEPTS } from '@/data/lexicons/lexicon';
import {
  getTypedText,
  hasConcept,
  includesConcept,
  isFileName,
  mentionsConcept,
  trimTerms,
  type TermConcept,
} from '@/lib/intent/sentence';
import { FILE_NOUNS } from '@/lib/intent/slots/file-description';

import { REJECTED, UNSURE, type Rule } from './rule';

const EDGE_CONCEPTS: TermConcept[] = [...FUNCTION_CONCEPTS, 'installedApp', 'polite', 'now', 'device'];
// prettier-ignore
const FILE_CONCEPTS: TermConcept[] = [
  ...FILE_NOUNS, 'paperwork', 'directory', 'downloads', 'sd_card', 'usb', 'internal',
];
const MAX_APP_NAME_TERMS = 3;

export const readOpenApp: Rule = (sentence) => {
  if (!mentionsConcept(sentence, 'open')) return null;
  const nameTerms = trimTerms(
    sentence.terms.filter((term) => !hasConcept(term, 'open')),
    EDGE_CONCEPTS,
    EDGE_CONCEPTS,
  );
  if (!mentionsConcept(sentence, 'installedApp')) {
    if (nameTerms.some(isFileName) || includesConcept(nameTerms, ...FILE_CONCEPTS)) return null;
    if (includesConcept(nameTerms, 'unserved', 'manage', 'question', 'factQuestion')) return UNSURE;
  }
  if (mentionsConcept(sentence, 'negation')) return REJECTED;
  const isAppName = nameTerms.length > 0 && nameTerms.length <= MAX_APP_NAME_TERMS;
  return isAppName ? { kind: 'open_app', appQuery: getTypedText(sentence, nameTerms) } : UNSURE;
};
