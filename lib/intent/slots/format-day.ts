import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local date as YYYY-MM-DD. */
export function formatDay(date: Date | undefined): string | null {
  return date ? lightFormat(date, 'yyyy-MM-dd') : null;
}
