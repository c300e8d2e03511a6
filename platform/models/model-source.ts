import { DownloadTask } from 'expo-file-system';

import { MODEL_CATALOG } from '@/data/model-catalog';
import { rebaseCatalog } from '@/lib/ai/models/rebase-catalog';
import { AppError, throwIfCancelled } from '@/lib/errors';
import { convertPathToUri } from '@/lib/files/paths';
import type { ModelSource } from '@/lib/services/models/model-source';

/** The library reports every failure as one exception, with the message of its cause. */
function convertDownloadError(cause: unknown, path: string): AppError {
  const message = String(cause);
  const status = /HTTP (\d{3})/.exec(message)?.[1];
  if (status) return new AppError('download_refused', { status: Number(status) }, { cause });
  if (message.includes('ENOSPC')) return new AppError('storage_full', { path }, { cause });
  return new AppError(/timeout|timed out/i.test(message) ? 'download_stalled' : 'download_interrupted', {}, { cause });
}

export const modelSource: ModelSource = {
  async getCatalog() {
    const baseUrl = process.env.EXPO_PUBLIC_MODEL_BASE_URL;
    if (!baseUrl) return MODEL_CATALOG;
    if (!baseUrl.startsWith('https://')) throw new Error(`EXPO_PUBLIC_MODEL_BASE_URL must be HTTPS, got "${baseUrl}"`);
    return rebaseCatalog(MODEL_CATALOG, baseUrl);
  },

  async downloadFile({ url, path, offsetBytes }, { signal, onProgress }) {
    throwIfCancelled(signal);
    // On Android, resumeData is the byte offset.
    const task = DownloadTask.fromSavable(
      { url, fileUri: convertPathToUri(path), isDirectory: false, resumeData: String(offsetBytes) },
      {
        onProgress({ bytesWritten }) {
          onProgress?.(bytesWritten);
          // A pause that arrives before the request starts is lost, so it is repeated here.
          if (signal?.aborted) pauseTask();
        },
      },
    );
    // After cancel(), the library's read loop can return without settling the promise; after pause() it settles.
    function pauseTask(): void {
      if (task.state === 'active') task.pause();
    }
    signal?.addEventListener('abort', pauseTask);
    try {
      await task.resumeAsync();
    } catch (error) {
      throwIfCancelled(signal);
      throw convertDownloadError(error, path);
    } finally {
      signal?.removeEventListener('abort', pauseTask);
      task.release();
    }
    throwIfCancelled(signal);
  },
};
