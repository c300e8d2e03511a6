import { requireNativeModule, type NativeModule } from 'expo';

import type { AppStatistics, DataUsage, UsageEvent } from '@/lib/services/device/app-usage';
import type { BatteryStatus, DisplaySettings } from '@/lib/services/device/device-sensors';
import type { NativeResult } from '@/platform/native-call';

declare class DeviceModule extends NativeModule {
  getBatteryCondition(): Promise<Pick<BatteryStatus, 'health' | 'temperatureCelsius'>>;
  getAvailableMemoryBytes(): Promise<number>;
  getDisplaySettings(): Promise<DisplaySettings>;
  listAppStatistics(packageNames: string[]): NativeResult<AppStatistics[]>;
  listUsageEvents(startAt: number, endAt: number): NativeResult<UsageEvent[]>;
  listMobileDataUsage(startAt: number, endAt: number): NativeResult<DataUsage[] | null>;
}

export const deviceModule = requireNativeModule<DeviceModule>('AlmariDevice');
