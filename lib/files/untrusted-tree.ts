import { AppError } from '@/lib/errors';
import { getNumberedName, makeNameValid } from '@/lib/operations/names';

import { getPathKey } from './paths';

/** A file or directory as an archive or another phone describes it. */
export interface UntrustedItem {
  /** Relative, with '/' as the separator. Any segment may be invalid, `..` or empty. */
  path: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAt: number;
}

export interface TreeNode {
  name: string;
  /** Relative to the root, whose path is ''. Every segment is a valid name, distinct among its siblings. */
  path: string;
  isDirectory: boolean;
  /** For a directory, the total of the files below it. */
  sizeBytes: number;
  fileCount: number;
  modifiedAt: number;
  /** The index of a file's UntrustedItem; -1 for a directory. */
  itemIndex: number;
  children: TreeNode[];
}

/** With a destination and a staging directory in front, such a path can still fit Linux's 4,096 bytes. */
const MAX_PATH_LENGTH = 2048;
const NON_ASCII = /[^\u0020-\u007e]/;

/** Case-folding ext4 and F2FS also equate composed and decomposed letters. */
function getCollisionKey(path: string): string {
  return getPathKey(NON_ASCII.test(path) ? path.normalize('NFC') : path);
}

export function splitUntrustedPath(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '' && segment !== '.' && segment !== '..');
}

function createNode(name: string, path: string, isDirectory: boolean, modifiedAt: number): TreeNode {
  return { name, path, isDirectory, sizeBytes: 0, fileCount: 0, modifiedAt, itemIndex: -1, children: [] };
}

/**
 * Arranges `items` below a root that none of them can leave. No file is dropped: names that are equal on Android are
 * numbered. A `null` item is skipped and keeps its index. Throws `tree_too_large` past `maxNodeCount` or a path limit.
 */
export function buildSafeTree(items: readonly (UntrustedItem | null)[], maxNodeCount: number): TreeNode {
  const root = createNode('', '', true, 0);
  const directoriesByUntrustedName = new Map<string, TreeNode>();
  /** For each path in use, the last number given to a name that collided with it. */
  const numbersByPathKey = new Map<string, number>();

  function addChild(parent: TreeNode, untrustedName: string, isDirectory: boolean, modifiedAt: number): TreeNode {
    const prefix = parent === root ? '' : `${parent.path}/`;
    const validName = makeNameValid(untrustedName);
    const validKey = getCollisionKey(prefix + validName);
    let [name, key, suffixNumber] = [validName, validKey, numbersByPathKey.get(validKey) ?? 0];
    while (numbersByPathKey.has(key)) {
      suffixNumber += 1;
      name = getNumberedName(validName, suffixNumber, isDirectory);
      key = getCollisionKey(prefix + name);
    }
    numbersByPathKey.set(key, 0).set(validKey, suffixNumber);
    if (numbersByPathKey.size > maxNodeCount || key.length > MAX_PATH_LENGTH) throw new AppError('tree_too_large');
    const node = createNode(name, prefix + name, isDirectory, modifiedAt);
    parent.children.push(node);
    return node;
  }

  function getDirectory(parent: TreeNode, untrustedName: string, modifiedAt: number): TreeNode {
    const key = `${parent.path}/${untrustedName}`;
    const directory = directoriesByUntrustedName.get(key) ?? addChild(parent, untrustedName, true, modifiedAt);
    directoriesByUntrustedName.set(key, directory);
    return directory;
  }

  items.forEach((item, itemIndex) => {
    if (!item) return;
    const segments = splitUntrustedPath(item.path);
    const fileName = item.isDirectory ? null : (segments.pop() ?? '');
    const nodes = [root];
    for (const segment of segments) nodes.push(getDirectory(nodes[nodes.length - 1], segment, item.modifiedAt));
    if (fileName === null) return;
    const file = addChild(nodes[nodes.length - 1], fileName, false, item.modifiedAt);
    file.itemIndex = itemIndex;
    for (const node of [...nodes, file]) {
      node.sizeBytes += item.sizeBytes;
      node.fileCount += 1;
    }
  });
  return root;
}

/** Returns `nodes` and everything below them, each directory before its content. */
export function flattenTree(nodes: readonly TreeNode[]): TreeNode[] {
  const allNodes = [...nodes];
  for (let index = 0; index < allNodes.length; index += 1) {
    for (const child of allNodes[index].children) allNodes.push(child);
  }
  return allNodes;
}

export function isEmptyDirectory(node: TreeNode): boolean {
  return node.isDirectory && node.children.length === 0;
}
