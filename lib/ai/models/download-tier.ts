import type { ModelTier } from '@/data/model-catalog';
import { linkAbortController } from '@/lib/abort-signals';
import { ProgressNotification } from '@/lib/ai/progress-notification';
import { AppError, hasErrorCode } from '@/lib/errors';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { ConnectionType } from '@/lib/services/models/connection-monitor';

import type { AiModelState } from './ai-model';
import { installModelFile } from './install-model-file';
import type { ModelInventory } from './model-inventory';

export interface TierDownload {
  tier: ModelTier;
  /** The user has agreed to use mobile data for this download. */
  allowsMetered: boolean;
  signal: AbortSignal;
}

function findConnectionError(connectionType: ConnectionType, allowsMetered: boolean): AppError | null {
  if (connectionType === 'none') return new AppError('offline');
  return connectionType === 'metered' && !allowsMetered ? new AppError('metered_connection') : null;
}

async function checkFreeSpace({ storageMonitor }: CoreRuntime, requiredBytes: number): Promise<void> {
  const [{ freeBytes }] = (await storageMonitor.refreshState()).volumes;
  if (requiredBytes > freeBytes) throw new AppError('storage_full', { missingBytes: requiredBytes - freeBytes });
}

/** Installs every file of the tier, reporting progress to `inventory`. Leaving Wi-Fi stops it unless `allowsMetered`. */
export async function downloadTier(
  core: CoreRuntime,
  inventory: ModelInventory,
  download: TierDownload,
): Promise<void> {
  const { services } = core;
  const { tier, allowsMetered } = download;
  const { files, sizeBytes } = inventory.getModel(tier);
  await checkFreeSpace(core, sizeBytes - (await inventory.measureDownloadedBytes(tier)));
  await inventory.claimFiles(tier);

  async function checkConnection(): Promise<void> {
    const error = findConnectionError(await services.connectionMonitor.getConnectionType(), allowsMetered);
    if (error) throw error;
  }

  const { controller, unlink } = linkAbortController(download.signal);
  let connectionError: AppError | null = null;
  const unsubscribe = services.connectionMonitor.subscribeToConnectionChanges((connectionType) => {
    if (inventory.getModel(tier).state === 'verifying') return;
    connectionError ??= findConnectionError(connectionType, allowsMetered);
    if (connectionError) controller.abort();
  });

  const notification = new ProgressNotification(core, `model-download-${tier}`);
  function reportProgress(state: AiModelState, downloadedBytes: number): void {
    inventory.updateModel(tier, { state, downloadedBytes });
    notification.showProgress(downloadedBytes / sizeBytes, (t, { formatBytes }) => ({
      title: t('downloadingTier', { tier: t(`tier_${tier}`) }),
      body: t('byteProgress', { done: formatBytes(downloadedBytes), total: formatBytes(sizeBytes) }),
    }));
  }

  try {
    let installedBytes = 0;
    for (const file of files) {
      await installModelFile(file, {
        services,
        directory: inventory.directory,
        verifier: inventory.verifier,
        signal: controller.signal,
        checkConnection,
        reportProgress: (state, fileBytes) => reportProgress(state, installedBytes + fileBytes),
      });
      installedBytes += file.sizeBytes;
    }
  } catch (error) {
    // A lost connection also breaks the request; the connection is the cause to show.
    if (hasErrorCode(error, 'download_interrupted', 'download_stalled')) await checkConnection();
    throw connectionError ?? error;
  } finally {
    unsubscribe();
    unlink();
    await notification.releaseService();
  }
}
