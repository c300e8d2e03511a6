import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { lightFormat } from 'date-fns/lightFormat';
import { nextDay } from 'date-fns/nextDay';
import { startOfDay } from 'date-fns/startOfDay';

import { LEXICONS } from '@/data/lexicons';
import {
  consumeSpans,
  createSpan,
  extendSpan,
  findAdpositionIndex,
  findConceptIndex,
  findConceptIndexes,
  findNearbyIndex,
  findSlots,
  getConcept,
  hasConcept,
  mentionsConcept,
  type Sentence,
  type Span,
  type Term,
} from '@/lib/intent/sentence';

import { readCalendarDate, readDayOfMonth } from './calendar-dates';
import {
  DAY_PARTS,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  NOON_MINUTE,
  readClockTime,
  type ClockTime,
} from './clock-times';
import { findDurations, type DurationSlot } from './durations';
import { formatDay } from './format-day';

export interface ScheduledTimeSlot {
  /** YYYY-MM-DDTHH:mm, or `null` when the request states no time of day. */
  time: string | null;
  /** YYYY-MM-DD, when the request states a day but no time of day. */
  day: string | null;
  /** The terms that state the day and the time, with their adpositions. */
  spans: Span[];
}

interface DaySlot extends Span {
  /** The days that the wording can mean, earliest first. */
  candidates: Date[];
}

type DayPart = (typeof DAY_PARTS)[number];

const DAY_OFFSETS = { today: 0, tomorrow: 1, dayAfterTomorrow: 2 };
const NAMED_DAYS = ['today', 'tomorrow', 'dayAfterTomorrow'] as const;
const SECONDS_PER_DAY = MINUTES_PER_DAY * 60;
/** "2 at night" is before this minute of the day. */
const NIGHT_END_MINUTE = 5 * MINUTES_PER_HOUR;
/** A reminder for "tomorrow at 3" is taken to be after this minute of the day. */
const WAKING_MINUTE = 7 * MINUTES_PER_HOUR;

function readDay(terms: Term[], start: number, today: Date): DaySlot | null {
  const namedDay = getConcept(terms[start], NAMED_DAYS);
  if (namedDay) {
    const day = addDays(today, DAY_OFFSETS[namedDay]);
    return { ...createSpan(start), candidates: namedDay === 'today' ? [day, addDays(day, 1)] : [day] };
  }
  if (hasConcept(terms[start], 'weekdayName')) {
    const isNext = hasConcept(terms[start - 1], 'next') || hasConcept(terms[start + 1], 'next');
    const day = nextDay(addDays(today, isNext ? 0 : -1), terms[start].value as Day);
    return { ...createSpan(start), candidates: [day, addDays(day, 7)] };
  }
  const date = readCalendarDate(terms, start);
  if (date?.day) {
    const years = date.year === null ? [today.getFullYear(), today.getFullYear() + 1] : [date.year];
    return { ...date, candidates: years.map((year) => new Date(year, date.monthIndex, date.day ?? 1)) };
  }
  const ordinal = readDayOfMonth(terms, start);
  if (!ordinal || !hasConcept(terms[ordinal.end - 1], 'ordinalSuffix')) return null;
  const candidates = [0, 1].map((offset) => new Date(today.getFullYear(), today.getMonth() + offset, ordinal.day));
  return { ...ordinal, candidates };
}

/** Finds "in 20 minutes" or "20 minute baad". An alarm also takes a bare duration that is no clock time. */
function findOffset(sentence: Sentence): DurationSlot | null {
  const { terms } = sentence;
  for (const duration of findDurations(terms)) {
    const markerIndex = hasConcept(terms[duration.end], 'later')
      ? duration.end
      : findAdpositionIndex(terms, duration, 'in', 'after');

    const isOffset = markerIndex >= 0 && !hasConcept(terms[markerIndex], 'at');
    if (isOffset) return { ...duration, ...extendSpan(duration, markerIndex) };
    if (mentionsConcept(sentence, 'alarm', 'wake') && !mentionsConcept(sentence, 'oclock')) return duration;
  }
  return null;
}

function findDayPartIndex(terms: Term[], clockTime: Span | undefined): number {
  const options = { target: DAY_PARTS, skipped: ['in', 'at', 'of', 'to', 'article', 'this'] as const };
  const neighbourIndexes = clockTime
    ? [findNearbyIndex(terms, clockTime.end, 1, options), findNearbyIndex(terms, clockTime.start - 1, -1, options)]
    : [];
  return neighbourIndexes.find((index) => index >= 0) ?? findConceptIndex(terms, ...DAY_PARTS);
}

/** Returns the minutes from the start of the stated day that the time can mean, earliest first. */
function getCandidateMinutes(
  sentence: Sentence,
  clockTime: ClockTime,
  dayPart: DayPart | undefined,
  isLaterDay: boolean,
): number[] {
  const { minuteOfDay } = clockTime;
  const morningMinute = minuteOfDay % NOON_MINUTE;
  const afternoonMinute = morningMinute + NOON_MINUTE;
  if (dayPart === 'afternoon') return [afternoonMinute];
  if (clockTime.is24Hour) return [minuteOfDay];
  if (dayPart === 'night') return [morningMinute < NIGHT_END_MINUTE ? morningMinute : afternoonMinute];
  if (dayPart === 'morning') return [morningMinute];
  if (LEXICONS[sentence.language].uses24HourClock || mentionsConcept(sentence, 'wake')) return [minuteOfDay];
  if (!isLaterDay) return [morningMinute, afternoonMinute];
  return [mentionsConcept(sentence, 'alarm') || minuteOfDay >= WAKING_MINUTE ? minuteOfDay : afternoonMinute];
}

function includeAdpositions(terms: Term[], span: Span): Span {
  const relatedSpan = {
    start: hasConcept(terms[span.start - 1], 'this', 'next', 'article') ? span.start - 1 : span.start,
    end: hasConcept(terms[span.end], 'next') ? span.end + 1 : span.end,
  };
  return extendSpan(relatedSpan, findAdpositionIndex(terms, relatedSpan, 'at', 'in', 'for', 'to', 'of', 'dative'));
}

function formatTime(date: Date | undefined): string | null {
  return date ? lightFormat(date, "yyyy-MM-dd'T'HH:mm") : null;
}

/** Parses the next occurrence of the time that an alarm or a reminder states. */
export function parseScheduledTime(sentence: Sentence): ScheduledTimeSlot {
  const { now, terms } = sentence;
  const today = startOfDay(now);
  const offset = findOffset(sentence);
  const days = findSlots(terms, (start) => readDay(terms, start, today));
  const timeTerms = consumeSpans(terms, [
    ...days.filter(({ start, end }) => end - start > 1),
    ...(offset ? [offset] : []),
  ]);
  const clockTimes = findSlots(timeTerms, (start) => readClockTime(timeTerms, start));
  const clockTime: ClockTime | undefined = clockTimes.find(({ isExplicit }) => isExplicit) ?? clockTimes[0];
  if (offset && (!clockTime || offset.seconds < SECONDS_PER_DAY)) {
    return { time: formatTime(addSeconds(now, offset.seconds)), day: null, spans: [offset] };
  }

  const dayPartIndex = findDayPartIndex(terms, clockTime);
  const dayPartSpans = findConceptIndexes(terms, ...DAY_PARTS)
    .slice(0, 2)
    .map(createSpan);
  const statedSpans = [...days.slice(0, 2), clockTime, offset, ...dayPartSpans];
  const spans = statedSpans.flatMap((span) => (span ? [includeAdpositions(terms, span)] : []));

  // In "Friday, 5 May" the date is more specific than the weekday.
  const day: DaySlot | undefined = days.find(({ start, end }) => end - start > 1) ?? days[0];
  if (!clockTime) return { time: null, day: formatDay(day?.candidates.find((date) => date >= today)), spans };

  const candidateDays = offset ? [addSeconds(today, offset.seconds)] : (day?.candidates ?? [today, addDays(today, 1)]);
  const isLaterDay = candidateDays[0].getTime() !== today.getTime();
  const minutes = getCandidateMinutes(sentence, clockTime, getConcept(terms[dayPartIndex], DAY_PARTS), isLaterDay);
  const candidates = candidateDays.flatMap((date) =>
    minutes.map((minute) => new Date(date.getFullYear(), date.getMonth(), date.getDate(), 0, minute)),
  );
  return { time: formatTime(candidates.find((candidate) => candidate > now)), day: null, spans };
}
