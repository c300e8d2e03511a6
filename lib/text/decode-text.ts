// Expo's TextDecoder reads UTF-8 only, and the WHATWG encoding libraries need a complete one or Node's Buffer.
import { KIB } from '@/constants/limits';
import { forEachInSlices, mapInSlices } from '@/lib/time-slices';

/** An even number, so that no chunk ends inside a UTF-16 code unit. */
const CHUNK_BYTES = 4 * KIB;
const VALID_NON_ASCII_CHARACTER = /[\u0080-\ufffc]/g;
const REPLACEMENT_CHARACTER = /\ufffd/g;
/** The characters of the bytes 0x80 to 0x9F. Every other byte of Windows-1252 is its own code point. */
const WINDOWS_1252_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';

function decodeChunks(bytes: Uint8Array, decodeChunk: (chunk: Uint8Array) => string): Promise<string[]> {
  const offsets = Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) => index * CHUNK_BYTES);
  return mapInSlices(offsets, (offset) => decodeChunk(bytes.subarray(offset, offset + CHUNK_BYTES)));
}

function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let text = '';
  for (let offset = 0; offset + 1 < bytes.length; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, isLittleEndian));
  }
  return text;
}

function decodeWindows1252(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => WINDOWS_1252_CHARACTERS[byte - 0x80] ?? String.fromCharCode(byte)).join('');
}

async function countMatches(texts: string[], pattern: RegExp): Promise<number> {
  let matchCount = 0;
  await forEachInSlices(texts, (text) => (matchCount += text.match(pattern)?.length ?? 0));
  return matchCount;
}

async function decodeBytes(bytes: Uint8Array): Promise<string[]> {
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const isBigEndian = bytes[0] === 0xfe && bytes[1] === 0xff;
  if (isLittleEndian || isBigEndian) {
    return decodeChunks(bytes.subarray(2), (chunk) => decodeUtf16(chunk, isLittleEndian));
  }
  const decoder = new TextDecoder();
  const texts = await decodeChunks(bytes, (chunk) => decoder.decode(chunk, { stream: true }));
  texts.push(decoder.decode());
  const invalidCount = await countMatches(texts, REPLACEMENT_CHARACTER);
  // Two bytes of Windows-1252 can be valid UTF-8 by chance, as in „Gruß“.
  const isMostlyInvalid = invalidCount > 0 && invalidCount > (await countMatches(texts, VALID_NON_ASCII_CHARACTER));
  return isMostlyInvalid ? decodeChunks(bytes, decodeWindows1252) : texts;
}

/**
 * Decodes a text file as UTF-8, as the UTF-16 that its byte order mark names, or as Windows-1252 when most of its
 * non-ASCII characters are invalid in UTF-8. Line breaks become '\n'.
 */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const texts = await decodeBytes(bytes);
  const normalizedTexts = await mapInSlices(texts, (text, index) => {
    const continuesLineBreak = text.startsWith('\n') && texts[index - 1]?.endsWith('\r');
    return (continuesLineBreak ? text.slice(1) : text).replace(/\r\n?/g, '\n');
  });
  return normalizedTexts.join('');
}
