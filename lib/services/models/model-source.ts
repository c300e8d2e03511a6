import type { ModelCatalog } from '@/data/model-catalog';
import type { TaskOptions } from '@/lib/services/task-options';

export interface DownloadRequest {
  url: string;
  path: string;
  offsetBytes: number;
}

/** The app's only access to the internet. */
export interface ModelSource {
  getCatalog(): Promise<ModelCatalog>;
  /**
   * Requests `url` from `offsetBytes` on and appends it to the existing `path`; when the server ignores the range, it
   * overwrites `path`. `onProgress` receives the size of the file. Every failure keeps the bytes written so far, and
   * rejects with `download_refused`, `download_stalled`, `download_interrupted`, `storage_full` or `cancelled`.
   */
  downloadFile(request: DownloadRequest, options: TaskOptions): Promise<void>;
}
