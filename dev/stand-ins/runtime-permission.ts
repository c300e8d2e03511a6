import type { PermissionStatus } from '@/lib/services/core/app-environment';

import type { SystemUi } from './system-ui';

export interface RuntimePermissionStandIn {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  setPermissionStatus(status: PermissionStatus): void;
}

/** A runtime permission that starts ungranted and, as on Android, is blocked by the second refusal. */
export function createRuntimePermission(systemUi: SystemUi, title: string, message: string): RuntimePermissionStandIn {
  let status: PermissionStatus = 'denied';
  let wasRefused = false;
  return {
    getPermissionStatus: async () => status,
    async requestPermission() {
      if (status !== 'denied') return status;
      const choice = await systemUi.requestChoice({ title, message, choices: ['Allow', 'Don’t allow'] });
      if (choice === 'Allow') status = 'granted';
      else if (wasRefused) status = 'blocked';
      else wasRefused = true;
      return status;
    },
    setPermissionStatus(newStatus) {
      status = newStatus;
    },
  };
}
