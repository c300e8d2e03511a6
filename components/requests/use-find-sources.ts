import { useTranslation } from 'react-i18next';

import { usePrompts, type MenuOption } from '@/components/ui/prompts';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useGetVolumes } from '@/hooks/use-storage';
import { AppError } from '@/lib/errors';
import type { SearchSort } from '@/lib/file-index/file-search';
import { getPaths, type FileInfo } from '@/lib/files/file-info';
import type { Intent } from '@/lib/intent/intent';
import { actsOnDirectory, matchesEveryFile } from '@/lib/requests/file-actions';
import { findSourceDirectories } from '@/lib/requests/source-directories';

/**
 * Returns a function that finds what a `file_action` applies to, in the order `sort`. It asks which directory is meant
 * where several have the requested name, and resolves to `undefined` when the user backs out.
 */
export function useFindSources(): (intent: Intent, sort?: SearchSort) => Promise<FileInfo[] | undefined> {
  const { t } = useTranslation('result');
  const { fileIndex } = useRuntime();
  const { chooseOption } = usePrompts();
  const { formatDirectory } = useFormatters();
  const getVolumes = useGetVolumes();

  async function chooseDirectories(directories: FileInfo[]): Promise<FileInfo[] | undefined> {
    if (directories.length < 2) return directories;
    const options: MenuOption<FileInfo[]>[] = directories.map((directory) => ({
      value: [directory],
      label: directory.name,
      description: formatDirectory(directory.path, getVolumes()),
      icon: 'folder',
    }));
    options.push({ value: directories, label: t('allDirectories'), icon: 'folder-copy' });
    return chooseOption({ title: t('whichDirectory'), options });
  }

  return async (intent, sort) => {
    const { filters } = intent;
    if (matchesEveryFile(filters)) throw new AppError('filter_required');
    await fileIndex.waitForScan();
    if (filters.directoryName === null) return fileIndex.listVerifiedMatches({ filters }, sort);
    const directories = await chooseDirectories(await findSourceDirectories(fileIndex, filters.directoryName, filters));
    if (!directories || actsOnDirectory(intent)) return directories;
    return fileIndex.listVerifiedMatches({ filters, directoryPaths: getPaths(directories) }, sort);
  };
}
