import type { DeviceServices } from '@/lib/services/device';

export function createDeviceAdapters(): DeviceServices {
  return {};
}
