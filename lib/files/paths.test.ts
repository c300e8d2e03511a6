import { convertPathToUri, convertUriToPath, getExtension, isSameOrDescendant } from './paths';

test('containment compares segments, not string prefixes', () => {
  expect(isSameOrDescendant('/storage/B2', '/storage/B')).toBe(false);
});

test('containment ignores letter case', () => {
  expect(isSameOrDescendant('/storage/b/c', '/storage/B')).toBe(true);
});

test('a leading dot does not start an extension', () => {
  expect(getExtension('.nomedia')).toBe('');
});

test('a path with URI metacharacters survives a round trip', () => {
  const path = '/storage/100% #1 बिल?.pdf';
  expect(convertUriToPath(convertPathToUri(path))).toBe(path);
});
