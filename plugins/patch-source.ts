import fs from 'node:fs';
import nodePath from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

export interface SourcePatch {
  /** Relative to node_modules. */
  sourcePath: string;
  /** Must occur exactly once. */
  original: string;
  /** Must not occur in the unpatched file: its presence marks the patch as applied. */
  replacement: string;
}

/** Idempotent. Throws when a patch does not fit, as after an upgrade of the library. */
export function applySourcePatches(nodeModulesDirectory: string, patches: SourcePatch[]): void {
  for (const { sourcePath, original, replacement } of patches) {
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

/** Applies `patches` during the Android prebuild, which fails when one does not fit. */
export const withSourcePatches: ConfigPlugin<SourcePatch[]> = (config, patches) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      applySourcePatches(nodePath.join(modConfig.modRequest.projectRoot, 'node_modules'), patches);
      return modConfig;
    },
  ]);
