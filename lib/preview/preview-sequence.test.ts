import { applyPathChanges } from './preview-sequence';

const PATHS = ['/d/a.jpg', '/d/b.jpg', '/d/c.jpg'];
const NO_CHANGES = { removedPaths: [], moves: [], addedPaths: [] };

test.each([
  ['the current file gives way to the next', 1, '/d/b.jpg', '/d/c.jpg'],
  ['the last file gives way to the previous', 2, '/d/c.jpg', '/d/b.jpg'],
  ['an earlier file leaves the current one on screen', 1, '/d/a.jpg', '/d/b.jpg'],
])('when removed, %s', (_title, currentIndex, removedPath, expectedPath) => {
  const sequence = applyPathChanges({ paths: PATHS, currentIndex }, { ...NO_CHANGES, removedPaths: [removedPath] });
  expect(sequence.paths[sequence.currentIndex]).toBe(expectedPath);
});

test('files follow their directory when it moves', () => {
  const changes = { ...NO_CHANGES, moves: [{ fromPath: '/d', toPath: '/e/d' }] };
  expect(applyPathChanges({ paths: PATHS, currentIndex: 0 }, changes).paths).toEqual(PATHS.map((path) => `/e${path}`));
});
