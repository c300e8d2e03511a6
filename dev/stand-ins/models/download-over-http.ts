import { once } from 'node:events';
import fs from 'node:fs';
import { get, type IncomingMessage } from 'node:http';

import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import { AppError, throwIfCancelled } from '@/lib/errors';
import type { DownloadRequest } from '@/lib/services/models/model-source';
import type { TaskOptions } from '@/lib/services/task-options';

const PROGRESS_INTERVAL_MS = 100;

async function writeResponse(
  storage: SimulatedStorage,
  { path, offsetBytes }: DownloadRequest,
  response: IncomingMessage,
  onProgress: TaskOptions['onProgress'],
): Promise<void> {
  const status = response.statusCode ?? 0;
  if (status < 200 || status > 299) throw new AppError('download_refused', { status });
  const hostPath = storage.resolveWritableHostPath(path);
  let fileBytes = status === 206 ? offsetBytes : 0;
  storage.allocateBytes(path, fileBytes - offsetBytes);
  fs.truncateSync(hostPath, fileBytes);
  let reportedAt = 0;
  for await (const chunk of response) {
    storage.allocateBytes(path, chunk.length);
    fs.appendFileSync(hostPath, chunk);
    fileBytes += chunk.length;
    if (Date.now() - reportedAt < PROGRESS_INTERVAL_MS) continue;
    reportedAt = Date.now();
    onProgress?.(fileBytes);
  }
}

/** Behaves as the Android adapter does, for loopback URLs only. */
export async function downloadOverHttp(
  storage: SimulatedStorage,
  download: DownloadRequest,
  { signal, onProgress, stallTimeoutMs }: TaskOptions & { stallTimeoutMs: number },
): Promise<void> {
  if (new URL(download.url).hostname !== '127.0.0.1') throw new Error(`url must be on 127.0.0.1, got ${download.url}`);
  throwIfCancelled(signal);
  let isStalled = false;
  const request = get(download.url, { headers: { Range: `bytes=${download.offsetBytes}-` }, agent: false });
  const destroyRequest = (): void => void request.destroy();
  signal?.addEventListener('abort', destroyRequest);
  // After the response has started, its stream reports the same error.
  request.on('error', () => undefined);
  request.setTimeout(stallTimeoutMs, () => {
    isStalled = true;
    destroyRequest();
  });
  try {
    const [response] = await once(request, 'response');
    await writeResponse(storage, download, response, onProgress);
  } catch (cause) {
    throwIfCancelled(signal);
    if (cause instanceof AppError) throw cause;
    throw new AppError(isStalled ? 'download_stalled' : 'download_interrupted', {}, { cause });
  } finally {
    signal?.removeEventListener('abort', destroyRequest);
    destroyRequest();
  }
}
