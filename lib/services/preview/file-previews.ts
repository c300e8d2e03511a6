import type { FileCategory } from '@/lib/files/file-types';
import type { TaskOptions } from '@/lib/services/task-options';

export const THUMBNAIL_KINDS = ['image', 'video', 'pdf', 'app'] as const satisfies FileCategory[];
export type ThumbnailKind = (typeof THUMBNAIL_KINDS)[number];

/** The longer side of a thumbnail: about a third of a phone's width. */
export const THUMBNAIL_SIZE_PIXELS = 480;

export interface AppPackageInfo {
  label: string;
  packageName: string;
  versionName: string | null;
  /** The version of the same app on this phone, or `null` when it is not installed. */
  installedVersionName: string | null;
  minSdkVersion: number;
  /** Android's descriptions of the permissions that the app requests, in the phone's language. */
  permissionLabels: string[];
}

export interface FilePreviews {
  /** Returns the URI from which an image view or a player loads the file. */
  getFileUri(path: string): Promise<string>;
  /** Returns the URI of a cached thumbnail, or `null` for a file that is locked or cannot be decoded. */
  getThumbnailUri(path: string, kind: ThumbnailKind, options?: TaskOptions): Promise<string | null>;
  /** Returns the length of a video or audio file, or `null` when it cannot be decoded. */
  getDurationSeconds(path: string, options?: TaskOptions): Promise<number | null>;
  /** Rejects with `file_undecodable` when `path` is not an app package. */
  getAppPackageInfo(path: string): Promise<AppPackageInfo>;
}
