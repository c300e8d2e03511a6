import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type PhoneStatus = object;

export function createPhoneStatus(_dependencies: CoreRuntime): PhoneStatus {
  return {};
}
