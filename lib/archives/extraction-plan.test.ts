import { GIB } from '@/constants/limits';
import type { ArchiveEntry } from '@/lib/services/archives/archive-codec';

import { createArchive } from './archive';
import { canUseZipLibrary, planExtraction } from './extraction-plan';

const FILE = { path: '/a.zip', name: 'a.zip', isDirectory: false, sizeBytes: 1, modifiedAt: 0 };
const ZIP = { method: 8, compressedBytes: 10, isEncrypted: false, isNameUtf8: true };
const ENTRY: ArchiveEntry = { name: 'dir/a.txt', kind: 'file', sizeBytes: 20, modifiedAt: 0, zip: ZIP };

function isRoutedToLibrary(secondEntry: Partial<ArchiveEntry>, selectedPaths?: string[]): boolean {
  const entries = [ENTRY, { ...ENTRY, name: 'b.txt', ...secondEntry }];
  const archive = createArchive(FILE, { format: 'zip', hasPrefix: false, entries });
  return canUseZipLibrary(archive, planExtraction(archive, selectedPaths), GIB);
}

test('routes an ordinary ZIP to the library', () => {
  expect(isRoutedToLibrary({})).toBe(true);
});

test('routes a selection to the core', () => {
  expect(isRoutedToLibrary({}, ['b.txt'])).toBe(false);
});

test.each<[string, Partial<ArchiveEntry>]>([
  ['a legacy name', { zip: { ...ZIP, isNameUtf8: false } }],
  ['names that differ in case', { name: 'dir/A.txt' }],
  ['a name that Android rejects', { name: 'a?.txt' }],
  ['a ./ directory', { name: './', kind: 'directory' }],
  ['a backslash', { name: 'dir\\b.txt' }],
  ['a symbolic link', { kind: 'special' }],
  ['Deflate64', { zip: { ...ZIP, method: 9 } }],
  ['an entry too large to cancel', { sizeBytes: GIB }],
  ['data that could expand beyond the free space', { zip: { ...ZIP, compressedBytes: GIB / 1000 } }],
])('routes a ZIP with %s to the core', (_description, entry) => {
  expect(isRoutedToLibrary(entry)).toBe(false);
});
