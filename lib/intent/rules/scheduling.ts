import { REJECTED, UNSURE, type Reading, type Rule } from './rule';

import {
  consumeSpans,
  createSpan,
  findConceptIndex,
  findNearbyIndex,
  getConcept,
  getTypedText,
  hasAdposition,
  hasConcept,
  includesConcept,
  isUnknown,
  mentionsConcept,
  trimTerms,
  type Sentence,
  type Span,
  type Term,
  type TermConcept,
} from '@/lib/intent/sentence';
import { findDurations } from '@/lib/intent/slots/durations';
import { parseScheduledTime } from '@/lib/intent/slots/scheduled-time';

const CREATION_VERBS: TermConcept[] = ['create', 'add', 'start', 'put', 'open', 'share', 'play'];
const MANAGEMENT_CONCEPTS: TermConcept[] = [
  'manage',
  'trash',
  'clean',
  'negation',
  'destructiveMention',
  'factQuestion',
  'convert',
  'compress',
];
const QUERY_CONCEPTS: TermConcept[] = ['show', 'find', 'tell', 'question'];
const COMMAND_CONCEPTS: TermConcept[] = [
  ...CREATION_VERBS,
  'remind',
  'reminder',
  'filler',
  'polite',
  'article',
  'newer',
  'consumed',
];
const LEADING_CONCEPTS: TermConcept[] = [
  'filler',
  'polite',
  'that',
  'about',
  'to',
  'for',
  'of',
  'and',
  'remind',
  'reminder',
];
const TRAILING_CONCEPTS: TermConcept[] = [
  'filler',
  'polite',
  'that',
  'about',
  'to',
  'for',
  'of',
  'and',
  'dative',
  'article',
];

function isManagementTerm(term: Term): boolean {
  if (getConcept(term, CREATION_VERBS) || hasConcept(term, 'filler')) return false;
  return getConcept(term, MANAGEMENT_CONCEPTS) !== undefined || hasConcept(term, 'move');
}

/** Whether the terms change, cancel or ask about an existing alarm, timer or reminder. */
function isManagement(sentence: Sentence, commandTerms: Term[]): boolean {
  const isQuery = commandTerms.some((term) => getConcept(term, QUERY_CONCEPTS) && !hasConcept(term, 'filler'));
  const isPoliteCreation =
    mentionsConcept(sentence, 'polite') && includesConcept(commandTerms, ...CREATION_VERBS, 'remind', 'wake');
  const finalTerm = trimTerms(commandTerms, [], ['filler', 'polite']).pop();
  return commandTerms.some(isManagementTerm) || hasConcept(finalTerm, 'off') || (isQuery && !isPoliteCreation);
}

/** Returns the terms outside the subject of a reminder, whose verbs are content: "remind me to cancel the gym". */
function getCommandTerms(terms: Term[], triggerIndex: number): Term[] {
  const isVerb = hasConcept(terms[triggerIndex], 'remind', 'wake');
  const precedingTerms = terms.slice(0, triggerIndex + 1);
  if (terms[triggerIndex].isPostposition) {
    const followingTerms = terms.slice(triggerIndex);
    const verbIndex = isVerb ? 0 : findConceptIndex(followingTerms, ...CREATION_VERBS);
    const previousTerms = hasConcept(terms[0], 'question') ? [terms[0]] : [];
    return verbIndex < 0 ? terms : [...previousTerms, ...followingTerms.slice(0, verbIndex + 2)];
  }
  if (!isVerb && !includesConcept(precedingTerms, ...CREATION_VERBS)) return terms;
  const hasFinalParticle = !isVerb && hasConcept(terms[terms.length - 1], 'off');
  return hasFinalParticle ? [...precedingTerms, terms[terms.length - 1]] : precedingTerms;
}

/** Returns the run of command words around the trigger: "can you set a reminder". */
function findCommandSpan(terms: Term[], triggerIndex: number): Span {
  let start = triggerIndex;
  let end = triggerIndex + 1;
  while (getConcept(terms[start - 1], COMMAND_CONCEPTS)) start -= 1;
  while (terms[triggerIndex].isPostposition && getConcept(terms[end], COMMAND_CONCEPTS)) end += 1;
  return { start, end };
}

function parseReminderText(sentence: Sentence, triggerIndex: number, timeSpans: Span[]): string | null {
  const timelessTerms = consumeSpans(sentence.terms, timeSpans);
  const commandSpan = findCommandSpan(timelessTerms, triggerIndex);
  const isUnconsumed = (term: Term): boolean => !hasConcept(term, 'consumed');
  const trim = (terms: Term[]): Term[] => trimTerms(terms.filter(isUnconsumed), LEADING_CONCEPTS, TRAILING_CONCEPTS);
  const precedingTerms = trim(timelessTerms.slice(0, commandSpan.start));
  const followingTerms = trim(timelessTerms.slice(commandSpan.end));
  return getTypedText(sentence, precedingTerms.length > followingTerms.length ? precedingTerms : followingTerms);
}

export const readReminder: Rule = (sentence) => {
  const { terms } = sentence;
  const triggerIndex = findConceptIndex(terms, 'remind', 'reminder');
  if (triggerIndex < 0) return null;
  if (isManagement(sentence, getCommandTerms(terms, triggerIndex))) return REJECTED;
  const { time, spans } = parseScheduledTime(sentence);
  return { kind: 'reminder', time, reminderText: parseReminderText(sentence, triggerIndex, spans) };
};

export function parseTimerSeconds({ terms }: Sentence): number | null {
  return findDurations(terms)[0]?.seconds ?? null;
}

/** Whether the request is "add 5 minutes to the timer". */
function isExtension({ terms }: Sentence, triggerIndex: number): boolean {
  const nounSpan = createSpan(triggerIndex);
  const hasAmount =
    findNearbyIndex(terms, findConceptIndex(terms, 'add') + 1, 1, { target: ['number'], skipped: [] }) >= 0;
  return (
    includesConcept(terms, 'add') &&
    (hasAdposition(terms, nounSpan, 'to', 'in') || (hasAmount && includesConcept(terms, 'more')))
  );
}

function readClockRequest(sentence: Sentence, triggerIndex: number, reading: Reading, hasValue: boolean): Reading {
  const { terms } = sentence;
  if (isManagement(sentence, terms) || isExtension(sentence, triggerIndex)) return REJECTED;
  const hasVerb = includesConcept(terms, ...CREATION_VERBS, 'wake');
  const unknownCount = terms.filter(isUnknown).length;
  return hasVerb || unknownCount === 0 || (hasValue && unknownCount === 1) ? reading : UNSURE;
}

function namesFiles(sentence: Sentence): boolean {
  return mentionsConcept(sentence, 'image', 'video', 'pdf', 'file', 'installedApp');
}

export const readTimer: Rule = (sentence) => {
  const triggerIndex = findConceptIndex(sentence.terms, 'timer');
  if (triggerIndex < 0 || namesFiles(sentence)) return null;
  const durationSeconds = parseTimerSeconds(sentence);
  return readClockRequest(sentence, triggerIndex, { kind: 'timer', durationSeconds }, durationSeconds !== null);
};

export const readAlarm: Rule = (sentence) => {
  const triggerIndex = findConceptIndex(sentence.terms, 'alarm', 'wake');
  if (triggerIndex < 0 || namesFiles(sentence)) return null;
  const isSongTitle = hasConcept(sentence.terms[0], 'play') && !mentionsConcept(sentence, 'alarm');
  if (isSongTitle) return null;
  const { time } = parseScheduledTime(sentence);
  return readClockRequest(sentence, triggerIndex, { kind: 'alarm', time }, time !== null);
};
