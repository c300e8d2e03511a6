// Expo's TextDecoder reads UTF-8 only, and the WHATWG encoding libraries need a complete one or Node's Buffer.

const VALID_NON_ASCII_CHARACTER = /[\u0080-\ufffc]/g;
const REPLACEMENT_CHARACTER = /\ufffd/g;
/** The characters of the bytes 0x80 to 0x9F. Every other byte of Windows-1252 is its own code point. */
const WINDOWS_1252_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';

function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let text = '';
  for (let offset = 2; offset + 1 < bytes.length; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, isLittleEndian));
  }
  return text;
}

function decodeWindows1252(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => WINDOWS_1252_CHARACTERS[byte - 0x80] ?? String.fromCharCode(byte)).join('');
}

function decodeBytes(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return decodeUtf16(bytes, true);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return decodeUtf16(bytes, false);
  const text = new TextDecoder().decode(bytes);
  const invalidCount = text.match(REPLACEMENT_CHARACTER)?.length ?? 0;
  // Two bytes of Windows-1252 can be valid UTF-8 by chance, as in „Gruß“.
  const isMostlyInvalid = invalidCount > 0 && invalidCount > (text.match(VALID_NON_ASCII_CHARACTER)?.length ?? 0);
  return isMostlyInvalid ? decodeWindows1252(bytes) : text;
}

/**
 * Decodes a text file as UTF-8, as the UTF-16 that its byte order mark names, or as Windows-1252 when most of its
 * non-ASCII characters are invalid in UTF-8. Line breaks become '\n'.
 */
export function decodeText(bytes: Uint8Array): string {
  return decodeBytes(bytes).replace(/\r\n?/g, '\n');
}
