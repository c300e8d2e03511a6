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

/** A `voice_note` is from a chat app, and a `voice_memo` from a recorder app. Ringtones and podcasts have no kind. */
export const AUDIO_KINDS = ['music', 'voice_note', 'voice_memo', 'call_recording'] as const;
export type AudioKind = (typeof AUDIO_KINDS)[number];

export const VIDEO_KINDS = ['screen_recording'] as const;
export type VideoKind = (typeof VIDEO_KINDS)[number];

/** A conjunction of conditions on files. `null` and `[]` match every file. */
export interface FileFilters {
  types: FileType[];
  /** Narrows the `audio` of `types`. */
  audioKinds: AudioKind[];
  /** Narrows the `video` of `types`. */
  videoKind: VideoKind | null;
  minBytes: number | null;
  maxBytes: number | null;
  /** Local date as YYYY-MM-DD, inclusive. */
  after: string | null;
  /** Local date as YYYY-MM-DD, exclusive. */
  before: string | null;
  storageLocation: StorageLocation | null;
  /** Matches the files in and below every directory of this name, compared without case and accents. */
  directoryName: string | null;
  /** Words to match in names, recognised text and labels. */
  text: string | null;
  docKind: DocKind | null;
}

export const EMPTY_FILTERS: FileFilters = {
  types: [],
  audioKinds: [],
  videoKind: null,
  minBytes: null,
  maxBytes: null,
  after: null,
  before: null,
  storageLocation: null,
  directoryName: null,
  text: null,
  docKind: null,
};
