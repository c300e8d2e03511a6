import fc from 'fast-check';

import { getPaths, type FileInfo } from '@/lib/files/file-info';

import { isPathSelected, selectFiles, toggleSelectedFile } from './selected-files';

const PATHS = ['/a', '/b', '/c', '/d'];

function createFile(path: string): FileInfo {
  return { path, name: path.slice(1), isDirectory: false, sizeBytes: 1, modifiedAt: 0 };
}

test('after any toggles, the listed and the selected files are those of a plain set', async () => {
  const property = fc.asyncProperty(
    fc.subarray(PATHS),
    fc.array(fc.constantFrom(...PATHS)),
    async (initialPaths, toggledPaths) => {
      const expectedPaths = new Set(initialPaths);
      for (const path of toggledPaths) if (!expectedPaths.delete(path)) expectedPaths.add(path);

      const initialSelection = await selectFiles(initialPaths.map(createFile));
      const selected = toggledPaths.map(createFile).reduce(toggleSelectedFile, initialSelection);

      expect(getPaths(selected.files)).toEqual([...expectedPaths]);
      expect(new Set(PATHS.filter((path) => isPathSelected(selected, path)))).toEqual(expectedPaths);
    },
  );
  await fc.assert(property, { seed: 1 });
});
