import { useTranslation } from 'react-i18next';

import { useRunOperation, type RunOptions } from '@/components/operations/use-run-operation';
import { useRuntime } from '@/contexts/runtime';
import { useOpenSheet } from '@/contexts/sheets';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useGetVolumes } from '@/hooks/use-storage';
import type { Archive } from '@/lib/archives/archive';
import { copyToCache } from '@/lib/archives/copy-to-cache';
import { getDefaultOutputDirectory } from '@/lib/archives/output-directory';
import type { ZipOptions } from '@/lib/archives/zip-creation';
import type { FileInfo } from '@/lib/files/file-info';
import type { FileOperation } from '@/lib/operations/operation';

import { CreateZipSheet } from './create-zip-sheet';
import { PasswordSheet } from './password-sheet';

interface ActionOptions extends Pick<RunOptions, 'onStart' | 'onSkipAll' | 'isSilent'> {
  /** Defaults to the directory of the source. */
  destinationDirectory?: string;
}

interface ExtractedFiles {
  /** The archives whose every entry is now on disk. Deleting any other would lose content. */
  sourcePaths: string[];
  outputPaths: string[];
}

/** An action resolves when its operation has ended, or to `undefined` when the user backs out. */
export interface ArchiveActions {
  /** Asks for the name, the directory and an optional password. That sheet is the confirmation. */
  createZip(files: readonly FileInfo[], options?: ActionOptions): Promise<FileOperation | undefined>;
  /** Asks for the password when there is one. */
  extractArchive(
    archive: Archive,
    options?: ActionOptions & { selectedPaths?: string[] },
  ): Promise<FileOperation | undefined>;
  /** Extracts `files` in turn, without a confirmation. It passes over a skipped one and stops at a failure. */
  extractFiles(files: readonly FileInfo[], options?: ActionOptions): Promise<ExtractedFiles | undefined>;
  /** Opens the system picker, then the Archive screen. */
  pickArchive(): Promise<void>;
}

export function useArchiveActions(): ArchiveActions {
  const { t } = useTranslation('archives');
  const { archives, operationEngine, services } = useRuntime();
  const navigation = useStackNavigation();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const showSnackbar = useShowSnackbar();
  const getVolumes = useGetVolumes();

  const createZip: ArchiveActions['createZip'] = async (files, { destinationDirectory, ...runOptions } = {}) => {
    const zipOptions = await openSheet<ZipOptions>((closeSheet) => (
      <CreateZipSheet files={files} initialDirectory={destinationDirectory} closeSheet={closeSheet} />
    ));
    return zipOptions && runOperation(await archives.createZipRequest(files, zipOptions), runOptions);
  };

  const extractArchive: ArchiveActions['extractArchive'] = async (archive, options = {}) => {
    const password = archive.isEncrypted
      ? await openSheet<string>((closeSheet) => <PasswordSheet archive={archive} closeSheet={closeSheet} />)
      : undefined;
    if (archive.isEncrypted && password === undefined) return undefined;
    const destinationDirectory =
      options.destinationDirectory ?? getDefaultOutputDirectory(archive.file.path, getVolumes());
    const { selectedPaths } = options;
    return runOperation(
      archives.createExtractRequest(archive, { destinationDirectory, selectedPaths, password }),
      options,
    );
  };

  const extractFiles: ArchiveActions['extractFiles'] = async (files, options) => {
    const extractedPaths: string[] = [];
    const outputPaths: string[][] = [];
    for (const { path, name } of files) {
      showSnackbar({ text: t('reading', { name }) });
      const archive = await archives.openArchive(path);
      let isSkipped = false;
      const operation = await extractArchive(archive, { ...options, onSkipAll: () => (isSkipped = true) });
      if (isSkipped) continue;
      if (operation?.state !== 'done') return undefined;
      if (archive.skippedCount === 0 && operation.skippedFileCount === 0) extractedPaths.push(path);
      outputPaths.push((await operationEngine.listFinishedFiles(operation.id)).map((file) => file.targetPath));
    }
    return { sourcePaths: extractedPaths, outputPaths: outputPaths.flat() };
  };

  async function pickArchive(): Promise<void> {
    const document = await services.archivePicker.pickArchive();
    if (!document) return;
    showSnackbar({ text: t('reading', { name: document.name }) });
    navigation.navigate('Archive', { path: await copyToCache(services, document) });
  }

  return { createZip, extractArchive, extractFiles, pickArchive };
}
