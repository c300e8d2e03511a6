import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { DeviceServices } from '@/lib/services/device';

import { createAppUsage, type AppUsageStandIn } from './app-usage';
import { createDeviceSensors, type DeviceSensorsStandIn } from './device-sensors';
import { createSystemSettings } from './system-settings';

export interface DeviceStandIns extends DeviceServices {
  appUsage: AppUsageStandIn;
  deviceSensors: DeviceSensorsStandIn;
}

export function createDeviceStandIns({ systemUi }: StandInContext): DeviceStandIns {
  const appUsage = createAppUsage();
  const deviceSensors = createDeviceSensors();
  return { appUsage, deviceSensors, systemSettings: createSystemSettings(systemUi, appUsage, deviceSensors) };
}
