import fs from 'node:fs';

import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { waitForAbort } from '@/lib/abort-signals';
import { sumBy } from '@/lib/collections';
import { AppError } from '@/lib/errors';
import { getFileCategory } from '@/lib/files/file-types';
import type { ArchivesServices } from '@/lib/services/archives';
import type { ArchiveCodec } from '@/lib/services/archives/archive-codec';
import type { ArchivePicker } from '@/lib/services/archives/archive-picker';

import { createArchiveCodec } from './archive-codec';

export interface ArchivesStandIns extends ArchivesServices {
  archiveCodec: ArchiveCodec & {
    /** While true, an extraction reports some progress and then waits to be cancelled, as a long one would. */
    isExtractionStalled: boolean;
  };
}

const STALLED_PROGRESS_RATIO = 0.4;

/** Offers the archives in Download. */
function createArchivePicker({ storage, systemUi }: StandInContext): ArchivePicker {
  const directoryPath = `${INTERNAL_ROOT}/Download`;
  return {
    async pickArchive() {
      const hostDirectory = storage.resolveHostPath(directoryPath);
      const allNames = fs.existsSync(hostDirectory) ? fs.readdirSync(hostDirectory) : [];
      const names = allNames.filter((name) => getFileCategory(name) === 'archive');
      const name = await systemUi.requestChoice({
        title: 'Files',
        message: 'Downloads',
        choices: [...names, 'Cancel'],
      });
      return names.includes(name) ? { uri: storage.createDocumentUri(`${directoryPath}/${name}`), name } : null;
    },
  };
}

export function createArchivesStandIns(context: StandInContext): ArchivesStandIns {
  const codec = createArchiveCodec(context.storage);
  const archiveCodec: ArchivesStandIns['archiveCodec'] = {
    ...codec,
    isExtractionStalled: false,
    async extractArchive(request, options) {
      await codec.extractArchive(request, archiveCodec.isExtractionStalled ? {} : options);
      if (!archiveCodec.isExtractionStalled) return;
      options.onProgress?.(Math.round(STALLED_PROGRESS_RATIO * sumBy(request.targets, (target) => target.sizeBytes)));
      if (options.signal) await waitForAbort(options.signal);
      throw new AppError('cancelled');
    },
  };
  return {
    archiveCodec,
    archivePicker: createArchivePicker(context),
    zipExtractor: { extractZip: (request, options) => archiveCodec.extractArchive(request, options) },
  };
}
