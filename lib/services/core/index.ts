import type { AppEnvironment } from './app-environment';
import type { Clipboard } from './clipboard';
import type { DatabaseDriver } from './database-driver';
import type { FileSystem } from './file-system';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './key-value-store';
import type { MediaPicker } from './media-picker';
import type { StorageAccess } from './storage-access';
import type { VolumeSource } from './volume-source';

export interface CoreServices {
  appEnvironment: AppEnvironment;
  clipboard: Clipboard;
  databaseDriver: DatabaseDriver;
  fileSystem: FileSystem;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  mediaPicker: MediaPicker;
  storageAccess: StorageAccess;
  volumeSource: VolumeSource;
}
