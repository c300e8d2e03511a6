import type { Day } from 'date-fns';
import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { previousDay } from 'date-fns/previousDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { extendSpan, findNearbyIndex, getConcept, hasConcept, type Span, type Term } from '@/lib/intent/sentence';

import { getYearValue, readCalendarDate } from './calendar-dates';
import { getUnitMultiple, readNumber } from './numbers';

/** Whole days in the past. */
export interface Period extends Span {
  firstDay: Date | null;
  /** The day after the last one, or `null` when the period runs until now. */
  endDay: Date | null;
  /** A date without a year, which resolves to its latest occurrence. */
  isYearless?: boolean;
}

type PeriodReader = (terms: Term[], start: number, today: Date) => Period | null;
type Unit = (typeof UNITS)[number];

const UNITS = ['day', 'week', 'month', 'year'] as const;
const START_OF_UNIT = { day: startOfDay, week: startOfISOWeek, month: startOfMonth, year: startOfYear };
const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 };
const DAY_OFFSETS = { yesterday: -1, dayBeforeYesterday: -2 };
const NAMED_DAYS = ['today', 'yesterday', 'dayBeforeYesterday'] as const;
const RELATIONS = ['this', 'last', 'past'] as const;
const RECENT_DAYS = 7;
const MAX_AGE_DAYS = 100 * DAYS_PER_UNIT.year;
const HOURS_PER_DAY = 24;
const SATURDAY = 6;

function addUnits(date: Date, unit: Unit, count: number): Date {
  if (Number.isInteger(count)) return add(date, { [`${unit}s`]: count });
  return unit === 'year' ? addUnits(date, 'month', count * 12) : addDays(date, Math.round(count * DAYS_PER_UNIT[unit]));
}

function createPeriod(span: Span, date: Date, unit: Unit): Period {
  const firstDay = START_OF_UNIT[unit](date);
  return { start: span.start, end: span.end, firstDay, endDay: addUnits(firstDay, unit, 1) };
}

const readNamedDay: PeriodReader = (terms, start, today) => {
  if (hasConcept(terms[start], 'recent'))
    return { start, end: start + 1, firstDay: addDays(today, -RECENT_DAYS), endDay: null };
  const namedDay = getConcept(terms[start], NAMED_DAYS);
  if (namedDay === 'today') return { start, end: start + 1, firstDay: today, endDay: null };
  return namedDay ? createPeriod({ start, end: start + 1 }, addDays(today, DAY_OFFSETS[namedDay]), 'day') : null;
};

/** Reads `concept` with an optional relation on either side: "last Monday", "lundi dernier". */
function readRelatedTerm(terms: Term[], start: number, isHead: (term: Term | undefined) => boolean) {
  const leadingRelation = getConcept(terms[start], RELATIONS);
  const headIndex = leadingRelation ? start + 1 : start;
  if (!isHead(terms[headIndex])) return null;
  const trailingRelation = leadingRelation ? undefined : getConcept(terms[headIndex + 1], RELATIONS);
  const span = { start, end: headIndex + (trailingRelation ? 2 : 1) };
  return { head: terms[headIndex], relation: leadingRelation ?? trailingRelation, span };
}

const readWeekday: PeriodReader = (terms, start, today) => {
  const phrase = readRelatedTerm(terms, start, (term) => hasConcept(term, 'weekdayName', 'weekend'));
  if (!phrase) return null;
  const includesToday = phrase.relation === undefined || phrase.relation === 'this';
  const firstDay = previousDay(addDays(today, includesToday ? 1 : 0), (phrase.head.value ?? SATURDAY) as Day);
  return { ...phrase.span, firstDay, endDay: addDays(firstDay, hasConcept(phrase.head, 'weekend') ? 2 : 1) };
};

/** Reads "this month", "last year" and "past week". */
const readRelativeUnit: PeriodReader = (terms, start, today) => {
  const phrase = readRelatedTerm(terms, start, (term) => hasConcept(term, ...UNITS));
  const unit = getConcept(phrase?.head, UNITS);
  if (!phrase?.relation || !unit) return null;
  const unitCount = getUnitMultiple(phrase.head);
  if (phrase.relation === 'this' && unitCount === 1)
    return { ...phrase.span, firstDay: START_OF_UNIT[unit](today), endDay: null };
  const firstDay = addUnits(today, unit, -unitCount);
  const isRolling = phrase.relation === 'past' || unit === 'week' || unit === 'day';
  return isRolling ? { ...phrase.span, firstDay, endDay: null } : createPeriod(phrase.span, firstDay, unit);
};

/** Reads a count of units with its direction: "last 3 days", "2 years ago", "older than a month". */
const readAge: PeriodReader = (terms, start, today) => {
  const number = readNumber(terms, start);
  const isRelationInside = number !== null && hasConcept(terms[number.end], 'last', 'past');
  const unitIndex = (number?.end ?? start) + (isRelationInside ? 1 : 0);
  // Filters hold whole days.
  const isHours = number !== null && hasConcept(terms[unitIndex], 'hour') && number.value % HOURS_PER_DAY === 0;
  const unit = isHours ? 'day' : getConcept(terms[unitIndex], UNITS);
  const count = ((number?.value ?? 1) * getUnitMultiple(terms[unitIndex])) / (isHours ? HOURS_PER_DAY : 1);
  if (!unit || count * DAYS_PER_UNIT[unit] > MAX_AGE_DAYS) return null;

  const boundary = addUnits(today, unit, -count);
  const findAround = (span: Span, target: Term['concepts']): number => {
    const options = { target, skipped: ['than', 'of', 'from', 'article'] as const };
    const previousIndex = findNearbyIndex(terms, span.start - 1, -1, options);
    return previousIndex >= 0 ? previousIndex : findNearbyIndex(terms, span.end, 1, options);
  };
  const countSpan = { start, end: unitIndex + 1 };
  const comparedSpan = extendSpan(countSpan, findAround(countSpan, ['more', 'less', 'newer']));
  const span = extendSpan(comparedSpan, findAround(comparedSpan, ['older', 'before', 'ago', 'last', 'past', 'since']));
  const includesWord = (...concepts: Term['concepts']): boolean =>
    terms.slice(span.start, span.end).some((term) => hasConcept(term, ...concepts));

  if (includesWord('less', 'newer')) return { ...span, firstDay: boundary, endDay: null };
  if (includesWord('more', 'older')) return { ...span, firstDay: null, endDay: boundary };
  if (!number) return null;
  if (includesWord('ago')) return createPeriod(span, boundary, unit);
  // "3 mahine se pehle".
  if (includesWord('before'))
    return terms[span.end - 1].isPostposition ? { ...span, firstDay: null, endDay: boundary } : null;
  const isPossessor = terms[span.end]?.isPostposition && hasConcept(terms[span.end], 'of');
  return isPossessor || includesWord('last', 'past', 'since') ? { ...span, firstDay: boundary, endDay: null } : null;
};

const readYear: PeriodReader = (terms, start, today) => {
  const yearIndex = hasConcept(terms[start], 'year') ? start + 1 : start;
  const year = getYearValue(terms[yearIndex]);
  if (year === null || year > today.getFullYear()) return null;
  return createPeriod({ start, end: yearIndex + 1 }, new Date(year, 0), 'year');
};

const readDate: PeriodReader = (terms, start, today) => {
  const isLast = hasConcept(terms[start], 'last');
  const date = readCalendarDate(terms, isLast || hasConcept(terms[start], 'this', 'month') ? start + 1 : start);
  if (!date) return null;
  const getDateInYear = (year: number): Date => new Date(year, date.monthIndex, date.day ?? 1);
  const thisYear = today.getFullYear();
  const hasBegun = getDateInYear(thisYear) <= today && !(isLast && date.monthIndex === today.getMonth());
  const span = { start, end: hasConcept(terms[date.end], 'month') ? date.end + 1 : date.end };
  const firstDay = getDateInYear(date.year ?? (hasBegun ? thisYear : thisYear - 1));
  return { ...createPeriod(span, firstDay, date.day === null ? 'month' : 'day'), isYearless: date.year === null };
};

const PERIOD_READERS = [readNamedDay, readWeekday, readRelativeUnit, readDate, readAge, readYear];

/** Reads the period that starts at `start`. Its span may begin earlier, at a word such as "older than". */
export function readPeriod(terms: Term[], start: number, today: Date): Period | null {
  for (const readCandidate of PERIOD_READERS) {
    const period = readCandidate(terms, start, today);
    if (period) return period;
  }
  return null;
}
