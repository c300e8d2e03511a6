import {
  canEndWithVerb,
  findConceptIndex,
  getConcept,
  getTypedText,
  hasConcept,
  includesConcept,
  isCapitalised,
  isNumeral,
  isUnknown,
  isVerbFinal,
  mentionsConcept,
  trimTerms,
  type Sentence,
  type Span,
  type Term,
  type TermConcept,
} from '@/lib/intent/sentence';
import { FILE_NOUNS } from '@/lib/intent/slots/file-description';
import { CHAT_APPS } from '@/lib/intent/slots/recipients';

import type { Reading } from './rule';

/** A request divided at the name: "send a text to | Sue | and tell her | I am late". */
interface MessageParts {
  headTerms: Term[];
  name: Span;
  tailTerms: Term[];
  bodyTerms: Term[];
}

export const MESSAGE_TRIGGERS: TermConcept[] = ['message', 'sms', 'write', 'tell', ...CHAT_APPS];
// prettier-ignore
export const LINKING_WORDS: TermConcept[] = [
  'polite', 'article', 'to', 'in', 'with', 'for', 'and', 'dative', 'from', 'create', 'start', 'newer', 'objectPronoun',
];
const MAX_NAME_TERMS = 4;
const LEADING_PUNCTUATION = /^[\s,.:;।'’–-]+/;
const QUOTED_TEXT = /^["“„«]([^"“”„«»]*)["“”»]$/;

function isNameMarker(term: Term | undefined): boolean {
  return term !== undefined && term.isPostposition && hasConcept(term, 'dative', 'from');
}

function continuesName(sentence: Sentence, firstTerm: Term, term: Term | undefined): boolean {
  if (term === undefined || term.startsClause) return false;
  if (isNumeral(firstTerm)) return isNumeral(term);
  if (!isUnknown(term) && !hasConcept(term, 'relative')) return false;
  return hasConcept(firstTerm, 'relative') || isCapitalised(sentence, firstTerm) === isCapitalised(sentence, term);
}

/** Reads a name up to its postposition: "Matt W ko". */
function readMarkedName({ terms }: Sentence, start: number): Span | null {
  const end = start + 1 + terms.slice(start + 1, start + MAX_NAME_TERMS + 1).findIndex(isNameMarker);
  return end > start && !includesConcept(terms.slice(start, end), ...MESSAGE_TRIGGERS) ? { start, end } : null;
}

/** A name has several words only when something marks its end. Otherwise the second word starts the message. */
function readUnmarkedName(sentence: Sentence, start: number): Span {
  const { terms } = sentence;
  let end = start + 1;
  while (end < start + MAX_NAME_TERMS && continuesName(sentence, terms[start], terms[end])) end += 1;
  const nextTerm = terms[hasConcept(terms[end], 'article') ? end + 1 : end];
  // Dictated "text priya running late" ends without a delimiter, and few people are called by three names.
  const canEndRequest = end - start <= 2 || isCapitalised(sentence, terms[start]);
  const isDelimited = nextTerm
    ? nextTerm.startsClause || hasConcept(nextTerm, 'that', 'and', 'in', ...MESSAGE_TRIGGERS)
    : canEndRequest;
  const endsWithInitial = terms[end - 1].folded.length === 1;
  return { start, end: isDelimited || endsWithInitial || isNumeral(terms[start]) ? end : start + 1 };
}

/** Returns the index after the command words that follow the name: "and tell her that". */
function findBodyStart(terms: Term[], nameEnd: number, isTriggerFirst: boolean): number {
  let bodyStart = nameEnd;
  let hasTrigger = isTriggerFirst;
  for (let index = nameEnd; index < terms.length; index += 1) {
    const term = terms[index];
    const followsCommand = index === bodyStart;
    if (hasConcept(term, 'that') && (followsCommand || term.isPostposition || hasConcept(terms[index - 1], 'and'))) {
      bodyStart = index + 1;
      if (hasConcept(terms[bodyStart], 'that', 'objectPronoun')) continue;
      return bodyStart;
    }
    if (term.startsClause && hasTrigger && !hasConcept(term, 'tell', 'and', 'for')) break;
    const isParticle =
      hasConcept(term, 'objectPronoun', 'dative') || (term.isPostposition && hasConcept(term, 'filler', 'from'));
    const isCommandWord = hasConcept(term, 'share', ...MESSAGE_TRIGGERS);
    // After the trigger, a pronoun starts the message: "text mom I will write later".
    const isLink = getConcept(term, LINKING_WORDS) || (!hasTrigger && hasConcept(term, 'filler'));
    if (isCommandWord || (followsCommand && isParticle)) bodyStart = index + 1;
    else if (!isLink) break;
    hasTrigger ||= getConcept(term, MESSAGE_TRIGGERS) !== undefined;
  }
  return hasConcept(terms[bodyStart], 'about', 'to', 'with', 'of') ? bodyStart + 1 : bodyStart;
}

function splitMessage(sentence: Sentence, nameStart: number): MessageParts {
  const { terms } = sentence;
  const headTerms = terms.slice(0, nameStart);
  const isTriggerFirst = includesConcept(headTerms, ...MESSAGE_TRIGGERS);
  const name = (!isTriggerFirst && readMarkedName(sentence, nameStart)) || readUnmarkedName(sentence, nameStart);
  const bodyStart = findBodyStart(terms, name.end, isTriggerFirst);
  return { headTerms, name, tailTerms: terms.slice(name.end, bodyStart), bodyTerms: terms.slice(bodyStart) };
}

export function createMessageReading(commandTerms: Term[]): Reading {
  const chatApp = commandTerms.map((term) => getConcept(term, CHAT_APPS)).find(Boolean) ?? null;
  return { kind: 'contact', channel: chatApp ? 'chat' : 'sms', chatApp };
}

/** Reads "papa ko happy birthday ka message bhejo", where the body is between the name and the verb. */
function readEnclosedMessage(sentence: Sentence, name: Span): Reading | null {
  const followingTerms = sentence.terms.slice(name.end + 1);
  const triggerIndex = findConceptIndex(followingTerms, ...MESSAGE_TRIGGERS);
  const hasDative = hasConcept(sentence.terms[name.end], 'dative');
  if (!hasDative || triggerIndex < 0 || mentionsConcept(sentence, 'remind', 'reminder', 'unserved')) return null;
  const bodyTerms = trimTerms(followingTerms.slice(0, triggerIndex), [], ['of', 'filler']);
  if (includesConcept(bodyTerms, ...FILE_NOUNS, 'paperwork')) return null;
  return {
    ...createMessageReading(followingTerms.slice(triggerIndex)),
    contactQuery: getTypedText(sentence, sentence.terms.slice(name.start, name.end)),
    messageBody: getTypedText(sentence, bodyTerms),
  };
}

/** Returns the rest of the request as typed, without the punctuation and the quotes that set it off. */
function extractBody(rest: string): string | null {
  const body = rest.replace(LEADING_PUNCTUATION, '').trim();
  return (QUOTED_TEXT.exec(body)?.[1] ?? body) || null;
}

/** Whether the grammar makes the first unknown word a recipient. */
function isRecipient(sentence: Sentence, { headTerms, name, tailTerms }: MessageParts): boolean {
  if (includesConcept(headTerms, 'share', 'create', ...MESSAGE_TRIGGERS) || isNameMarker(sentence.terms[name.end]))
    return true;
  const hasFinalVerb =
    canEndWithVerb(sentence) && !isVerbFinal(sentence) && includesConcept(tailTerms, 'share', 'write', 'tell');
  return hasFinalVerb && !mentionsConcept(sentence, 'unserved');
}

/** Whether the supposed body continues another request: "whatsapp Goa photos", "Lisa ko text karna yaad dilao". */
function isOtherRequest(sentence: Sentence, { headTerms, tailTerms, bodyTerms }: MessageParts): boolean {
  if (includesConcept(tailTerms, 'that')) return false;
  const isTriggerFirst = includesConcept(headTerms, ...MESSAGE_TRIGGERS);
  if (!isTriggerFirst && includesConcept(bodyTerms, 'remind', 'reminder')) return true;
  const firstTerms = trimTerms(bodyTerms, ['article', 'of'], []).slice(0, 2);
  if (isVerbFinal(sentence) && includesConcept(firstTerms, 'manage', 'trash', 'show')) return true;
  const hasMessageWord = includesConcept([...headTerms, ...tailTerms], 'message', 'sms', 'write', 'tell');
  return !hasMessageWord && includesConcept(firstTerms, ...FILE_NOUNS, 'paperwork');
}

export function readMessage(sentence: Sentence, nameStart: number): Reading | null {
  const parts = splitMessage(sentence, nameStart);
  const { headTerms, name, tailTerms, bodyTerms } = parts;
  const commandTerms = [...headTerms, ...tailTerms];
  if (!includesConcept(commandTerms, ...MESSAGE_TRIGGERS)) return readEnclosedMessage(sentence, name);
  if (!isRecipient(sentence, parts) || isOtherRequest(sentence, parts)) return null;
  // An emoji is no term, but it is a body.
  const isOnlyPoliteness =
    bodyTerms.length > 0 &&
    !includesConcept(tailTerms, 'that') &&
    bodyTerms.every((term) => hasConcept(term, 'polite'));
  const commandEnd = sentence.terms[name.end + tailTerms.length - 1].end;
  return {
    ...createMessageReading(commandTerms),
    contactQuery: getTypedText(sentence, sentence.terms.slice(name.start, name.end)),
    messageBody: isOnlyPoliteness ? null : extractBody(sentence.text.slice(commandEnd)),
  };
}
