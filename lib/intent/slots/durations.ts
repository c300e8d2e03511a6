import { findSlots, getConcept, hasConcept, type Span, type Term } from '@/lib/intent/sentence';

import { getUnitMultiple, readFraction, readNumber } from './numbers';

export interface DurationSlot extends Span {
  seconds: number;
}

const UNIT_SECONDS = { second: 1, minute: 60, hour: 3600, day: 86_400, week: 604_800 };
const DURATION_UNITS = ['second', 'minute', 'hour', 'day', 'week'] as const;
const MAX_DURATION_SECONDS = 366 * UNIT_SECONDS.day;

function readPart(terms: Term[], start: number): (DurationSlot & { unitSeconds: number }) | null {
  const number = readNumber(terms, start);
  const unit = number && getConcept(terms[number.end], DURATION_UNITS);
  if (!number || !unit) return null;
  const unitSeconds = UNIT_SECONDS[unit] * getUnitMultiple(terms[number.end]);
  return { seconds: number.value * unitSeconds, unitSeconds, start, end: number.end + 1 };
}

/** Reads "90 seconds", "2 hours and 6 minutes", "an hour and a half" or "1 h 30". */
function readDuration(terms: Term[], start: number): DurationSlot | null {
  const firstPart = readPart(terms, start);
  if (!firstPart) return null;
  let { seconds, end, unitSeconds } = firstPart;
  for (;;) {
    const nextStart = hasConcept(terms[end], 'and') ? end + 1 : end;
    const part = readPart(terms, nextStart);
    if (!part || part.unitSeconds >= unitSeconds) break;
    seconds += part.seconds;
    ({ end, unitSeconds } = part);
  }
  const fraction = hasConcept(terms[end], 'and') ? readFraction(terms, end + 1) : null;
  const isBareMinutes = unitSeconds === UNIT_SECONDS.hour && !hasConcept(terms[end], 'article', 'imprecise');
  const minutes = isBareMinutes ? readNumber(terms, end) : null;
  seconds += fraction ? fraction.value * unitSeconds : (minutes?.value ?? 0) * UNIT_SECONDS.minute;
  if (seconds <= 0 || seconds > MAX_DURATION_SECONDS) return null;
  return { seconds: Math.round(seconds), start, end: (fraction ?? minutes)?.end ?? end };
}

export function findDurations(terms: Term[]): DurationSlot[] {
  return findSlots(terms, (start) => readDuration(terms, start));
}
