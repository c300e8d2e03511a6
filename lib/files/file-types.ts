import mime from 'mime';

import { getExtension } from './paths';

/** The types that a filter can name. As a filter, `document` includes `pdf`. */
export const FILE_TYPES = ['image', 'video', 'audio', 'document', 'pdf', 'archive', 'app'] as const;
export type FileType = (typeof FILE_TYPES)[number];

/** The single category of a file. */
export type FileCategory = FileType | 'other';

export const DOC_KINDS = ['id_card', 'passport', 'licence', 'bill', 'resume'] as const;
export type DocKind = (typeof DOC_KINDS)[number];

const EXTENSIONS_BY_TYPE: Record<FileType, string> = {
  image: 'jpg jpeg png gif webp heic heif avif bmp svg dng tif tiff',
  video: 'mp4 m4v mkv webm 3gp mov avi mpg mpeg flv wmv mts',
  audio: 'mp3 m4a aac opus ogg oga wav flac amr awb wma mid midi',
  document: 'doc docx odt rtf txt md csv xls xlsx ods ppt pptx odp epub html htm',
  pdf: 'pdf',
  archive: 'zip tar gz tgz bz2 tbz tbz2 xz txz 7z rar',
  app: 'apk apks xapk apkm',
};

const TYPE_BY_EXTENSION = new Map(
  FILE_TYPES.flatMap((type) => EXTENSIONS_BY_TYPE[type].split(' ').map((extension) => [extension, type] as const)),
);

export function getFileCategory(name: string): FileCategory {
  return TYPE_BY_EXTENSION.get(getExtension(name)) ?? 'other';
}

export type EntryCategory = FileCategory | 'directory';

export function getEntryCategory(entry: { name: string; isDirectory: boolean }): EntryCategory {
  return entry.isDirectory ? 'directory' : getFileCategory(entry.name);
}

export function getMimeType(name: string): string {
  return mime.getType(getExtension(name)) ?? 'application/octet-stream';
}
