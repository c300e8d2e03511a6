import { AppError } from '@/lib/errors';
import { getBaseName, getParentPath, getPathKey, getRelativePath } from '@/lib/files/paths';

/** Equal mtimes leave recovery no easy way to tell an old file from its replacement. */
const MODIFIED_AT = Date.UTC(2019, 5, 1);

export interface Inode {
  name: string;
  /** By path key; `null` for a file. */
  entries: Map<string, Inode> | null;
  content: string;
  isContentFlushed: boolean;
  modifiedAt: number;
}

/** A change to directory entries. It is durable once each of its directories has been fsynced. */
interface EntryChange {
  unflushedDirectories: Set<Inode>;
  revert(): void;
}

function createInode(name: string, isDirectory: boolean): Inode {
  return { name, entries: isDirectory ? new Map() : null, content: '', isContentFlushed: true, modifiedAt: 0 };
}

function linkInode(directory: Inode, name: string, inode: Inode): void {
  inode.name = name;
  directory.entries!.set(getPathKey(name), inode);
}

/** A case-insensitive file system that knows which of its changes a power loss or an ejection could discard. */
export class MemoryVolume {
  isMounted = true;
  private readonly root = createInode('', true);
  private changes: EntryChange[] = [];

  constructor(readonly rootPath: string) {}

  findInode(path: string): Inode | undefined {
    const names = getRelativePath(path, this.rootPath).split('/').filter(Boolean);
    const root = this.isMounted ? this.root : undefined;
    return names.reduce<Inode | undefined>((inode, name) => inode?.entries?.get(getPathKey(name)), root);
  }

  getInode(path: string): Inode {
    const inode = this.findInode(path);
    if (!inode) throw new AppError('not_found', { path });
    return inode;
  }

  /** Returns everything below `path`, each directory before its content. */
  listTree(path: string): [path: string, inode: Inode][] {
    return [...(this.getInode(path).entries?.values() ?? [])].flatMap((inode): [string, Inode][] => {
      const childPath = `${path}/${inode.name}`;
      return [[childPath, inode], ...this.listTree(childPath)];
    });
  }

  /** Sets up a file, or a directory when `path` ends in '/', with its missing ancestors. */
  addEntry(path: string, content = ''): void {
    const parentPath = getParentPath(path.replace(/\/$/, ''));
    if (this.findInode(path)) return;
    this.addEntry(`${parentPath}/`);
    if (path.endsWith('/')) this.createEntry(path.slice(0, -1), true);
    else Object.assign(this.createEntry(path, false), { content, modifiedAt: MODIFIED_AT });
  }

  createEntry(path: string, isDirectory: boolean): Inode {
    const parent = this.getFreeParent(path);
    const inode = createInode(getBaseName(path), isDirectory);
    const key = getPathKey(inode.name);
    linkInode(parent, inode.name, inode);
    this.recordChange([parent], () => parent.entries!.get(key) === inode && parent.entries!.delete(key));
    return inode;
  }

  deleteEntry(path: string): void {
    const inode = this.getInode(path);
    if (inode.entries?.size) throw new AppError('directory_not_empty', { path });
    const parent = this.getInode(getParentPath(path));
    const { name } = inode;
    parent.entries!.delete(getPathKey(name));
    this.recordChange([parent], () => parent.entries!.has(getPathKey(name)) || linkInode(parent, name, inode));
  }

  renameEntry(sourcePath: string, targetPath: string): void {
    const inode = this.getInode(sourcePath);
    const sourceParent = this.getInode(getParentPath(sourcePath));
    const targetParent = this.getFreeParent(targetPath);
    const [sourceName, targetName] = [inode.name, getBaseName(targetPath)];
    sourceParent.entries!.delete(getPathKey(sourceName));
    linkInode(targetParent, targetName, inode);
    this.recordChange([sourceParent, targetParent], () => {
      if (targetParent.entries!.get(getPathKey(targetName)) !== inode) return;
      targetParent.entries!.delete(getPathKey(targetName));
      // The directory on disk still has the old entry, so a later rename onto that name has lost its file.
      linkInode(sourceParent, sourceName, inode);
    });
  }

  syncInode(inode: Inode): void {
    inode.isContentFlushed = true;
    for (const change of this.changes) change.unflushedDirectories.delete(inode);
    this.changes = this.changes.filter((change) => change.unflushedDirectories.size > 0);
  }

  /** Reverts the unflushed entry changes that `isLost` picks. Unflushed content keeps its length but becomes garbage. */
  discardUnflushedWrites(isLost: () => boolean): void {
    for (const change of this.changes.splice(0).reverse()) if (isLost()) change.revert();
    const wasMounted = this.isMounted;
    this.isMounted = true;
    for (const [, inode] of this.listTree(this.rootPath)) {
      if (!inode.isContentFlushed) inode.content = '?'.repeat(inode.content.length);
      inode.isContentFlushed = true;
    }
    this.isMounted = wasMounted;
  }

  private getFreeParent(path: string): Inode {
    if (this.findInode(path)) throw new AppError('already_exists', { path });
    const parent = this.getInode(getParentPath(path));
    if (!parent.entries) throw new AppError('not_a_directory', { path });
    return parent;
  }

  private recordChange(directories: Inode[], revert: () => unknown): void {
    this.changes.push({ unflushedDirectories: new Set(directories), revert });
  }
}
