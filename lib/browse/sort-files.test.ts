import { TRASH_DIRECTORY_NAME } from '@/constants/storage';
import type { FileInfo } from '@/lib/files/file-info';

import { listVisibleEntries, NAME_ORDER, sortFiles } from './sort-files';

function createEntry(name: string, overrides: Partial<FileInfo> = {}): FileInfo {
  return { path: `/${name}`, name, isDirectory: false, sizeBytes: 0, modifiedAt: 0, ...overrides };
}

function listNames(files: FileInfo[]): string[] {
  return files.map((file) => file.name);
}

test('numbers in names sort by value', () => {
  const files = ['Chapter 10', 'Chapter 2', 'Chapter 1'].map((name) => createEntry(name));
  expect(listNames(sortFiles(files, NAME_ORDER))).toEqual(['Chapter 1', 'Chapter 2', 'Chapter 10']);
});

test('case and accents do not affect the order', () => {
  const files = ['Zebra', 'école', 'apple'].map((name) => createEntry(name));
  expect(listNames(sortFiles(files, NAME_ORDER))).toEqual(['apple', 'école', 'Zebra']);
});

test('directories come first in a descending order too', () => {
  const files = [createEntry('b'), createEntry('a', { isDirectory: true }), createEntry('c')];
  expect(listNames(sortFiles(files, { sortBy: 'name', sortDesc: true }))).toEqual(['a', 'c', 'b']);
});

test.each([
  ['size', ['c.pdf', 'a.zip', 'b.jpg']],
  ['date', ['b.jpg', 'a.zip', 'c.pdf']],
  ['type', ['a.zip', 'c.pdf', 'b.jpg']],
] as const)('a descending sort by %s breaks ties by ascending name', (sortBy, expectedNames) => {
  const files = [createEntry('c.pdf', { sizeBytes: 9 }), createEntry('b.jpg', { modifiedAt: 9 }), createEntry('a.zip')];
  expect(listNames(sortFiles(files, { sortBy, sortDesc: true }))).toEqual(expectedNames);
});

test('the trash directory stays unlisted when hidden files are shown', () => {
  const entries = [createEntry('.nomedia'), createEntry(TRASH_DIRECTORY_NAME, { isDirectory: true })];
  expect(listNames(listVisibleEntries(entries, { ...NAME_ORDER, showHidden: true }))).toEqual(['.nomedia']);
});
