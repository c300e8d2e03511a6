import fs from 'node:fs';
import nodePath from 'node:path';

/** Writes the volumes `internal/` and `sd/` into `outputDirectory`, with dates relative to `now`. */
export async function createSamplePhone(outputDirectory: string, now: Date): Promise<void> {
  for (const volumeName of ['internal', 'sd']) {
    const directory = nodePath.join(outputDirectory, volumeName, 'Download');
    fs.mkdirSync(directory, { recursive: true });
    fs.writeFileSync(nodePath.join(directory, 'Notes.txt'), now.toISOString());
  }
}
