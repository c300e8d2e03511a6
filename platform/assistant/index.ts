import type { AssistantServices } from '@/lib/services/assistant';

import { activityLauncher } from './activity-launcher';
import { contactBook } from './contact-book';
import { dateTimePicker } from './date-time-picker';
import { installedApps } from './installed-apps';

export function createAssistantAdapters(): AssistantServices {
  return { activityLauncher, contactBook, dateTimePicker, installedApps };
}
