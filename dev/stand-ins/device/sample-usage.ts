import { DAY_MS, MIB } from '@/constants/limits';
import { Random } from '@/dev/sample-phone/random';
import { listRecentDays } from '@/lib/device/days';
import type { AppStatistics, DataUsage, UsageEvent } from '@/lib/services/device/app-usage';

const MINUTE_MS = 60_000;

interface AppProfile {
  sizeMib: number;
  idleDayCount?: number;
  dailyMinutes?: number;
  dailyDataMib?: number;
  isSystemApp?: boolean;
}

/** By the package names of SAMPLE_APPS. */
const APP_PROFILES = Object.entries<AppProfile>({
  'com.whatsapp': { sizeMib: 4710, dailyMinutes: 64, dailyDataMib: 120 },
  'com.google.android.youtube': { sizeMib: 1290, dailyMinutes: 78, dailyDataMib: 540, isSystemApp: true },
  'com.instagram.android': { sizeMib: 2150, dailyMinutes: 46, dailyDataMib: 380 },
  'com.android.chrome': { sizeMib: 960, dailyMinutes: 24, dailyDataMib: 90, isSystemApp: true },
  'org.telegram.messenger': { sizeMib: 3280, dailyMinutes: 14, dailyDataMib: 45 },
  'com.spotify.music': { sizeMib: 1820, dailyMinutes: 6, dailyDataMib: 70 },
  'com.google.android.apps.maps': { sizeMib: 540, dailyMinutes: 11, dailyDataMib: 18, isSystemApp: true },
  'com.google.android.apps.photos': { sizeMib: 780, dailyMinutes: 5, isSystemApp: true },
  'com.google.android.apps.nbu.paisa.user': { sizeMib: 265, dailyMinutes: 3, dailyDataMib: 4 },
  'com.phonepe.app': { sizeMib: 240, idleDayCount: 12 },
  'com.google.android.calculator': { sizeMib: 9, idleDayCount: 140, isSystemApp: true },
  'com.king.candycrushsaga': { sizeMib: 342, idleDayCount: 210 },
  'net.one97.paytm': { sizeMib: 218, idleDayCount: 124 },
  'com.ludo.king': { sizeMib: 156, idleDayCount: 305 },
  'cris.org.in.prs.ima': { sizeMib: 64, idleDayCount: 97 },
});

export interface UsageRecords {
  statistics: AppStatistics[];
  events: UsageEvent[];
  /** `null` stands for a phone without mobile data. */
  dataTransfers: (DataUsage & { timestamp: number })[] | null;
}

/** Returns a week of use that ends at `now`, the same for each day of the week. */
export function createSampleUsage(now: number): UsageRecords {
  const events: UsageEvent[] = [];
  const dataTransfers: UsageRecords['dataTransfers'] = [];
  for (const day of listRecentDays(now)) {
    const random = new Random(new Date(day.startAt).getDay());
    const dayFactor = random.getNumber(0.65, 1.5) * ((day.endAt - day.startAt) / DAY_MS);
    let timestamp = day.startAt;
    for (const [packageName, { dailyMinutes = 0, dailyDataMib = 0 }] of APP_PROFILES) {
      const activity = { packageName, activityName: 'MainActivity' };
      const sizeBytes = Math.round(dailyDataMib * MIB * dayFactor * random.getNumber(0.4, 1.6));
      dataTransfers.push({ packageName, timestamp, sizeBytes });
      events.push({ type: 'resumed', timestamp, ...activity });
      timestamp += Math.round(dailyMinutes * MINUTE_MS * dayFactor * random.getNumber(0.7, 1.3));
      events.push({ type: 'paused', timestamp, ...activity });
    }
  }
  const statistics = APP_PROFILES.map(([packageName, { sizeMib, idleDayCount = 0, isSystemApp = false }]) => ({
    packageName,
    sizeBytes: sizeMib * MIB,
    installedAt: now - 500 * DAY_MS,
    lastUsedAt: now - idleDayCount * DAY_MS,
    isSystemApp,
  }));
  return { statistics, events, dataTransfers };
}
