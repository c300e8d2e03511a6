import fs from 'node:fs';
import nodePath from 'node:path';

import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

export const WHATSAPP_DIRECTORY = 'internal/Android/media/com.whatsapp/WhatsApp';

/** Writes files below `outputDirectory`. Paths start with a volume name: `internal/` or `sd/`. */
export class SampleWriter {
  constructor(
    private readonly outputDirectory: string,
    readonly now: Date,
  ) {}

  /** Returns a time in the daytime of the day `dayCount` days ago; `fraction` (0 to 1) orders that day's files. */
  getDate(dayCount: number, fraction = 0.5): Date {
    const dayStart = startOfDay(subDays(this.now, dayCount)).getTime();
    if (dayCount === 0) return new Date(dayStart + (this.now.getTime() - dayStart) * (0.6 + 0.39 * fraction));
    return new Date(dayStart + (8 + 13 * fraction) * 3_600_000);
  }

  /** `sizeBytes` extends the file with zeros, which take no space on the host. */
  writeFile(path: string, content: Uint8Array | string, modifiedAt: Date, sizeBytes?: number): void {
    const hostPath = nodePath.join(this.outputDirectory, path);
    fs.mkdirSync(nodePath.dirname(hostPath), { recursive: true });
    fs.writeFileSync(hostPath, content, { flag: 'wx' });
    if (sizeBytes) fs.truncateSync(hostPath, sizeBytes);
    fs.utimesSync(hostPath, modifiedAt, modifiedAt);
  }

  createDirectory(path: string): void {
    fs.mkdirSync(nodePath.join(this.outputDirectory, path), { recursive: true });
  }

  /** Gives each directory the date of its newest entry, and returns that of `hostDirectory`. */
  setDirectoryDates(hostDirectory = this.outputDirectory): Date {
    const entryTimes = fs.readdirSync(hostDirectory, { withFileTypes: true }).map((entry) => {
      const hostPath = nodePath.join(hostDirectory, entry.name);
      return (entry.isDirectory() ? this.setDirectoryDates(hostPath) : fs.statSync(hostPath).mtime).getTime();
    });
    const modifiedAt = new Date(Math.max(this.getDate(900).getTime(), ...entryTimes));
    fs.utimesSync(hostDirectory, modifiedAt, modifiedAt);
    return modifiedAt;
  }
}
