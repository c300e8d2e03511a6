import { getApplicationIconAsync, openApplication } from 'expo-intent-launcher';

import { AppError } from '@/lib/errors';
import type { InstalledApps } from '@/lib/services/assistant/installed-apps';
import { unwrapNativeResult } from '@/platform/native-call';

import { assistantModule } from './assistant-module';

export const installedApps: InstalledApps = {
  listLaunchableApps: () => unwrapNativeResult(assistantModule.listLaunchableApps()),
  // The library returns '' for a vector icon.
  getAppIconUri: async (packageName) => (await getApplicationIconAsync(packageName)) || null,
  async openApp(packageName) {
    try {
      openApplication(packageName);
    } catch (cause) {
      throw new AppError('activity_not_found', { packageName }, { cause });
    }
  },
};
