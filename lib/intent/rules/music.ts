import { FUNCTION_CONCEPTS } from '@/data/lexicons/lexicon';
import { STORAGE_LOCATIONS } from '@/lib/files/file-filters';
import {
  findConceptIndex,
  getConcept,
  getTypedText,
  hasConcept,
  includesConcept,
  isFileName,
  isUnknown,
  isVerbFinal,
  mentionsConcept,
  trimTerms,
  type Sentence,
  type Term,
  type TermConcept,
} from '@/lib/intent/sentence';

import { REJECTED, UNSURE, type Rule } from './rule';

const VERBS: TermConcept[] = ['play', 'start'];
const LEADING_CONCEPTS: TermConcept[] = [
  'filler',
  'article',
  'polite',
  'imprecise',
  'music',
  'named',
  'from',
  'of',
  'with',
  'to',
  'anaphor',
];
const TRAILING_CONCEPTS: TermConcept[] = [...FUNCTION_CONCEPTS, 'polite', 'music', 'now', 'off'];
const EMPTY_CONCEPTS: TermConcept[] = [...TRAILING_CONCEPTS, 'imprecise', 'this', 'anaphor'];
const PLAYBACK_CONTROLS: TermConcept[] = ['manage', 'next', 'last', 'trash', 'move', 'off', 'negation', 'qualifier'];
const MAX_UNSERVED_QUERY_TERMS = 4;

function namesLocalFiles(sentence: Sentence): boolean {
  const hasRecording = sentence.terms.some(
    (term) => isFileName(term) || (hasConcept(term, 'audio') && !hasConcept(term, 'music')),
  );
  const isDatedMusic =
    mentionsConcept(sentence, 'audio') &&
    mentionsConcept(sentence, 'yesterday', 'today', 'week', 'month', 'recent') &&
    !sentence.terms.some(isUnknown);
  return hasRecording || isDatedMusic || mentionsConcept(sentence, 'video', 'file', 'directory', ...STORAGE_LOCATIONS);
}

/** A title can hold any word, so only the words before the verb, or a query without a title, can reject. */
function isPlaybackControl(sentence: Sentence, verbIndex: number, titleTerms: Term[]): boolean {
  const { terms } = sentence;
  const commandTerms = isVerbFinal(sentence) && verbIndex > 0 ? terms.slice(verbIndex - 1) : terms.slice(0, verbIndex);
  const isOnlyControls =
    titleTerms.length > 0 && titleTerms.length <= 2 && titleTerms.every((term) => getConcept(term, PLAYBACK_CONTROLS));
  return isOnlyControls || includesConcept(commandTerms, 'manage', 'negation', 'factQuestion');
}

export function getMusicQuery(sentence: Sentence, terms: Term[]): string | null {
  return getTypedText(sentence, trimTerms(terms, LEADING_CONCEPTS, TRAILING_CONCEPTS));
}

export const readMusic: Rule = (sentence) => {
  const { terms } = sentence;
  const hasMusicWord = mentionsConcept(sentence, 'music', 'genre');
  const playIndex = findConceptIndex(terms, 'play');
  const verbIndex = playIndex < 0 && hasMusicWord ? findConceptIndex(terms, 'start') : playIndex;
  if (verbIndex < 0 || namesLocalFiles(sentence) || mentionsConcept(sentence, 'installedApp')) return null;

  const objectTerms = terms.filter((term) => !getConcept(term, VERBS));
  const titleTerms = objectTerms.filter((term) => !getConcept(term, EMPTY_CONCEPTS));
  if (isPlaybackControl(sentence, verbIndex, titleTerms)) return REJECTED;
  const isUnserved =
    includesConcept(titleTerms, 'unserved', 'message', 'call') && titleTerms.length <= MAX_UNSERVED_QUERY_TERMS;
  const isQuestion = hasConcept(terms[0], 'question') && !mentionsConcept(sentence, 'polite');
  if (isQuestion || (!hasMusicWord && (isUnserved || titleTerms.length === 0))) return UNSURE;
  return {
    kind: 'music',
    musicQuery: getMusicQuery(sentence, objectTerms),
  };
};
