import fs from 'node:fs';
import { gzipSync } from 'node:zlib';

import { pack } from 'tar-stream';

import { GIB } from '@/constants/limits';
import type { Scenario } from '@/dev/scenarios/scenario';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';

/** Returns a TAR.GZ that holds only the header of a file of `sizeBytes`. */
async function createOversizedTarGz(sizeBytes: number): Promise<Buffer> {
  const tar = pack();
  tar.entry({ name: 'disk.img', size: sizeBytes });
  return gzipSync(await new Promise<Buffer>((resolve) => tar.once('data', (header) => resolve(header as Buffer))));
}

export const SCENARIOS: Record<string, Scenario> = {
  'extraction-stalled': ({ services }) => {
    services.archiveCodec.isExtractionStalled = true;
  },
  'odd-archives': async ({ storage }) => {
    const contents = {
      'Fonts.7z': Buffer.from('377abcaf271c0004', 'hex'),
      'Laptop image.tar.gz': await createOversizedTarGz(200 * GIB),
      'Nothing.zip': Buffer.concat([Buffer.from('PK\x05\x06'), Buffer.alloc(18)]),
    };
    for (const [name, content] of Object.entries(contents)) {
      fs.writeFileSync(storage.resolveHostPath(`${INTERNAL_ROOT}/Download/${name}`), content);
    }
  },
};
