import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { totalMemory } from 'expo-device';

import type { DeviceSensors } from '@/lib/services/device/device-sensors';

import { deviceModule } from './device-module';

export const deviceSensors: DeviceSensors = {
  async getBatteryStatus() {
    const [power, condition] = await Promise.all([getPowerStateAsync(), deviceModule.getBatteryCondition()]);
    return {
      ...condition,
      level: power.batteryLevel < 0 ? null : power.batteryLevel,
      isCharging: ![BatteryState.UNKNOWN, BatteryState.UNPLUGGED].includes(power.batteryState),
      isSaverOn: power.lowPowerMode,
    };
  },
  // totalMemory is null on the web only.
  getMemoryInfo: async () => ({
    totalBytes: totalMemory as number,
    availableBytes: await deviceModule.getAvailableMemoryBytes(),
  }),
  getDisplaySettings: () => deviceModule.getDisplaySettings(),
};
