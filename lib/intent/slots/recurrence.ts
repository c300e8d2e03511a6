import { findConceptIndexes, findNearbyIndex, hasConcept, isUnknown, type Term } from '@/lib/intent/sentence';

import { DAY_PARTS } from './clock-times';

const PERIODS = ['minute', 'hour', 'day', 'week', 'weekend', 'month', 'year', 'weekdayName', ...DAY_PARTS] as const;

/** "The daily report" repeats nothing, but "a daily alarm" does. */
function isInNounPhrase(terms: Term[], termIndex: number): boolean {
  const nextTerm = terms[termIndex + 1];
  return hasConcept(terms[termIndex - 1], 'article') && (isUnknown(nextTerm) || hasConcept(nextTerm, 'paperwork'));
}

/** Whether the terms have "daily", "every Sunday" or "every 2 hours". */
export function statesInterval(terms: Term[]): boolean {
  const options = { target: PERIODS, skipped: ['number', 'half'] } as const;
  const isBeforePeriod = (termIndex: number): boolean => findNearbyIndex(terms, termIndex + 1, 1, options) >= 0;
  return (
    findConceptIndexes(terms, 'recurring').some((termIndex) => !isInNounPhrase(terms, termIndex)) ||
    findConceptIndexes(terms, 'every').some(isBeforePeriod)
  );
}

/** Whether an alarm or a reminder repeats: at an interval, or on several weekdays as in "Monday to Friday". */
export function isRecurring(terms: Term[]): boolean {
  const isBeforeWeekday = (termIndex: number): boolean => {
    const hasConnector = hasConcept(terms[termIndex + 1], 'and', 'to', 'until', 'from');
    return hasConcept(terms[termIndex + (hasConnector ? 2 : 1)], 'weekdayName');
  };
  return statesInterval(terms) || findConceptIndexes(terms, 'weekdayName').some(isBeforeWeekday);
}
