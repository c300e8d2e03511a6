import { setImmediate } from 'node:timers/promises';

import { readInChunks } from './read-in-chunks';

const ITEMS = Array.from({ length: 100 }, (_, index) => index);

test('keeps the order when a later chunk is read first', async () => {
  const results = await readInChunks(ITEMS, 7, async (chunk) => (chunk[0] === 0 ? setImmediate(chunk) : chunk));
  expect(results).toEqual(ITEMS);
});

test('stops reading after a chunk has failed', async () => {
  const readChunk = jest.fn((chunk) => (chunk[0] === 0 ? Promise.reject(new Error('EIO')) : setImmediate(chunk)));
  await expect(readInChunks(ITEMS, 1, readChunk)).rejects.toThrow('EIO');
  const callCount = readChunk.mock.calls.length;
  await setImmediate();
  await setImmediate();
  expect(readChunk).toHaveBeenCalledTimes(callCount);
});
