import type { DeviceServices } from '@/lib/services/device';

import { appUsage } from './app-usage';
import { deviceSensors } from './device-sensors';
import { systemSettings } from './system-settings';

export function createDeviceAdapters(): DeviceServices {
  return { appUsage, deviceSensors, systemSettings };
}
