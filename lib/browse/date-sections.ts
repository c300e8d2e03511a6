import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

import type { FileInfo } from '@/lib/files/file-info';

export type DateSection = 'today' | 'yesterday' | 'thisWeek' | 'lastWeek' | 'thisMonth' | 'thisYear' | 'older';

/** Returns `files`, which are sorted by date, with the name of each section before its first file. */
export function insertDateSections<File extends FileInfo>(
  files: readonly File[],
  now: number = Date.now(),
): (File | DateSection)[] {
  const sectionStarts: [DateSection, Date][] = [
    ['today', startOfDay(now)],
    ['yesterday', subDays(startOfDay(now), 1)],
    ['thisWeek', startOfISOWeek(now)],
    ['lastWeek', subDays(startOfISOWeek(now), 7)],
    ['thisMonth', startOfMonth(now)],
    ['thisYear', startOfYear(now)],
  ];
  const sections = sectionStarts.map(([name, start]) => ({ name, startsAt: start.getTime() }));
  const insertedSections = new Set<DateSection>();
  const items: (File | DateSection)[] = [];
  for (const file of files) {
    const section = sections.find(({ startsAt }) => file.modifiedAt >= startsAt)?.name ?? 'older';
    if (!insertedSections.has(section)) items.push(section);
    insertedSections.add(section);
    items.push(file);
  }
  return items;
}
