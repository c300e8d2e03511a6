import type { DocKind, FileType } from './file-types';

export const STORAGE_LOCATIONS = [
  'downloads',
  'camera',
  'screenshots',
  'whatsapp',
  'telegram',
  'bluetooth',
  'documents',
  'sd_card',
  'usb',
  'internal',
] as const;
export type StorageLocation = (typeof STORAGE_LOCATIONS)[number];

/** A conjunction of conditions on files. `null` and `[]` match every file. */
export interface FileFilters {
  types: FileType[];
  minBytes: number | null;
  maxBytes: number | null;
  /** Local date as YYYY-MM-DD, inclusive. */
  after: string | null;
  /** Local date as YYYY-MM-DD, exclusive. */
  before: string | null;
  storageLocation: StorageLocation | null;
  /** Words to match in names, recognised text and labels. */
  text: string | null;
  docKind: DocKind | null;
}

export const EMPTY_FILTERS: FileFilters = {
  types: [],
  minBytes: null,
  maxBytes: null,
  after: null,
  before: null,
  storageLocation: null,
  text: null,
  docKind: null,
};
