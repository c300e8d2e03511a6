import fs from 'node:fs';
import nodePath from 'node:path';

import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { StorageAccess } from '@/lib/services/core/storage-access';

export interface StorageAccessStandIn extends StorageAccess {
  setAllFilesAccess(isGranted: boolean): void;
}

export function createStorageAccess({ stateDirectory, systemUi }: StandInContext): StorageAccessStandIn {
  const markerPath = nodePath.join(stateDirectory, 'all-files-access');

  function setAllFilesAccess(isGranted: boolean): void {
    if (isGranted) fs.writeFileSync(markerPath, '');
    else fs.rmSync(markerPath, { force: true });
  }

  return {
    setAllFilesAccess,
    hasAllFilesAccess: async () => fs.existsSync(markerPath),
    async openAllFilesAccessSetting() {
      void systemUi.showActivity(
        { title: 'All files access', message: 'Allow Almari to manage all files?', choices: ['Allow', 'Deny'] },
        (choice) => setAllFilesAccess(choice === 'Allow'),
      );
    },
  };
}
