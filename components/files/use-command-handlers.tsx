import { useTranslation } from 'react-i18next';

import { useSummariseFile } from '@/components/ai/use-summarise-file';
import { useArchiveActions } from '@/components/archives/use-archive-actions';
import { useRunOperation } from '@/components/operations/use-run-operation';
import { useFileHandOff } from '@/components/preview/use-file-hand-off';
import { usePrompts } from '@/components/ui/prompts';
import { useRuntime } from '@/contexts/runtime';
import { useOpenSheet } from '@/contexts/sheets';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useGetVolumes } from '@/hooks/use-storage';
import type { FileCommand } from '@/lib/browse/file-commands';
import { getPaths, type ListedFile } from '@/lib/files/file-info';
import { DOC_KINDS, type DocKind } from '@/lib/files/file-types';
import { getParentPath } from '@/lib/files/paths';
import { findVolumeOfPath } from '@/lib/volumes/volume';

import { usePickDirectory } from './directory-picker';
import { useRequestNewName } from './name-prompt';
import { PropertiesSheet } from './properties-sheet';

/** Calls `onStart` when the command goes ahead, which for a long one is before the promise resolves. */
type CommandHandler = (files: readonly ListedFile[], onStart: () => void) => Promise<unknown>;

/** Returns the handler of a command that the user cannot back out of. */
function createDirectHandler(runCommand: (files: readonly ListedFile[]) => Promise<unknown> | void): CommandHandler {
  return async (files, onStart) => {
    await runCommand(files);
    onStart();
  };
}

function useOperationHandlers() {
  const { t } = useTranslation(['fileActions', 'common']);
  const getVolumes = useGetVolumes();
  const runOperation = useRunOperation();
  const pickDirectory = usePickDirectory();
  const requestNewName = useRequestNewName();
  const { createZip, extractFiles } = useArchiveActions();

  function createTransferHandler(kind: 'copy' | 'move'): CommandHandler {
    return async (files, onStart) => {
      const sourcePaths = getPaths(files);
      const parentPath = getParentPath(sourcePaths[0]);
      const hasOneParent = sourcePaths.every((path) => getParentPath(path) === parentPath);
      const destinationDirectory = await pickDirectory({
        title: t(`${kind}To`),
        subtitle: files.length === 1 ? files[0].name : t('common:itemCount', { count: files.length }),
        confirmLabel: t(`${kind}Here`),
        initialPath: findVolumeOfPath(getVolumes(), parentPath)?.readOnly ? undefined : parentPath,
        excludedPaths: sourcePaths,
        disabledPath: kind === 'move' && hasOneParent ? parentPath : undefined,
      });
      if (!destinationDirectory) return;
      // The picker's button was the confirmation.
      await runOperation({ kind, sourcePaths, destinationDirectory }, { skipsConfirmation: true, onStart });
    };
  }

  return {
    copy: createTransferHandler('copy'),
    move: createTransferHandler('move'),
    trash: (files, onStart) => runOperation({ kind: 'trash', sourcePaths: getPaths(files) }, { onStart }),
    async rename([file], onStart) {
      const newName = await requestNewName(file);
      if (newName) await runOperation({ kind: 'rename', sourcePath: file.path, newName }, { onStart });
    },
    zip: (files, onStart) => createZip(files, { onStart }),
    extract: (files, onStart) => extractFiles(files, { onStart }),
  } satisfies Partial<Record<FileCommand, CommandHandler>>;
}

function useHandOffHandlers() {
  const navigation = useStackNavigation();
  const { shareFiles, openWith, sendToCompanion } = useFileHandOff();

  function createCompanionHandler(role: Parameters<typeof sendToCompanion>[0]): CommandHandler {
    return async (files, onStart) => {
      if (await sendToCompanion(role, files)) onStart();
    };
  }

  return {
    share: createDirectHandler((files) => shareFiles(files)),
    openWith: createDirectHandler(([file]) => openWith(file)),
    sendNearby: createDirectHandler((files) => navigation.navigate('NearbyShare', { paths: getPaths(files) })),
    play: createCompanionHandler('play'),
    convert: createCompanionHandler('convert'),
    compress: createCompanionHandler('compress'),
  } satisfies Partial<Record<FileCommand, CommandHandler>>;
}

function useMarkAsHandler(): CommandHandler {
  const { t } = useTranslation(['fileActions', 'common']);
  const { fileIndex } = useRuntime();
  const { chooseOption } = usePrompts();
  const showSnackbar = useShowSnackbar();
  return async (files, onStart) => {
    const docKind = await chooseOption<DocKind | null>({
      title: t('markTitle'),
      subtitle: t('markHint'),
      options: [...DOC_KINDS, null].map((value) => ({
        value,
        label: value ? t(`common:docKind_${value}`) : t('markNone'),
        isSelected: files.every((file) => (file.docKind ?? null) === value),
      })),
    });
    if (docKind === undefined) return;
    onStart();
    for (const { path } of files) await fileIndex.markDocKind(path, docKind);
    showSnackbar({ text: docKind ? t('marked', { kind: t(`common:docKind_${docKind}`) }) : t('markRemoved') });
  };
}

export function useCommandHandlers(): Record<FileCommand, CommandHandler> {
  const { t } = useTranslation('fileActions');
  const { services, favourites } = useRuntime();
  const navigation = useStackNavigation();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();
  const summariseFile = useSummariseFile();
  return {
    ...useOperationHandlers(),
    ...useHandOffHandlers(),
    summarise: createDirectHandler(([file]) => summariseFile(file)),
    markAs: useMarkAsHandler(),
    addFavourite: createDirectHandler(async (files) => {
      await favourites.addFavourites(files);
      showSnackbar({ text: t('favouriteAdded') });
    }),
    removeFavourite: createDirectHandler(async (files) => {
      await favourites.removeFavourites(getPaths(files));
      showSnackbar({ text: t('favouriteRemoved') });
    }),
    showInDirectory: createDirectHandler(([file]) =>
      navigation.popTo('Tabs', { screen: 'Browse', params: { revealedPath: file.path } }),
    ),
    copyPath: createDirectHandler(async (files) => {
      await services.clipboard.copyText(getPaths(files).join('\n'));
      showSnackbar({ text: t('pathCopied', { count: files.length }) });
    }),
    properties: (files) => openSheet((closeSheet) => <PropertiesSheet files={files} onDismiss={closeSheet} />),
  };
}
