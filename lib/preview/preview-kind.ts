import { getFileCategory, getMimeType } from '@/lib/files/file-types';
import { getExtension } from '@/lib/files/paths';

export type PreviewKind = 'image' | 'video' | 'audio' | 'pdf' | 'app' | 'text' | 'unsupported';

const TEXT_MIME_PATTERN = /^text\/(?!rtf)|[/+](json|xml|toml|sql|x-sh|x-subrip)$/;
/** Text formats whose MIME type is unknown or does not say so. */
const OTHER_TEXT_EXTENSIONS = 'ass bat cfg eml jsonl kt lrc m3u m3u8 properties ps1 py tex'.split(' ');

export function getPreviewKind(name: string): PreviewKind {
  const category = getFileCategory(name);
  if (category === 'image' || category === 'video' || category === 'audio' || category === 'pdf') return category;
  const extension = getExtension(name);
  // The other app formats are bundles of APKs, which Android cannot describe.
  if (extension === 'apk') return 'app';
  return TEXT_MIME_PATTERN.test(getMimeType(name)) || OTHER_TEXT_EXTENSIONS.includes(extension)
    ? 'text'
    : 'unsupported';
}
