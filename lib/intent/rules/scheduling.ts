import {
  consumeSpans,
  createSpan,
  findConceptIndex,
  getConcept,
  getTypedText,
  hasAdposition,
  hasConcept,
  includesConcept,
  isUnknown,
  isVerbFinal,
  canEndWithVerb,
  mentionsConcept,
  trimTerms,
  type Sentence,
  type Span,
  type Term,
  type TermConcept,
} from '@/lib/intent/sentence';
import { findDurations } from '@/lib/intent/slots/durations';
import { isRecurring } from '@/lib/intent/slots/recurrence';
import { parseScheduledTime } from '@/lib/intent/slots/scheduled-time';

import { REJECTED, UNSURE, type Reading, type Rule } from './rule';

const CREATION_VERBS: TermConcept[] = ['create', 'add', 'start', 'put', 'open', 'share', 'play'];
// prettier-ignore
const MANAGEMENT_CONCEPTS: TermConcept[] = [
  'manage', 'trash', 'clean', 'negation', 'destructiveMention', 'factQuestion', 'move', 'convert', 'compress',
];
const QUERY_CONCEPTS: TermConcept[] = ['show', 'find', 'tell', 'question'];
const REMINDER_TRIGGERS: TermConcept[] = ['remind', 'reminder'];
// prettier-ignore
const COMMAND_CONCEPTS: TermConcept[] = [
  ...CREATION_VERBS, ...REMINDER_TRIGGERS, 'filler', 'polite', 'article', 'newer', 'consumed',
];
/** Words that join the subject of a reminder to its command. */
const LINKING_CONCEPTS: TermConcept[] = ['filler', 'polite', 'that', 'about', 'to', 'for', 'of', 'and', 'dative'];
const RECURRENCE: Reading = { ...REJECTED, referral: 'recurrence' };
const MAX_VERB_MODIFIER_TERMS = 2;

/** French "mets" is both "move" and "set", and "give me" both "show" and "create". Creation wins. */
function hasNonCreatingConcept(term: Term, concepts: TermConcept[]): boolean {
  return getConcept(term, concepts) !== undefined && !hasConcept(term, 'filler', ...CREATION_VERBS);
}

/** Returns the terms outside the subject of a reminder, whose verbs are content: "remind me to cancel the gym". */
function getReminderCommandTerms(sentence: Sentence, triggerIndex: number): Term[] {
  const { terms } = sentence;
  const isVerb = hasConcept(terms[triggerIndex], 'remind');
  const precedingTerms = terms.slice(0, triggerIndex + 1);
  const followingTerms = terms.slice(triggerIndex + 1);
  if (isVerbFinal(sentence)) {
    const verbIndex = findConceptIndex(followingTerms, ...CREATION_VERBS);
    if (!isVerb && verbIndex < 0) return terms;
    const questionTerms = hasConcept(terms[0], 'question') ? [terms[0]] : [];
    return [...questionTerms, terms[triggerIndex], ...followingTerms.slice(0, isVerb ? 1 : verbIndex + 2)];
  }
  if (isVerb) return precedingTerms.slice(-MAX_VERB_MODIFIER_TERMS - 1);
  const hasVerbBefore = includesConcept(precedingTerms, ...CREATION_VERBS);
  const subjectIndex = hasVerbBefore ? 0 : findConceptIndex(followingTerms, 'that', 'about', 'to');
  if (subjectIndex < 0) return terms;
  const finalTerms = trimTerms(followingTerms, [], ['filler', 'polite']).slice(-1);
  const finalVerbs = finalTerms.filter(
    (term) => hasConcept(term, 'off') || (!hasVerbBefore && canEndWithVerb(sentence)),
  );
  return [...precedingTerms, ...followingTerms.slice(0, subjectIndex), ...finalVerbs];
}

/** Whether the request changes, cancels or asks about an existing alarm, timer or reminder. */
function isManagement(sentence: Sentence, commandTerms: Term[]): boolean {
  const isQuery = commandTerms.some((term) => hasNonCreatingConcept(term, QUERY_CONCEPTS));
  const isPoliteCreation =
    mentionsConcept(sentence, 'polite') && includesConcept(commandTerms, ...CREATION_VERBS, 'remind', 'wake');
  const endsWithOff = hasConcept(trimTerms(commandTerms, [], ['filler', 'polite']).pop(), 'off');
  return (
    commandTerms.some((term) => hasNonCreatingConcept(term, MANAGEMENT_CONCEPTS)) ||
    endsWithOff ||
    (isQuery && !isPoliteCreation)
  );
}

/** Returns the run of command words around the trigger: "can you set a reminder". */
function findCommandSpan(sentence: Sentence, terms: Term[], triggerIndex: number): Span {
  let start = triggerIndex;
  let end = triggerIndex + 1;
  while (getConcept(terms[start - 1], COMMAND_CONCEPTS)) start -= 1;
  while (isVerbFinal(sentence) && getConcept(terms[end], COMMAND_CONCEPTS)) end += 1;
  return { start, end };
}

function parseReminderText(sentence: Sentence, triggerIndex: number, timeSpans: Span[]): string | null {
  const timelessTerms = consumeSpans(sentence.terms, timeSpans).map((term, index) =>
    index < triggerIndex && hasConcept(term, 'infinitive') ? { ...term, concepts: [] } : term,
  );
  const commandSpan = findCommandSpan(sentence, timelessTerms, triggerIndex);
  const isUnconsumed = (term: Term): boolean => !hasConcept(term, 'consumed');
  const trimFillers = (terms: Term[]): Term[] =>
    trimTerms(
      terms.filter(isUnconsumed),
      [...LINKING_CONCEPTS, ...REMINDER_TRIGGERS],
      [...LINKING_CONCEPTS, 'article'],
    );
  const precedingTerms = trimFillers(timelessTerms.slice(0, commandSpan.start));
  const followingTerms = trimFillers(timelessTerms.slice(commandSpan.end));
  return getTypedText(sentence, precedingTerms.length > followingTerms.length ? precedingTerms : followingTerms);
}

export const readReminder: Rule = (sentence) => {
  const { terms } = sentence;
  const triggerIndex = findConceptIndex(terms, ...REMINDER_TRIGGERS);
  if (triggerIndex < 0) return null;
  if (isRecurring(terms)) return RECURRENCE;
  if (isManagement(sentence, getReminderCommandTerms(sentence, triggerIndex)))
    return { ...REJECTED, referral: 'reminders' };
  const { time, day, spans } = parseScheduledTime(sentence);
  return { kind: 'reminder', time, day, reminderText: parseReminderText(sentence, triggerIndex, spans) };
};

export function parseTimerSeconds({ terms }: Sentence): number | null {
  return findDurations(terms)[0]?.seconds ?? null;
}

/** Whether the request is "add 5 minutes to the timer" or "take 5 minutes off the timer". */
function isAdjustment(sentence: Sentence, triggerIndex: number): boolean {
  const { terms } = sentence;
  const isExisting =
    hasConcept(terms[triggerIndex - 1], 'this') ||
    hasAdposition(terms, createSpan(triggerIndex), 'to', 'in', 'from', 'off');
  const isNew = includesConcept(terms, 'newer') || (terms[triggerIndex - 1]?.value === 1 && !isExisting);
  if (!mentionsConcept(sentence, 'hour', 'minute', 'second') || isNew) return false;
  return mentionsConcept(sentence, 'add') || (isExisting && !mentionsConcept(sentence, 'create'));
}

/** Leaves out the label or relative clause of an alarm or timer: "that goes off at 7". */
function getClockCommandTerms(sentence: Sentence, triggerIndex: number): Term[] {
  const { terms } = sentence;
  const clauseIndex = terms.findIndex(
    (term, index) => index > triggerIndex && !term.isPostposition && hasConcept(term, 'that', 'named'),
  );
  return clauseIndex < 0 ? terms : terms.slice(0, clauseIndex);
}

function readClockRequest(sentence: Sentence, triggerIndex: number, reading: Reading, hasValue: boolean): Reading {
  const { terms } = sentence;
  if (isRecurring(terms)) return RECURRENCE;
  if (isAdjustment(sentence, triggerIndex) || isManagement(sentence, getClockCommandTerms(sentence, triggerIndex))) {
    return { ...REJECTED, referral: 'clock' };
  }
  const hasVerb = includesConcept(terms, ...CREATION_VERBS, 'wake');
  const unknownCount = terms.filter(isUnknown).length;
  return hasVerb || unknownCount <= (hasValue ? 1 : 0) ? reading : UNSURE;
}

function namesFiles(sentence: Sentence): boolean {
  return (
    mentionsConcept(sentence, 'image', 'video', 'pdf', 'file') ||
    (mentionsConcept(sentence, 'installedApp') && mentionsConcept(sentence, 'open'))
  );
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
  const { time, day } = parseScheduledTime(sentence);
  return readClockRequest(sentence, triggerIndex, { kind: 'alarm', time, day }, time !== null);
};
