// Paths are absolute, use '/' as the separator and have no trailing separator.

export function joinPath(directoryPath: string, ...segments: string[]): string {
  return [directoryPath, ...segments.filter((segment) => segment !== '')].join('/');
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

/** Returns the lower-case extension without its dot, or '' when `name` has none. */
export function getExtension(name: string): string {
  const dotIndex = name.lastIndexOf('.');
  return dotIndex > 0 ? name.slice(dotIndex + 1).toLowerCase() : '';
}

/** Returns the key under which Android's case-insensitive shared storage compares names and paths. */
export function getPathKey(path: string): string {
  return path.toLowerCase();
}

export function isSameOrDescendant(path: string, ancestorPath: string): boolean {
  // Most calls compare paths of the same case, and long lists make many calls.
  if (path.startsWith(ancestorPath) && path[ancestorPath.length] === '/') return true;
  return `${getPathKey(path)}/`.startsWith(`${getPathKey(ancestorPath)}/`);
}

/** Returns `path` relative to `ancestorPath`, or '' when they are equal. */
export function getRelativePath(path: string, ancestorPath: string): string {
  return path.slice(ancestorPath.length + 1);
}

export function isHiddenName(name: string): boolean {
  return name.startsWith('.');
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}
