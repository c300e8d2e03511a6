import fs from 'node:fs';
import nodePath from 'node:path';

import type { Scenario } from '@/dev/scenarios/scenario';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import type { Volume } from '@/lib/volumes/volume';

/** Files of the sample phone that the drive also holds. */
const USB_SAMPLE_PATHS = [
  'Pictures/Goa',
  'Documents/IDs',
  'Music/Monsoon Raga.mp3',
  'Download/Goa trip.zip',
  'Download/Lab report.pdf',
];

function createUsbScenario(overrides: Partial<Volume>): Scenario {
  return ({ storage, stateDirectory }) => {
    const hostDirectory = nodePath.join(stateDirectory, 'usb');
    const sourcePaths = USB_SAMPLE_PATHS.map((path) => storage.resolveHostPath(`${INTERNAL_ROOT}/${path}`));
    for (const sourcePath of sourcePaths.filter(fs.existsSync)) {
      const targetPath = nodePath.join(hostDirectory, nodePath.basename(sourcePath));
      fs.cpSync(sourcePath, targetPath, { recursive: true, preserveTimestamps: true });
    }
    storage.addVolume('usb', hostDirectory, overrides);
  };
}

export const SCENARIOS: Record<string, Scenario> = {
  // In Browse, Alarms never finishes loading and Podcasts fails to load.
  'directory-faults': ({ services: { fileSystem } }) => {
    const { listDirectory } = fileSystem;
    fileSystem.listDirectory = async (path) => {
      if (path === `${INTERNAL_ROOT}/Alarms`) await new Promise(() => undefined);
      if (path === `${INTERNAL_ROOT}/Podcasts`) throw new Error(`Simulated I/O error in ${path}`);
      return listDirectory(path);
    };
  },
  usb: createUsbScenario({}),
  'usb-read-only': createUsbScenario({ readOnly: true }),
  'usb-without-path': createUsbScenario({ isPathAccessible: false, totalBytes: 0, freeBytes: 0 }),
};
