import { createEngineFixture, createTransferRequest, DOWNLOAD } from '@/tests/utilities/operations';
import { SD_ROOT } from '@/tests/utilities/test-phone';

/** Makes batches of 1, 2, 4 and 2 files. The partial name of `b` is the target of a file in the next batch. */
const NAMES = ['a', 'b', 'c', 'b.partial', 'd', 'e', 'f', 'g', 'h'];
const FILES = Object.fromEntries(NAMES.map((name) => [`${DOWNLOAD}/${name}`, name]));
const REQUEST = createTransferRequest('copy', Object.keys(FILES), SD_ROOT);

test('a partial file does not take the target of an overlapping batch', async () => {
  const { runRequest, readFiles } = await createEngineFixture(FILES);

  await runRequest(REQUEST);

  expect(readFiles(SD_ROOT)).toMatchObject(readFiles(DOWNLOAD));
});

test('the progress of overlapping batches never decreases', async () => {
  const { engine, runRequest } = await createEngineFixture(FILES);
  const byteCounts: number[] = [];
  engine.store.subscribe(({ operations }) => byteCounts.push(operations[0]?.doneBytes ?? 0));

  await runRequest(REQUEST);

  expect(byteCounts).toEqual([...byteCounts].sort((left, right) => left - right));
});

test('a cancellation leaves no partial file of any overlapping batch', async () => {
  const { phone, engine, runRequest, readFiles } = await createEngineFixture(FILES);
  phone.services.fileWriter.onCopyChunk = ({ sourcePath }) => {
    if (sourcePath.endsWith('/e')) engine.cancelOperation(engine.store.getState().operations[0].id);
  };

  await runRequest(REQUEST);

  expect(Object.keys(readFiles(SD_ROOT)).filter((name) => !name.startsWith('.'))).toEqual(['a', 'b', 'c']);
});
