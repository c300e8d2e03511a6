import { decodeText } from './decode-text';

const TEXT = 'Rechnung für März: बिजली बिल';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(Uint8Array.from(bytes))).toBe(TEXT);
});

test('converts CRLF and CR line breaks', () => {
  expect(decodeText(Uint8Array.from(Buffer.from('a\r\nb\rc')))).toBe('a\nb\nc');
});

test('decodes Windows-1252', () => {
  expect(decodeText(Uint8Array.from(Buffer.from('Été à 5 \x80 \x9c\x9f', 'latin1')))).toBe('Été à 5 € œŸ');
});

test('decodes Windows-1252 with a byte pair that is valid UTF-8', () => {
  expect(decodeText(Uint8Array.from(Buffer.from('für \x84Gruß\x93', 'latin1')))).toBe('für „Gruß“');
});

test('keeps UTF-8 for a text that is cut inside a character', () => {
  expect(decodeText(Uint8Array.from(Buffer.from('बिल').subarray(0, 7)))).toBe('बि\ufffd');
});
