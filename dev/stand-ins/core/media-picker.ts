import fs from 'node:fs';

import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { APP_ROOT, INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { getFileCategory } from '@/lib/files/file-types';
import { isHiddenName } from '@/lib/files/paths';
import type { FileSystem } from '@/lib/services/core/file-system';
import type { MediaPicker } from '@/lib/services/core/media-picker';

const PICKED_FILE_COUNT = 6;

/** Picks the first camera photos and, like the system picker, returns copies in the app's cache. */
export function createMediaPicker({ storage, systemUi }: StandInContext, fileSystem: FileSystem): MediaPicker {
  return {
    async pickMedia() {
      const choices = ['Pick camera photos', 'Cancel'];
      const choice = await systemUi.requestChoice({ title: 'Photo picker', message: 'Choose photos.', choices });
      if (choice === 'Cancel') return [];
      const cameraFiles = await fileSystem.listDirectory(`${INTERNAL_ROOT}/DCIM/Camera`).catch(() => []);
      const photos = cameraFiles
        .filter(({ name }) => getFileCategory(name) === 'image' && !isHiddenName(name))
        .slice(0, PICKED_FILE_COUNT);
      return photos.map((photo) => {
        const path = `${APP_ROOT}/cache/${photo.name}`;
        fs.copyFileSync(storage.resolveHostPath(photo.path), storage.resolveHostPath(path));
        return { ...photo, path };
      });
    },
  };
}
