import { STORAGE_LOCATIONS } from '@/lib/files/file-filters';
import { FILE_TYPES } from '@/lib/files/file-types';
import {
  canEndWithVerb,
  findConceptIndex,
  getConcept,
  getTypedText,
  hasConcept,
  includesConcept,
  mentionsConcept,
  trimTerms,
  type Sentence,
  type TermConcept,
} from '@/lib/intent/sentence';

import { createMessageReading, LINKING_WORDS, MESSAGE_TRIGGERS, readMessage } from './message';
import { REJECTED, UNSURE, type Reading, type Rule } from './rule';

const TRIGGERS: TermConcept[] = ['call', ...MESSAGE_TRIGGERS];
const COMMAND_WORDS: TermConcept[] = [...TRIGGERS, ...LINKING_WORDS, 'filler', 'share', 'open', 'now'];
/** A first word with one of these concepts shows that the request is of another kind. "Bill" may be a name. */
// prettier-ignore
const NON_NAMES: TermConcept[] = [
  ...FILE_TYPES, ...STORAGE_LOCATIONS, 'id_card', 'passport', 'licence', 'resume', 'file', 'directory', 'everything',
  'paperwork', 'topic', 'large', 'storage', 'memory', 'battery', 'data_usage', 'screen_time', 'usage', 'device',
  'installedApp', 'unserved', 'question', 'factQuestion', 'manage', 'negation', 'qualifier', 'fileFiller', 'anaphor',
  'this', 'last', 'next', 'that', 'of', 'about', 'find', 'show', 'trash', 'clean', 'move', 'copy', 'summarise',
  'directions', 'alarm', 'timer', 'reminder', 'remind',
];
const CALL_CONTROLS: TermConcept[] = ['manage', 'negation', 'trash', 'unserved', 'this', 'find', 'show', 'yesterday'];
const CALLEE_BOUNDARIES: TermConcept[] = ['call', 'dative', 'in', 'for', 'with', 'from', 'at', 'device', 'now'];

function parseCallee(sentence: Sentence, nameStart: number): string | null {
  const terms = sentence.terms.slice(nameStart);
  const nameEnd = terms.findIndex(
    (term, index) => index > 0 && (term.startsClause || getConcept(term, CALLEE_BOUNDARIES)),
  );
  const nameTerms = nameEnd < 0 ? terms : terms.slice(0, nameEnd);
  return getTypedText(sentence, [nameTerms[0], ...trimTerms(nameTerms.slice(1), [], [...LINKING_WORDS, 'filler'])]);
}

function readCall(sentence: Sentence, triggerIndex: number, nameStart: number): Reading | null {
  if (mentionsConcept(sentence, 'remind', 'reminder', 'alarm', 'wake', 'timer', 'play', ...FILE_TYPES)) return null;
  const isQuestion = mentionsConcept(sentence, 'question', 'factQuestion') && !mentionsConcept(sentence, 'polite');
  if (isQuestion || mentionsConcept(sentence, ...CALL_CONTROLS)) return REJECTED;
  // The name precedes the trigger in "give Anita a call" and "Anita anrufen".
  const canPrecede = canEndWithVerb(sentence) || includesConcept(sentence.terms.slice(0, nameStart), 'create');
  if (nameStart < triggerIndex && !canPrecede) return UNSURE;
  return { kind: 'contact', channel: 'call', contactQuery: parseCallee(sentence, nameStart) };
}

function readNamelessRequest(sentence: Sentence): Reading | null {
  if (mentionsConcept(sentence, 'call')) return { kind: 'contact', channel: 'call' };
  const isMessage = mentionsConcept(sentence, 'message', 'sms') && !mentionsConcept(sentence, 'open');
  return isMessage ? createMessageReading(sentence.terms) : null;
}

/** The name is the first word that is not part of the command, so the rule reads either word order. */
export const readContact: Rule = (sentence) => {
  const { terms } = sentence;
  const triggerIndex = findConceptIndex(terms, ...TRIGGERS);
  if (triggerIndex < 0) return null;
  // "Bhai" is a form of address, except in "bhai ko".
  const nameStart = terms.findIndex(
    (term, index) =>
      !getConcept(term, COMMAND_WORDS) || (hasConcept(term, 'relative') && hasConcept(terms[index + 1], 'dative')),
  );
  if (nameStart < 0) return readNamelessRequest(sentence);
  if (getConcept(terms[nameStart], NON_NAMES) || terms[nameStart].isLiteral) return null;
  // In "bill didi ko bhejo" the bill is what is sent.
  if (hasConcept(terms[nameStart], 'bill') && hasConcept(terms[nameStart + 1], 'relative')) return null;
  const isCall = hasConcept(terms[triggerIndex], 'call') && !hasConcept(terms[triggerIndex + 1], 'message');
  return isCall ? readCall(sentence, triggerIndex, nameStart) : readMessage(sentence, nameStart);
};
