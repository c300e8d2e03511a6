import { archiveCodec } from './archive-codec';
import { archivePicker } from './archive-picker';
import { zipExtractor } from './zip-extractor';

import type { ArchivesServices } from '@/lib/services/archives';

export function createArchivesAdapters(): ArchivesServices {
  return { archiveCodec, archivePicker, zipExtractor };
}
