import type { AppUsage } from './app-usage';
import type { DeviceSensors } from './device-sensors';
import type { SystemSettings } from './system-settings';

export interface DeviceServices {
  appUsage: AppUsage;
  deviceSensors: DeviceSensors;
  systemSettings: SystemSettings;
}
