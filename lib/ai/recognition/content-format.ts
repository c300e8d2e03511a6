import { getExtension } from '@/lib/files/paths';

export type ContentFormat = 'image' | 'pdf' | 'docx' | 'odt' | 'text';

export const EXTENSIONS_BY_FORMAT: Record<ContentFormat, string[]> = {
  image: ['jpg', 'jpeg', 'png', 'webp', 'heic', 'heif', 'avif', 'bmp'],
  pdf: ['pdf'],
  docx: ['docx'],
  odt: ['odt'],
  text: ['txt', 'md', 'csv'],
};

const FORMATS_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS_BY_FORMAT).flatMap(([format, extensions]) =>
    extensions.map((extension) => [extension, format as ContentFormat] as const),
  ),
);

/** Returns `undefined` for a file whose text cannot be read. */
export function getContentFormat(name: string): ContentFormat | undefined {
  return FORMATS_BY_EXTENSION.get(getExtension(name));
}
