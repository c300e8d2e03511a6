import fc from 'fast-check';

import { INTERNAL_ROOT, SD_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { resolveConflicts } from '@/lib/operations/operation-plan';
import type { OperationRequest } from '@/lib/operations/operation-request';

import type { AppProcess, Tree } from './memory-phone';

export interface Scenario {
  tree: Tree;
  /** Runs without faults. */
  prepare?(process: AppProcess): Promise<unknown>;
  /** Starts the operation under test and returns its id. */
  start(process: AppProcess): Promise<string>;
}

const relativePathArbitrary = fc
  .tuple(fc.array(fc.constantFrom('Trip', 'Tax'), { maxLength: 2 }), fc.constantFrom('a.jpg', 'b.pdf', 'c', 'Empty/'))
  .map(([directories, name]) => [...directories, name].join('/'));

/** Always has `x`, whose partial name the user's own `x.partial` takes in each destination. */
function generatePaths(seed: number): string[] {
  const arbitrary = fc.uniqueArray(relativePathArbitrary, { minLength: 3, maxLength: 5 });
  return ['x', ...fc.sample(arbitrary, { seed, numRuns: 1 })[0]];
}

/** Each content is unique, and all have the same length. */
function createTree(directoryPath: string, relativePaths: string[], label: string): Tree {
  return Object.fromEntries(
    relativePaths.map((path, pathIndex) => [`${directoryPath}/${path}`, `${label}-${pathIndex}`]),
  );
}

function getTopLevelPaths(directoryPath: string, relativePaths: string[]): string[] {
  return [...new Set(relativePaths.map((path) => `${directoryPath}/${path.split('/')[0]}`))];
}

async function startReplacing({ operationEngine }: AppProcess, request: OperationRequest): Promise<string> {
  const plan = await operationEngine.planOperation(request);
  return operationEngine.executePlan(
    await resolveConflicts(
      plan,
      plan.conflicts.map(() => 'replace'),
    ),
  );
}

function createTransfer(
  seed: number,
  kind: 'copy' | 'move',
  fromRoot: string,
  toRoot: string,
  replaces = false,
): Scenario {
  const [sourceDirectory, destinationDirectory] = [`${fromRoot}/From`, `${toRoot}/To`];
  const paths = generatePaths(seed);
  const existingPaths = replaces ? [...paths.slice(0, 3), 'Trip/kept.txt'] : [];
  const request = { kind, sourcePaths: getTopLevelPaths(sourceDirectory, paths), destinationDirectory };
  return {
    tree: {
      ...createTree(sourceDirectory, paths, 'new'),
      ...createTree(destinationDirectory, existingPaths, 'old'),
      [`${destinationDirectory}/x.partial`]: 'own-0',
    },
    start: (process) => startReplacing(process, request),
  };
}

function createTrashing(seed: number): Scenario {
  const directoryPath = `${SD_ROOT}/From`;
  const paths = generatePaths(seed);
  return {
    tree: { ...createTree(directoryPath, paths, 'new'), [`${directoryPath}/x.partial`]: 'own-0' },
    start: (process) => startReplacing(process, { kind: 'trash', sourcePaths: getTopLevelPaths(directoryPath, paths) }),
  };
}

/** Trashes a tree and puts other files at some of its paths, so that the restore merges and replaces. */
function createRestore(seed: number): Scenario {
  const trashing = createTrashing(seed);
  const otherPaths = generatePaths(seed).slice(0, 3);
  const sourcePaths = getTopLevelPaths(`${SD_ROOT}/Other`, otherPaths);
  return {
    tree: { ...trashing.tree, ...createTree(`${SD_ROOT}/Other`, otherPaths, 'old') },
    async prepare(process) {
      await process.operationEngine.waitForOperation(await trashing.start(process));
      await process.operationEngine.runOperation({
        kind: 'move',
        sourcePaths,
        destinationDirectory: `${SD_ROOT}/From`,
      });
    },
    start: async (process) => startReplacing(process, { kind: 'restore', items: await process.trash.listItems() }),
  };
}

function createUndo(seed: number): Scenario {
  const move = createTransfer(seed, 'move', INTERNAL_ROOT, SD_ROOT, true);
  let moveId: string;
  return {
    tree: move.tree,
    async prepare(process) {
      moveId = await move.start(process);
      await process.operationEngine.waitForOperation(moveId);
    },
    start: ({ operationEngine }) => operationEngine.undoOperation(moveId),
  };
}

/** The files make batches of 1, 2, 4 and 2 steps, of which the last three overlap. */
function createOverlappingMove(): Scenario {
  const paths = [...'abcdefghi'];
  const sourcePaths = getTopLevelPaths(`${INTERNAL_ROOT}/From`, paths);
  return {
    tree: { ...createTree(`${INTERNAL_ROOT}/From`, paths, 'new'), [`${SD_ROOT}/To/d.partial`]: 'own-0' },
    start: (process) => startReplacing(process, { kind: 'move', sourcePaths, destinationDirectory: `${SD_ROOT}/To` }),
  };
}

export const SCENARIOS: Record<string, (seed: number) => Scenario> = {
  copy: (seed) => createTransfer(seed, 'copy', INTERNAL_ROOT, SD_ROOT),

  'move from the card': (seed) => createTransfer(seed, 'move', SD_ROOT, INTERNAL_ROOT),
  'replacing move to the card': (seed) => createTransfer(seed, 'move', INTERNAL_ROOT, SD_ROOT, true),
  'replacing move within the card': (seed) => createTransfer(seed, 'move', SD_ROOT, SD_ROOT, true),
  trash: createTrashing,
  'replacing restore': createRestore,
  'undo of a replacing move': createUndo,
  'change of letter case': () => ({
    tree: { [`${SD_ROOT}/x`]: 'new-0', [`${SD_ROOT}/x.partial`]: 'own-0' },
    start: (process) => startReplacing(process, { kind: 'rename', sourcePath: `${SD_ROOT}/x`, newName: 'X' }),
  }),
  'move in overlapping batches': createOverlappingMove,
};
