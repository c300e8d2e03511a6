import type { ListedFile } from '@/lib/files/file-info';
import { getFileCategory } from '@/lib/files/file-types';

import { useStackNavigation } from './use-navigation';

function isPhotoOrVideo(file: ListedFile): boolean {
  return !file.isDirectory && ['image', 'video'].includes(getFileCategory(file.name));
}

export function useOpenFile(): (file: ListedFile, siblings?: readonly ListedFile[]) => void {
  const navigation = useStackNavigation();
  return (file, siblings = [file]) => {
    const { path } = file;
    if (file.isDirectory) {
      navigation.popTo('Tabs', { screen: 'Browse', params: { directoryPath: path } });
    } else if (getFileCategory(file.name) === 'archive') {
      navigation.navigate('Archive', { path });
    } else {
      const siblingPaths = isPhotoOrVideo(file) ? siblings.filter(isPhotoOrVideo).map((other) => other.path) : [path];
      navigation.navigate('Preview', { path, siblingPaths });
    }
  };
}
