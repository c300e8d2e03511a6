import { useTranslation } from 'react-i18next';

import { usePickDirectory } from '@/components/files/directory-picker';
import { usePrompts, type MenuOption } from '@/components/ui/prompts';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useGetVolumes } from '@/hooks/use-storage';
import { AppError } from '@/lib/errors';
import { getBaseName } from '@/lib/files/paths';
import {
  findAbsentVolumeError,
  findDestinations,
  listDestinationRoots,
  splitDestination,
} from '@/lib/requests/destinations';

type ResolveDirectory = () => Promise<string | undefined>;

/** Returns a function that turns the destination of a request into a directory, asking where it is missing or unclear. */
export function useChooseDestination(): (destination: string | null) => Promise<string | undefined> {
  const { t } = useTranslation('result');
  const { fileIndex, operationEngine } = useRuntime();
  const { chooseOption } = usePrompts();
  const { formatDirectory } = useFormatters();
  const pickDirectory = usePickDirectory();
  const getVolumes = useGetVolumes();

  const pickAnyDirectory: ResolveDirectory = () =>
    pickDirectory({ title: t('whereTo'), confirmLabel: t('chooseThisDirectory') });

  return async (destination) => {
    if (destination === null) return pickAnyDirectory();
    const volumeError = findAbsentVolumeError(destination, getVolumes());
    if (volumeError) throw new AppError(volumeError.code);
    const { directoryPaths, isCertain } = await findDestinations(fileIndex, destination, getVolumes());
    if (isCertain) return directoryPaths[0];

    const options: MenuOption<ResolveDirectory>[] = directoryPaths.map((path) => ({
      value: async () => path,
      label: getBaseName(path),
      description: formatDirectory(path, getVolumes()),
      icon: 'folder',
    }));
    const { directoryName } = splitDestination(destination);
    if (directoryName && directoryPaths.length === 0) {
      options.push({
        value: () => operationEngine.createDirectory(listDestinationRoots(destination, getVolumes())[0], directoryName),
        label: t('createDirectory', { name: directoryName }),
        icon: 'create-new-folder',
      });
    }
    options.push({ value: pickAnyDirectory, label: t('chooseOtherDirectory'), icon: 'folder-open' });
    const resolveDirectory = await chooseOption({ title: t('whereTo'), options });
    return resolveDirectory?.();
  };
}
