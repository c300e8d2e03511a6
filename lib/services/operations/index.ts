import type { FileWriter } from './file-writer';
import type { ForegroundService, Notifications } from './notifications';
import type { PurgeScheduler } from './purge-scheduler';
import type { UptimeClock } from './uptime-clock';

export interface OperationsServices {
  fileWriter: FileWriter;
  foregroundService: ForegroundService;
  notifications: Notifications;
  purgeScheduler: PurgeScheduler;
  uptimeClock: UptimeClock;
}
