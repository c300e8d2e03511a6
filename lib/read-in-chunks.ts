import { Semaphore } from 'async-mutex';

import { splitIntoChunks } from './collections';

/** One chunk each for the database, the disk and JavaScript, which run on different threads. */
const CONCURRENT_CHUNK_COUNT = 3;

/** Returns the results of `readChunk` for all of `items`, in order. A failure drops the chunks that have not started. */
export async function readInChunks<Item, Result>(
  items: readonly Item[],
  chunkSize: number,
  readChunk: (chunk: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const semaphore = new Semaphore(CONCURRENT_CHUNK_COUNT);
  const reads = splitIntoChunks(items, chunkSize).map((chunk) => semaphore.runExclusive(() => readChunk(chunk)));
  const chunkResults = await Promise.all(reads).finally(() => semaphore.cancel());
  return ([] as Result[]).concat(...chunkResults);
}
