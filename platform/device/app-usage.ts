import type { AppUsage } from '@/lib/services/device/app-usage';
import { unwrapNativeResult } from '@/platform/native-call';

import { deviceModule } from './device-module';

export const appUsage: AppUsage = {
  listAppStatistics: (packageNames) => unwrapNativeResult(deviceModule.listAppStatistics(packageNames)),
  listUsageEvents: (startAt, endAt) => unwrapNativeResult(deviceModule.listUsageEvents(startAt, endAt)),
  listMobileDataUsage: (startAt, endAt) => unwrapNativeResult(deviceModule.listMobileDataUsage(startAt, endAt)),
};
