import fs from 'node:fs';

import type { Scenario } from '@/dev/scenarios/scenario';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';

export const SCENARIOS: Record<string, Scenario> = {
  'unreadable-files': ({ storage }) => {
    const writeFile = (name: string, content: string): void =>
      fs.writeFileSync(storage.resolveHostPath(`${INTERNAL_ROOT}/Download/${name}`), content);
    for (const extension of ['jpg', 'mp4', 'mp3', 'pdf', 'apk']) writeFile(`Damaged.${extension}`, 'Not found');
    writeFile('Empty.txt', '');
    writeFile('Server.log', '12:00:01 Backup finished without errors\n'.repeat(60_000));
  },
};
