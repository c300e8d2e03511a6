import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { truncateToSeconds, type FileInfo } from '@/lib/files/file-info';
import { convertUriToPath, getBaseName } from '@/lib/files/paths';
import type { MediaPicker } from '@/lib/services/core/media-picker';

function createFileInfo(asset: ImagePickerAsset): FileInfo {
  const path = convertUriToPath(asset.uri);
  return {
    path,
    name: asset.fileName ?? getBaseName(path),
    isDirectory: false,
    sizeBytes: asset.fileSize ?? 0,
    modifiedAt: truncateToSeconds(Date.now()),
  };
}

export const mediaPicker: MediaPicker = {
  async pickMedia() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
    });
    return (assets ?? []).map(createFileInfo);
  },
};
