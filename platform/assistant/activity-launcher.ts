import { openURL } from 'expo-linking';

import { AppError } from '@/lib/errors';
import type { ActivityLauncher } from '@/lib/services/assistant/activity-launcher';
import { unwrapNativeResult } from '@/platform/native-call';

import { assistantModule } from './assistant-module';

export const activityLauncher: ActivityLauncher = {
  startActivity: ({ action, data, extras }) =>
    unwrapNativeResult(assistantModule.startActivity(action, data ?? null, extras ?? {})),
  async openLink(url) {
    try {
      await openURL(url);
    } catch (cause) {
      // The library gives ActivityNotFoundException no code, but passes its message on.
      throw String(cause).includes('No Activity found') ? new AppError('activity_not_found', {}, { cause }) : cause;
    }
  },
};
