import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/runtime';
import type { InstalledApp, WeeklyUsage } from '@/lib/device/phone-status';
import type { BatteryStatus, DisplaySettings, MemoryInfo } from '@/lib/services/device/device-sensors';
import type { SystemSettingName } from '@/lib/services/device/system-settings';

import { useRunAction } from './use-run-action';

// These queries also refetch when the app returns to the foreground, which is how a changed setting is noticed.

const SENSOR_INTERVAL_MS = 15_000;
const DEVICE_KEY = 'device';

export function useBatteryStatus(): UseQueryResult<BatteryStatus> {
  const { deviceSensors } = useRuntime().services;
  return useQuery({
    queryKey: [DEVICE_KEY, 'battery'],
    queryFn: () => deviceSensors.getBatteryStatus(),
    refetchInterval: SENSOR_INTERVAL_MS,
  });
}

export function useMemoryInfo(): UseQueryResult<MemoryInfo> {
  const { deviceSensors } = useRuntime().services;
  return useQuery({
    queryKey: [DEVICE_KEY, 'memory'],
    queryFn: () => deviceSensors.getMemoryInfo(),
    refetchInterval: SENSOR_INTERVAL_MS,
  });
}

export function useDisplaySettings(): UseQueryResult<DisplaySettings> {
  const { deviceSensors } = useRuntime().services;
  return useQuery({ queryKey: [DEVICE_KEY, 'display'], queryFn: () => deviceSensors.getDisplaySettings() });
}

// Without usage access, the error of the next four queries has the code `usage_access_denied`.

export function useAppsBySize(): UseQueryResult<InstalledApp[]> {
  const { phoneStatus } = useRuntime();
  return useQuery({ queryKey: [DEVICE_KEY, 'appSizes'], queryFn: () => phoneStatus.listAppsBySize() });
}

export function useUnusedApps(): UseQueryResult<InstalledApp[]> {
  const { phoneStatus } = useRuntime();
  return useQuery({ queryKey: [DEVICE_KEY, 'unusedApps'], queryFn: () => phoneStatus.listUnusedApps() });
}

export function useScreenTime(): UseQueryResult<WeeklyUsage> {
  const { phoneStatus } = useRuntime();
  return useQuery({ queryKey: [DEVICE_KEY, 'screenTime'], queryFn: () => phoneStatus.getScreenTime() });
}

export function useMobileData(): UseQueryResult<WeeklyUsage | null> {
  const { phoneStatus } = useRuntime();
  return useQuery({ queryKey: [DEVICE_KEY, 'mobileData'], queryFn: () => phoneStatus.getMobileData() });
}

interface SystemScreens {
  openSetting(name: SystemSettingName): void;
  openAppDetails(packageName: string): void;
  uninstallApp(packageName: string): void;
}

/** Each function opens a screen of Android's and reads the phone's state again when that closes. */
export function useSystemScreens(): SystemScreens {
  const { systemSettings } = useRuntime().services;
  const queryClient = useQueryClient();
  const runAction = useRunAction();

  function showScreen(openScreen: () => Promise<void>): void {
    runAction(async () => {
      await openScreen();
      await queryClient.invalidateQueries({ queryKey: [DEVICE_KEY] });
    });
  }

  return {
    openSetting: (name) => showScreen(() => systemSettings.openSetting(name)),
    openAppDetails: (packageName) => showScreen(() => systemSettings.openAppDetails(packageName)),
    uninstallApp: (packageName) => showScreen(() => systemSettings.requestUninstall(packageName)),
  };
}
