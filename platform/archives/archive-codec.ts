import { requireNativeModule, type NativeModule } from 'expo';

import type { ArchiveCodec, ArchiveEntry, ArchiveLimits, ArchiveListing } from '@/lib/services/archives/archive-codec';
import {
  parseJsonPages,
  runNativeTask,
  unwrapNativeResult,
  type JsonPages,
  type NativeResult,
} from '@/platform/native-call';

type NativeListing = Omit<ArchiveListing, 'entries'> & { entryPages: JsonPages };

declare class ArchivesModule extends NativeModule {
  listArchive(taskId: string, path: string, limits: ArchiveLimits): NativeResult<NativeListing>;
  verifyPassword(path: string, entryIndex: number, password: string): NativeResult<void>;
  extractArchive(
    taskId: string,
    path: string,
    outputDirectory: string,
    entryIndexes: number[],
    relativePaths: string[],
    sizesBytes: number[],
    password: string | null,
  ): NativeResult<void>;
  createZip(
    taskId: string,
    path: string,
    sourcePaths: string[],
    entryNames: string[],
    compressibleFlags: boolean[],
    password: string | null,
  ): NativeResult<void>;
}

const archivesModule = requireNativeModule<ArchivesModule>('AlmariArchives');

export const archiveCodec: ArchiveCodec = {
  async listArchive(path, limits, options) {
    const { format, hasPrefix, entryPages } = await runNativeTask(options, (taskId) =>
      archivesModule.listArchive(taskId, path, limits),
    );
    return { format, hasPrefix, entries: await parseJsonPages<ArchiveEntry>(entryPages) };
  },
  verifyPassword: (path, entryIndex, password) =>
    unwrapNativeResult(archivesModule.verifyPassword(path, entryIndex, password)),
  extractArchive: ({ archivePath, outputDirectory, targets, password }, options) =>
    runNativeTask(options, (taskId) =>
      archivesModule.extractArchive(
        taskId,
        archivePath,
        outputDirectory,
        targets.map((target) => target.entryIndex),
        targets.map((target) => target.relativePath),
        targets.map((target) => target.sizeBytes),
        password ?? null,
      ),
    ),
  createZip: ({ outputPath, sources, password }, options) =>
    runNativeTask(options, (taskId) =>
      archivesModule.createZip(
        taskId,
        outputPath,
        sources.map((source) => source.path),
        sources.map((source) => source.entryName),
        sources.map((source) => source.isCompressible),
        password ?? null,
      ),
    ),
};
