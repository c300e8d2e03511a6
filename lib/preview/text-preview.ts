import { MIB } from '@/constants/limits';
import { AppError } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import type { FileSystem } from '@/lib/services/core/file-system';
import { decodeText } from '@/lib/text/decode-text';

export const MAX_TEXT_PREVIEW_BYTES = MIB;

/** Up to 40 lines, or a piece of a line of over 200 characters: a text view lays out all of its text at once. */
const BLOCK_PATTERN = /(?:[^\n]{0,200}\n){1,40}|[^\n]{1,4000}(?:\n|$)|[^\n]{1,4000} |[^\n]{1,4000}/gu;

const CONTROL_CHARACTER_RUN = /[\0-\x08\x0e-\x1a]+/;
/** Binary content has a run of control characters about every 12 bytes. A log or an export has a stray few. */
const MIN_CHARACTERS_PER_CONTROL_RUN = 32;

export interface TextPreview {
  /** Consecutive pieces of the text, each without its final line break. */
  blocks: string[];
  isTruncated: boolean;
}

/** Reads the first MAX_TEXT_PREVIEW_BYTES of `file`. Rejects with `not_plain_text` for binary content. */
export async function readTextPreview(fileSystem: FileSystem, { path, sizeBytes }: FileInfo): Promise<TextPreview> {
  const isTruncated = sizeBytes > MAX_TEXT_PREVIEW_BYTES;
  const bytes = await fileSystem.readBytes(path, 0, Math.min(sizeBytes, MAX_TEXT_PREVIEW_BYTES));
  const decodedText = await decodeText(bytes);
  const pieces = decodedText.split(CONTROL_CHARACTER_RUN);
  const printableText = pieces.join('');
  const controlRunCount = pieces.length - 1;
  if (printableText.length < controlRunCount * MIN_CHARACTERS_PER_CONTROL_RUN)
    throw new AppError('not_plain_text', { path });
  // The limit can fall inside a character.
  const text = isTruncated ? printableText.replace(/\ufffd$/, '') : printableText;
  return { blocks: (text.match(BLOCK_PATTERN) ?? []).map((block) => block.replace(/\n$/, '')), isTruncated };
}
