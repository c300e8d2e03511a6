import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { OperationsServices } from '@/lib/services/operations';
import type { PurgeScheduler } from '@/lib/services/operations/purge-scheduler';

import { createFileWriter, type FileWriterStandIn } from './file-writer';
import {
  createForegroundService,
  createNotifications,
  type ForegroundServiceStandIn,
  type NotificationsStandIn,
} from './notifications';
import { createUptimeClock, type UptimeClockStandIn } from './uptime-clock';

export interface OperationsStandIns extends OperationsServices {
  fileWriter: FileWriterStandIn;
  foregroundService: ForegroundServiceStandIn;
  notifications: NotificationsStandIn;
  purgeScheduler: PurgeScheduler & { isScheduled: boolean };
  uptimeClock: UptimeClockStandIn;
}

export function createOperationsStandIns({ storage, systemUi }: StandInContext): OperationsStandIns {
  const foregroundService = createForegroundService();
  return {
    fileWriter: createFileWriter(storage),
    foregroundService,
    notifications: createNotifications(systemUi, foregroundService),
    uptimeClock: createUptimeClock(),
    purgeScheduler: {
      isScheduled: false,
      async scheduleDailyPurge() {
        this.isScheduled = true;
      },
    },
  };
}
