import { appUsage } from './app-usage';
import { deviceSensors } from './device-sensors';
import { systemSettings } from './system-settings';

import type { DeviceServices } from '@/lib/services/device';

export function createDeviceAdapters(): DeviceServices {
  return { appUsage, deviceSensors, systemSettings };
}
