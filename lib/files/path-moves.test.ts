import { createPathFollower } from './path-moves';

const followPath = createPathFollower({
  removedPaths: ['/old'],
  moves: [
    { fromPath: '/Trip/a.jpg', toPath: '/sd/Trip/a (1).jpg' },
    { fromPath: '/Trip', toPath: '/sd/Trip' },
  ],
  addedPaths: [],
});

test.each([
  ['a file follows its directory', '/Trip/Day 1/b.jpg', '/sd/Trip/Day 1/b.jpg'],
  ['the move of a file outranks that of its directory', '/Trip/a.jpg', '/sd/Trip/a (1).jpg'],
  ['case does not matter', '/trip/B.jpg', '/sd/Trip/B.jpg'],
  ['a sibling whose name starts the same stays', '/Trip 2/a.jpg', '/Trip 2/a.jpg'],
  ['a file is removed with its directory', '/old/a.jpg', null],
])('%s', (_title, path, expectedPath) => {
  expect(followPath(path)).toBe(expectedPath);
});
