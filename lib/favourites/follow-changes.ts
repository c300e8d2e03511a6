import type { PathChanges } from '@/lib/file-index/path-changes';
import { getPathKey } from '@/lib/files/paths';

function getSubtreeKey(path: string): string {
  return `${getPathKey(path)}/`;
}

/** Returns `items` without the removed ones and with the path of each moved one updated. Others keep their identity. */
export function followChanges<Item extends { path: string }>(items: readonly Item[], changes: PathChanges): Item[] {
  const removedKeys = changes.removedPaths.map(getSubtreeKey);
  const entries = items
    .map((item) => ({ item, key: getSubtreeKey(item.path) }))
    .filter(({ key }) => !removedKeys.some((removedKey) => key.startsWith(removedKey)));
  for (const { fromPath, toPath } of changes.moves) {
    const fromKey = getSubtreeKey(fromPath);
    for (const entry of entries.filter(({ key }) => key.startsWith(fromKey))) {
      entry.item = { ...entry.item, path: toPath + entry.item.path.slice(fromPath.length) };
      entry.key = getSubtreeKey(entry.item.path);
    }
  }
  return entries.map(({ item }) => item);
}
