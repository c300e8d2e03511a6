// Set FAULT_SEED_COUNT to try more random trees.
import assert from 'node:assert/strict';
import { inspect } from 'node:util';

import { TRASH_DIRECTORY_NAME } from '@/constants/storage';
import { AppError } from '@/lib/errors';
import { isSameOrDescendant } from '@/lib/files/paths';

import type { FaultPoint } from './memory-file-writer';
import { MemoryPhone, openJournalDatabase, type AppProcess, type Tree } from './memory-phone';
import { SCENARIOS, type Scenario } from './scenarios';

const FAULTS = ['crash', 'power loss', 'disk full', 'I/O error', 'ejection'] as const;
const SEED_COUNT = Number(process.env.FAULT_SEED_COUNT ?? 1);
const MIN_FAULT_POINT_COUNT = 2000;
/** After a crash, recovery itself crashes at one of its first calls. */
const RECOVERY_CRASH_RANGE = 12;

type Fault = (typeof FAULTS)[number];

const connection = openJournalDatabase();
afterAll(() => connection.close());

const cases = Object.entries(SCENARIOS).flatMap(([name, createScenario], scenarioIndex) =>
  Array.from({ length: SEED_COUNT }, (_, runIndex) => {
    const seed = 100 * runIndex + scenarioIndex;
    return { name, seed, scenario: createScenario(seed) };
  }),
);

/** Injects `fault` at the call numbered `faultIndex`. A crashed process fails every later call, so it changes nothing. */
function createFaultPoint(phone: MemoryPhone, fault: Fault, faultIndex: number): FaultPoint {
  let callIndex = -1;
  let changeIndex = 0;
  // Alternately, all unflushed changes are lost or only some, as when a drive reorders its writes.
  const isLost = (): boolean => faultIndex % 2 === 0 || (faultIndex + ++changeIndex) % 3 !== 0;
  return (path, allocates) => {
    callIndex += 1;
    if (callIndex < faultIndex) return;
    const isFirst = callIndex === faultIndex;
    if (fault === 'power loss' && isFirst) phone.volumes.forEach((volume) => volume.discardUnflushedWrites(isLost));
    if (fault === 'crash' || fault === 'power loss') throw new Error('The process has stopped');
    if (fault === 'disk full' && allocates) throw new AppError('storage_full', { path });
    if (fault === 'I/O error' && isFirst) throw new AppError('io_error', { path });
    if (fault === 'ejection' && isFirst) {
      phone.sd.discardUnflushedWrites(isLost);
      phone.sd.isMounted = false;
    }
  };
}

async function createPreparedPhone(scenario: Scenario): Promise<MemoryPhone> {
  const phone = new MemoryPhone(connection, scenario.tree);
  const process = await phone.startProcess();
  await scenario.prepare?.(process);
  await process.lifecycle.waitUntilIdle();
  return phone;
}

/** Starts a process whose calls reach `faultPoint` from the moment that the operation is requested. */
async function runScenario(phone: MemoryPhone, scenario: Scenario, faultPoint: FaultPoint) {
  let activeFaultPoint: FaultPoint | undefined;
  const process = await phone.startProcess((...call) => activeFaultPoint?.(...call));
  await process.operationEngine.recoverOperations();
  activeFaultPoint = faultPoint;
  const operationId = await scenario.start(process).catch(() => undefined);
  await process.lifecycle.waitUntilIdle();
  activeFaultPoint = undefined;
  return { process, operationId };
}

/** Does what the app does at start and on a mount. */
async function recoverPhone(process: AppProcess): Promise<void> {
  await process.trash.purgeExpiredItems();
  await process.lifecycle.waitUntilIdle();
}

/** Returns the user's files and directories, without the random ids and the bookkeeping of the trash. */
function readUserTree(phone: MemoryPhone): string[] {
  return Object.entries(phone.readTree())
    .filter(([path]) => !/\.(trashinfo|nomedia)$/.test(path) && !path.endsWith(`${TRASH_DIRECTORY_NAME}/`))
    .map(([path, content]) => `${path.replace(/[0-9a-f-]{36}-/, '')} ${content}`)
    .sort();
}

function listUserFiles(tree: Tree): [path: string, content: string][] {
  return Object.entries(tree).filter(([path]) => !/(\/|\.trashinfo|\.nomedia)$/.test(path));
}

async function assertNothingIsLost(phone: MemoryPhone, process: AppProcess, originalTree: Tree): Promise<void> {
  const [files, originalFiles] = [phone.readTree(), originalTree].map(listUserFiles);
  const [contents, originalContents] = [files, originalFiles].map(
    (entries) => new Set(entries.map(([, text]) => text)),
  );
  assert.deepEqual(contents, originalContents, 'Every original exists whole, and nothing half-written does');

  const isPartial = ([path]: [string, string]): boolean => path.includes('.partial');
  assert.deepEqual(files.filter(isPartial), originalFiles.filter(isPartial), 'Only the user’s x.partial remains');

  const items = await process.trash.listItems();
  const isUnlisted = ([path]: [string, string]): boolean =>
    path.includes(TRASH_DIRECTORY_NAME) && !items.some((item) => isSameOrDescendant(path, item.trashPath));
  assert.deepEqual(files.filter(isUnlisted), [], 'Everything in the trash directory is listed');
}

async function injectFault(scenario: Scenario, fault: Fault, faultIndex: number, expectedTree: string[]) {
  const phone = await createPreparedPhone(scenario);
  const run = await runScenario(phone, scenario, createFaultPoint(phone, fault, faultIndex));
  let { process } = run;
  phone.sd.isMounted = true;
  if (fault === 'crash' || fault === 'power loss') {
    const crashingProcess = await phone.startProcess(createFaultPoint(phone, fault, faultIndex % RECOVERY_CRASH_RANGE));
    await recoverPhone(crashingProcess).catch(() => undefined);
    process = await phone.startProcess();
  }
  await recoverPhone(process);
  await assertNothingIsLost(phone, process, scenario.tree);

  if (run.operationId) process.operationEngine.retryOperation(run.operationId);
  else await scenario.start(process);
  await process.lifecycle.waitUntilIdle();
  phone.volumes.forEach((volume) => volume.discardUnflushedWrites(() => true));
  assert.deepEqual(readUserTree(phone), expectedTree, 'One retry gives the flushed result of a run without a fault');
}

async function runWithoutFault(scenario: Scenario): Promise<{ callCount: number; expectedTree: string[] }> {
  const phone = await createPreparedPhone(scenario);
  let callCount = 0;
  const { process, operationId } = await runScenario(phone, scenario, () => void (callCount += 1));
  expect((await process.operationEngine.waitForOperation(operationId!)).state).toBe('done');
  return { callCount, expectedTree: readUserTree(phone) };
}

describe.each(cases)('$name, seed $seed', ({ scenario }) => {
  test.each(FAULTS)('%s at any call loses nothing', async (fault) => {
    const { callCount, expectedTree } = await runWithoutFault(scenario);
    for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
      await injectFault(scenario, fault, faultIndex, expectedTree).catch((error: assert.AssertionError) => {
        const { message, actual, expected } = error;
        throw new Error(`faultIndex ${faultIndex}: ${message}\n${inspect({ actual, expected })}`, { cause: error });
      });
    }
  });
});

test(`the cases cover at least ${MIN_FAULT_POINT_COUNT} fault points`, async () => {
  let faultPointCount = 0;
  for (const { scenario } of cases) faultPointCount += FAULTS.length * (await runWithoutFault(scenario)).callCount;
  expect(faultPointCount).toBeGreaterThanOrEqual(MIN_FAULT_POINT_COUNT);
});
