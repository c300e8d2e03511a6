import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/runtime';
import type { FileInfo } from '@/lib/files/file-info';
import { getEntryCategory } from '@/lib/files/file-types';
import { readTextPreview, type TextPreview } from '@/lib/preview/text-preview';
import { THUMBNAIL_KINDS, type AppPackageInfo } from '@/lib/services/preview/file-previews';
import { findVolumeOfPath } from '@/lib/volumes/volume';

import { useVolumes } from './use-storage';

/** Changes when the content of `file` does. */
function getContentKey({ path, sizeBytes, modifiedAt }: FileInfo): unknown[] {
  return [path, sizeBytes, modifiedAt];
}

/** Returns nothing while the thumbnail loads and when the file has none. Unmounting cancels a queued thumbnail. */
export function useThumbnailUri(file: FileInfo): string | null | undefined {
  const { filePreviews } = useRuntime().services;
  const kind = THUMBNAIL_KINDS.find((thumbnailKind) => thumbnailKind === getEntryCategory(file));
  return useQuery({
    queryKey: ['thumbnail', kind && getContentKey(file)],
    queryFn: kind ? ({ signal }) => filePreviews.getThumbnailUri(file.path, kind, { signal }) : skipToken,
    subscribed: kind !== undefined,
    staleTime: Infinity,
  }).data;
}

/** Returns nothing unless `file` is a video or audio file that can be decoded. Unmounting cancels a queued read. */
export function useDurationSeconds(file: FileInfo): number | null | undefined {
  const { filePreviews } = useRuntime().services;
  const hasDuration = ['video', 'audio'].includes(getEntryCategory(file));
  return useQuery({
    queryKey: ['duration', hasDuration && getContentKey(file)],
    queryFn: hasDuration ? ({ signal }) => filePreviews.getDurationSeconds(file.path, { signal }) : skipToken,
    subscribed: hasDuration,
    staleTime: Infinity,
  }).data;
}

export function useFileUri(path: string): UseQueryResult<string> {
  const { filePreviews } = useRuntime().services;
  return useQuery({ queryKey: ['fileUri', path], queryFn: () => filePreviews.getFileUri(path), staleTime: Infinity });
}

export function useAppPackageInfo(file: FileInfo): UseQueryResult<AppPackageInfo> {
  const { filePreviews } = useRuntime().services;
  return useQuery({
    queryKey: ['appPackage', ...getContentKey(file)],
    queryFn: () => filePreviews.getAppPackageInfo(file.path),
  });
}

export function useTextPreview(file: FileInfo): UseQueryResult<TextPreview> {
  const { fileSystem } = useRuntime().services;
  return useQuery({
    queryKey: ['textPreview', ...getContentKey(file)],
    queryFn: () => readTextPreview(fileSystem, file),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The data is `null` when nothing is at `path`. It is read again on resume and when its volume is ejected. */
export function useFileInfo(path: string): UseQueryResult<FileInfo | null> {
  const { fileSystem } = useRuntime().services;
  const volumeId = findVolumeOfPath(useVolumes(), path)?.id;
  return useQuery({ queryKey: ['fileInfo', path, volumeId], queryFn: () => fileSystem.getFileInfo(path), gcTime: 0 });
}
