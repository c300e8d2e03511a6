import fs from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { MIB } from '@/constants/limits';
import type { ModelCatalog } from '@/data/model-catalog';
import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { rebaseCatalog } from '@/lib/ai/models/rebase-catalog';
import { throwIfCancelled } from '@/lib/errors';
import { getBaseName } from '@/lib/files/paths';
import type { DownloadRequest, ModelSource } from '@/lib/services/models/model-source';
import type { TaskOptions } from '@/lib/services/task-options';

import { downloadOverHttp } from './download-over-http';
import { createFileHandler, startLoopbackServer, type ModelServer } from './model-server';
import { createPreviewCatalog, type PreviewCatalog } from './preview-catalog';

const LOCAL_BASE_URL = 'local:';
const PLACEHOLDER_STEP_MS = 100;

/** Serves the preview catalog from local files, over a loopback server that starts with the first download. */
export class ModelSourceStandIn implements ModelSource {
  /** Holds any of the catalog's own files. */
  modelDirectory = process.env.ALMARI_MODEL_DIRECTORY;
  /** Replaces the preview catalog. Its URLs must be on 127.0.0.1. */
  customCatalog: ModelCatalog | null = null;
  stallTimeoutMs = 60_000;
  /** The bytes that a placeholder gains in each step. */
  placeholderStepBytes = 12 * MIB;
  private cachedCatalog: PreviewCatalog | undefined;
  private serverPromise: Promise<ModelServer> | undefined;

  constructor(private readonly context: StandInContext) {
    context.addDisposer(async () => (await this.serverPromise)?.closeServer());
  }

  get previewCatalog(): PreviewCatalog {
    return (this.cachedCatalog ??= createPreviewCatalog(this.modelDirectory));
  }

  async getCatalog(): Promise<ModelCatalog> {
    return this.customCatalog ?? rebaseCatalog(this.previewCatalog.catalog, LOCAL_BASE_URL);
  }

  async downloadFile(request: DownloadRequest, options: TaskOptions): Promise<void> {
    let { url } = request;
    if (url.startsWith(LOCAL_BASE_URL)) {
      const { hostPathsByName } = this.previewCatalog;
      if (!hostPathsByName.has(getBaseName(url))) return this.extendPlaceholder(request, options);
      const { baseUrl } = await (this.serverPromise ??= startLoopbackServer(createFileHandler(hostPathsByName)));
      url = url.replace(LOCAL_BASE_URL, baseUrl);
    }
    return downloadOverHttp(
      this.context.storage,
      { ...request, url },
      { ...options, stallTimeoutMs: this.stallTimeoutMs },
    );
  }

  private async extendPlaceholder({ url, path, offsetBytes }: DownloadRequest, options: TaskOptions): Promise<void> {
    const { storage } = this.context;
    const files = Object.values(this.previewCatalog.catalog).flatMap((tier) => tier.files);
    const [{ sizeBytes }] = files.filter((file) => file.name === getBaseName(url));
    for (let fileBytes = offsetBytes; fileBytes < sizeBytes;) {
      await setTimeout(PLACEHOLDER_STEP_MS);
      throwIfCancelled(options.signal);
      const byteCount = Math.min(this.placeholderStepBytes, sizeBytes - fileBytes);
      storage.allocateBytes(path, byteCount);
      fileBytes += byteCount;
      fs.truncateSync(storage.resolveWritableHostPath(path), fileBytes);
      options.onProgress?.(fileBytes);
    }
  }
}
