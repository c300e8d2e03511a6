import { cancel, unzip } from 'react-native-zip-archive';

import { waitUntil } from '@/tests/utilities/wait-until';

import { zipExtractor } from './zip-extractor';

jest.mock('react-native-zip-archive', () => ({
  ErrorCodes: {
    CANCELLED: 'ERR_CANCELLED',
    WRONG_PASSWORD: 'ERR_WRONG_PASSWORD',
    FILE_NOT_FOUND: 'ERR_FILE_NOT_FOUND',
  },
  cancel: jest.fn(),
  subscribe: () => ({ remove: jest.fn() }),
  unzip: jest.fn(),
}));

const REQUEST = { archivePath: '/a.zip', outputDirectory: '/output', targets: [] };

function createLibraryError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

test.each([
  ['ERR_UNZIP', 'Reached end of entry, but crc verification failed for a.txt', 'archive_damaged'],
  ['ERR_UNZIP', 'write failed: ENOSPC (No space left on device)', 'storage_full'],
  ['ERR_FILE_NOT_FOUND', '/output/a.txt: open failed: EROFS (Read-only file system)', 'read_only'],
  ['ERR_WRONG_PASSWORD', 'Wrong password!', 'archive_wrong_password'],
])('maps %s with "%s" to %s', async (libraryCode, message, code) => {
  jest.mocked(unzip).mockRejectedValueOnce(createLibraryError(libraryCode, message));
  await expect(zipExtractor.extractZip(REQUEST, {})).rejects.toMatchObject({ code });
});

test('stays pending after a cancellation until the library has stopped writing', async () => {
  let stopLibrary: (() => void) | undefined;
  jest
    .mocked(unzip)
    .mockImplementationOnce(
      () => new Promise((_resolve, reject) => (stopLibrary = () => reject(createLibraryError('ERR_CANCELLED', '')))),
    );
  const controller = new AbortController();
  const onSettled = jest.fn();
  const extraction = zipExtractor.extractZip(REQUEST, { signal: controller.signal }).finally(onSettled);
  await waitUntil(() => stopLibrary);
  controller.abort();
  await waitUntil(() => jest.mocked(cancel).mock.calls.length > 0);
  expect(onSettled).not.toHaveBeenCalled();
  stopLibrary?.();
  await expect(extraction).rejects.toMatchObject({ code: 'cancelled' });
});
