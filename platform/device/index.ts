import { requireNativeModule, type NativeModule } from 'expo';
import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { totalMemory } from 'expo-device';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import { AppError } from '@/lib/errors';
import type { DeviceServices } from '@/lib/services/device';
import type { AppStatistics, AppUsage, DataUsage, UsageEvent } from '@/lib/services/device/app-usage';
import type { BatteryStatus, DeviceSensors, DisplaySettings } from '@/lib/services/device/device-sensors';
import type { SystemSettingName, SystemSettings } from '@/lib/services/device/system-settings';
import { unwrapNativeResult, type NativeResult } from '@/platform/native-call';

declare class DeviceModule extends NativeModule {
  getBatteryCondition(): Promise<Pick<BatteryStatus, 'health' | 'temperatureCelsius'>>;
  getAvailableMemoryBytes(): Promise<number>;
  getDisplaySettings(): Promise<DisplaySettings>;
  listAppStatistics(packageNames: string[]): NativeResult<AppStatistics[]>;
  listUsageEvents(startAt: number, endAt: number): NativeResult<UsageEvent[]>;
  listMobileDataUsage(startAt: number, endAt: number): NativeResult<DataUsage[] | null>;
}

const deviceModule = requireNativeModule<DeviceModule>('AlmariDevice');

const SETTING_ACTIONS: Record<SystemSettingName, string> = {
  batterySaver: ActivityAction.BATTERY_SAVER_SETTINGS,
  batteryUsage: 'android.intent.action.POWER_USAGE_SUMMARY',
  display: ActivityAction.DISPLAY_SETTINGS,
  usageAccess: ActivityAction.USAGE_ACCESS_SETTINGS,
};

const deviceSensors: DeviceSensors = {
  async getBatteryStatus() {
    const [power, condition] = await Promise.all([getPowerStateAsync(), deviceModule.getBatteryCondition()]);
    return {
      ...condition,
      level: power.batteryLevel < 0 ? null : power.batteryLevel,
      isCharging: ![BatteryState.UNKNOWN, BatteryState.UNPLUGGED].includes(power.batteryState),
      isSaverOn: power.lowPowerMode,
    };
  },
  // totalMemory is null on the web only.
  getMemoryInfo: async () => ({
    totalBytes: totalMemory as number,
    availableBytes: await deviceModule.getAvailableMemoryBytes(),
  }),
  getDisplaySettings: () => deviceModule.getDisplaySettings(),
};

const appUsage: AppUsage = {
  listAppStatistics: (packageNames) => unwrapNativeResult(deviceModule.listAppStatistics(packageNames)),
  listUsageEvents: (startAt, endAt) => unwrapNativeResult(deviceModule.listUsageEvents(startAt, endAt)),
  listMobileDataUsage: (startAt, endAt) => unwrapNativeResult(deviceModule.listMobileDataUsage(startAt, endAt)),
};

async function showSystemActivity(action: string, packageName?: string): Promise<void> {
  try {
    await startActivityAsync(action, { data: packageName && `package:${packageName}` });
  } catch (cause) {
    // A second tap arrives while the first screen is opening.
    const isRepeated = (cause as { code?: string }).code === 'E_ACTIVITY_ALREADY_STARTED';
    throw new AppError(isRepeated ? 'cancelled' : 'setting_unavailable', { action }, { cause });
  }
}

const systemSettings: SystemSettings = {
  openSetting: (name) => showSystemActivity(SETTING_ACTIONS[name]),
  openAppDetails: (packageName) => showSystemActivity(ActivityAction.APPLICATION_DETAILS_SETTINGS, packageName),
  requestUninstall: (packageName) => showSystemActivity('android.intent.action.DELETE', packageName),
};

export function createDeviceAdapters(): DeviceServices {
  return { appUsage, deviceSensors, systemSettings };
}
