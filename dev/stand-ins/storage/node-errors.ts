import { AppError, type ErrorCode } from '@/lib/errors';

const ERROR_CODES_BY_ERRNO: Record<string, ErrorCode> = {
  ENOENT: 'not_found',
  EEXIST: 'already_exists',
  EACCES: 'permission_denied',
  EPERM: 'permission_denied',
  ENOTDIR: 'not_a_directory',
  ENOTEMPTY: 'directory_not_empty',
  ENOSPC: 'storage_full',
  EROFS: 'read_only',
  ENAMETOOLONG: 'name_too_long',
  ABORT_ERR: 'cancelled',
};

export function convertNodeError(error: unknown, path: string): AppError {
  if (error instanceof AppError) return error;
  const errno = (error as NodeJS.ErrnoException).code ?? '';
  return new AppError(ERROR_CODES_BY_ERRNO[errno] ?? 'io_error', { path, detail: String(error) }, { cause: error });
}

/** Runs `runTask` and rethrows a Node error as the AppError that the Android adapter gives. */
export async function mapNodeErrors<Value>(path: string, runTask: () => Promise<Value> | Value): Promise<Value> {
  try {
    return await runTask();
  } catch (error) {
    throw convertNodeError(error, path);
  }
}
