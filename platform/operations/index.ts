import type { OperationsServices } from '@/lib/services/operations';

import { backgroundWorkModule } from './background-work';
import { fileWriter } from './file-writer';
import { createForegroundService } from './foreground-service';
import { notifications } from './notifications';

export function createOperationsAdapters(): OperationsServices {
  return {
    fileWriter,
    foregroundService: createForegroundService(),
    notifications,
    uptimeClock: { readUptime: () => backgroundWorkModule.readUptime() },
    purgeScheduler: { scheduleDailyPurge: () => backgroundWorkModule.scheduleDailyPurge() },
  };
}
