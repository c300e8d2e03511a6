import fs from 'node:fs';
import nodePath from 'node:path';

import type { Scenario } from '@/dev/scenarios/scenario';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { AppError } from '@/lib/errors';

export const SCENARIOS: Record<string, Scenario> = {
  /** Second copies of the holiday photos, and app packages whose apps are installed. */
  cluttered: ({ storage, services: { filePreviews } }) => {
    const [sourceDirectory, copyDirectory] = ['Pictures/Goa', 'Download/From Ravi'].map((path) =>
      storage.resolveHostPath(`${INTERNAL_ROOT}/${path}`),
    );
    fs.mkdirSync(copyDirectory);
    fs.readdirSync(sourceDirectory).forEach((name, index) => {
      const copyPath = nodePath.join(copyDirectory, `DSC_041${index}.jpg`);
      fs.copyFileSync(nodePath.join(sourceDirectory, name), copyPath);
      const modifiedAt = new Date(fs.statSync(nodePath.join(sourceDirectory, name)).mtimeMs - 60_000);
      fs.utimesSync(copyPath, modifiedAt, modifiedAt);
    });
    const { getAppPackageInfo } = filePreviews;
    filePreviews.getAppPackageInfo = async (path) => {
      const info = await getAppPackageInfo(path);
      return { ...info, installedVersionName: info.versionName };
    };
  },
  /** The duplicate scan stays in its first batch until it is paused. */
  'hashing-stalls': ({ services }) => {
    services.fileHasher.hashFiles = (_paths, { signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        onProgress?.(20_000_000);
        signal?.addEventListener('abort', () => reject(new AppError('cancelled')));
      });
  },
};
