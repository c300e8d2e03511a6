import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

import { readFileRange } from './read-file-range';

const PATH = `${INTERNAL_ROOT}/a.bin`;
const CONTENT = Uint8Array.from({ length: 100_000 }, (_item, index) => index % 251);

test.each([
  ['a range of several chunks is read in order', 7, 90_000],
  ['a range past the end of the file is shortened', 60_000, 90_000],
])('%s', async (_title, offsetBytes, byteCount) => {
  const { services } = await createTestPhone({ [PATH]: { content: CONTENT } });

  const bytes = await readFileRange(services.fileSystem, PATH, offsetBytes, byteCount);

  expect(Buffer.compare(bytes, CONTENT.subarray(offsetBytes, offsetBytes + byteCount))).toBe(0);
});
