import { requireNativeModule, type NativeModule } from 'expo';

import type { StorageAccess } from '@/lib/services/core/storage-access';
import type { VolumeSource } from '@/lib/services/core/volume-source';
import type { Volume } from '@/lib/volumes/volume';
import { unwrapNativeResult, type NativeResult } from '@/platform/native-call';

declare class VolumesModule extends NativeModule<{ onVolumeChange(): void }> {
  listVolumes(): NativeResult<Volume[]>;
  hasAllFilesAccess(): Promise<boolean>;
  openAllFilesAccessSetting(): Promise<void>;
}

const volumesModule = requireNativeModule<VolumesModule>('AlmariVolumes');

export const volumeSource: VolumeSource = {
  listVolumes: () => unwrapNativeResult(volumesModule.listVolumes()),
  subscribeToVolumeChanges(listener) {
    const subscription = volumesModule.addListener('onVolumeChange', listener);
    return () => subscription.remove();
  },
};

export const storageAccess: StorageAccess = {
  hasAllFilesAccess: () => volumesModule.hasAllFilesAccess(),
  openAllFilesAccessSetting: () => volumesModule.openAllFilesAccessSetting(),
};
