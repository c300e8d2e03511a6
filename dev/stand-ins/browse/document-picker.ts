import fs from 'node:fs';
import nodePath from 'node:path';

import { readFileInfo } from '@/dev/stand-ins/core/file-system';
import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { USB_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { joinPath } from '@/lib/files/paths';
import type { DocumentPicker } from '@/lib/services/browse/document-picker';

/** Picks the files at the root of the USB drive. */
export function createDocumentPicker({ storage, systemUi }: StandInContext): DocumentPicker {
  return {
    async pickDocuments() {
      const choices = ['Pick the files on the drive', 'Cancel'];
      const choice = await systemUi.requestChoice({ title: 'Files', message: 'USB drive', choices });
      const hostDirectory = storage.findVolume(USB_ROOT)?.hostDirectory;
      if (choice === 'Cancel' || !hostDirectory) return [];
      return fs
        .readdirSync(hostDirectory)
        .flatMap((name) => readFileInfo(joinPath(USB_ROOT, name), nodePath.join(hostDirectory, name)) ?? [])
        .filter((entry) => !entry.isDirectory)
        .map((file) => ({ ...file, path: storage.createDocumentUri(file.path) }));
    },
  };
}
