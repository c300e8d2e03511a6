import type { ModelFile } from '@/data/model-catalog';
import type { Services } from '@/lib/services';

import type { SharedModelDirectory } from './shared-model-directory';

/** Checks model files against the catalog. Other apps can write to the directory, so a changed stat voids a check. */
export class ModelVerifier {
  constructor(
    private readonly services: Services,
    private readonly directory: SharedModelDirectory,
  ) {}

  /** True when the file has passed a check and has not changed since. It reads no content. */
  async isVerified(file: ModelFile): Promise<boolean> {
    const statKey = await this.readStatKey(file);
    return statKey !== null && statKey === (await this.services.keyValueStore.getItem(getStorageKey(file)));
  }

  /** Compares the size and SHA-256 of `path` with those of `file`. */
  async hasExpectedContent(path: string, file: ModelFile, signal: AbortSignal): Promise<boolean> {
    if ((await this.directory.getSizeBytes(path)) !== file.sizeBytes) return false;
    const [digest] = await this.services.fileHasher.hashFiles([path], { signal });
    return digest === file.sha256;
  }

  async markVerified(file: ModelFile): Promise<void> {
    await this.services.keyValueStore.setItem(getStorageKey(file), (await this.readStatKey(file)) ?? '');
  }

  private async readStatKey(file: ModelFile): Promise<string | null> {
    const info = await this.services.fileSystem.getFileInfo(this.directory.getFilePath(file));
    return info && `${info.sizeBytes}:${info.modifiedAt}`;
  }
}

function getStorageKey(file: ModelFile): string {
  return `verified-model-${file.sha256}`;
}
