import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** Decodes a text file as UTF-8, or as the UTF-16 that its byte order mark names. Line breaks become '\n'. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
}
