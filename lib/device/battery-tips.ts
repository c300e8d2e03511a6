import type { BatteryStatus, DisplaySettings } from '@/lib/services/device/device-sensors';
import type { SystemSettingName } from '@/lib/services/device/system-settings';

export const LOW_BATTERY_LEVEL = 0.3;
const HOT_BATTERY_CELSIUS = 40;
const MAX_EFFICIENT_TIMEOUT_SECONDS = 60;

export interface BatteryTip {
  name: 'turnOnSaver' | 'coolDown' | 'checkBattery' | 'adaptBrightness' | 'shortenTimeout';
  setting: SystemSettingName;
}

/** Returns the tips that the readings justify, most urgent first. A reading that is `null` justifies none. */
export function listBatteryTips(battery: BatteryStatus, display: DisplaySettings): BatteryTip[] {
  const { level, isCharging, isSaverOn, health, temperatureCelsius } = battery;
  const tips: BatteryTip[] = [];
  if (level !== null && level <= LOW_BATTERY_LEVEL && !isCharging && !isSaverOn) {
    tips.push({ name: 'turnOnSaver', setting: 'batterySaver' });
  }
  if (health === 'overheated' || (temperatureCelsius !== null && temperatureCelsius >= HOT_BATTERY_CELSIUS)) {
    tips.push({ name: 'coolDown', setting: 'batteryUsage' });
  }
  if (health === 'failing') tips.push({ name: 'checkBattery', setting: 'batteryUsage' });
  if (display.isBrightnessAdaptive === false) tips.push({ name: 'adaptBrightness', setting: 'display' });
  if (display.timeoutSeconds !== null && display.timeoutSeconds > MAX_EFFICIENT_TIMEOUT_SECONDS) {
    tips.push({ name: 'shortenTimeout', setting: 'display' });
  }
  return tips;
}
