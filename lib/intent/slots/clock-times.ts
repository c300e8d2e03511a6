import { hasAdposition, hasConcept, type Span, type Term } from '@/lib/intent/sentence';

import { readFraction, readNumber } from './numbers';

/** A time as it was stated, before the part of the day is applied. */
export interface ClockTime extends Span {
  minuteOfDay: number;
  /** The wording leaves no choice between morning and afternoon: 06:30, noon. */
  is24Hour: boolean;
  /** False for a bare number that only a preposition marks as a time. */
  isExplicit: boolean;
}

export const MINUTES_PER_HOUR = 60;
export const NOON_MINUTE = 12 * MINUTES_PER_HOUR;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAY_PARTS = ['morning', 'afternoon', 'night'] as const;

const HOURS_AND_MINUTES = /^(\d\d?)[:.]([0-5]\d)$/;
const UNSEPARATED_TIME = /^(\d\d?)([0-5]\d)$/;

/** Reads a count of minutes, "quarter" or "half". */
function readMinutes(terms: Term[], start: number): (Span & { minutes: number }) | null {
  const fraction = readFraction(terms, start);
  if (fraction) return { minutes: fraction.value * MINUTES_PER_HOUR, start, end: fraction.end };
  const number = hasConcept(terms[start], 'article', 'imprecise') ? null : readNumber(terms, start);
  if (!number || number.value >= MINUTES_PER_HOUR || hasConcept(terms[number.end], 'monthName')) return null;
  return { minutes: number.value, start, end: hasConcept(terms[number.end], 'minute') ? number.end + 1 : number.end };
}

/** Reads the "halb" of "halb sieben" or the "quarter to" of "quarter to seven". */
function readLeadingOffset(terms: Term[], start: number): { minutes: number; end: number } | null {
  if (hasConcept(terms[start], 'halfTo')) return { minutes: -30, end: start + 1 };
  const offset = readMinutes(terms, start);
  if (!offset || !hasConcept(terms[offset.end], 'minutesPast', 'minutesTo')) return null;
  const minutes = hasConcept(terms[offset.end], 'minutesTo') ? -offset.minutes : offset.minutes;
  const isHalfTo = hasConcept(terms[offset.end + 1], 'halfTo');
  return { minutes: isHalfTo ? minutes - 30 : minutes, end: offset.end + (isHalfTo ? 2 : 1) };
}

/** Reads the "30" of "7 h 30", "et quart" or "moins dix". */
function readTrailingOffset(terms: Term[], start: number): { minutes: number; end: number } | null {
  const hasSign = hasConcept(terms[start], 'and', 'less');
  const offset = readMinutes(terms, hasSign ? start + 1 : start);
  // Minutes after "and" are round; "7 and 8" is two times.
  if (!offset || (hasSign && offset.minutes % 5 !== 0)) return null;
  return { minutes: hasConcept(terms[start], 'less') ? -offset.minutes : offset.minutes, end: offset.end };
}

function readHour(terms: Term[], start: number): Omit<ClockTime, 'start'> | null {
  const term = terms[start];
  if (term === undefined) return null;
  if (hasConcept(term, 'noon', 'midnight')) {
    return {
      minuteOfDay: hasConcept(term, 'noon') ? NOON_MINUTE : 0,
      end: start + 1,
      is24Hour: true,
      isExplicit: true,
    };
  }
  const separatedMatch = HOURS_AND_MINUTES.exec(term.folded);
  const match =
    separatedMatch ?? (hasConcept(terms[start + 1], 'oclock', ...DAY_PARTS) && UNSEPARATED_TIME.exec(term.folded));
  const number = match ? { value: Number(match[1]) + Number(match[2]) / 60, end: start + 1 } : readNumber(terms, start);
  if (!number || number.value > 24) return null;
  const is24Hour = number.value >= 13 || term.folded.startsWith('0');
  return {
    minuteOfDay: Math.round(number.value * MINUTES_PER_HOUR),
    end: number.end,
    is24Hour,
    isExplicit: Boolean(match),
  };
}

function isBesideDayPart(terms: Term[], { start, end }: Span): boolean {
  return hasConcept(terms[end], ...DAY_PARTS) || hasConcept(terms[start - 1], ...DAY_PARTS);
}

/** Reads the clock time that starts at `start`. */
export function readClockTime(terms: Term[], start: number): ClockTime | null {
  const offsetCandidate = readLeadingOffset(terms, start);
  const offsetHour = offsetCandidate && readHour(terms, offsetCandidate.end);
  const leadingOffset = offsetHour ? offsetCandidate : null;
  const hour = offsetHour ?? readHour(terms, start);
  if (!hour) return null;

  const hasOclock = hasConcept(terms[hour.end], 'oclock');
  if (!hasOclock && hasConcept(terms[start], 'article', 'imprecise') && !leadingOffset) return null;
  const hourEnd = hasOclock ? hour.end + 1 : hour.end;
  const canTakeMinutes = !leadingOffset && hour.minuteOfDay % MINUTES_PER_HOUR === 0;
  const trailingOffset = canTakeMinutes ? readTrailingOffset(terms, hourEnd) : null;
  const minutesEnd = trailingOffset?.end ?? hourEnd;
  const span = { start, end: hasConcept(terms[minutesEnd], 'oclock') ? minutesEnd + 1 : minutesEnd };

  const isExplicit = hour.isExplicit || span.end > hour.end || leadingOffset !== null || isBesideDayPart(terms, span);
  const isCount = hasConcept(terms[span.end], 'ordinalSuffix', 'second', 'minute', 'hour', 'day', 'week');
  const isMarked = hasAdposition(terms, span, 'at', 'for') || hasConcept(terms[start - 1], 'alarm');
  if (!isExplicit && (isCount || !isMarked)) return null;
  const minuteOfDay = hour.minuteOfDay + ((leadingOffset ?? trailingOffset)?.minutes ?? 0);
  return {
    ...span,
    minuteOfDay: (minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY,
    is24Hour: hour.is24Hour,
    isExplicit,
  };
}
