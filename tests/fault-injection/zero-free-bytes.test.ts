import { KIB, MIB } from '@/constants/limits';
import { createEngineFixture } from '@/tests/utilities/operations';
import { INTERNAL_ROOT, SD_ROOT } from '@/tests/utilities/test-phone';

const BLOCK_BYTES = 4 * KIB;

/** Fills `rootPath`, and makes each commit and each new directory take a block, as they do on a phone. */
async function createFullPhone(rootPath: string) {
  const filePath = `${rootPath}/Movies/film.mp4`;
  const fixture = await createEngineFixture({ [filePath]: { sizeBytes: 50 * MIB } });
  const { storage, services } = fixture.phone;
  const { executeScript } = services.databaseDriver;
  const { createDirectories } = services.fileWriter;
  services.databaseDriver.executeScript = async (sql) => {
    if (sql === 'COMMIT') storage.allocateBytes(INTERNAL_ROOT, BLOCK_BYTES);
    return executeScript(sql);
  };
  services.fileWriter.createDirectories = async (paths) => {
    const stats = await services.fileWriter.statPaths(paths);
    paths.forEach((path, pathIndex) => storage.allocateBytes(path, stats[pathIndex] ? 0 : BLOCK_BYTES));
    return createDirectories(paths);
  };
  for (const path of [INTERNAL_ROOT, rootPath]) storage.updateVolume(path, { freeBytes: 0 });
  return { ...fixture, filePath };
}

describe.each([INTERNAL_ROOT, SD_ROOT])('with zero free bytes on the phone and on %s', (rootPath) => {
  test('a file is trashed, and emptying the trash frees its space', async () => {
    const { phone, runtime, runRequest, filePath } = await createFullPhone(rootPath);

    const trashing = await runRequest({ kind: 'trash', sourcePaths: [filePath] });
    const deletion = await runtime.trash.deleteItems(await runtime.trash.listItems());

    expect([trashing.state, deletion.state]).toEqual(['done', 'done']);
    expect(phone.storage.findVolume(rootPath)?.freeBytes).toBeGreaterThanOrEqual(50 * MIB);
  });

  test('a file is deleted', async () => {
    const { phone, runRequest, filePath } = await createFullPhone(rootPath);

    await runRequest({ kind: 'delete', sourcePaths: [filePath] });

    expect(phone.listFiles(rootPath)).toEqual([]);
  });
});

test('metadata that did not fit is written once there is space', async () => {
  const { phone, runtime, runRequest, filePath } = await createFullPhone(SD_ROOT);
  await runRequest({ kind: 'trash', sourcePaths: [filePath] });
  const countMetadataFiles = () => phone.listFiles(SD_ROOT).filter((path) => path.endsWith('.trashinfo')).length;
  const countWhenFull = countMetadataFiles();

  phone.storage.updateVolume(SD_ROOT, { freeBytes: 1024 * MIB });
  await runtime.trash.purgeExpiredItems();

  expect([countWhenFull, countMetadataFiles()]).toEqual([0, 1]);
});
