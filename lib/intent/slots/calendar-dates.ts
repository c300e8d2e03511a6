import { isExists } from 'date-fns/isExists';

import { hasConcept, isNumeral, type Span, type Term } from '@/lib/intent/sentence';

import { getNumberValue, readNumber } from './numbers';

/** A date as it was stated. */
export interface CalendarDate extends Span {
  year: number | null;
  monthIndex: number;
  day: number | null;
}

const ISO_DATE = /^(\d{4})[-/](\d\d)[-/](\d\d)$/;
const DAY_FIRST_DATE = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$|^(\d\d?)\/(\d\d?)$/;
const MONTH_AND_YEAR = /^(\d\d?)[/.](\d{4})$/;
const YEAR = /^(?:19[7-9]|20\d)\d$/;
const LEAP_YEAR = 2000;

export function getYearValue(term: Term | undefined): number | null {
  return term && YEAR.test(term.folded) ? getNumberValue(term) : null;
}

export function readDayOfMonth(terms: Term[], start: number): (Span & { day: number }) | null {
  const number = hasConcept(terms[start], 'article', 'filler') ? null : readNumber(terms, start);
  if (!number || !Number.isInteger(number.value) || number.value < 1 || number.value > 31) return null;
  return {
    day: number.value,
    start,
    end: hasConcept(terms[number.end], 'ordinalSuffix') ? number.end + 1 : number.end,
  };
}

function readNumericDate({ folded }: Term): Omit<CalendarDate, keyof Span> | null {
  const isoMatch = ISO_DATE.exec(folded);
  if (isoMatch) return { year: Number(isoMatch[1]), monthIndex: Number(isoMatch[2]) - 1, day: Number(isoMatch[3]) };
  const monthMatch = MONTH_AND_YEAR.exec(folded);
  if (monthMatch) return { year: Number(monthMatch[2]), monthIndex: Number(monthMatch[1]) - 1, day: null };
  const match = DAY_FIRST_DATE.exec(folded);
  if (!match) return null;
  const [first, second] = [Number(match[1] ?? match[4]), Number(match[2] ?? match[5])];
  // The month comes first only where it cannot be second, as in 12/31/2026.
  const [day, month] = second > 12 ? [second, first] : [first, second];
  return { year: match[3] ? Number(match[3].padStart(4, '20')) : null, monthIndex: month - 1, day };
}

/** Reads "3rd of March", "March 3" or "March", each with an optional year. */
function readNamedDate(terms: Term[], start: number): CalendarDate | null {
  const leadingDay = readDayOfMonth(terms, start);
  let monthTermIndex = leadingDay?.end ?? start;
  if (leadingDay && hasConcept(terms[monthTermIndex], 'of') && !terms[monthTermIndex].isPostposition)
    monthTermIndex += 1;
  const monthTerm = terms[monthTermIndex];
  if (!hasConcept(monthTerm, 'monthName')) return null;

  const trailingDay = leadingDay ? null : readDayOfMonth(terms, monthTermIndex + 1);
  const isDay = trailingDay && !hasConcept(terms[trailingDay.end], 'oclock', 'monthName');
  const dateEnd = isDay ? trailingDay.end : monthTermIndex + 1;
  const yearIndex = hasConcept(terms[dateEnd], 'of', 'month') ? dateEnd + 1 : dateEnd;
  const year = getYearValue(terms[yearIndex]);
  const day = leadingDay?.day ?? (isDay ? trailingDay.day : null);
  return { year, monthIndex: monthTerm.value ?? 0, day, start, end: year === null ? dateEnd : yearIndex + 1 };
}

/** Reads the date that starts at `start`. A day that the month does not have gives `null`. */
export function readCalendarDate(terms: Term[], start: number): CalendarDate | null {
  const numericDate = isNumeral(terms[start]) && !terms[start].isLiteral ? readNumericDate(terms[start]) : null;
  const date = numericDate ? { ...numericDate, start, end: start + 1 } : readNamedDate(terms, start);
  return date && isExists(date.year ?? LEAP_YEAR, date.monthIndex, date.day ?? 1) ? date : null;
}
