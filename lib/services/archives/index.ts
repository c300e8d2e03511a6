import type { ArchiveCodec } from './archive-codec';
import type { ArchivePicker } from './archive-picker';
import type { ZipExtractor } from './zip-extractor';

export interface ArchivesServices {
  archiveCodec: ArchiveCodec;
  archivePicker: ArchivePicker;
  zipExtractor: ZipExtractor;
}
