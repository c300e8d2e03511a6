import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

const CHART_DAY_COUNT = 7;

/** Epoch milliseconds; `endAt` is exclusive. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}

/** Returns the last seven local calendar days, oldest first. Today ends at `now`. */
export function listRecentDays(now: number): TimeRange[] {
  return Array.from({ length: CHART_DAY_COUNT }, (_, dayIndex) => {
    const day = addDays(now, dayIndex + 1 - CHART_DAY_COUNT);
    return { startAt: startOfDay(day).getTime(), endAt: Math.min(startOfDay(addDays(day, 1)).getTime(), now) };
  });
}

export function getOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.endAt, second.endAt) - Math.max(first.startAt, second.startAt));
}
