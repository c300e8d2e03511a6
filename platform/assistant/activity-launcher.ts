import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';

import { AppError } from '@/lib/errors';
import type { ActivityLauncher } from '@/lib/services/assistant/activity-launcher';

// startActivityAsync rejects while an earlier result is pending. An activity in a new task returns its result at once.
const FLAG_ACTIVITY_NEW_TASK = 0x10000000;

/** Neither library gives ActivityNotFoundException a code, but both pass its message on. */
async function mapLaunchErrors(launch: Promise<unknown>): Promise<void> {
  try {
    await launch;
  } catch (cause) {
    throw String(cause).includes('No Activity found') ? new AppError('activity_not_found', {}, { cause }) : cause;
  }
}

export const activityLauncher: ActivityLauncher = {
  startActivity: ({ action, data, extras }) =>
    mapLaunchErrors(startActivityAsync(action, { data, extra: extras, flags: FLAG_ACTIVITY_NEW_TASK })),
  openLink: (url) => mapLaunchErrors(openURL(url)),
};
