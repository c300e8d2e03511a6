import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MODEL_TIERS, type ModelTier } from '@/data/model-catalog';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

import { createAbsentModel, recommendTier, type AiModel } from './ai-model';
import { adoptExistingFile } from './install-model-file';
import { ModelVerifier } from './model-verifier';
import { isClaimedBy, SharedModelDirectory } from './shared-model-directory';

export interface ModelsState {
  /** In the order of MODEL_TIERS. Empty until the first read. */
  models: AiModel[];
  recommendedTier: ModelTier;
}

/** Derives the state of each tier from the shared directory, and keeps this app's marker in it. */
export class ModelInventory {
  readonly store: StoreApi<ModelsState> = createStore<ModelsState>(() => ({ models: [], recommendedTier: 'basic' }));
  readonly directory: SharedModelDirectory;
  readonly verifier: ModelVerifier;
  private readonly markerMutex = new Mutex();
  private totalMemoryBytes = 0;
  private catalogPromise: Promise<void> | undefined;

  constructor(private readonly core: CoreRuntime) {
    const [internalVolume] = core.storageMonitor.store.getState().volumes;
    this.directory = new SharedModelDirectory(core.services, internalVolume.rootPath);
    this.verifier = new ModelVerifier(core.services, this.directory);
  }

  /** Fills the store with absent models, once. */
  loadCatalog(): Promise<void> {
    return (this.catalogPromise ??= this.readCatalog());
  }

  getModel(tier: ModelTier): AiModel {
    return this.store.getState().models[MODEL_TIERS.indexOf(tier)];
  }

  updateModel(tier: ModelTier, changes: Partial<AiModel>): void {
    this.setModels(
      this.store.getState().models.map((model) => (model.tier === tier ? { ...model, ...changes } : model)),
    );
  }

  async measureDownloadedBytes(tier: ModelTier): Promise<number> {
    let downloadedBytes = 0;
    for (const file of this.getModel(tier).files) {
      const isComplete = (await this.directory.getSizeBytes(this.directory.getFilePath(file))) === file.sizeBytes;
      const partialBytes = await this.directory.getSizeBytes(this.directory.getPartialPath(file));
      downloadedBytes += isComplete ? file.sizeBytes : Math.min(partialBytes, file.sizeBytes);
    }
    return downloadedBytes;
  }

  /** Reads a tier that is not being downloaded. A claimed file that has changed is hashed again. */
  async refreshModel(tier: ModelTier): Promise<void> {
    const { files, state, error } = this.getModel(tier);
    const { ownDigests, siblingMarkers } = await this.directory.readMarkers();
    const siblingAppNames = siblingMarkers
      .filter((marker) => files.some((file) => isClaimedBy(marker, file)))
      .map((marker) => marker.appName);
    const downloadedBytes = await this.measureDownloadedBytes(tier);
    const isClaimed = files.some((file) => ownDigests.includes(file.sha256));
    let changes: Pick<AiModel, 'state' | 'error'> = { state: 'absent', error: null };
    if (isClaimed && (await this.areFilesValid(tier))) changes = { state: 'ready', error: null };
    else if (state === 'failed') changes = { state, error };
    else if (isClaimed && downloadedBytes > 0) changes = { state: 'paused', error: null };
    this.updateModel(tier, { ...changes, downloadedBytes, siblingAppNames });
  }

  claimFiles(tier: ModelTier): Promise<void> {
    return this.markerMutex.runExclusive(async () => {
      const { ownDigests } = await this.directory.readMarkers();
      const digests = this.getModel(tier).files.map((file) => file.sha256);
      await this.directory.writeOwnMarker([...new Set([...ownDigests, ...digests])]);
    });
  }

  /** Removes the files first: on a full disk, the marker can be rewritten only afterwards. */
  releaseFiles(tier: ModelTier): Promise<void> {
    return this.markerMutex.runExclusive(async () => {
      const { files } = this.getModel(tier);
      const { ownDigests, siblingMarkers } = await this.directory.readMarkers();
      for (const file of files) await this.directory.removeFile(file, siblingMarkers);
      await this.directory.writeOwnMarker(ownDigests.filter((digest) => files.every((file) => file.sha256 !== digest)));
    });
  }

  private async areFilesValid(tier: ModelTier): Promise<boolean> {
    const options = { directory: this.directory, verifier: this.verifier, signal: this.core.lifecycle.stopSignal };
    for (const file of this.getModel(tier).files) if (!(await adoptExistingFile(file, options))) return false;
    return true;
  }

  private async readCatalog(): Promise<void> {
    const { services } = this.core;
    const [catalog, { totalBytes: totalMemoryBytes }, supportsLanguageModels] = await Promise.all([
      services.modelSource.getCatalog(),
      services.deviceSensors.getMemoryInfo(),
      services.languageModel.isSupported(),
    ]);
    const phone = { totalMemoryBytes, supportsLanguageModels };
    const models = MODEL_TIERS.map((tier) => createAbsentModel(tier, catalog[tier], phone));
    this.totalMemoryBytes = totalMemoryBytes;
    this.setModels(models);
  }

  private setModels(models: AiModel[]): void {
    const [{ freeBytes }] = this.core.storageMonitor.store.getState().volumes;
    this.store.setState({ models, recommendedTier: recommendTier(models, this.totalMemoryBytes, freeBytes) });
  }
}
