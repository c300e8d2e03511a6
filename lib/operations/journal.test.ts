import { createEngineFixture, createTransferRequest, DOWNLOAD } from '@/tests/utilities/operations';
import { SD_ROOT } from '@/tests/utilities/test-phone';

import { createJournal } from './journal';

test.each([1000, 2001])('%d steps are loaded in their order', async (stepCount) => {
  const { runtime, engine, runRequest } = await createEngineFixture({ [`${DOWNLOAD}/a`]: 'a' });
  const operation = await runRequest(createTransferRequest('copy', [`${DOWNLOAD}/a`], SD_ROOT));
  const [step] = await engine.listSteps(operation.id);
  const steps = Array.from({ length: stepCount }, (_, index) => ({ ...step, index }));
  const journal = createJournal(runtime.database);

  await journal.saveOperation(operation, [...steps].reverse());

  expect(await journal.loadSteps(operation.id)).toEqual(steps);
});
