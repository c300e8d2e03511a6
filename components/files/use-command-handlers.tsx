import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useStackNavigation } from '@/hooks/use-navigation';
import type { FileCommand } from '@/lib/browse/file-commands';
import type { ListedFile } from '@/lib/files/file-info';
import { getParentPath } from '@/lib/files/paths';

/** Resolves to `false` when the user backs out. */
type CommandHandler = (files: readonly ListedFile[]) => Promise<boolean | void>;

export function useCommandHandlers(): Partial<Record<FileCommand, CommandHandler>> {
  const { t } = useTranslation('fileActions');
  const { clipboard } = useRuntime().services;
  const navigation = useStackNavigation();
  const showSnackbar = useShowSnackbar();
  return {
    sendNearby: async (files) => navigation.navigate('NearbyShare', { paths: files.map((file) => file.path) }),
    showInDirectory: async ([file]) =>
      navigation.popTo('Tabs', { screen: 'Browse', params: { directoryPath: getParentPath(file.path) } }),
    async copyPath(files) {
      await clipboard.copyText(files.map((file) => file.path).join('\n'));
      showSnackbar({ text: t('pathCopied', { count: files.length }) });
    },
  };
}
