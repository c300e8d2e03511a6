import type { FileIndex } from '@/lib/file-index/file-index';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type Favourites = object;

export function createFavourites(_dependencies: CoreRuntime & { fileIndex: FileIndex }): Favourites {
  return {};
}
