import type { ArchivesServices } from '@/lib/services/archives';

import { archiveCodec } from './archive-codec';
import { archivePicker } from './archive-picker';
import { zipExtractor } from './zip-extractor';

export function createArchivesAdapters(): ArchivesServices {
  return { archiveCodec, archivePicker, zipExtractor };
}
