import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import {
  extendSpan,
  findAdpositionIndex,
  findNearbyIndex,
  findSlots,
  getConcept,
  hasAdposition,
  hasConcept,
  type Span,
  type Term,
} from '@/lib/intent/sentence';

import { readDayOfMonth } from './calendar-dates';
import { formatDay } from './format-day';
import { readPeriod, type Period } from './periods';

export interface DateRangeSlot {
  after: string | null;
  before: string | null;
  spans: Span[];
  /** False when the request names periods that one range does not represent. */
  isRepresentable: boolean;
}

const BOUNDS = ['since', 'after', 'before', 'until', 'older', 'newer'] as const;

/** Whether the terms between two dates join them: "to", a dash, or the "and" of "between". */
function isRangeConnector(terms: Term[], first: Span, second: Span): boolean {
  const connectors = terms
    .slice(first.end, second.start)
    .filter((term) => !term.concepts.every((concept) => concept === 'article'));
  if (connectors.length !== 1) return connectors.length === 0;
  const isBetween = hasAdposition(terms, { start: first.start, end: second.end }, 'between');
  const [connector] = connectors;
  if (hasConcept(connector, 'and')) return isBetween;
  return connector.isPostposition ? hasConcept(connector, 'since', 'from') : hasConcept(connector, 'to', 'until');
}

/** Resolves a date without a year to its latest occurrence before the end of `context`. */
function resolveWithin(terms: Term[], period: Period, context: Period, today: Date): Period {
  const lastDay = context.endDay ? addDays(context.endDay, -1) : today;
  return (period.isYearless && readPeriod(terms, period.start, lastDay)) || period;
}

function isWholeYear({ firstDay, endDay }: Period): boolean {
  return firstDay?.getMonth() === 0 && firstDay.getDate() === 1 && (endDay === null || endDay.getMonth() === 0);
}

/** Joins "March of last year", "last year in March" and "20 December to 5 January". */
function joinPeriods(terms: Term[], first: Period, second: Period, today: Date): Period | null {
  const span = { start: first.start, end: second.end };
  const gap = terms.slice(first.end, second.start);
  const [date, year] = first.isYearless ? [first, second] : [second, first];
  const isDateInYear = date.isYearless && !year.isYearless && isWholeYear(year);
  if (isDateInYear && gap.every((term) => hasConcept(term, 'of', 'in', 'article'))) {
    return { ...resolveWithin(terms, date, year, today), ...span };
  }
  if (!isRangeConnector(terms, first, second)) return null;
  const { firstDay } = resolveWithin(terms, first, second, today);
  return { ...extendSpan(span, findAdpositionIndex(terms, span, 'until')), firstDay, endDay: second.endDay };
}

/** Extends "31 December" to the bare day that precedes it in "20 to 31 December". */
function includeLeadingDay(terms: Term[], period: Period): Period {
  for (let start = Math.max(0, period.start - 4); start < period.start; start += 1) {
    const leadingDay = readDayOfMonth(terms, start);
    if (!leadingDay || !period.firstDay || leadingDay.day >= period.firstDay.getDate()) continue;
    if (!isRangeConnector(terms, leadingDay, period)) continue;
    const firstDay = addDays(period.firstDay, leadingDay.day - period.firstDay.getDate());
    const span = { start, end: period.end };
    return { ...extendSpan(span, findAdpositionIndex(terms, span, 'until')), firstDay, endDay: period.endDay };
  }
  return period;
}

/** Applies "since", "after", "before" or "until" to the period. */
function applyBound(terms: Term[], period: Period): Period {
  const startOfIndex = findAdpositionIndex(terms, period, 'startOf');
  const span = extendSpan(period, startOfIndex);
  const boundIndex = findAdpositionIndex(terms, span, ...BOUNDS);
  const nowIndex = findNearbyIndex(terms, span.end, 1, { target: ['now'], skipped: ['to', 'until', 'since'] });
  const isUntilNow = nowIndex > span.end;
  const boundedSpan = extendSpan(extendSpan(span, boundIndex), nowIndex);
  const { firstDay, endDay } = period;
  switch (isUntilNow ? 'since' : getConcept(terms[boundIndex], BOUNDS)) {
    case 'since':
      return { ...boundedSpan, firstDay, endDay: null };
    case 'after':
    case 'newer':
      return { ...boundedSpan, firstDay: endDay ?? firstDay, endDay: null };
    case 'before':
    case 'older':
      return { ...boundedSpan, firstDay: null, endDay: firstDay ?? endDay };
    case 'until':
      return { ...boundedSpan, firstDay: null, endDay };
    default:
      return period;
  }
}

export function parseDateRange(terms: Term[], now: Date): DateRangeSlot {
  const today = startOfDay(now);
  const periods = findSlots(terms, (start) => readPeriod(terms, start, today));
  const joinedPeriod = periods.length === 2 ? joinPeriods(terms, periods[0], periods[1], today) : null;
  const ranges = (joinedPeriod ? [joinedPeriod] : periods).map((period) =>
    applyBound(terms, includeLeadingDay(terms, period)),
  );
  const firstDays = ranges.flatMap(({ firstDay }) => firstDay ?? []);
  const endDays = ranges.flatMap(({ endDay }) => endDay ?? []);
  const isEmpty = firstDays[0] >= endDays[0];
  return {
    after: formatDay(firstDays[0]),
    before: formatDay(endDays[0]),
    spans: ranges,
    isRepresentable: firstDays.length <= 1 && endDays.length <= 1 && !isEmpty,
  };
}
