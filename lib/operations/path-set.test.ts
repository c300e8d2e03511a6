import fc from 'fast-check';

import { isSameOrDescendant } from '@/lib/files/paths';

import { PathSet } from './path-set';

const pathArbitrary = fc
  .array(fc.constantFrom('a', 'A', 'ab', 'b'), { minLength: 1, maxLength: 3 })
  .map((segments) => `/${segments.join('/')}`);
const pathsArbitrary = fc.array(pathArbitrary, { maxLength: 3 });

test('two sets overlap exactly when a path of one is or contains a path of the other', () => {
  const property = fc.property(pathsArbitrary, pathsArbitrary, (leftPaths, rightPaths) => {
    const isExpected = leftPaths.some((left) =>
      rightPaths.some((right) => isSameOrDescendant(left, right) || isSameOrDescendant(right, left)),
    );
    expect(new PathSet(leftPaths).overlapsSet(new PathSet(rightPaths))).toBe(isExpected);
  });
  fc.assert(property, { seed: 1 });
});
