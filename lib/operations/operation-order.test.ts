import { setTimeout } from 'node:timers/promises';

import { createEngineFixture, createTransferRequest, DOWNLOAD } from '@/tests/utilities/operations';
import { SD_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

const PHOTO = `${DOWNLOAD}/a.jpg`;
/** Simulates the time that the steps of many files take to build or to load. */
const DELAY_MS = 300;

function delayNextStat({ services: { fileWriter } }: TestPhone): void {
  const { statPaths } = fileWriter;
  jest.spyOn(fileWriter, 'statPaths').mockImplementationOnce((paths) => setTimeout(DELAY_MS, statPaths(paths)));
}

async function planCopyAndDeletion() {
  const fixture = await createEngineFixture({ [PHOTO]: 'photo' });
  const copyPlan = await fixture.engine.planOperation(createTransferRequest('copy', [PHOTO], SD_ROOT));
  const deletionPlan = await fixture.engine.planOperation({ kind: 'delete', sourcePaths: [PHOTO] });
  return { ...fixture, copyPlan, deletionPlan };
}

test('the deletion of a source waits for an earlier copy whose steps are being built', async () => {
  const { phone, engine, readFiles, copyPlan, deletionPlan } = await planCopyAndDeletion();
  delayNextStat(phone);

  const operationIds = await Promise.all([copyPlan, deletionPlan].map(engine.executePlan));
  await Promise.all(operationIds.map(engine.waitForOperation));

  expect(readFiles(SD_ROOT)).toEqual({ 'a.jpg': 'photo' });
});

test('the deletion of a source waits for an earlier copy whose steps are being loaded', async () => {
  const { runtime, engine, readFiles, copyPlan, deletionPlan } = await planCopyAndDeletion();
  const copyId = await engine.executePlan(copyPlan);
  const { queryRows } = runtime.database;
  jest.spyOn(runtime.database, 'queryRows').mockImplementation(async (text, parameters) => {
    if (parameters?.includes(copyId)) await setTimeout(DELAY_MS);
    return queryRows(text, parameters);
  });

  const deletionId = await engine.executePlan(deletionPlan);
  await Promise.all([copyId, deletionId].map(engine.waitForOperation));

  expect(readFiles(SD_ROOT)).toEqual({ 'a.jpg': 'photo' });
});

test('emptying the trash waits for an earlier Undo whose steps are being built', async () => {
  const { phone, runtime, engine, runRequest, readFiles } = await createEngineFixture({ [PHOTO]: 'photo' });
  const { id } = await runRequest({ kind: 'trash', sourcePaths: [PHOTO] });
  const [{ trashPath }] = await runtime.trash.listItems();
  const deletionPlan = await engine.planOperation({ kind: 'delete', sourcePaths: [trashPath] });
  delayNextStat(phone);

  const operationIds = await Promise.all([engine.undoOperation(id), engine.executePlan(deletionPlan)]);
  await Promise.all(operationIds.map(engine.waitForOperation));

  expect(readFiles(DOWNLOAD)).toEqual({ 'a.jpg': 'photo' });
});
