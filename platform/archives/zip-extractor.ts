import { Mutex } from 'async-mutex';
import { cancel, ErrorCodes, subscribe, unzip, unzipWithPassword } from 'react-native-zip-archive';

import { sumBy } from '@/lib/collections';
import { AppError, throwIfCancelled, type ErrorCode } from '@/lib/errors';
import type { ZipExtractor } from '@/lib/services/archives/zip-extractor';

// The library has one cancellation flag, which any new call resets.
const libraryMutex = new Mutex();

/** The library gives ERR_UNZIP for a CRC error and for a failed write; only the message has the errno. */
const ERROR_CODES_BY_ERRNO: [string, ErrorCode][] = [
  ['ENOSPC', 'storage_full'],
  ['EROFS', 'read_only'],
  ['EACCES', 'permission_denied'],
  ['EPERM', 'permission_denied'],
  ['EIO', 'io_error'],
];

function getErrorCode({ code, message }: Error & { code?: string }): ErrorCode {
  if (code === ErrorCodes.CANCELLED) return 'cancelled';
  if (code === ErrorCodes.WRONG_PASSWORD) return 'archive_wrong_password';
  const errnoCode = ERROR_CODES_BY_ERRNO.find(([errno]) => message.includes(`failed: ${errno}`))?.[1];
  return errnoCode ?? (code === ErrorCodes.FILE_NOT_FOUND ? 'not_found' : 'archive_damaged');
}

export const zipExtractor: ZipExtractor = {
  extractZip: ({ archivePath, outputDirectory, targets, password }, { signal, onProgress }) =>
    libraryMutex.runExclusive(async () => {
      throwIfCancelled(signal);
      const totalBytes = sumBy(targets, (target) => target.sizeBytes);
      const subscription = subscribe(({ progress }) => onProgress?.(Math.round(progress * totalBytes)));
      // Given `signal`, the library would reject while its thread is still writing into outputDirectory.
      const cancelExtraction = (): void => void cancel();
      signal?.addEventListener('abort', cancelExtraction);
      try {
        await (password
          ? unzipWithPassword(archivePath, outputDirectory, password)
          : unzip(archivePath, outputDirectory));
      } catch (cause) {
        throw new AppError(getErrorCode(cause as Error), { path: archivePath }, { cause });
      } finally {
        signal?.removeEventListener('abort', cancelExtraction);
        subscription.remove();
      }
    }),
};
