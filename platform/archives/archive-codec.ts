import { requireNativeModule, type NativeModule } from 'expo';

import type { ArchiveCodec, ArchiveLimits, ExtractionTarget, ZipSource } from '@/lib/services/archives/archive-codec';
import { runNativeTask, unwrapNativeResult, type NativeResult } from '@/platform/native-call';

declare class ArchivesModule extends NativeModule {
  /** Returns an ArchiveListing as JSON. */
  listArchive(taskId: string, path: string, limits: ArchiveLimits): NativeResult<string>;
  verifyPassword(path: string, entryIndex: number, password: string): NativeResult<void>;
  extractArchive(
    taskId: string,
    path: string,
    outputDirectory: string,
    targets: ExtractionTarget[],
    password: string | null,
  ): NativeResult<void>;
  createZip(taskId: string, path: string, sources: ZipSource[], password: string | null): NativeResult<void>;
}

const archivesModule = requireNativeModule<ArchivesModule>('AlmariArchives');

export const archiveCodec: ArchiveCodec = {
  listArchive: async (path, limits, options) =>
    JSON.parse(await runNativeTask(options, (taskId) => archivesModule.listArchive(taskId, path, limits))),
  verifyPassword: (path, entryIndex, password) =>
    unwrapNativeResult(archivesModule.verifyPassword(path, entryIndex, password)),
  extractArchive: ({ archivePath, outputDirectory, targets, password }, options) =>
    runNativeTask(options, (taskId) =>
      archivesModule.extractArchive(taskId, archivePath, outputDirectory, targets, password ?? null),
    ),
  createZip: ({ outputPath, sources, password }, options) =>
    runNativeTask(options, (taskId) => archivesModule.createZip(taskId, outputPath, sources, password ?? null)),
};
