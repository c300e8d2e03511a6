import type { SystemUi } from '@/dev/stand-ins/system-ui';
import type { SystemSettingName, SystemSettings } from '@/lib/services/device/system-settings';

import type { AppUsageStandIn } from './app-usage';
import type { DeviceSensorsStandIn } from './device-sensors';

/** What each choice of a system screen does. */
type ChoiceEffects = Record<string, () => unknown>;

export function createSystemSettings(
  systemUi: SystemUi,
  appUsage: AppUsageStandIn,
  sensors: DeviceSensorsStandIn,
): SystemSettings {
  function showScreen(title: string, message: string, effects: ChoiceEffects = {}): Promise<void> {
    const choices = [...Object.keys(effects), 'Back'];
    return systemUi.showActivity({ title, message, choices }, (choice) => effects[choice]?.());
  }

  const screens: Record<SystemSettingName, () => Promise<void>> = {
    batterySaver: () =>
      showScreen('Battery Saver', 'Limits background activity.', {
        'Turn on': () => Object.assign(sensors.battery, { isSaverOn: true }),
      }),
    batteryUsage: () => showScreen('Battery usage', 'Lists the apps that use the battery.'),
    display: () =>
      showScreen('Display', 'Brightness and screen timeout.', {
        'Adaptive, 30 seconds': () =>
          Object.assign(sensors.display, { isBrightnessAdaptive: true, timeoutSeconds: 30 }),
      }),
    usageAccess: () =>
      showScreen('Usage access', 'Allow Almari to see how apps are used?', {
        Allow: () => appUsage.setUsageAccess(true),
        Deny: () => appUsage.setUsageAccess(false),
      }),
  };

  return {
    openSetting: (name) => screens[name](),
    openAppDetails: (packageName) => showScreen('App info', packageName),
    requestUninstall: (packageName) =>
      showScreen('Uninstall this app?', packageName, {
        Uninstall() {
          appUsage.records.statistics = appUsage.records.statistics.filter((app) => app.packageName !== packageName);
        },
      }),
  };
}
