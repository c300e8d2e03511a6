import type { SystemEntryServices } from '@/lib/services/system-entry';

export function createSystemEntryAdapters(): SystemEntryServices {
  return {};
}
