import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import type { TFunction } from 'i18next';

import type { FileFilters } from '@/lib/files/file-filters';
import type { Formatters } from '@/lib/i18n/formatters';

/** Windows that read as "Last N days". Any other start date reads as "Since DATE". */
const ROLLING_WINDOW_DAYS = [2, 3, 7, 14, 30, 60, 90];

export interface LabelContext {
  t: TFunction<['filters', 'common']>;
  formatters: Formatters;
  now: Date;
}

/** One removable condition of a FileFilters. */
export interface FilterChip {
  label: string;
  /** The filters without this condition. */
  remainingFilters: FileFilters;
}

function describeClosedRange(after: Date, before: Date, { t, formatters, now }: LabelContext): string {
  const lastDay = subDays(before, 1);
  if (isSameDay(after, lastDay)) {
    if (isSameDay(after, now)) return t('common:today');
    return isSameDay(before, now) ? t('common:yesterday') : formatters.formatDate(after.getTime());
  }
  if (isSameDay(after, startOfYear(after)) && isSameDay(before, addYears(after, 1))) return String(after.getFullYear());
  if (isSameDay(after, startOfMonth(after)) && isSameDay(before, addMonths(after, 1))) {
    return formatters.formatMonth(after.getTime());
  }
  return `${formatters.formatDate(after.getTime())} – ${formatters.formatDate(lastDay.getTime())}`;
}

function describeDateRange({ after, before }: FileFilters, context: LabelContext): string | null {
  const { t, formatters, now } = context;
  if (after === null) return before && t('beforeDate', { date: formatters.formatDate(parseISO(before).getTime()) });
  if (before !== null) return describeClosedRange(parseISO(after), parseISO(before), context);
  const dayCount = differenceInCalendarDays(now, parseISO(after));
  if (dayCount === 0) return t('common:today');
  return ROLLING_WINDOW_DAYS.includes(dayCount)
    ? t('lastDays', { dayCount })
    : t('sinceDate', { date: formatters.formatDate(parseISO(after).getTime()) });
}

export function describeFilters(filters: FileFilters, context: LabelContext): FilterChip[] {
  const { t, formatters } = context;
  const { types, audioKinds, videoKind, docKind, text, storageLocation, directoryName, minBytes, maxBytes } = filters;
  const chips: FilterChip[] = [];
  function addChip(label: string | null, removal: Partial<FileFilters>): void {
    if (label) chips.push({ label, remainingFilters: { ...filters, ...removal } });
  }

  for (const type of types) {
    const remainingTypes = types.filter((other) => other !== type);
    const hasKind = (type === 'audio' && audioKinds.length > 0) || (type === 'video' && videoKind);
    if (!hasKind) addChip(t(`common:type_${type}`), { types: remainingTypes });
  }
  for (const kind of audioKinds)
    addChip(t(`audio_${kind}`), { audioKinds: audioKinds.filter((other) => other !== kind) });
  addChip(videoKind && t(`video_${videoKind}`), { videoKind: null });
  addChip(docKind && t(`common:docKind_${docKind}`), { docKind: null });
  addChip(text && t('quotedText', { text }), { text: null });
  addChip(storageLocation && t(`location_${storageLocation}`), { storageLocation: null });
  addChip(directoryName && t('namedDirectory', { name: directoryName }), { directoryName: null });
  addChip(describeDateRange(filters, context), { after: null, before: null });
  addChip(minBytes === null ? null : t('overSize', { size: formatters.formatBytes(minBytes) }), { minBytes: null });
  addChip(maxBytes === null ? null : t('underSize', { size: formatters.formatBytes(maxBytes) }), { maxBytes: null });
  return chips;
}
