import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

import { MAX_TEXT_PREVIEW_BYTES, readTextPreview } from './text-preview';

const PATH = `${INTERNAL_ROOT}/notes.txt`;

async function readPreview(content: string | Uint8Array) {
  const { fileSystem } = (await createTestPhone({ [PATH]: { content } })).services;
  return readTextPreview(fileSystem, (await fileSystem.getFileInfo(PATH))!);
}

test.each([
  ['UTF-8 with a byte order mark', Buffer.from('\ufeffÉté\r\nNoël\r\n')],
  ['UTF-16', Buffer.from('\ufeffÉté\r\nNoël\r\n', 'utf16le')],
  ['Windows-1252', Buffer.from('Été\r\nNoël\r\n', 'latin1')],
])('%s with CRLF line breaks is read', async (_encoding, content) => {
  expect(await readPreview(content)).toEqual({ blocks: ['Été\nNoël'], isTruncated: false });
});

test('blocks keep every line, blank ones included', async () => {
  const text = `\n\n${Array.from({ length: 500 }, (_, index) => 'x'.repeat((index * 37) % 300)).join('\n')}`;
  expect((await readPreview(text)).blocks.join('\n')).toBe(text);
});

test('a huge file is cut at the limit, between characters', async () => {
  const { blocks, isTruncated } = await readPreview('क'.repeat(MAX_TEXT_PREVIEW_BYTES));
  expect(isTruncated).toBe(true);
  expect(blocks.join('')).toBe('क'.repeat(Math.floor(MAX_TEXT_PREVIEW_BYTES / 3)));
});

test('a long line is split into short blocks', async () => {
  const { blocks } = await readPreview('word '.repeat(20_000));
  expect(Math.max(...blocks.map((block) => block.length))).toBeLessThanOrEqual(4001);
});

test('the NUL bytes that a crash leaves in a log are not shown', async () => {
  const content = `10:02 Backup started\n${'\0'.repeat(4096)}10:09 Backup resumed`;
  expect((await readPreview(content)).blocks.join('\n')).toBe('10:02 Backup started\n10:09 Backup resumed');
});

test('binary content under a text name is refused', async () => {
  await expect(readPreview(Uint8Array.of(0x50, 0x4b, 3, 4, 0, 0))).rejects.toMatchObject({ code: 'not_plain_text' });
});
