import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

const VALID_NON_ASCII_CHARACTER = /[\u0080-\ufffc]/;

/**
 * Decodes a text file as UTF-8, as the UTF-16 that its byte order mark names, or as Windows-1252 when none of its
 * non-ASCII bytes is valid UTF-8. Line breaks become '\n'.
 */
export function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, 'utf-8');
  const isWindows1252 = text.includes('\ufffd') && !VALID_NON_ASCII_CHARACTER.test(text);
  return (isWindows1252 ? legacyHookDecode(bytes, 'windows-1252') : text).replace(/\r\n?/g, '\n');
}
