import { requireNativeModule, type NativeModule } from 'expo';
import { shareAsync } from 'expo-sharing';

import { convertPathToUri } from '@/lib/files/paths';
import type { PreviewServices } from '@/lib/services/preview';
import type { FileIntent, FileIntents, ReceivingApp } from '@/lib/services/preview/file-intents';
import {
  THUMBNAIL_SIZE_PIXELS,
  type AppPackageInfo,
  type FilePreviews,
  type ThumbnailKind,
} from '@/lib/services/preview/file-previews';
import { runNativeTask, unwrapNativeResult, type NativeResult } from '@/platform/native-call';

declare class PreviewModule extends NativeModule {
  getThumbnailPath(taskId: string, path: string, kind: ThumbnailKind, sizePixels: number): NativeResult<string | null>;
  getDurationSeconds(taskId: string, path: string): NativeResult<number | null>;
  getAppPackageInfo(path: string): NativeResult<AppPackageInfo>;
  listReceivingApps(intent: FileIntent): NativeResult<ReceivingApp[]>;
  startIntent(intent: FileIntent): NativeResult<void>;
}

const previewModule = requireNativeModule<PreviewModule>('AlmariPreview');

const filePreviews: FilePreviews = {
  getFileUri: async (path) => convertPathToUri(path),
  async getThumbnailUri(path, kind, options = {}) {
    const thumbnailPath = await runNativeTask(options, (taskId) =>
      previewModule.getThumbnailPath(taskId, path, kind, THUMBNAIL_SIZE_PIXELS),
    );
    return thumbnailPath && convertPathToUri(thumbnailPath);
  },
  getDurationSeconds: (path, options = {}) =>
    runNativeTask(options, (taskId) => previewModule.getDurationSeconds(taskId, path)),
  getAppPackageInfo: (path) => unwrapNativeResult(previewModule.getAppPackageInfo(path)),
};

/** expo-sharing offers one file to the chooser, and its provider does not cover removable volumes. */
function isSupportedByExpoSharing({ action, paths, recipient }: FileIntent): boolean {
  return action === 'send' && !recipient && paths.length === 1 && paths[0].startsWith('/storage/emulated/');
}

const fileIntents: FileIntents = {
  listReceivingApps: (intent) => unwrapNativeResult(previewModule.listReceivingApps(intent)),
  startIntent: (intent) =>
    isSupportedByExpoSharing(intent)
      ? shareAsync(convertPathToUri(intent.paths[0]), { mimeType: intent.mimeType })
      : unwrapNativeResult(previewModule.startIntent(intent)),
};

export function createPreviewAdapters(): PreviewServices {
  return { fileIntents, filePreviews };
}
