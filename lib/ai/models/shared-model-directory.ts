import { z } from 'zod';

import type { ModelFile } from '@/data/model-catalog';
import { getParentPath, joinPath } from '@/lib/files/paths';
import { throwFirstError } from '@/lib/operations/disk';
import type { Services } from '@/lib/services';

const DIRECTORY_NAME = '.shared-ai-models';
const MARKERS_DIRECTORY_NAME = 'apps';
const APP_ID = 'app.almari.files';
const OWN_MARKER_NAME = `${APP_ID}.json`;

const markerSchema = z.object({ appName: z.string(), digests: z.array(z.string()) });

/** The model files that an app uses. `digests` is `null` for an unreadable marker, which may stand for any file. */
export interface AppMarker {
  appName: string;
  digests: string[] | null;
}

export function isClaimedBy({ digests }: AppMarker, file: ModelFile): boolean {
  return digests?.includes(file.sha256) ?? true;
}

/** The directory that sibling apps share: `<sha256>/<name>` for each model file, and one marker for each app. */
export class SharedModelDirectory {
  private readonly rootPath: string;
  private readonly markersPath: string;

  constructor(
    private readonly services: Pick<Services, 'fileSystem' | 'fileWriter'>,
    volumeRootPath: string,
  ) {
    this.rootPath = joinPath(volumeRootPath, DIRECTORY_NAME);
    this.markersPath = joinPath(this.rootPath, MARKERS_DIRECTORY_NAME);
  }

  getFilePath(file: ModelFile): string {
    return joinPath(this.rootPath, file.sha256, file.name);
  }

  /** The name holds APP_ID, so two apps can download one file at the same time. */
  getPartialPath(file: ModelFile): string {
    return `${this.getFilePath(file)}.${APP_ID}.partial`;
  }

  async getSizeBytes(path: string): Promise<number> {
    return (await this.services.fileSystem.getFileInfo(path))?.sizeBytes ?? 0;
  }

  async readMarkers(): Promise<{ ownDigests: string[]; siblingMarkers: AppMarker[] }> {
    const { fileSystem } = this.services;
    const hasMarkers = await fileSystem.getFileInfo(this.markersPath);
    const markerFiles = hasMarkers ? await fileSystem.listDirectory(this.markersPath) : [];
    let ownDigests: string[] = [];
    const siblingMarkers: AppMarker[] = [];
    for (const { name, path } of markerFiles.filter((file) => file.name.endsWith('.json'))) {
      const marker = await fileSystem
        .readTextFile(path)
        .then((json): AppMarker => markerSchema.parse(JSON.parse(json)))
        .catch(() => ({ appName: name.replace(/\.json$/, ''), digests: null }));
      if (name === OWN_MARKER_NAME) ownDigests = marker.digests ?? [];
      else siblingMarkers.push(marker);
    }
    return { ownDigests, siblingMarkers };
  }

  async writeOwnMarker(digests: string[]): Promise<void> {
    const { fileSystem } = this.services;
    const markerPath = joinPath(this.markersPath, OWN_MARKER_NAME);
    if (digests.length === 0) return this.removePath(markerPath);
    await fileSystem.createDirectory(this.markersPath);
    await fileSystem.writeTextFile(markerPath, JSON.stringify({ version: 1, appName: 'Almari', digests }));
  }

  /** Removes this app's partial file, and the file itself unless a sibling claims it. */
  async removeFile(file: ModelFile, siblingMarkers: AppMarker[]): Promise<void> {
    const isShared = siblingMarkers.some((marker) => isClaimedBy(marker, file));
    await this.removePath(isShared ? this.getPartialPath(file) : getParentPath(this.getFilePath(file)));
  }

  /** Flushes the verified partial file and gives it its final name. */
  async publishPartialFile(file: ModelFile): Promise<void> {
    const [sourcePath, targetPath] = [this.getPartialPath(file), this.getFilePath(file)];
    await this.services.fileWriter.syncPaths([sourcePath]);
    await this.removePath(targetPath);
    throwFirstError(await this.services.fileWriter.renamePaths([{ sourcePath, targetPath }]));
  }

  /** An absent `path` is not an error. */
  async removePath(path: string): Promise<void> {
    throwFirstError(await this.services.fileWriter.deleteTrees([path], {}), 'not_found');
  }
}
