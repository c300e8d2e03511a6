import { decodeText } from './decode-text';

const TEXT = 'Rechnung für März: बिजली बिल';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
])('decodes %s', async (_encoding, bytes) => {
  expect(await decodeText(Uint8Array.from(bytes))).toBe(TEXT);
});

test.each(['utf8', 'utf16le'] as const)('keeps the characters at the chunk boundaries of %s', async (encoding) => {
  const longText = 'aबि😀'.repeat(5000);
  expect(await decodeText(Uint8Array.from(Buffer.from(`\ufeff${longText}`, encoding)))).toBe(longText);
});

test('converts CRLF and CR line breaks', async () => {
  expect(await decodeText(Uint8Array.from(Buffer.from('a\r\nb\rc')))).toBe('a\nb\nc');
});

test('converts a CRLF at a chunk boundary to one line break', async () => {
  expect(await decodeText(Uint8Array.from(Buffer.from('a\r\n'.repeat(5000))))).toBe('a\n'.repeat(5000));
});

test('decodes Windows-1252', async () => {
  expect(await decodeText(Uint8Array.from(Buffer.from('Été à 5 \x80 \x9c\x9f', 'latin1')))).toBe('Été à 5 € œŸ');
});

test('decodes Windows-1252 with a byte pair that is valid UTF-8', async () => {
  expect(await decodeText(Uint8Array.from(Buffer.from('für \x84Gruß\x93', 'latin1')))).toBe('für „Gruß“');
});

test('keeps UTF-8 for a text that is cut inside a character', async () => {
  expect(await decodeText(Uint8Array.from(Buffer.from('बिल').subarray(0, 7)))).toBe('बि\ufffd');
});
