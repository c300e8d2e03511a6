import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { DeviceServices } from '@/lib/services/device';

export type DeviceStandIns = DeviceServices;

export function createDeviceStandIns(_context: StandInContext): DeviceStandIns {
  return {};
}
