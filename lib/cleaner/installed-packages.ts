import type { ListedFile } from '@/lib/files/file-info';
import type { Services } from '@/lib/services';

/** Returns a filter for the packages whose exact version is installed, largest first. An older one may be kept to go back to. */
export function createInstalledPackageFilter(
  services: Pick<Services, 'appEnvironment' | 'filePreviews'>,
): (files: readonly ListedFile[]) => Promise<ListedFile[]> {
  const installedStates = new Map<string, boolean>();
  // Apps are installed and removed while this one is in the background.
  services.appEnvironment.subscribeToForegroundChanges(() => installedStates.clear());

  async function isInstalled({ path, sizeBytes, modifiedAt }: ListedFile): Promise<boolean> {
    const key = `${path} ${sizeBytes} ${modifiedAt}`;
    const cachedState = installedStates.get(key);
    if (cachedState !== undefined) return cachedState;
    const info = await services.filePreviews.getAppPackageInfo(path).catch(() => null);
    const state = info !== null && info.versionName !== null && info.versionName === info.installedVersionName;
    installedStates.set(key, state);
    return state;
  }

  return async (files) => {
    const installedFiles: ListedFile[] = [];
    for (const file of files) if (await isInstalled(file)) installedFiles.push(file);
    return installedFiles.sort((left, right) => right.sizeBytes - left.sizeBytes);
  };
}
