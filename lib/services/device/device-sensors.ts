export type BatteryHealth = 'good' | 'overheated' | 'cold' | 'failing';

/** A value that the phone does not report is `null`. */
export interface BatteryStatus {
  /** From 0 to 1. */
  level: number | null;
  /** True on a charger, also when the battery is full. */
  isCharging: boolean;
  isSaverOn: boolean;
  health: BatteryHealth | null;
  temperatureCelsius: number | null;
}

export interface MemoryInfo {
  totalBytes: number;
  availableBytes: number;
}

/** A value that the phone does not report is `null`. */
export interface DisplaySettings {
  isBrightnessAdaptive: boolean | null;
  timeoutSeconds: number | null;
}

export interface DeviceSensors {
  getBatteryStatus(): Promise<BatteryStatus>;
  getMemoryInfo(): Promise<MemoryInfo>;
  getDisplaySettings(): Promise<DisplaySettings>;
}
