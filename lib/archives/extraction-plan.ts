import { MIB } from '@/constants/limits';
import { sumBy } from '@/lib/collections';
import { flattenTree, isEmptyDirectory, type TreeNode } from '@/lib/files/untrusted-tree';
import { makeNameValid } from '@/lib/operations/names';
import type { ArchiveEntry, ExtractionTarget } from '@/lib/services/archives/archive-codec';

import { getArchiveStem, type Archive } from './archive';

/** Paths are relative to the destination, followed by `wrapperName` when there is one. */
export interface ExtractionPlan {
  /** The directory that gathers a whole archive with several top-level entries, or ''. */
  wrapperName: string;
  /** What appears in the destination. */
  outputs: TreeNode[];
  targets: ExtractionTarget[];
  emptyDirectoryPaths: string[];
  totalBytes: number;
}

const STORED = 0;
const DEFLATED = 8;
const MAX_DEFLATE_RATIO = 1032;
/** react-native-zip-archive reports progress and cancels only between entries, with one event for each. */
const MAX_LIBRARY_ENTRY_BYTES = 16 * MIB;
const MAX_LIBRARY_ENTRY_COUNT = 1000;

/** `selectedPaths` are paths of nodes, none inside another. Without them the whole archive is planned. */
export function planExtraction(archive: Archive, selectedPaths?: readonly string[]): ExtractionPlan {
  const { root, contentIndexes } = archive;
  const selectedPathSet = new Set(selectedPaths);
  const topNodes = selectedPaths
    ? flattenTree(root.children).filter((node) => selectedPathSet.has(node.path))
    : root.children;
  const wrapperName = !selectedPaths && topNodes.length !== 1 ? makeNameValid(getArchiveStem(archive.file.name)) : '';
  const targets: ExtractionTarget[] = [];
  const emptyDirectoryPaths: string[] = [];
  for (const topNode of topNodes) {
    const prefixLength = topNode.path.length - topNode.name.length;
    for (const node of flattenTree([topNode])) {
      const relativePath = node.path.slice(prefixLength);
      if (isEmptyDirectory(node)) emptyDirectoryPaths.push(relativePath);
      if (node.isDirectory) continue;
      targets.push({ entryIndex: contentIndexes[node.itemIndex], relativePath, sizeBytes: node.sizeBytes });
    }
  }
  return {
    wrapperName,
    outputs: wrapperName ? [{ ...root, name: wrapperName, modifiedAt: archive.file.modifiedAt }] : topNodes,
    targets,
    emptyDirectoryPaths,
    totalBytes: sumBy(topNodes, (node) => node.sizeBytes),
  };
}

function isLibraryEntry({ kind, name, sizeBytes, zip }: ArchiveEntry): boolean {
  const hasPlainName = !/(^|\/)\.{0,2}\/|\\/.test(name) && name.endsWith('/') === (kind === 'directory');
  const hasPlainMethod = zip?.method === STORED || zip?.method === DEFLATED;
  return kind !== 'special' && hasPlainName && hasPlainMethod && zip.isNameUtf8 && sizeBytes <= MAX_LIBRARY_ENTRY_BYTES;
}

/** Tells whether react-native-zip-archive, which writes every entry under its stored name, carries out `plan`. */
export function canUseZipLibrary({ listing }: Archive, { targets }: ExtractionPlan, freeBytes: number): boolean {
  const { format, hasPrefix, entries } = listing;
  if (format !== 'zip' || hasPrefix || entries.length > MAX_LIBRARY_ENTRY_COUNT || targets.length === 0) return false;
  return (
    entries.every(isLibraryEntry) &&
    targets.length === entries.filter((entry) => entry.kind === 'file').length &&
    targets.every((target) => target.relativePath === entries[target.entryIndex].name) &&
    // The library does not stop at the declared size, so even the worst expansion has to fit.
    sumBy(entries, (entry) => entry.zip?.compressedBytes ?? 0) * MAX_DEFLATE_RATIO <= freeBytes
  );
}
