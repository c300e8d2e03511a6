import { GIB } from '@/constants/limits';
import type { BatteryStatus, DeviceSensors, DisplaySettings, MemoryInfo } from '@/lib/services/device/device-sensors';

/** Tests and scenarios change the readings in place. */
export interface DeviceSensorsStandIn extends DeviceSensors {
  battery: BatteryStatus;
  memory: MemoryInfo;
  display: DisplaySettings;
}

export function createDeviceSensors(): DeviceSensorsStandIn {
  const sensors: DeviceSensorsStandIn = {
    battery: { level: 0.72, isCharging: false, isSaverOn: false, health: 'good', temperatureCelsius: 33 },
    memory: { totalBytes: 8 * GIB, availableBytes: Math.round(2.9 * GIB) },
    display: { isBrightnessAdaptive: true, timeoutSeconds: 300 },
    getBatteryStatus: async () => ({ ...sensors.battery }),
    getMemoryInfo: async () => ({ ...sensors.memory }),
    getDisplaySettings: async () => ({ ...sensors.display }),
  };
  return sensors;
}
