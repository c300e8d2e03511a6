import { DAY_MS } from '@/constants/limits';
import { groupBy, sumBy } from '@/lib/collections';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { LaunchableApp } from '@/lib/services/assistant/installed-apps';
import type { AppStatistics } from '@/lib/services/device/app-usage';

import { listAppSessions } from './app-sessions';
import { getOverlapMs, listRecentDays } from './days';

export const UNUSED_APP_DAY_COUNT = 90;

export type InstalledApp = LaunchableApp & AppStatistics;

/** The last seven days. Amounts are seconds for screen time and bytes for mobile data. */
export interface WeeklyUsage {
  /** Oldest first. */
  days: { startAt: number; amount: number }[];
  /** The apps with any use, largest amount first. */
  apps: (LaunchableApp & { amount: number })[];
}

/** Each method rejects with `usage_access_denied` without usage access. */
export interface PhoneStatus {
  /** Returns the apps whose size Android reports, largest first. */
  listAppsBySize(): Promise<InstalledApp[]>;
  /** Returns the removable apps that have not been used for UNUSED_APP_DAY_COUNT days, largest first. */
  listUnusedApps(now?: number): Promise<InstalledApp[]>;
  getScreenTime(now?: number): Promise<WeeklyUsage>;
  /** Resolves to `null` when the phone does not report mobile data. */
  getMobileData(now?: number): Promise<WeeklyUsage | null>;
}

/** An app whose size Android does not report counts as 0. */
export function getAppBytes(apps: readonly InstalledApp[]): number {
  return sumBy(apps, (app) => app.sizeBytes ?? 0);
}

function rankApps<Entry extends { packageName: string | null }>(
  apps: readonly LaunchableApp[],
  entries: readonly Entry[],
  getAmount: (entry: Entry) => number,
): WeeklyUsage['apps'] {
  const entriesByPackage = groupBy(entries, (entry) => entry.packageName);
  return apps
    .map((app) => ({ ...app, amount: sumBy(entriesByPackage.get(app.packageName) ?? [], getAmount) }))
    .filter((app) => app.amount > 0)
    .sort((first, second) => second.amount - first.amount);
}

export function createPhoneStatus({ services }: CoreRuntime): PhoneStatus {
  async function listInstalledApps(): Promise<InstalledApp[]> {
    const apps = await services.installedApps.listLaunchableApps();
    const labels = new Map(apps.map((app) => [app.packageName, app.label]));
    return (await services.appUsage.listAppStatistics([...labels.keys()]))
      .map((statistics) => ({ ...statistics, label: labels.get(statistics.packageName) ?? statistics.packageName }))
      .sort((first, second) => (second.sizeBytes ?? 0) - (first.sizeBytes ?? 0));
  }

  async function listUnusedApps(now = Date.now()): Promise<InstalledApp[]> {
    const apps = await listInstalledApps();
    // A phone that records no use at all would otherwise have every app proposed for removal.
    if (apps.every((app) => app.lastUsedAt === null)) return [];
    const unusedSince = now - UNUSED_APP_DAY_COUNT * DAY_MS;
    return apps.filter((app) => !app.isSystemApp && (app.lastUsedAt ?? app.installedAt) <= unusedSince);
  }

  async function getScreenTime(now = Date.now()): Promise<WeeklyUsage> {
    const days = listRecentDays(now);
    const week = { startAt: days[0].startAt, endAt: now };
    const [apps, events] = await Promise.all([
      services.installedApps.listLaunchableApps(),
      // The extra day holds the start of a session that runs into the first day.
      services.appUsage.listUsageEvents(week.startAt - DAY_MS, now),
    ]);
    // The home screen and system dialogs have no launcher icon and do not count.
    const packageNames = new Set(apps.map((app) => app.packageName));
    const sessions = listAppSessions(events, now).filter((session) => packageNames.has(session.packageName));
    return {
      days: days.map((day) => ({
        startAt: day.startAt,
        amount: sumBy(sessions, (session) => getOverlapMs(session, day) / 1000),
      })),
      apps: rankApps(apps, sessions, (session) => getOverlapMs(session, week) / 1000),
    };
  }

  async function getMobileData(now = Date.now()): Promise<WeeklyUsage | null> {
    const days = listRecentDays(now);
    const [apps, dailyUsage] = await Promise.all([
      services.installedApps.listLaunchableApps(),
      Promise.all(days.map((day) => services.appUsage.listMobileDataUsage(day.startAt, day.endAt))),
    ]);
    if (!dailyUsage.every((usage) => usage !== null)) return null;
    return {
      days: days.map(({ startAt }, dayIndex) => ({
        startAt,
        amount: sumBy(dailyUsage[dayIndex], (usage) => usage.sizeBytes),
      })),
      apps: rankApps(apps, dailyUsage.flat(), (usage) => usage.sizeBytes),
    };
  }

  return {
    listAppsBySize: async () => (await listInstalledApps()).filter((app) => app.sizeBytes !== null),
    listUnusedApps,
    getScreenTime,
    getMobileData,
  };
}
