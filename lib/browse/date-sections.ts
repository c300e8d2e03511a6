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
  const insertedSections = new Set<DateSection>();
  return files.flatMap((file) => {
    const section = sectionStarts.find(([, start]) => file.modifiedAt >= start.getTime())?.[0] ?? 'older';
    if (insertedSections.has(section)) return [file];
    insertedSections.add(section);
    return [section, file];
  });
}
