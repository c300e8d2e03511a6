import { AppError } from '@/lib/errors';
import type { AppUsage } from '@/lib/services/device/app-usage';

import { createSampleUsage, type UsageRecords } from './sample-usage';

export interface AppUsageStandIn extends AppUsage {
  records: UsageRecords;
  setUsageAccess(isGranted: boolean): void;
}

/** Starts without usage access, as a fresh install does. */
export function createAppUsage(): AppUsageStandIn {
  let hasAccess = false;

  function readRecords(): UsageRecords {
    if (!hasAccess) throw new AppError('usage_access_denied');
    return appUsage.records;
  }

  function filterByTime<Item extends { timestamp: number }>(items: Item[], startAt: number, endAt: number): Item[] {
    return items.filter(({ timestamp }) => timestamp >= startAt && timestamp < endAt);
  }

  const appUsage: AppUsageStandIn = {
    records: createSampleUsage(Date.now()),
    setUsageAccess(isGranted) {
      hasAccess = isGranted;
    },
    listAppStatistics: async (packageNames) =>
      readRecords().statistics.filter(({ packageName }) => packageNames.includes(packageName)),
    listUsageEvents: async (startAt, endAt) => filterByTime(readRecords().events, startAt, endAt),
    async listMobileDataUsage(startAt, endAt) {
      const { dataTransfers } = readRecords();
      return dataTransfers && filterByTime(dataTransfers, startAt, endAt);
    },
  };
  return appUsage;
}
