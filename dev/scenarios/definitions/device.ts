import type { Scenario } from '@/dev/scenarios/scenario';

export const SCENARIOS: Record<string, Scenario> = {
  'usage-access': ({ services }) => services.appUsage.setUsageAccess(true),
  'no-usage-records': ({ services }) => {
    services.appUsage.records = { statistics: [], events: [], dataTransfers: null };
  },
  'sensor-faults': ({ services: { deviceSensors, appUsage } }) => {
    deviceSensors.getBatteryStatus = () => Promise.reject(new Error('Simulated battery service failure'));
    appUsage.listUsageEvents = () => new Promise(() => undefined);
  },
  'battery-low': ({ services: { deviceSensors } }) => {
    Object.assign(deviceSensors.battery, { level: 0.14, temperatureCelsius: 42.5 });
    deviceSensors.display.isBrightnessAdaptive = false;
  },
  'battery-charging': ({ services: { deviceSensors } }) => {
    Object.assign(deviceSensors.battery, { isCharging: true, health: null, temperatureCelsius: null });
    deviceSensors.display.timeoutSeconds = 30;
  },
};
