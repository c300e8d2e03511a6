import type { ActivityLauncher } from './activity-launcher';
import type { ContactBook } from './contact-book';
import type { DateTimePicker } from './date-time-picker';
import type { InstalledApps } from './installed-apps';

export interface AssistantServices {
  activityLauncher: ActivityLauncher;
  contactBook: ContactBook;
  dateTimePicker: DateTimePicker;
  installedApps: InstalledApps;
}
