import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/lib/services/core/app-environment';

export function convertPermissionResponse({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
