import { createRawZip } from '@/tests/archives/create-archives';
import { extractFile } from '@/tests/archives/extract-file';
import { createEngineFixture, DOWNLOAD } from '@/tests/utilities/operations';
import { SD_ROOT } from '@/tests/utilities/test-phone';

const ZIP_PATH = `${DOWNLOAD}/Trip.zip`;

function createZipFixture(method: number) {
  const content = createRawZip(['a.txt', 'b.txt'].map((name) => ({ name, content: name, method })));
  return createEngineFixture({ [ZIP_PATH]: { content } });
}

test('both entries of a Deflate64 ZIP are listed', async () => {
  const { runtime } = await createZipFixture(9);

  const { root } = await runtime.archives.openArchive(ZIP_PATH);

  expect(root.children.map((node) => node.name)).toEqual(['a.txt', 'b.txt']);
});

test('a compression method that the codec lacks is reported as unsupported and writes nothing', async () => {
  const ppmdMethod = 98;
  const { runtime, phone } = await createZipFixture(ppmdMethod);

  const operation = await extractFile(runtime, ZIP_PATH, { destinationDirectory: SD_ROOT });

  expect([operation.error?.code, phone.listFiles(SD_ROOT)]).toEqual(['archive_unsupported', []]);
});
