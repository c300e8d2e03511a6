import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import { MODEL_TIERS, type ModelFileRole, type ModelTier } from '@/data/model-catalog';
import { linkAbortController } from '@/lib/abort-signals';
import { sumBy } from '@/lib/collections';
import { getErrorDetails, hasErrorCode } from '@/lib/errors';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

import { isInProgress, type AiModel } from './ai-model';
import { downloadTier, type TierDownload } from './download-tier';
import { ModelInventory, type ModelsState } from './model-inventory';

export interface ModelManager {
  store: StoreApi<ModelsState>;
  /** Reads the shared directory again. */
  refreshModels(): Promise<void>;
  /** Returns the bytes that installTier would fetch. */
  getRemainingBytes(tier: ModelTier): number;
  /** Downloads or resumes `tier`, and Basic with it. It resolves when both have ended; a failure is in the store. */
  installTier(tier: ModelTier, options?: { allowsMetered: boolean }): Promise<void>;
  pauseDownload(tier: ModelTier): void;
  deleteTier(tier: ModelTier): Promise<void>;
  /** Returns no path unless `tier` is ready. */
  getFilePaths(tier: ModelTier, role: ModelFileRole): string[];
}

export function createModelManager(core: CoreRuntime): ModelManager {
  const { services, lifecycle, storageMonitor } = core;
  const inventory = new ModelInventory(core);
  const downloadControllers = new Map<ModelTier, AbortController>();
  // One download, deletion or refresh at a time changes a tier.
  const tierMutexes = MODEL_TIERS.map(() => new Mutex());
  const getTierMutex = (tier: ModelTier): Mutex => tierMutexes[MODEL_TIERS.indexOf(tier)];

  async function refreshModels(): Promise<void> {
    await inventory.loadCatalog();
    if (!storageMonitor.store.getState().hasAllFilesAccess) return;
    for (const tier of MODEL_TIERS) {
      if (!downloadControllers.has(tier)) await getTierMutex(tier).runExclusive(() => inventory.refreshModel(tier));
    }
  }

  function listMissingModels(tier: ModelTier): AiModel[] {
    return [...new Set<ModelTier>(['basic', tier])]
      .map((requiredTier) => inventory.getModel(requiredTier))
      .filter((model) => model.state !== 'ready' && !isInProgress(model) && !model.incompatibility);
  }

  async function runDownload(download: TierDownload): Promise<void> {
    const { tier } = download;
    let outcome: Pick<AiModel, 'state' | 'error'> = { state: 'ready', error: null };
    try {
      inventory.updateModel(tier, { state: 'downloading', error: null });
      await downloadTier(core, inventory, download);
    } catch (error) {
      const isPaused = hasErrorCode(error, 'cancelled');
      outcome = isPaused ? { state: 'paused', error: null } : { state: 'failed', error: getErrorDetails(error) };
    }
    const downloadedBytes = await inventory.measureDownloadedBytes(tier);
    downloadControllers.delete(tier);
    inventory.updateModel(tier, { ...outcome, downloadedBytes });
    await storageMonitor.refreshState();
  }

  async function startDownload(tier: ModelTier, allowsMetered: boolean): Promise<void> {
    if (downloadControllers.has(tier)) return;
    const { controller, unlink } = linkAbortController(lifecycle.stopSignal);
    downloadControllers.set(tier, controller);
    await getTierMutex(tier)
      .runExclusive(() => runDownload({ tier, allowsMetered, signal: controller.signal }))
      .finally(unlink);
  }

  function pauseDownload(tier: ModelTier): void {
    downloadControllers.get(tier)?.abort();
  }

  lifecycle.addStartupTask(async () => {
    // While the app is in the background, access can be granted and other apps can change the directory.
    services.appEnvironment.subscribeToForegroundChanges((isInForeground) => {
      if (isInForeground) lifecycle.runInBackground(() => storageMonitor.refreshState().then(refreshModels));
    });
    await refreshModels();
  });

  return {
    store: inventory.store,
    refreshModels,
    getRemainingBytes: (tier) => sumBy(listMissingModels(tier), (model) => model.sizeBytes - model.downloadedBytes),
    async installTier(tier, { allowsMetered } = { allowsMetered: false }) {
      await inventory.loadCatalog();
      await Promise.all(listMissingModels(tier).map((model) => startDownload(model.tier, allowsMetered)));
    },
    pauseDownload,
    async deleteTier(tier) {
      pauseDownload(tier);
      await getTierMutex(tier).runExclusive(async () => {
        inventory.updateModel(tier, { state: 'absent', error: null });
        await inventory.releaseFiles(tier).finally(() => inventory.refreshModel(tier));
      });
      await storageMonitor.refreshState();
    },
    getFilePaths(tier, role) {
      const model = inventory.store.getState().models.find((other) => other.tier === tier && other.state === 'ready');
      const files = model?.files.filter((file) => file.role === role) ?? [];
      return files.map((file) => inventory.directory.getFilePath(file));
    },
  };
}
