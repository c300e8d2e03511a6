import fc from 'fast-check';

import { findNameError } from '@/lib/operations/names';

import { buildSafeTree, flattenTree } from './untrusted-tree';

const SEGMENTS = ['a', 'A', 'a (1)', '..', '.', '', ' ', 'a:', 'a_', '\u00e9', 'e\u0301', '\0', 'ब'.repeat(90)];

const itemsArbitrary = fc.array(
  fc.record({
    path: fc.array(fc.constantFrom(...SEGMENTS), { maxLength: 4 }).map((segments) => segments.join('/')),
    isDirectory: fc.boolean(),
    sizeBytes: fc.nat(),
    modifiedAt: fc.constant(0),
  }),
  { maxLength: 30, size: 'max' },
);

function assertForAllTrees(check: (nodes: ReturnType<typeof flattenTree>, fileCount: number) => void): void {
  fc.assert(
    fc.property(itemsArbitrary, (items) =>
      check(flattenTree(buildSafeTree(items, Infinity).children), items.filter((item) => !item.isDirectory).length),
    ),
    { seed: 5 },
  );
}

test('gives every node a valid name', () => {
  assertForAllTrees((nodes) => expect(nodes.filter((node) => findNameError(node.name))).toEqual([]));
});

test('gives no two nodes paths that Android equates', () => {
  assertForAllTrees((nodes) =>
    expect(new Set(nodes.map((node) => node.path.normalize().toLowerCase())).size).toBe(nodes.length),
  );
});

test('drops no file', () => {
  assertForAllTrees((nodes, fileCount) => expect(nodes.filter((node) => !node.isDirectory)).toHaveLength(fileCount));
});

test('refuses a path that is too deep', () => {
  const item = { path: 'a/'.repeat(30_000), isDirectory: true, sizeBytes: 0, modifiedAt: 0 };
  expect(() => buildSafeTree([item], Infinity)).toThrow('tree_too_large');
});
