import type { ListedFile } from '@/lib/files/file-info';
import { collectInSlices } from '@/lib/time-slices';

/** A toggle copies only `toggledPaths`, since `initialPaths` can hold every file on the phone. */
export interface SelectedFiles {
  files: ListedFile[];
  initialPaths: ReadonlySet<string>;
  /** The paths whose state is the opposite of the one in `initialPaths`. */
  toggledPaths: ReadonlySet<string>;
}

export const NO_SELECTED_FILES: SelectedFiles = { files: [], initialPaths: new Set(), toggledPaths: new Set() };

export async function selectFiles(files: readonly ListedFile[]): Promise<SelectedFiles> {
  const initialPaths = await collectInSlices(files, (file) => file.path);
  return { files: files.slice(), initialPaths, toggledPaths: new Set() };
}

export function isPathSelected({ initialPaths, toggledPaths }: SelectedFiles, path: string): boolean {
  return initialPaths.has(path) !== toggledPaths.has(path);
}

export function toggleSelectedFile(selected: SelectedFiles, file: ListedFile): SelectedFiles {
  const toggledPaths = new Set(selected.toggledPaths);
  if (!toggledPaths.delete(file.path)) toggledPaths.add(file.path);
  const files = isPathSelected(selected, file.path)
    ? selected.files.filter((other) => other.path !== file.path)
    : selected.files.concat(file);
  return { ...selected, files, toggledPaths };
}
