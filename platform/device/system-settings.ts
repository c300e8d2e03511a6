import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import { AppError } from '@/lib/errors';
import type { SystemSettingName, SystemSettings } from '@/lib/services/device/system-settings';

const SETTING_ACTIONS: Record<SystemSettingName, string> = {
  batterySaver: ActivityAction.BATTERY_SAVER_SETTINGS,
  batteryUsage: 'android.intent.action.POWER_USAGE_SUMMARY',
  display: ActivityAction.DISPLAY_SETTINGS,
  usageAccess: ActivityAction.USAGE_ACCESS_SETTINGS,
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

export const systemSettings: SystemSettings = {
  openSetting: (name) => showSystemActivity(SETTING_ACTIONS[name]),
  openAppDetails: (packageName) => showSystemActivity(ActivityAction.APPLICATION_DETAILS_SETTINGS, packageName),
  requestUninstall: (packageName) => showSystemActivity('android.intent.action.DELETE', packageName),
};
