import { getFileCategory, getMimeType } from '@/lib/files/file-types';
import { getExtension } from '@/lib/files/paths';

export type PreviewKind = 'image' | 'video' | 'audio' | 'pdf' | 'app' | 'text' | 'unsupported';

const TEXT_MIME_PATTERN = /^text\/(?!rtf)|[/+](json|xml|toml|sql|x-sh|x-subrip)$/;

export function getPreviewKind(name: string): PreviewKind {
  const category = getFileCategory(name);
  if (category === 'image' || category === 'video' || category === 'audio' || category === 'pdf') return category;
  // The other app formats are bundles of APKs, which Android cannot describe.
  if (getExtension(name) === 'apk') return 'app';
  return TEXT_MIME_PATTERN.test(getMimeType(name)) ? 'text' : 'unsupported';
}
