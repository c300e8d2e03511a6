import { listBatteryTips } from '@/lib/device/battery-tips';
import type { BatteryStatus, DisplaySettings } from '@/lib/services/device/device-sensors';

const GOOD_READINGS: BatteryStatus & DisplaySettings = {
  level: 0.8,
  isCharging: false,
  isSaverOn: false,
  health: 'good',
  temperatureCelsius: 30,
  isBrightnessAdaptive: true,
  timeoutSeconds: 60,
};

test.each<[Partial<typeof GOOD_READINGS>, string[]]>([
  [{}, []],
  [{ level: 0.3 }, ['turnOnSaver']],
  [{ level: 0.1, isCharging: true }, []],
  [{ level: 0.1, isSaverOn: true }, []],
  [{ temperatureCelsius: 40 }, ['coolDown']],
  [{ health: 'overheated', temperatureCelsius: null }, ['coolDown']],
  [{ health: 'failing' }, ['checkBattery']],
  [{ isBrightnessAdaptive: false }, ['adaptBrightness']],
  [{ timeoutSeconds: 120 }, ['shortenTimeout']],
  [{ level: null, health: null, temperatureCelsius: null, isBrightnessAdaptive: null, timeoutSeconds: null }, []],
])('the readings %j give the tips %j', (changes, expectedNames) => {
  const readings = { ...GOOD_READINGS, ...changes };
  expect(listBatteryTips(readings, readings).map((tip) => tip.name)).toEqual(expectedNames);
});
