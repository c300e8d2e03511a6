import fs from 'node:fs';
import nodePath from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

import { LIBRARY_PATCHES } from './library-patches';

/** Idempotent. Throws when a patch does not apply, as after an upgrade of the library. */
export function applyLibraryPatches(nodeModulesDirectory: string): void {
  for (const { sourcePath, original, replacement } of LIBRARY_PATCHES) {
    const path = nodePath.join(nodeModulesDirectory, sourcePath);
    const source = fs.readFileSync(path, 'utf8');
    if (source.includes(replacement)) continue;
    const parts = source.split(original);
    if (parts.length !== 2) {
      throw new Error(`Expected 1 occurrence of ${JSON.stringify(original)} in ${path}, found ${parts.length - 1}`);
    }
    fs.writeFileSync(path, parts.join(replacement));
  }
}

const withLibraryPatches: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      applyLibraryPatches(nodePath.join(modConfig.modRequest.projectRoot, 'node_modules'));
      return modConfig;
    },
  ]);

export default withLibraryPatches;
