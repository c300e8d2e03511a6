import { REJECTED, UNSURE, type Reading, type Rule } from './rule';

import { LEXICONS } from '@/data/lexicons';
import { STORAGE_LOCATIONS } from '@/lib/files/file-filters';
import { DOC_KINDS, FILE_TYPES } from '@/lib/files/file-types';
import type { ContactChannel } from '@/lib/intent/intent';
import {
  findConceptIndex,
  getConcept,
  getTypedText,
  hasConcept,
  includesConcept,
  isCapitalised,
  isNumeral,
  isUnknown,
  mentionsConcept,
  trimTerms,
  type Sentence,
  type Span,
  type Term,
  type TermConcept,
} from '@/lib/intent/sentence';
import { CHAT_APPS } from '@/lib/intent/slots/recipients';

const MESSAGE_TRIGGERS: TermConcept[] = ['message', 'sms', 'write', 'tell', ...CHAT_APPS];
const TRIGGERS: TermConcept[] = ['call', ...MESSAGE_TRIGGERS];
const COMMAND_WORDS: TermConcept[] = [...MESSAGE_TRIGGERS, 'share'];
// prettier-ignore
const LINKING_WORDS: TermConcept[] = [
  'filler', 'polite', 'article', 'to', 'in', 'with', 'for', 'and', 'dative', 'from', 'create', 'start', 'newer', 'objectPronoun',
];
const HEAD_WORDS: TermConcept[] = [...TRIGGERS, ...COMMAND_WORDS, ...LINKING_WORDS, 'open', 'now'];
// prettier-ignore
const NON_NAMES: TermConcept[] = [
  ...FILE_TYPES, ...STORAGE_LOCATIONS, 'id_card', 'passport', 'licence', 'resume', 'file', 'directory', 'everything', 'paperwork', 'topic',
  'large', 'storage', 'memory', 'battery', 'data_usage', 'installedApp', 'unserved', 'question', 'factQuestion', 'manage', 'fileFiller',
  'anaphor', 'this', 'last', 'next', 'find', 'show', 'trash', 'clean', 'move', 'copy', 'summarise', 'directions', 'alarm', 'timer', 'reminder', 'remind', 'negation', 'screen_time', 'usage', 'device',
];
const MAX_NAME_TERMS = 4;

function continuesName(sentence: Sentence, firstTerm: Term, term: Term | undefined): boolean {
  if (term === undefined || term.startsClause) return false;
  if (isNumeral(firstTerm)) return isNumeral(term);
  return (
    (isUnknown(term) || hasConcept(term, 'relative')) &&
    isCapitalised(sentence, firstTerm) === isCapitalised(sentence, term)
  );
}

/** A name of several words needs capitals or a word that marks its end; otherwise the second word starts the message. */
function readName(sentence: Sentence, start: number): Span {
  const { terms } = sentence;
  const markerOffset = terms
    .slice(start + 1, start + MAX_NAME_TERMS + 1)
    .findIndex((term) => term.isPostposition && hasConcept(term, 'dative', 'from'));
  if (markerOffset >= 0 && !includesConcept(terms.slice(start, start + markerOffset + 1), ...TRIGGERS))
    return { start, end: start + markerOffset + 1 };
  let end = start + 1;
  while (end < start + MAX_NAME_TERMS && continuesName(sentence, terms[start], terms[end])) end += 1;
  const isDelimited =
    end === terms.length || terms[end].startsClause || hasConcept(terms[end], 'that', 'and', 'in', ...COMMAND_WORDS);
  return { start, end: isDelimited || isNumeral(terms[start]) ? end : start + 1 };
}

/** Returns the index after the command words that follow the name: "and tell her that". */
function findBodyStart(terms: Term[], nameEnd: number, hasTrigger: boolean): number {
  let bodyStart = nameEnd;
  for (let index = nameEnd; index < terms.length; index += 1) {
    const term = terms[index];
    const followsCommand = index === bodyStart;
    if (hasConcept(term, 'that') && (followsCommand || term.isPostposition)) return index + 1;
    if (term.startsClause && hasTrigger && !hasConcept(term, 'tell', 'and', 'for')) break;
    const isParticle =
      hasConcept(term, 'objectPronoun', 'dative') || (term.isPostposition && hasConcept(term, 'filler', 'from'));
    if (getConcept(term, COMMAND_WORDS) || (followsCommand && isParticle)) bodyStart = index + 1;
    else if (!getConcept(term, LINKING_WORDS)) break;
    hasTrigger ||= getConcept(term, TRIGGERS) !== undefined;
  }
  return hasConcept(terms[bodyStart], 'about', 'to', 'with', 'of') ? bodyStart + 1 : bodyStart;
}

function getChannelFields(commandTerms: Term[]): Reading {
  const chatApp = commandTerms.map((term) => getConcept(term, CHAT_APPS)).find(Boolean) ?? null;
  const channel: ContactChannel = chatApp ? 'chat' : 'sms';
  return { kind: 'contact', channel, chatApp };
}

function readCall(sentence: Sentence, nameStart: number): Reading {
  const { terms } = sentence;
  const isQuestion = mentionsConcept(sentence, 'question', 'factQuestion') && !mentionsConcept(sentence, 'polite');
  if (isQuestion || mentionsConcept(sentence, 'manage', 'negation', 'trash', 'unserved', 'this')) return REJECTED;
  const remainingTerms = terms.slice(nameStart);
  const endIndex = remainingTerms.findIndex(
    (term, index) =>
      index > 0 && (term.startsClause || hasConcept(term, 'call', 'dative', 'in', 'for', 'and', 'at', 'device', 'now')),
  );
  const nameTerms = trimTerms(
    endIndex < 0 ? remainingTerms : remainingTerms.slice(0, endIndex),
    [],
    [...LINKING_WORDS, 'objectPronoun'],
  );
  return { kind: 'contact', channel: 'call', contactQuery: getTypedText(sentence, nameTerms) };
}

/** Reads "papa ko happy birthday ka message bhejo", where the body is between the name and the verb. */
function readEnclosedMessage(sentence: Sentence, name: Span): Reading | null {
  const followingTerms = sentence.terms.slice(name.end + 1);
  const triggerIndex = findConceptIndex(followingTerms, ...MESSAGE_TRIGGERS);
  const hasDative = hasConcept(sentence.terms[name.end], 'dative');
  if (!hasDative || triggerIndex < 0 || mentionsConcept(sentence, 'remind', 'reminder', 'unserved')) return null;
  const bodyTerms = trimTerms(followingTerms.slice(0, triggerIndex), [], ['of', 'filler']);
  if (includesConcept(bodyTerms, ...FILE_TYPES, ...DOC_KINDS, 'file', 'paperwork')) return null;
  return {
    ...getChannelFields(followingTerms.slice(triggerIndex)),
    contactQuery: getTypedText(sentence, sentence.terms.slice(name.start, name.end)),
    messageBody: getTypedText(sentence, bodyTerms),
  };
}

/** Whether the terms after the name are files to share or to search for, as in "whatsapp Goa photos". */
function isFileRequest(commandTerms: Term[], bodyTerms: Term[]): boolean {
  if (includesConcept(commandTerms, 'message', 'sms', 'write', 'tell', 'that')) return false;
  const firstTerms = trimTerms(bodyTerms, ['article', 'of'], []).slice(0, 2);
  return includesConcept(firstTerms, ...FILE_TYPES, ...DOC_KINDS, 'file', 'paperwork');
}

function readMessage(sentence: Sentence, nameStart: number): Reading | null {
  const { terms, text } = sentence;
  const name = readName(sentence, nameStart);
  const headTerms = terms.slice(0, nameStart);
  const isTriggerFirst = includesConcept(headTerms, ...MESSAGE_TRIGGERS);
  const bodyStart = findBodyStart(terms, name.end, isTriggerFirst);
  const tailTerms = terms.slice(name.end, bodyStart);
  const commandTerms = [...headTerms, ...tailTerms];
  if (!includesConcept(commandTerms, ...MESSAGE_TRIGGERS)) return readEnclosedMessage(sentence, name);

  const bodyTerms = terms.slice(bodyStart);
  const isNameMarked = terms[name.end]?.isPostposition && hasConcept(terms[name.end], 'dative', 'from');
  const isVerbLast = LEXICONS[sentence.language].wordOrder === 'mixed' && includesConcept(tailTerms, 'share', 'write');
  if (!isTriggerFirst && !isNameMarked && !isVerbLast && !includesConcept(headTerms, 'share')) return null;
  const isReminderSubject =
    !isTriggerFirst && !includesConcept(tailTerms, 'that') && includesConcept(bodyTerms, 'remind', 'reminder');
  if (isReminderSubject || isFileRequest(commandTerms, bodyTerms)) return null;
  const hasBody = bodyTerms.some((term) => !hasConcept(term, 'polite', 'filler'));
  return {
    ...getChannelFields(commandTerms),
    contactQuery: getTypedText(sentence, terms.slice(name.start, name.end)),
    messageBody: hasBody ? text.slice(bodyTerms[0].start).trim() : null,
  };
}

function readNamelessRequest(sentence: Sentence): Reading | null {
  if (mentionsConcept(sentence, 'call')) return { kind: 'contact', channel: 'call' };
  return mentionsConcept(sentence, 'message', 'sms') && !mentionsConcept(sentence, 'open')
    ? getChannelFields(sentence.terms)
    : null;
}

/** The name is the first word that is not part of the command, so the rule reads either word order. */
export const readContact: Rule = (sentence) => {
  const { terms } = sentence;
  const triggerIndex = findConceptIndex(terms, ...TRIGGERS);
  if (triggerIndex < 0) return null;
  const nameStart = terms.findIndex((term) => !getConcept(term, HEAD_WORDS));
  if (nameStart < 0) return readNamelessRequest(sentence);
  if (getConcept(terms[nameStart], NON_NAMES) || terms[nameStart].isLiteral) return null;
  if (!hasConcept(terms[triggerIndex], 'call') || hasConcept(terms[triggerIndex + 1], 'message'))
    return readMessage(sentence, nameStart);

  if (mentionsConcept(sentence, 'remind', 'reminder', 'alarm', 'wake', 'timer', 'play', ...FILE_TYPES)) return null;
  const canEndWithVerb = terms[triggerIndex].isPostposition || LEXICONS[sentence.language].wordOrder !== 'verb-first';
  return triggerIndex < nameStart || canEndWithVerb ? readCall(sentence, nameStart) : UNSURE;
};
